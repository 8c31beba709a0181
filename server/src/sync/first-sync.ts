// What a new device gets of a household's past: the doses that it would keep, and after Today the old entries.
import { KEPT_PER_TASK, keptSince, type SyncPage } from '@pet-care/core';
import { sql } from 'kysely';
import { prepared } from '../database/prepared';
import type { Filter } from '../database/queries';
import { readDoses } from '../doses/store';
import type { Store } from '../services';
import { HISTORY_TABLES, addEntries } from './changes';
import type { Position } from './cursor';
import { ROWS_PER_TABLE, onePageOf } from './ranges';

/** Few enough not to hold Today up, and enough that a young household needs one page. */
const OLD_ENTRIES_BESIDE_TODAY = 100;

const selectTasksAfter = prepared((db, { householdId, lastTask }: { householdId: string; lastTask: string }) =>
  db
    .selectFrom('tasks')
    .select(['id', 'deletedAt'])
    .select((task) =>
      task
        .selectFrom('doses')
        .select('activeAt')
        .whereRef('taskId', '=', 'tasks.id')
        .orderBy('activeAt', 'desc')
        .limit(sql.lit(1))
        .offset(sql.lit(KEPT_PER_TASK - 1))
        .as('latestSince'),
    )
    .where('householdId', '=', householdId)
    .where('id', '>', lastTask)
    .orderBy('id'),
);

const isRecordedTwice: Filter<'doses', { householdId: string }> = (where, { householdId }) =>
  where('householdId', '=', householdId).and('hasOpenReport', '=', sql.lit(1));

const isKept: Filter<'doses', { taskId: string; since: string }> = (where, { taskId, since }) =>
  where('taskId', '=', taskId).and('activeAt', '>=', since).and('hasOpenReport', '=', sql.lit(0));

/** Task by task, so that each page costs only what it holds, however long the history. */
export async function addKeptDoses(
  store: Store,
  page: SyncPage,
  householdId: string,
  position: Position,
  now: number,
): Promise<void> {
  const { lastTask = '' } = position;
  if (!lastTask) page.doseEvents.push(...(await readDoses(store, isRecordedTwice, { householdId })));
  for (const { id, deletedAt, latestSince } of await selectTasksAfter(store.db, { householdId, lastTask })) {
    const [since] = deletedAt ? [keptSince(now)] : [keptSince(now), latestSince ?? ''].sort();
    page.doseEvents.push(...(await readDoses(store, isKept, { taskId: id, since: since! })));
    position.lastTask = id;
    if (page.doseEvents.length >= ROWS_PER_TABLE) return;
  }
  delete position.lastTask;
}

export async function addOldEntries(
  store: Store,
  page: SyncPage,
  householdId: string,
  position: Position,
): Promise<void> {
  const unsent = { householdId, after: position.backfilled, upTo: position.firstSeen };
  const rows = position.backfilled === 0 ? OLD_ENTRIES_BESIDE_TODAY : ROWS_PER_TABLE;
  const range = await onePageOf(store, HISTORY_TABLES, unsent, rows);
  await addEntries(store, page, HISTORY_TABLES, range);
  position.backfilled = range.upTo;
}
