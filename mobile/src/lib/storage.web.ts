// IndexedDB, because localStorage stops at 5 MB and blocks the page while it writes.
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type * as Phone from './storage';

/** Earlier versions saved to localStorage. */
async function moveOldData(): Promise<void> {
  const old = Object.entries<string>(localStorage).filter(([key]) => key.startsWith('v1/'));
  if (old.length > 0) await setMany(old);
  for (const [key] of old) localStorage.removeItem(key);
}

export const storage: typeof Phone.storage = {
  keys: () => keys<string>(),
  async read(wanted) {
    await moveOldData();
    const values = await getMany<string | undefined>(wanted);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  write: (entries) => setMany(entries),
  remove: (unwanted) => delMany(unwanted),
};
