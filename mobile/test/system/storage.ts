// AsyncStorage's native module, with Android's limits.
const MEGABYTE = 1024 * 1024;
const LARGEST_READABLE_VALUE = 2 * MEGABYTE;
const CAPACITY = 6 * MEGABYTE;

export function createStorage() {
  let entries = new Map();

  const methods = {
    getAllKeys: () => [...entries.keys()],
    multiRemove: (keys) => keys.forEach((key) => entries.delete(key)),
    multiGet: (keys) =>
      keys.map((key) => {
        const value = entries.get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > LARGEST_READABLE_VALUE) throw new Error('Row too big to fit');
        return [key, value];
      }),
    multiSet(pairs) {
      const after = new Map([...entries, ...pairs]);
      if (Buffer.byteLength([...after].flat().join('')) > CAPACITY) throw new Error('database or disk is full');
      entries = after;
    },
  };

  const withCallback =
    (method) =>
    (...args) => {
      const callback = args.pop();
      method(...args).then(
        (result) => callback(null, result),
        ({ message }) => callback({ message }),
      );
    };

  return {
    /** Leaves no room for another write. */
    fill() {
      const room = CAPACITY - Buffer.byteLength([...entries, ['filler']].flat().join(''));
      entries.set('filler', 'x'.repeat(room));
    },
    nativeModule: (app) =>
      Object.fromEntries(Object.entries(app.expose(methods)).map(([name, method]) => [name, withCallback(method)])),
  };
}
