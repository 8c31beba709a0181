// What has changed in a household since a device last heard.
import type { EntryTable, SyncPage } from '@pet-care/core';
import { sql } from 'kysely';
import { prepared } from '../database/prepared';
import { readDoses } from '../doses/store';
import { readEntries } from '../entries/store';
import type { Counter } from '../households/store';
import { readMedications } from '../medications/store';
import { readPets } from '../pets/store';
import type { Store } from '../services';
import { readTasks } from '../tasks/store';
import type { Position } from './cursor';
import { inRange, onePageOf, type Range } from './ranges';

/** The entries that Today doesn't need. */
export const HISTORY_TABLES = ['weights', 'symptoms', 'documents'] as const;

/** A device has one write in flight for a household, so it needs to hear of only the latest few. */
const APPLIED_WRITES_SENT = 50;

const selectDeletedPets = prepared((db, range: Range) =>
  db.selectFrom('deletedPets').select('id').where(inRange(db, range)),
);

const selectDeletedEntries = prepared((db, range: Range) =>
  db.selectFrom('deletedEntries').select(['entryTable as table', 'id']).where(inRange(db, range)),
);

const selectAppliedWrites = prepared((db, values: Range & { userId: string }) =>
  db
    .selectFrom('receipts')
    .select('key')
    .where(inRange(db, values))
    .where('userId', '=', values.userId)
    .orderBy('change', 'desc')
    .limit(sql.lit(APPLIED_WRITES_SENT)),
);

export async function addEntries(
  store: Store,
  page: SyncPage,
  tables: readonly EntryTable[],
  range: Range,
): Promise<void> {
  for (const table of tables) (page[table] as object[]).push(...(await readEntries(store, table, inRange, range)));
}

/** Adds the household's next changes to the page, and moves the position past them. */
export async function addChanges(
  store: Store,
  page: SyncPage,
  userId: string,
  household: Counter,
  position: Position,
): Promise<void> {
  const unsent = { householdId: household.id, after: position.reached, upTo: household.change };
  const sinceFirstSync = await onePageOf(store, ['doses', ...HISTORY_TABLES, 'deletedEntries'], {
    ...(await onePageOf(store, ['appointments'], unsent)),
    after: Math.max(position.reached, position.firstSeen),
  });
  const range = { ...unsent, upTo: sinceFirstSync.upTo };

  page.pets.push(...(await readPets(store, inRange, range)));
  page.medications.push(...(await readMedications(store, inRange, range)));
  page.tasks.push(...(await readTasks(store, inRange, range)));
  await addEntries(store, page, ['appointments'], range);
  page.deletedPetIds.push(...(await selectDeletedPets(store.db, range)).map(({ id }) => id));
  page.appliedWrites.push(...(await selectAppliedWrites(store.db, { ...range, userId })).map(({ key }) => key));

  page.doseEvents.push(...(await readDoses(store, inRange, sinceFirstSync)));
  await addEntries(store, page, HISTORY_TABLES, sinceFirstSync);
  page.deletedEntries.push(...(await selectDeletedEntries(store.db, sinceFirstSync)));
  position.reached = range.upTo;
}
