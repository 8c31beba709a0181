// All that a decision about one dose needs: its task, its medicine and the nearest givings of that medicine.
import { notFound, splitDoseId, tapTime, toIso, type CommandBody, type RecordLists, type Task } from '@pet-care/core';
import { sql } from 'kysely';
import { byId, type Filter } from '../database/queries';
import { readMedications } from '../medications/store';
import type { Store } from '../services';
import { readTasks } from '../tasks/store';
import type { Write } from '../writes/transaction';
import { readDoses } from './store';

/** The nearest may be the dose itself. */
const NEIGHBOURS = 2;

type Surroundings = Pick<RecordLists, 'tasks' | 'medications' | 'doseEvents'>;

export function taskIdOf(doseId: string): string {
  const parts = splitDoseId(doseId);
  if (!parts) throw notFound('dose');
  return parts.taskId;
}

// SQLite plans a statement afresh at each run if a pattern or a limit is a bare parameter. Hence `||` and `+ 0`.
const sharesMedicine: Filter<'tasks', { id: string; petId: string; medicationId: string }> = (where, values) =>
  where('petId', '=', values.petId)
    .and('id', '!=', values.id)
    .and(
      where.exists(
        where
          .selectFrom('taskRevisions as revision')
          .select('revision.position')
          .whereRef('revision.taskId', '=', 'tasks.id')
          .where('revision.schedule', 'like', sql<string>`'%' || ${values.medicationId} || '%'`),
      ),
    );

interface Moment {
  doseId: string;
  householdId: string;
  taskId: string;
  at: string;
  earlier: number;
}

/** A second report has a time of its own, which the dose's row doesn't show. */
const isNear: Filter<'doses', Moment> = (where, { doseId, householdId, taskId, at, earlier }) => {
  const doses = where.selectFrom('doses').select('id');
  const given = doses.where('taskId', '=', taskId);
  const before = given
    .where('givenAt', '<=', at)
    .orderBy('givenAt', 'desc')
    .limit(sql<number>`${earlier} + 0`);
  const after = given.where('givenAt', '>', at).orderBy('givenAt').limit(sql.lit(NEIGHBOURS));
  return where(
    'id',
    'in',
    doses
      .where('id', '=', doseId)
      .unionAll(where.selectFrom(before.as('earlier')).select('earlier.id'))
      .unionAll(where.selectFrom(after.as('later')).select('later.id'))
      .unionAll(doses.where('householdId', '=', householdId).where('hasOpenReport', '=', sql.lit(1))),
  );
};

/** A dose may have been planned under any of the task's revisions. */
async function loadTask(store: Store, doseId: string): Promise<Surroundings> {
  const tasks = await readTasks(store, byId, { id: taskIdOf(doseId) });
  const medications = [];
  for (const id of new Set(tasks[0]?.revisions.map(({ schedule }) => schedule.medicationId))) {
    if (id) medications.push(...(await readMedications(store, byId, { id })));
  }
  return { tasks, medications, doseEvents: [] };
}

export async function loadDose(write: Write, id: string): Promise<Surroundings> {
  return { ...(await loadTask(write, id)), doseEvents: await readDoses(write, byId, { id }) };
}

export async function loadWithNeighbours(
  write: Write,
  id: string,
  body: CommandBody<'takeDose'>,
): Promise<Surroundings> {
  const found = await loadTask(write, id);
  const task: Task | undefined = found.tasks[0];
  if (!task) return found;
  const medicationId = body.shown?.medicationId ?? task.medicationId;
  if (medicationId) {
    found.tasks.push(...(await readTasks(write, sharesMedicine, { id: task.id, petId: task.petId, medicationId })));
  }

  const at = toIso(tapTime(body.givenAt ?? body.actedAt, write.now));
  // Enough to reach the daily maximum, and to get past those that the author was warned of.
  const earlier = NEIGHBOURS + (task.maxPerDay ? task.maxPerDay + (body.warnedOf?.length ?? 0) : 0);
  for (const { id: taskId, householdId } of found.tasks) {
    found.doseEvents.push(...(await readDoses(write, isNear, { doseId: id, householdId, taskId, at, earlier })));
  }
  return found;
}
