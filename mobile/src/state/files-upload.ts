// The queue's slow lane. A write waits for the files that it names, and other writes pass it.
// Nothing more is saved: what to upload follows from the saved writes, and a repeat under the same key is harmless.
import { MINUTE, Refusal, isExpired, storedFileSchema, type Command, type User } from '@pet-care/core';
import { Unreachable, isFinal, type Backend } from './backend';
import { activeUser, type Device } from './device';
import { TRANSFER_TIMEOUT, fileName, hasFiles, keysInRecords, keysInWrite } from './files-held';
import type { QueuedWrite } from './queued-write';
import { coalesced } from './turns';

/** A failing server isn't sent megabytes at every sync. */
const REST_AFTER_SERVER_FAULT = 5 * MINUTE;

export interface Uploads {
  /** The household's first unsent write that no upload holds back. */
  nextReadyWrite(householdId: string): QueuedWrite | undefined;
  send(): Promise<void>;
}

/** A new pet's photo follows as an edit, so that the pet's tasks and doses never wait for it. */
export function withPhotoApart(command: Command): Command[] {
  if (command.name !== 'createPet' || !command.body.photoKey) return [command];
  const { photoKey, ...body } = command.body;
  return [
    { ...command, body },
    { name: 'editPet', id: command.id, body: { photoKey } },
  ];
}

export function createUploads(
  device: Device,
  backend: Backend,
  onUploaded: (user: User, write: QueuedWrite, refusal?: Refusal) => Promise<void>,
): Uploads {
  const { ports, store } = device;
  const cleared = new WeakSet<QueuedWrite>();
  const restingUntil = new WeakMap<QueuedWrite, number>();

  const needsUpload = (write: QueuedWrite): boolean => !write.accepted && !cleared.has(write) && hasFiles(write);

  function nextReadyWrite(householdId: string): QueuedWrite | undefined {
    const heldIds = new Set<string>();
    for (const write of store.getState().queue) {
      if (write.householdId !== householdId || write.accepted) continue;
      const { name, id } = write.command;
      // Deleting a pet first would get its waiting entries refused.
      const isHeld = needsUpload(write) || heldIds.has(id) || (name === 'deletePet' && heldIds.size > 0);
      if (!isHeld) return write;
      heldIds.add(id);
    }
    return undefined;
  }

  /** A file that this device lacks is left to the server, which has it or refuses the write. */
  async function uploadFilesOf(user: User, write: QueuedWrite, sent: Set<string>): Promise<void> {
    const names = await ports.files.names();
    for (const key of keysInWrite(write)) {
      const name = fileName(user.id, key);
      if (sent.has(key) || !names.includes(name)) continue;
      const file = await ports.files.formPart(name);
      if (activeUser(device)?.id !== user.id) throw new Error('Its author is no longer signed in.');
      const path = `/media?householdId=${write.householdId}&key=${key}`;
      await backend.call({ method: 'POST', path, file, timeout: TRANSFER_TIMEOUT }, storedFileSchema);
      sent.add(key);
    }
  }

  function mayTry(write: QueuedWrite): boolean {
    const { queue, records } = store.getState();
    const awaitsHousehold = queue.some(
      ({ command, accepted }) => command.name === 'createHousehold' && command.id === write.householdId && !accepted,
    );
    const isResting = (restingUntil.get(write) ?? 0) > ports.now();
    return queue.includes(write) && !awaitsHousehold && !isResting && !isExpired(records, write.householdId);
  }

  const send = coalesced(async () => {
    const user = activeUser(device);
    const { queue, synced } = store.getState();
    const waiting = queue.filter(needsUpload);
    if (!user || waiting.length === 0) return;
    const sent = new Set(keysInRecords(synced));
    for (const write of waiting) {
      if (!mayTry(write)) continue;
      let refusal: Refusal | undefined;
      try {
        await uploadFilesOf(user, write, sent);
        cleared.add(write);
      } catch (error) {
        if ((error instanceof Refusal || error instanceof Unreachable) && error.status >= 500) {
          restingUntil.set(write, ports.now() + REST_AFTER_SERVER_FAULT);
        }
        if (!isFinal(error)) continue;
        refusal = error;
      }
      await onUploaded(user, write, refusal);
    }
  });

  return { nextReadyWrite, send };
}
