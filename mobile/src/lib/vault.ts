import * as SecureStore from 'expo-secure-store';
import type { Vault } from '@/state/ports';

const KEY = 'session';
// The default level can't be read while the phone is locked, which is when a lock-screen Taken needs it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
