// expo-secure-store's native module. An item keeps the level of its first write.
const LEVELS = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };
const READABLE_WHILE_LOCKED = [LEVELS.AFTER_FIRST_UNLOCK, LEVELS.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY];

export function createKeychain(isLocked) {
  const items = new Map();
  const methods = {
    setValueWithKeyAsync(value, key, { keychainAccessible = LEVELS.WHEN_UNLOCKED }) {
      items.set(key, { value, level: items.get(key)?.level ?? keychainAccessible });
    },
    getValueWithKeyAsync(key) {
      const item = items.get(key);
      if (item && isLocked() && !READABLE_WHILE_LOCKED.includes(item.level)) {
        throw new Error('User interaction is not allowed.');
      }
      return item?.value ?? null;
    },
    deleteValueWithKeyAsync: (key) => void items.delete(key),
  };
  return { nativeModule: (app) => ({ ...LEVELS, ...app.expose(methods) }) };
}
