import { randomUUID } from 'node:crypto';
import { DAY, SIGNS, toIso } from '@pet-care/core';

const BATCH = 500;
const TYPES = ['vomiting', 'lethargy', 'vomiting', 'seizure', 'appetite_loss', 'coughing', 'heat'];
const NOTES = [null, 'After breakfast', null, 'On the walk, by the pond. Back to normal within the hour.', null];

/** `count` weights and as many symptoms, spread over the years up to now. Thousands are too slow through the API. */
export async function addHealthHistory({ services: { db, cipher }, now }, person, pet, { count, years = 5 }) {
  const entries = Array.from({ length: count }, (_, index) => {
    const type = TYPES[index % TYPES.length];
    const age = (count - index) / count;
    const shared = { householdId: pet.householdId, petId: pet.id, createdBy: person.id };
    const [at, note] = [toIso(now() - Math.round(age * years * 365 * DAY)), cipher.seal(NOTES[index % NOTES.length])];
    const grams = Math.round(12_000 - 2500 * age ** 2 + 350 * Math.sin(age * 20) + 60 * Math.sin(index));
    return {
      weights: { ...shared, id: randomUUID(), grams, measuredAt: at, note },
      symptoms: {
        ...shared,
        id: randomUUID(),
        type,
        severity: SIGNS[type].isEvent ? null : 1 + (index % 3),
        durationSeconds: SIGNS[type].takesDuration ? 95 : null,
        occurredAt: at,
        note,
        photoKeys: '[]',
      },
    };
  });

  await db.transaction().execute(async (transaction) => {
    const { change: last } = await transaction
      .updateTable('households')
      .set((row) => ({ change: row('change', '+', 2 * count) }))
      .where('id', '=', pet.householdId)
      .returning('change')
      .executeTakeFirstOrThrow();
    let change = last - 2 * count;
    for (let start = 0; start < count; start += BATCH) {
      for (const table of ['weights', 'symptoms']) {
        const rows = entries.slice(start, start + BATCH).map((entry) => ({ ...entry[table], change: ++change }));
        await transaction.insertInto(table).values(rows).execute();
      }
    }
  });
  const idsIn = (table) => entries.map((entry) => entry[table].id);
  return { weights: idsIn('weights'), symptoms: idsIn('symptoms') };
}
