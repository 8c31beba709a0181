// One page of what has changed for a user since a cursor.
import { KEPT_PER_TASK, keptSince, type SyncPage } from '@pet-care/core';
import { sql, type Kysely } from 'kysely';
import type { Filter } from '../database/queries';
import type { Tables } from '../database/tables';
import { readDoses } from '../doses/store';
import { countersOf, readHouseholds, readMemberships } from '../households/store';
import { readMedications } from '../medications/store';
import { readPets } from '../pets/store';
import type { Services, Store } from '../services';
import { readTasks } from '../tasks/store';
import { writeCursor, type Cursor, type Position } from './cursor';

const DOSES_PER_PAGE = 1000;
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
    .limit(DOSES_PER_PAGE)
    .execute();
  const older = kept
    .filter(({ change }) => change > reached && change <= firstSeen)
    .sort((a, b) => a.change - b.change);
  return [...older, ...newer].slice(0, DOSES_PER_PAGE);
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
  const doses = await nextDoses(store, household.id, position, now);
  const upTo = doses.length === DOSES_PER_PAGE ? doses.at(-1)!.change : household.change;
  const inRange = sql<boolean>`household_id = ${household.id} and change > ${position.reached} and change <= ${upTo}`;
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
  if (doses.length === DOSES_PER_PAGE) {
    // One write can change several doses, and a page must not end in the middle of them.
    const rest: Filter<'doses'> = (where) =>
      where.and({ householdId: household.id, change: upTo }).and(where.not(isListed(where)));
    page.doseEvents.push(...(await readDoses(store, rest)));
  }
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
        cursor: '',
        hasMore: false,
        restarted: [],
        households: ids.length > 0 ? await readHouseholds(store, ids) : [],
        memberships: ids.length > 0 ? await readMemberships(store, ids) : [],
        pets: [],
        medications: [],
        tasks: [],
        doseEvents: [],
        deletedPetIds: [],
        appliedWrites: [],
      };

      for (const household of counters) {
        const known = since?.epoch === epoch ? since.households[household.id] : undefined;
        const position =
          known && known.reached <= household.change ? { ...known } : { reached: 0, firstSeen: household.change };
        if (position.reached === 0) page.restarted.push(household.id);
        if (position.reached < household.change && page.doseEvents.length < DOSES_PER_PAGE) {
          position.reached = await addChanges(store, page, userId, household, position, now());
        }
        page.hasMore ||= position.reached < household.change;
        cursor.households[household.id] = position;
      }
      return { ...page, cursor: writeCursor(cursor) };
    });
}
