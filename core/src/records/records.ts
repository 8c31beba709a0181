// The shared records, as a device holds them all and as the server loads those that one decision needs.
import { z } from 'zod';
import { remembered } from '../remembered';
import { doseRecordSchema, type DoseRecord } from './dose';
import { householdSchema, membershipId, membershipSchema } from './household';
import { medicationSchema } from './medication';
import { petSchema } from './pet';
import { taskSchema } from './task';

export const recordListsSchema = z.object({
  households: z.array(householdSchema),
  memberships: z.array(membershipSchema),
  pets: z.array(petSchema),
  medications: z.array(medicationSchema),
  tasks: z.array(taskSchema),
  doseEvents: z.array(doseRecordSchema),
});
export type RecordLists = z.output<typeof recordListsSchema>;
export type Table = keyof RecordLists;
export type Records = { [Name in Table]: Record<string, RecordLists[Name][number]> };

export const TABLES = recordListsSchema.keyof().options;

/** How long the server may hold a sync request that has nothing to say. */
export const LONGEST_WAIT_SECONDS = 25;

export const syncPageSchema = recordListsSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Households whose copy on the device is void, because they are being sent from the start. */
  restarted: z.array(z.string()),
  deletedPetIds: z.array(z.string()),
  /** Idempotency keys of the caller's latest writes that this page covers. */
  appliedWrites: z.array(z.string()),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const emptyRecords = (): Records => ({
  households: {},
  memberships: {},
  pets: {},
  medications: {},
  tasks: {},
  doseEvents: {},
});

/** A copy with the given records added or replaced. Untouched tables keep their identity. */
export function withRecords(records: Records, lists: Partial<RecordLists>): Records {
  const changed = TABLES.filter((table) => lists[table]?.length).map((table) => [
    table,
    { ...records[table], ...Object.fromEntries(lists[table]!.map((record) => [record.id, record])) },
  ]);
  return changed.length === 0 ? records : { ...records, ...Object.fromEntries(changed) };
}

export function filterTable<Row>(table: Record<string, Row>, keep: (row: Row) => boolean): Record<string, Row> {
  const entries = Object.entries(table);
  const kept = entries.filter(([, row]) => keep(row));
  return kept.length === entries.length ? table : Object.fromEntries(kept);
}

/** Removes whatever belongs to a household, pet or task that isn't there. */
export function withoutOrphans(records: Records): Records {
  const { households } = records;
  const pets = filterTable(records.pets, (pet) => pet.householdId in households);
  const tasks = filterTable(records.tasks, (task) => task.petId in pets);
  return {
    households,
    memberships: filterTable(records.memberships, (membership) => membership.householdId in households),
    pets,
    medications: filterTable(records.medications, (medication) => medication.petId in pets),
    tasks,
    doseEvents: filterTable(records.doseEvents, (dose) => dose.taskId in tasks),
  };
}

export function withoutPets(records: Records, petIds: readonly string[]): Records {
  if (petIds.length === 0) return records;
  return withoutOrphans({ ...records, pets: filterTable(records.pets, (pet) => !petIds.includes(pet.id)) });
}

export const doseList = remembered((doses: Records['doseEvents']): readonly DoseRecord[] => Object.values(doses));

export const nameOf = (records: Records, householdId: string, userId: string): string =>
  records.memberships[membershipId(householdId, userId)]?.displayName ?? 'Someone';

export const zoneOf = (records: Records, householdId: string): string =>
  records.households[householdId]?.timeZone ?? 'UTC';

export const currentMembers = (records: Records, householdId: string): RecordLists['memberships'] =>
  Object.values(records.memberships).filter((member) => member.householdId === householdId && !member.leftAt);

export const isShared = (records: Records, householdId: string): boolean =>
  currentMembers(records, householdId).length > 1;
