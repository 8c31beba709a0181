// AsyncStorage's native module, with Android's limits.
const MEGABYTE = 1024 * 1024;
const LARGEST_READABLE_VALUE = 2 * MEGABYTE;
/** As raised in app.config.ts. */
const CAPACITY = 64 * MEGABYTE;

export function createStorage() {
  let entries = new Map();
  let capacity = CAPACITY;
  const sizeOf = (all) => Buffer.byteLength([...all].flat().join(''));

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
      if (sizeOf(after) > capacity) throw new Error('database or disk is full');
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
    fill: () => void (capacity = sizeOf(entries)),
    nativeModule: (app) =>
      Object.fromEntries(Object.entries(app.expose(methods)).map(([name, method]) => [name, withCallback(method)])),
  };
}
