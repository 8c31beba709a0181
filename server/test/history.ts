import { randomUUID } from 'node:crypto';
import { byScheduledTime, dayOfDate, doseRecordSchema, dosesBetween, emptyRecords } from '@pet-care/core';
import { rowOfAction, rowOfDose } from '../src/doses/store';

const BATCH = 1000;

/** Records every dose before `untilDate` as given on time. Years of them are too slow to send through the API. */
export async function addHistory({ services: { db, cipher } }, person, tasks, untilDate) {
  const doses = tasks
    .flatMap((task) => dosesBetween(emptyRecords(), task, dayOfDate(task.startDate), dayOfDate(untilDate) - 1, 0))
    .sort(byScheduledTime)
    .map((dose) => {
      const action = {
        id: randomUUID(),
        kind: 'taken',
        userId: person.id,
        actedAt: dose.scheduledAt,
        givenAt: dose.scheduledAt,
      };
      return doseRecordSchema.parse({ ...dose, actions: [action] });
    });

  await db.transaction().execute(async (transaction) => {
    const { change } = await transaction
      .updateTable('households')
      .set((row) => ({ change: row('change', '+', doses.length) }))
      .where('id', '=', tasks[0].householdId)
      .returning('change')
      .executeTakeFirstOrThrow();
    for (let start = 0; start < doses.length; start += BATCH) {
      const batch = doses.slice(start, start + BATCH);
      const first = change - doses.length + start + 1;
      await transaction
        .insertInto('doses')
        .values(batch.map((dose, index) => rowOfDose(dose, first + index, cipher)))
        .execute();
      await transaction
        .insertInto('doseActions')
        .values(batch.map((dose) => rowOfAction(dose.actions[0], dose.id, 0, cipher)))
        .execute();
    }
  });
  return doses.length;
}
