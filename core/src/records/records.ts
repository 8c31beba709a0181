// The shared records, as a device holds them all and as the server loads those that one decision needs.
import { z } from 'zod';
import { remembered } from '../remembered';
import { appointmentSchema } from './appointment';
import { documentSchema } from './document';
import { doseRecordSchema, type DoseRecord } from './dose';
import { householdEntitlementSchema } from './entitlement';
import { entryNameSchema, type EntryName } from './entry';
import { householdSchema, membershipId, membershipSchema } from './household';
import { medicationSchema } from './medication';
import { petSchema } from './pet';
import { symptomSchema } from './symptom';
import { taskSchema } from './task';
import { weightSchema } from './weight';

export const recordListsSchema = z.object({
  households: z.array(householdSchema),
  memberships: z.array(membershipSchema),
  entitlements: z.array(householdEntitlementSchema),
  pets: z.array(petSchema),
  medications: z.array(medicationSchema),
  tasks: z.array(taskSchema),
  doseEvents: z.array(doseRecordSchema),
  weights: z.array(weightSchema),
  symptoms: z.array(symptomSchema),
  documents: z.array(documentSchema),
  appointments: z.array(appointmentSchema),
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
  /** With this page, all that Today and the alarms need has been sent. Any more pages hold older entries. */
  isCurrent: z.boolean(),
  /** Households whose copy on the device is void, because they are being sent from the start. */
  restarted: z.array(z.string()),
  deletedPetIds: z.array(z.string()),
  deletedEntries: z.array(entryNameSchema),
  /** Idempotency keys of the caller's latest writes that this page covers. */
  appliedWrites: z.array(z.string()),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const emptyRecords = (): Records => Object.fromEntries(TABLES.map((table) => [table, {}])) as Records;

/** A copy with the given records added or replaced. Untouched tables keep their identity. */
export function withRecords(records: Records, lists: Partial<RecordLists>): Records {
  const changed = TABLES.filter((table) => lists[table]?.length).map((table) => [
    table,
    { ...records[table], ...Object.fromEntries(lists[table]!.map((record) => [record.id, record])) },
  ]);
  return changed.length === 0 ? records : { ...records, ...Object.fromEntries(changed) };
}

export function filterTable<Row>(table: Record<string, Row>, keep: (row: Row) => boolean): Record<string, Row> {
  if (Object.values(table).every(keep)) return table;
  return Object.fromEntries(Object.entries(table).filter(([, row]) => keep(row)));
}

/** Removes whatever belongs to a household, pet or task that isn't there. */
export function withoutOrphans(records: Records): Records {
  const { households } = records;
  const pets = filterTable(records.pets, (pet) => pet.householdId in households);
  const ofPets = <Row extends { petId: string }>(table: Record<string, Row>): Record<string, Row> =>
    filterTable(table, ({ petId }) => petId in pets);
  const tasks = ofPets(records.tasks);
  return {
    households,
    memberships: filterTable(records.memberships, (membership) => membership.householdId in households),
    entitlements: filterTable(records.entitlements, ({ id }) => id in households),
    pets,
    medications: ofPets(records.medications),
    tasks,
    doseEvents: filterTable(records.doseEvents, (dose) => dose.taskId in tasks),
    weights: ofPets(records.weights),
    symptoms: ofPets(records.symptoms),
    documents: ofPets(records.documents),
    appointments: ofPets(records.appointments),
  };
}

export function withoutEntries(records: Records, entries: readonly EntryName[]): Records {
  const held = entries.filter(({ table, id }) => id in records[table]);
  const tables = [...new Set(held.map(({ table }) => table))];
  const thinned = { ...records, ...Object.fromEntries(tables.map((table) => [table, { ...records[table] }])) };
  for (const { table, id } of held) delete thinned[table][id];
  return held.length === 0 ? records : thinned;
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

export const isExpired = (records: Records, householdId: string): boolean =>
  records.entitlements[householdId]?.status === 'expired';

export const isShared = (records: Records, householdId: string): boolean =>
  currentMembers(records, householdId).length > 1;
