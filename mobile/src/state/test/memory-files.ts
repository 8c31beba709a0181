/** `saved` is the device's storage, which outlives a restart. */
export const memoryFiles = (_saved) => ({});
