// Adding, correcting and deleting the entries in a pet's file.
import type { EntryTable } from '../records/entry';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { mayCorrect, type Permission } from '../roles';
import { editedFields, subject, type Changes, type Situation } from './decision';

export type Entry<Table extends EntryTable = EntryTable> = Records[Table][string];

const NEEDED: Record<EntryTable, Permission> = {
  weights: 'record',
  symptoms: 'care',
  documents: 'record',
  appointments: 'record',
};

/** Whether the controls that change or delete an entry are this user's. */
export function mayChangeEntry(records: Records, table: EntryTable, entry: Entry, userId: string): boolean {
  return mayCorrect(records, entry.householdId, userId, entry.createdBy, NEEDED[table]);
}

interface EntryRules<Input, Edit> {
  create(situation: Situation, id: string, input: Input): Changes;
  edit(situation: Situation, id: string, edit: Edit): Changes;
  remove(situation: Situation, id: string): Changes;
}

/** `complete` fills in and checks what is particular to the table, for a new entry and an edited one alike. */
export function entryRules<Table extends EntryTable, Input extends Partial<Entry<Table>> & { petId: string }>(
  table: Table,
  complete: (entry: Input & Pick<Entry, 'householdId' | 'createdBy'>, situation: Situation) => Entry<Table>,
): EntryRules<Input, Partial<Input> & { editedAt?: string }> {
  function own(situation: Situation, id: string): Entry<Table> {
    const entry = subject(situation, table, id, NEEDED[table]);
    if (mayChangeEntry(situation.records, table, entry, situation.actor.id)) return entry;
    throw new Refusal(403, 'forbidden', "Only its author or the household's owner can change this.");
  }
  return {
    create(situation, _id, input) {
      const { householdId } = subject(situation, 'pets', input.petId, NEEDED[table]);
      return { [table]: [complete({ ...input, householdId, createdBy: situation.actor.id }, situation)] };
    },
    edit: (situation, id, edit) => ({
      [table]: [complete({ ...own(situation, id), ...editedFields(edit) } as never, situation)],
    }),
    remove: (situation, id) => ({ deletedEntries: [{ table, id: own(situation, id).id }] }),
  };
}
