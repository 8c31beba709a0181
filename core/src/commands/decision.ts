// What every command is decided from, and what it yields.
import type { EntryName } from '../records/entry';
import type { StockChange } from '../records/medication';
import type { RecordLists, Records, Table } from '../records/records';
import { notFound } from '../refusal';
import { authorise, type Permission } from '../roles';

export interface Situation {
  records: Records;
  actor: { id: string; displayName: string };
  now: number;
  /** For a manual count that arrives late: the refills made since. Only the server knows them. */
  refilledSinceCount?: number;
}

export interface Changes extends Partial<RecordLists> {
  stockChanges?: StockChange[];
  deletedPetIds?: string[];
  deletedEntries?: EntryName[];
}

const SUBJECTS = {
  pets: 'pet',
  medications: 'medicine',
  tasks: 'task',
  weights: 'weight',
  symptoms: 'symptom',
  documents: 'document',
  appointments: 'appointment',
} satisfies Partial<Record<Table, string>>;

/** A record that isn't deleted, and that the actor may touch in this way. */
export function subject<Name extends keyof typeof SUBJECTS>(
  { records, actor }: Situation,
  table: Name,
  id: string,
  permission: Permission,
): Records[Name][string] {
  const record = records[table][id] as Records[Name][string] | undefined;
  if (!record || ('deletedAt' in record && record.deletedAt)) throw notFound(SUBJECTS[table]);
  authorise(records, record.householdId, actor.id, permission);
  return record;
}

/** The time of a tap. A fast device clock is clamped, never refused. */
export const tapTime = (claimed: string | undefined, now: number): number =>
  claimed ? Math.min(Date.parse(claimed), now) : now;

/** The fields of an edit that it really sets. */
export function editedFields<Edit extends { editedAt?: string }>(edit: Edit): Omit<Edit, 'editedAt'> {
  const entries = Object.entries(edit).filter(([name, value]) => name !== 'editedAt' && value !== undefined);
  return Object.fromEntries(entries) as Omit<Edit, 'editedAt'>;
}
