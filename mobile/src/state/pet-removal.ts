// Deleting a pet: it is archived at once, and deleted when the time for Undo has passed.
// The deadline is saved here and not on the server, which can't know of an Undo made with no connection.
import type { Command } from '@pet-care/core';
import { z } from 'zod';
import { activeUser, type Device } from './device';
import { keyFor } from './saved-data';
import { oneAtATime } from './turns';

export const UNDO_TIME = 10_000;

/** By pet id. */
const deadlinesSchema = z.record(z.string(), z.number()).catch({});
type Deadlines = z.output<typeof deadlinesSchema>;

export interface PetRemoval {
  start(petId: string): Promise<void>;
  /** Brings back any archived pet. */
  undo(petId: string): Promise<void>;
}

export function createPetRemoval(
  device: Device,
  submit: (command: Command) => Promise<void>,
  sync: () => Promise<unknown>,
): PetRemoval {
  const { ports, store } = device;
  const inTurn = oneAtATime();
  const key = (): string => keyFor(activeUser(device)?.id ?? '', 'pet-removals');

  async function load(): Promise<Deadlines> {
    const [entry] = await ports.storage.read([key()]);
    return deadlinesSchema.parse(JSON.parse(entry?.[1] ?? '{}'));
  }

  const save = (deadlines: Deadlines): Promise<void> => ports.storage.write([[key(), JSON.stringify(deadlines)]]);

  async function forget(petId: string): Promise<void> {
    const { [petId]: deadline, ...others } = await load();
    if (deadline) await save(others);
  }

  async function finishOverdue(): Promise<void> {
    for (const [id, deadline] of Object.entries(await load())) {
      if (deadline > ports.now()) continue;
      if (store.getState().records.pets[id]?.archived) await submit({ name: 'deletePet', id, body: {} });
      await forget(id);
    }
  }

  // Only straight after a sync, which would have shown that the pet was restored on another device.
  store.subscribe(({ syncedAt, connection }, before) => {
    if (connection !== 'live' || (syncedAt === before.syncedAt && before.connection === 'live')) return;
    // The pet stays archived, and the next sync tries again.
    inTurn(finishOverdue).catch(() => undefined);
  });

  return {
    start: (id) =>
      inTurn(async () => {
        await save({ ...(await load()), [id]: ports.now() + UNDO_TIME });
        await submit({ name: 'editPet', id, body: { archived: true } });
        setTimeout(() => void sync(), UNDO_TIME);
      }),

    undo: (id) =>
      inTurn(async () => {
        await forget(id);
        await submit({ name: 'editPet', id, body: { archived: false } });
      }),
  };
}
