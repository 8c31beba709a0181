import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '@/state/ports';

export const storage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
