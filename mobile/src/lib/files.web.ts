// Files live in IndexedDB which, unlike Cache Storage, needs no HTTPS.
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/state/ports';

const store = createStore('pet-care-files', 'files');
const addresses = new Map<string, string>();

async function read(name: string): Promise<Blob> {
  const file = await get<Blob>(name, store);
  if (!file) throw new Error('This file is no longer in this browser. Reload the page to fetch it again.');
  return file;
}

async function address(name: string): Promise<string> {
  const file = await read(name);
  if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
  return addresses.get(name)!;
}

export const files: FileStore = {
  names: () => keys<string>(store),
  write: (name, bytes, type) => set(name, new Blob([bytes], { type }), store),

  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },

  address,

  async base64(name) {
    const reader = new FileReader();
    reader.readAsDataURL(await read(name));
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve((reader.result as string).split(',')[1]!);
      reader.onerror = () => reject(reader.error);
    });
  },

  formPart: read,

  async share(name, copy) {
    Object.assign(document.createElement('a'), { href: await address(name), download: copy.name }).click();
  },
};
