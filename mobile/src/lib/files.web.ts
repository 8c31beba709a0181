// Files live in IndexedDB which, unlike Cache Storage, needs no HTTPS.
import type { FileStore } from '@/state/ports';

const STORE = 'files';

const addresses = new Map<string, string>();

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('pet-care-files');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves once the transaction has reached the disk. */
async function transact<Result>(
  mode: IDBTransactionMode,
  act: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  const transaction = database.transaction(STORE, mode, { durability: 'strict' });
  const request = act(transaction.objectStore(STORE));
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

async function read(name: string): Promise<Blob> {
  const file = await transact<Blob | undefined>('readonly', (store) => store.get(name));
  if (!file) throw new Error('This file is no longer in this browser. Reload the page to fetch it again.');
  return file;
}

async function address(name: string): Promise<string> {
  const file = await read(name);
  if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
  return addresses.get(name)!;
}

export const files: FileStore = {
  names: async () => (await transact('readonly', (store) => store.getAllKeys())) as string[],

  async write(name, bytes, type) {
    await transact('readwrite', (store) => store.put(new Blob([bytes], { type }), name));
  },

  async remove(name) {
    await transact('readwrite', (store) => store.delete(name));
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
