// The photos and documents on this device: those waiting to be uploaded, and copies to read offline.
import { Refusal, fileNameFor, judgeFile, type PetDocument, type StoredFile } from '@pet-care/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFinal, type Backend } from './backend';
import { activeUser, type Device, type DeviceState, type UserData } from './device';
import { TRANSFER_TIMEOUT, fileName, hasFiles, holderOf, keysInRecords, keysInWrite, keysOfPet } from './files-held';
import { loadUserData } from './saved-data';
import { coalesced, oneAtATime } from './turns';

type Bytes = Uint8Array<ArrayBuffer>;

/** A hotel's login page answers 200 too, and must not be kept as the file. */
const fileReply = z.instanceof(Uint8Array).transform((bytes, context) => {
  try {
    return { bytes: bytes as Bytes, mimeType: judgeFile(bytes) };
  } catch {
    context.addIssue('Not a stored file.');
    return z.NEVER;
  }
});

export interface Files {
  /** Changes whenever `has` may answer differently. */
  store: StoreApi<{ names: ReadonlySet<string> }>;
  has(key: string): boolean;
  /** Saves a new file, which is uploaded once a submitted write names its key. Rejects if it can't be kept. */
  add(bytes: Bytes): Promise<StoredFile>;
  /** These three first fetch the file, if the device lacks it. */
  address(key: string): Promise<string>;
  base64(key: string): Promise<string>;
  share(document: PetDocument): Promise<void>;
  /** Fetches the pet's files one by one, until the connection or the device's storage fails. */
  cachePet(petId: string, signal?: AbortSignal): Promise<void>;
}

const namesFiles = (state: DeviceState, before: DeviceState): boolean =>
  state.phase !== before.phase ||
  state.user !== before.user ||
  (['pets', 'symptoms', 'documents'] as const).some((table) => state.records[table] !== before.records[table]) ||
  (['queue', 'refused'] as const).some((list) => state[list] !== before[list] && before[list].some(hasFiles));

/** A refused write keeps its files until it is discarded, since a camera's photo exists nowhere else. */
const keysInWrites = ({ queue, refused }: UserData): string[] => [...queue, ...refused].flatMap(keysInWrite);

export function createFiles(device: Device, backend: Backend): Files {
  const { ports } = device;
  const store = createStore<{ names: ReadonlySet<string> }>(() => ({ names: new Set() }));
  const inTurn = oneAtATime();
  const downloads = new Map<string, Promise<void>>();
  /** Added in a form that hasn't been saved. One that never is goes at the next start. */
  const drafts = new Set<string>();
  let isListed = false;

  async function heldNames(): Promise<ReadonlySet<string>> {
    if (!isListed) store.setState({ names: new Set(await ports.files.names()) });
    isListed = true;
    return store.getState().names;
  }

  function nameOf(key: string): string {
    const user = activeUser(device);
    if (!user) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    return fileName(user.id, key);
  }

  const keep = (name: string, bytes: Bytes, type: StoredFile['mimeType']): Promise<void> =>
    inTurn(async () => {
      const names = await heldNames();
      await ports.files.write(name, bytes, type).catch(() => {
        throw new Error("This device couldn't save the file. Free some storage and try again.");
      });
      store.setState({ names: new Set(names).add(name) });
    });

  /** An earlier user of the device keeps only the files of their unsent writes. */
  async function neededBy(userId: string): Promise<string[]> {
    if (userId !== activeUser(device)?.id) {
      return keysInWrites(await loadUserData(ports.storage, userId)).map((key) => fileName(userId, key));
    }
    const state = device.store.getState();
    const named = [...keysInRecords(state.records), ...keysInWrites(state)].map((key) => fileName(userId, key));
    for (const name of named) drafts.delete(name);
    return [...named, ...drafts];
  }

  const dropUnneeded = coalesced(() =>
    inTurn(async () => {
      // Data that can't be read is not the same as none.
      const isReady = (): boolean => device.store.getState().phase === 'ready';
      const names = isReady() ? [...(await heldNames())] : [];
      if (names.length === 0) return;
      const holders = [...new Set(names.map(holderOf))];
      const needed = new Set((await device.inTurn(() => Promise.all(holders.map(neededBy)))).flat());
      const unneeded = names.filter((name) => !needed.has(name));
      if (!isReady() || unneeded.length === 0) return;
      for (const name of unneeded) await ports.files.remove(name);
      store.setState({ names: new Set(names.filter((name) => needed.has(name))) });
      // After a failure the folder is listed again, at the next change.
    }).catch(() => void (isListed = false)),
  );

  device.store.subscribe((state, before) => {
    if (namesFiles(state, before)) void dropUnneeded();
  });

  async function download(key: string, name: string): Promise<void> {
    const before = device.store.getState();
    const { bytes, mimeType } = await backend.call(
      { method: 'GET', path: `/media/${key}`, expectsBytes: true, timeout: TRANSFER_TIMEOUT },
      fileReply,
    );
    await keep(name, bytes, mimeType);
    // Its record, or its user, may have gone meanwhile.
    if (namesFiles(device.store.getState(), before)) await dropUnneeded();
  }

  async function fetched(key: string): Promise<string> {
    const name = nameOf(key);
    if (!(await inTurn(heldNames)).has(name) && !downloads.has(name)) {
      downloads.set(
        name,
        download(key, name).finally(() => downloads.delete(name)),
      );
    }
    await downloads.get(name);
    return name;
  }

  return {
    store,
    has: (key) => store.getState().names.has(fileName(activeUser(device)?.id ?? '', key)),

    async add(bytes) {
      const file = { key: ports.newId(), mimeType: judgeFile(bytes), sizeBytes: bytes.length };
      drafts.add(nameOf(file.key));
      await keep(nameOf(file.key), bytes, file.mimeType);
      return file;
    },

    address: async (key) => ports.files.address(await fetched(key)),
    base64: async (key) => ports.files.base64(await fetched(key)),
    share: async (document) =>
      ports.files.share(await fetched(document.storageKey), { name: fileNameFor(document), type: document.mimeType }),

    async cachePet(petId, signal) {
      for (const key of keysOfPet(device.store.getState().records, petId)) {
        if (signal?.aborted) return;
        try {
          await fetched(key);
        } catch (error) {
          // One missing or damaged file doesn't keep the rest away.
          if (!(isFinal(error) || (error instanceof Refusal && error.status === 500))) return;
        }
      }
    },
  };
}
