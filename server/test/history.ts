import { randomUUID } from 'node:crypto';
import { byScheduledTime, dayOfDate, doseRecordSchema, dosesBetween, emptyRecords, toIso } from '@pet-care/core';
import { rowOfAction, rowOfDose } from '../src/doses/store';

const BATCH = 1000;

/** Raises the household's counter by `count`, and returns the first of the new changes. */
async function reserveChanges(transaction, householdId, count) {
  const { change } = await transaction
    .updateTable('households')
    .set((row) => ({ change: row('change', '+', count) }))
    .where('id', '=', householdId)
    .returning('change')
    .executeTakeFirstOrThrow();
  return change - count + 1;
}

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
    const firstChange = await reserveChanges(transaction, tasks[0].householdId, doses.length);
    for (let start = 0; start < doses.length; start += BATCH) {
      const batch = doses.slice(start, start + BATCH);
      const first = firstChange + start;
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

/** Stores weights as that many separate writes would have, and returns their ids, oldest first. */
export async function addWeights({ services: { db }, now }, person, pet, count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const weight = {
    householdId: pet.householdId,
    petId: pet.id,
    createdBy: person.id,
    grams: 9000,
    measuredAt: toIso(now()),
  };
  await db.transaction().execute(async (transaction) => {
    const first = await reserveChanges(transaction, pet.householdId, count);
    await transaction
      .insertInto('weights')
      .values(ids.map((id, index) => ({ ...weight, id, change: first + index })))
      .execute();
  });
  return ids;
}

export async function pagesFrom(client, since = '') {
  const page = await client.get(`/sync?since=${since}`);
  return page.hasMore ? [page, ...(await pagesFrom(client, page.cursor))] : [page];
}
