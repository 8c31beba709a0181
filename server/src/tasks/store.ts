import type { Revision, Task } from '@pet-care/core';
import { groupBy, upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

export async function readTasks({ db, cipher }: Store, filter: Filter<'tasks'>): Promise<Task[]> {
  const rows = await db.selectFrom('tasks').selectAll().where(filter).execute();
  if (rows.length === 0) return [];
  const revisionRows = await db
    .selectFrom('taskRevisions')
    .selectAll()
    .where(
      'taskId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('position')
    .execute();
  const revisionsByTask = groupBy(revisionRows, ({ taskId }) => taskId);

  return rows.flatMap(({ change: _change, ...row }) => {
    const revisions = revisionsByTask.get(row.id)?.map(({ effectiveAt, timeZone, schedule, slotIds }): Revision => ({
      effectiveAt,
      timeZone,
      schedule: JSON.parse(schedule) as Revision['schedule'],
      slotIds: JSON.parse(slotIds) as Revision['slotIds'],
    }));
    // Outside a transaction, the task's pet may have been deleted between the two reads.
    if (!revisions) return [];
    return {
      ...row,
      ...revisions.at(-1)!.schedule,
      title: cipher.open(row.title),
      instructions: cipher.open(row.instructions),
      persistent: row.persistent === 1,
      revisions,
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
    await db
      .insertInto('taskRevisions')
      .values({
        ...revision,
        taskId: id,
        position,
        schedule: JSON.stringify(schedule),
        slotIds: JSON.stringify(slotIds),
      })
      .execute();
  }
}
