// One page of what has changed for a user since a cursor.
import {
  ENTRY_TABLES,
  KEPT_PER_TASK,
  TABLES,
  entitlementAt,
  keptSince,
  type EntryTable,
  type RecordLists,
  type SyncPage,
} from '@pet-care/core';
import { sql, type Expression, type Kysely, type SqlBool } from 'kysely';
import type { Filter } from '../database/queries';
import type { Tables } from '../database/tables';
import { readDoses } from '../doses/store';
import { readEntries } from '../entries/store';
import { countersOf, readHouseholds, readMemberships } from '../households/store';
import { readMedications } from '../medications/store';
import { readPets } from '../pets/store';
import type { Services, Store } from '../services';
import { readTasks } from '../tasks/store';
import { writeCursor, type Cursor, type Position } from './cursor';

const ROWS_PER_TABLE = 1000;
const HISTORY_TABLES = ['weights', 'symptoms', 'documents'] as const;
/** A device has one write in flight for a household, so it needs to hear of only the latest few. */
const APPLIED_WRITES_SENT = 50;

type DoseChange = { id: string; change: number };

/** For a device that is new to the household: only the doses that it would keep. */
async function keptDoses(db: Kysely<Tables>, householdId: string, now: number): Promise<DoseChange[]> {
  const doses = db.selectFrom('doses').select(['id', 'change']);
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'deletedAt'])
    .where('householdId', '=', householdId)
    .execute();
  const kept = await doses.where('householdId', '=', householdId).where('hasOpenReport', '=', sql.lit(1)).execute();
  for (const task of tasks) {
    const ofTask = doses.where('taskId', '=', task.id);
    const recent = await ofTask.where('activeAt', '>=', keptSince(now)).execute();
    const needsOlder = recent.length < KEPT_PER_TASK && !task.deletedAt;
    kept.push(...(needsOlder ? await ofTask.orderBy('activeAt', 'desc').limit(KEPT_PER_TASK).execute() : recent));
  }
  return kept;
}

async function nextDoses(
  { db }: Store,
  householdId: string,
  { reached, firstSeen }: Position,
  now: number,
): Promise<DoseChange[]> {
  const kept = reached < firstSeen ? await keptDoses(db, householdId, now) : [];
  const newer = await db
    .selectFrom('doses')
    .select(['id', 'change'])
    .where('householdId', '=', householdId)
    .where('change', '>', Math.max(reached, firstSeen))
    .orderBy('change')
    .limit(ROWS_PER_TABLE)
    .execute();
  const older = kept
    .filter(({ change }) => change > reached && change <= firstSeen)
    .sort((a, b) => a.change - b.change);
  return [...older, ...newer].slice(0, ROWS_PER_TABLE);
}

const between = (householdId: string, after: number, upTo: number): Expression<SqlBool> =>
  sql`household_id = ${householdId} and change > ${after} and change <= ${upTo}`;

/** The last change, up to `upTo`, that leaves none of the tables with more rows than a page holds. */
async function endOfPage(
  { db }: Store,
  tables: readonly (EntryTable | 'deletedEntries')[],
  householdId: string,
  after: number,
  upTo: number,
): Promise<number> {
  for (const table of tables) {
    // A write changes one entry at most.
    if (upTo - after <= ROWS_PER_TABLE) break;
    const last = await db
      .selectFrom(table)
      .select('change')
      .where(between(householdId, after, upTo))
      .orderBy('change')
      .limit(1)
      .offset(ROWS_PER_TABLE - 1)
      .executeTakeFirst();
    upTo = last?.change ?? upTo;
  }
  return upTo;
}

async function addEntries(
  store: Store,
  page: SyncPage,
  tables: readonly EntryTable[],
  range: Expression<SqlBool>,
): Promise<void> {
  for (const table of tables) (page[table] as object[]).push(...(await readEntries(store, table, () => range)));
}

/** Adds one household's next changes to the page, and returns the last change that they cover. */
async function addChanges(
  store: Store,
  page: SyncPage,
  userId: string,
  household: { id: string; change: number },
  position: Position,
  now: number,
): Promise<number> {
  const newAfter = Math.max(position.reached, position.firstSeen);
  const next = await nextDoses(store, household.id, position, now);
  const lastOfDoses = next.length === ROWS_PER_TABLE ? next.at(-1)!.change : household.change;
  const upTo = await endOfPage(store, [...ENTRY_TABLES, 'deletedEntries'], household.id, newAfter, lastOfDoses);
  const doses = next.filter(({ change }) => change <= upTo);
  const inRange = between(household.id, position.reached, upTo);
  const isNew = between(household.id, newAfter, upTo);
  const isListed: Filter<'doses'> = (where) =>
    where(
      'id',
      'in',
      doses.map(({ id }) => id),
    );

  page.pets.push(...(await readPets(store, () => inRange)));
  page.medications.push(...(await readMedications(store, () => inRange)));
  page.tasks.push(...(await readTasks(store, () => inRange)));
  if (doses.length > 0) page.doseEvents.push(...(await readDoses(store, isListed)));
  if (doses.length === ROWS_PER_TABLE) {
    // One write can change several doses, and a page must not end in the middle of them.
    const rest: Filter<'doses'> = (where) =>
      where.and({ householdId: household.id, change: upTo }).and(where.not(isListed(where)));
    page.doseEvents.push(...(await readDoses(store, rest)));
  }
  await addEntries(store, page, ['appointments'], inRange);
  await addEntries(store, page, HISTORY_TABLES, isNew);
  page.deletedEntries.push(
    ...(await store.db.selectFrom('deletedEntries').select(['entryTable as table', 'id']).where(isNew).execute()),
  );
  const deleted = await store.db.selectFrom('deletedPets').select('id').where(inRange).execute();
  page.deletedPetIds.push(...deleted.map(({ id }) => id));
  const receipts = await store.db
    .selectFrom('receipts')
    .select('key')
    .where(inRange)
    .where('userId', '=', userId)
    .orderBy('change', 'desc')
    .limit(APPLIED_WRITES_SENT)
    .execute();
  page.appliedWrites.push(...receipts.map(({ key }) => key));
  return upTo;
}

export function readPage({ db, cipher, epoch, now }: Services, userId: string, since?: Cursor): Promise<SyncPage> {
  // One snapshot, so that the cursor, the rows and the applied writes all agree.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const store = { db: transaction, cipher };
      const counters = await countersOf(store, userId);
      const ids = counters.map(({ id }) => id);
      const cursor: Cursor = { epoch, households: {} };
      const page: SyncPage = {
        ...(Object.fromEntries(TABLES.map((table) => [table, []])) as unknown as RecordLists),
        cursor: '',
        hasMore: false,
        isCurrent: true,
        restarted: [],
        households: ids.length > 0 ? await readHouseholds(store, ids) : [],
        memberships: ids.length > 0 ? await readMemberships(store, ids) : [],
        deletedPetIds: [],
        deletedEntries: [],
        appliedWrites: [],
      };
      const hasRoom = (): boolean =>
        TABLES.every((table) => table === 'memberships' || page[table].length < ROWS_PER_TABLE);

      for (const household of counters) {
        const entitlement = entitlementAt(household, now());
        page.entitlements.push({ id: household.id, ...entitlement });
        const known = since?.epoch === epoch ? since.households[household.id] : undefined;
        const { reached, firstSeen, backfilled } =
          known && known.reached > 0 && known.reached <= household.change
            ? known
            : { reached: 0, firstSeen: household.change, backfilled: 0 };
        const position: Position = (cursor.households[household.id] = { reached, firstSeen, backfilled });
        if (entitlement.status === 'expired') {
          position.heldAt = household.change;
          continue;
        }
        if (reached === 0) page.restarted.push(household.id);
        if (reached < household.change && hasRoom()) {
          position.reached = await addChanges(store, page, userId, household, position, now());
        }
        page.isCurrent &&= position.reached === household.change;
      }

      for (const [id, position] of Object.entries(cursor.households)) {
        const { backfilled, firstSeen, heldAt } = position;
        if (heldAt !== undefined || backfilled >= firstSeen) continue;
        if (page.isCurrent && hasRoom()) {
          position.backfilled = await endOfPage(store, HISTORY_TABLES, id, backfilled, firstSeen);
          await addEntries(store, page, HISTORY_TABLES, between(id, backfilled, position.backfilled));
        }
        page.hasMore ||= position.backfilled < firstSeen;
      }
      page.hasMore ||= !page.isCurrent;
      return { ...page, cursor: writeCursor(cursor) };
    });
}
