/** `saved` is the device's storage, which outlives a restart. Set `saved.isFull` to make writes fail. */
export const memoryFiles = (saved) => ({
  names: async () => [...saved.keys()],
  async write(name, bytes) {
    if (saved.isFull) throw new Error('Storage is full');
    saved.set(name, Buffer.from(bytes));
  },
  remove: async (name) => void saved.delete(name),
  address: async (name) => `memory:${name}`,
  base64: async (name) => saved.get(name).toString('base64'),
  formPart: async (name) => new Blob([saved.get(name)]),
  share: async () => undefined,
});
