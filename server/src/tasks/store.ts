import type { Revision, Task } from '@pet-care/core';
import { preparedWhere } from '../database/prepared';
import { groupById, insert, upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

const selectRevisions = preparedWhere((db, filter: Filter<'tasks'>) =>
  db
    .selectFrom('tasks')
    .where(filter)
    .innerJoin('taskRevisions', 'taskId', 'id')
    .select(['id', 'householdId', 'petId', 'type', 'title', 'instructions', 'persistent', 'nagMinutes'])
    .select(['minGapMinutes', 'maxPerDay', 'deletedAt', 'effectiveAt', 'timeZone', 'schedule', 'slotIds'])
    .orderBy('position'),
);

export async function readTasks<Values>(
  { db, cipher }: Store,
  filter: Filter<'tasks', Values>,
  values?: Values,
): Promise<Task[]> {
  return groupById(await selectRevisions(db, filter, values)).map((rows) => {
    const revisions = rows.map(({ effectiveAt, timeZone, schedule, slotIds }): Revision => ({
      effectiveAt,
      timeZone,
      schedule: JSON.parse(schedule) as Revision['schedule'],
      slotIds: JSON.parse(slotIds) as Revision['slotIds'],
    }));
    const [row] = rows;
    return {
      id: row.id,
      householdId: row.householdId,
      petId: row.petId,
      type: row.type,
      title: cipher.open(row.title),
      instructions: cipher.open(row.instructions),
      persistent: row.persistent === 1,
      nagMinutes: row.nagMinutes,
      minGapMinutes: row.minGapMinutes,
      maxPerDay: row.maxPerDay,
      deletedAt: row.deletedAt,
      revisions,
      ...revisions.at(-1)!.schedule,
    };
  });
}

export async function saveTask({ db, cipher, change, records }: Write, task: Task): Promise<void> {
  const { id, householdId, petId, type, nagMinutes, minGapMinutes, maxPerDay, deletedAt } = task;
  await upsert(db, 'tasks', {
    id,
    householdId,
    change,
    petId,
    type,
    title: cipher.seal(task.title),
    instructions: cipher.seal(task.instructions),
    persistent: Number(task.persistent),
    nagMinutes,
    minGapMinutes,
    maxPerDay,
    deletedAt,
  });
  for (let position = records.tasks[id]?.revisions.length ?? 0; position < task.revisions.length; position++) {
    const { schedule, slotIds, ...revision } = task.revisions[position]!;
    await insert(db, 'taskRevisions', {
      ...revision,
      taskId: id,
      position,
      schedule: JSON.stringify(schedule),
      slotIds: JSON.stringify(slotIds),
    });
  }
}
