// Serves one of the core's commands: load what it needs, let the core decide, store what changed.
import { randomUUID } from 'node:crypto';
import {
  COMMANDS,
  ENTRY_TABLES,
  decide,
  parseInput,
  withChanges,
  withRecords,
  type Changes,
  type Command,
  type CommandBody,
  type CommandName,
  type RecordLists,
  type Records,
  type Situation,
} from '@pet-care/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { saveDose } from '../doses/store';
import { removeEntry, saveEntry } from '../entries/store';
import { saveHousehold, saveMembership } from '../households/store';
import { linkMedia } from '../media/links';
import { saveMedication, saveStockChange } from '../medications/store';
import { loadPetRecords } from '../pets/records';
import { removePet, savePet } from '../pets/store';
import type { Services } from '../services';
import { saveTask } from '../tasks/store';
import { writeToHousehold, type Place, type Write } from './transaction';

export interface Serving<Body> {
  locate(id: string, body: Body): Promise<Place>;
  evenIfExpired?: boolean;
  /** Whether `load` gives all that the decision needs of the pet. Otherwise its medications and tasks are loaded. */
  loadsOwn?: boolean;
  /** What the decision needs besides the household. */
  load?(write: Write, id: string, body: Body): Promise<Partial<RecordLists> & Pick<Situation, 'refilledSinceCount'>>;
  /** Runs once the core has allowed the command. False means that it is a repeat, with nothing to store. */
  admit?(write: Write, changes: Changes, id: string): Promise<boolean>;
  reply(records: Records, id: string, now: number): object;
}

export const idOf = (request: FastifyRequest): string =>
  // PostgreSQL refuses a NUL in text, and no id has one.
  (request.params as { id: string }).id.toLowerCase().replaceAll('\0', ' ');

function commandOf(name: CommandName, request: FastifyRequest): Command {
  const { input, path } = COMMANDS[name];
  const given = request.body ?? {};
  // A caller that never retries needn't make ids. An undo's actionId names an earlier action, so it is never made up.
  const madeIds = { id: randomUUID(), ...(!/(undo|settle)$/.test(path) && { actionId: randomUUID() }) };
  const isObject = typeof given === 'object' && !Array.isArray(given);
  const body = parseInput(input, isObject ? { ...madeIds, ...given } : given);
  return { name, id: path.includes(':id') ? idOf(request) : (body as { id: string }).id, body } as Command;
}

async function saveChanges(write: Write, changes: Changes): Promise<void> {
  for (const household of changes.households ?? []) await saveHousehold(write, household);
  for (const membership of changes.memberships ?? []) await saveMembership(write, membership);
  for (const pet of changes.pets ?? []) await savePet(write, pet);
  for (const medication of changes.medications ?? []) await saveMedication(write, medication);
  for (const stockChange of changes.stockChanges ?? []) await saveStockChange(write, stockChange);
  for (const task of changes.tasks ?? []) await saveTask(write, task);
  for (const dose of changes.doseEvents ?? []) await saveDose(write, dose);
  for (const table of ENTRY_TABLES) for (const entry of changes[table] ?? []) await saveEntry(write, table, entry);
  await linkMedia(write, changes);
  for (const entry of changes.deletedEntries ?? []) await removeEntry(write, entry);
  for (const petId of changes.deletedPetIds ?? []) await removePet(write, petId);
}

export function serveCommand<Name extends CommandName>(
  app: FastifyInstance,
  services: Services,
  name: Name,
  serving: Serving<CommandBody<Name>>,
): void {
  const { method, path } = COMMANDS[name];
  const handler = (request: FastifyRequest): Promise<object> => {
    const command = commandOf(name, request);
    const { id } = command;
    const body = command.body as CommandBody<Name>;
    return writeToHousehold(
      services,
      request,
      () => serving.locate(id, body),
      async (opened, { petId }) => {
        const withPet =
          petId && !serving.loadsOwn ? await loadPetRecords(opened, opened.records, petId) : opened.records;
        const extra = (await serving.load?.({ ...opened, records: withPet }, id, body)) ?? {};
        const write = { ...opened, records: withRecords(withPet, extra) };
        const { records, now } = write;

        const changes = decide(
          { records, actor: request.user, now, refilledSinceCount: extra.refilledSinceCount },
          command,
        );
        if ((await serving.admit?.(write, changes, id)) === false) return serving.reply(records, id, now);
        await saveChanges(write, changes);
        return serving.reply(withChanges(records, changes), id, now);
      },
      serving,
    );
  };
  app.route({ method, url: path, handler });
}
