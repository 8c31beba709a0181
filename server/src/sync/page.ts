// One page of what has changed for a user since a cursor.
import { TABLES, entitlementAt, type SyncPage } from '@pet-care/core';
import { readMeta } from '../database/meta';
import { countersOf, readHouseholdsOf, type Counter } from '../households/store';
import type { Services, Store } from '../services';
import { addChanges } from './changes';
import { sealOf, writeCursor, type Cursor, type Position } from './cursor';
import { addKeptDoses, addOldEntries } from './first-sync';
import { ROWS_PER_TABLE } from './ranges';

/** The whole answer when nothing is new, which a device knows by the unchanged cursor. */
export const emptyPage = (cursor: string, counters: Counter[], now: number): SyncPage => ({
  cursor,
  hasMore: false,
  isCurrent: true,
  restarted: [],
  households: [],
  memberships: [],
  entitlements: counters.map((counter) => ({ id: counter.id, ...entitlementAt(counter, now) })),
  pets: [],
  medications: [],
  tasks: [],
  doseEvents: [],
  weights: [],
  symptoms: [],
  documents: [],
  appointments: [],
  deletedPetIds: [],
  deletedEntries: [],
  appliedWrites: [],
});

const hasRoom = (page: SyncPage): boolean =>
  TABLES.every((table) => table === 'memberships' || page[table].length < ROWS_PER_TABLE);

function positionIn(household: Counter, known: Position | undefined): Position {
  const isUsable = known && known.reached > 0 && known.reached <= household.change;
  return isUsable ? { ...known } : { reached: 0, firstSeen: household.change, lastTask: '', backfilled: 0 };
}

async function fillPage(store: Store, userId: string, since: Cursor | undefined, now: number): Promise<SyncPage> {
  const epoch = (await readMeta(store.db, 'epoch'))!;
  const counters = await countersOf(store, userId);
  const known = since?.epoch === epoch ? since.households : {};
  const positions = Object.fromEntries(counters.map((each) => [each.id, positionIn(each, known[each.id])]));
  const page = { ...emptyPage('', counters, now), ...(await readHouseholdsOf(store, userId)) };
  // An expired household's records wait where they are.
  const covered = counters.filter((counter) => entitlementAt(counter, now).status !== 'expired');

  for (const household of covered) {
    const position = positions[household.id]!;
    const isBehind = (): boolean => position.reached < household.change;
    const lacksDoses = (): boolean => position.lastTask !== undefined;
    if (position.reached === 0) page.restarted.push(household.id);
    if (isBehind() && hasRoom(page)) await addChanges(store, page, userId, household, position);
    if (!isBehind() && lacksDoses() && hasRoom(page)) await addKeptDoses(store, page, household.id, position, now);
    page.isCurrent &&= !isBehind() && !lacksDoses();
  }

  for (const { id } of covered) {
    const position = positions[id]!;
    const lacksEntries = (): boolean => position.backfilled < position.firstSeen;
    if (page.isCurrent && lacksEntries() && hasRoom(page)) await addOldEntries(store, page, id, position);
    page.hasMore ||= !page.isCurrent || lacksEntries();
  }
  page.cursor = writeCursor({ epoch, households: positions }, page.hasMore ? '' : sealOf(epoch, counters, now));
  return page;
}

/** One snapshot, so that the cursor, the rows and the applied writes all agree. */
export const readPage = ({ db, cipher, now }: Services, userId: string, since?: Cursor): Promise<SyncPage> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => fillPage({ db: transaction, cipher }, userId, since, now()));
