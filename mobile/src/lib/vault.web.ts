import type { Vault } from '@/state/ports';

const KEY = 'session';

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
