// The limits in docs/api.md: the last that fits is taken, and the next is refused with the figure in its message.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { OPERATIONS } from '../src/openapi/operations';
import { TODAY, onEachDatabase } from './each-database';
import { setUpHousehold } from './harness';
import { bodySchemaOf, sampleRequest, send } from './sample-requests';

const refused = (status, figure) => ({ status, body: { message: expect.stringMatching(`\\b${figure}\\b`) } });

/** Stores copies of one row, far faster than the API would. `changes` are SQL, in which `n` counts the copies. */
async function copyRow({ services: { db } }, table, condition, copies, changes = { id: "id || '-' || n" }) {
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  const names = columns.map(({ name }) => name);
  const statement = `
    insert into ${table} (${names})
    with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${copies})
    select ${names.map((name) => changes[name] ?? name)} from ${table}, numbers where ${condition}`;
  await sql.raw(statement).execute(db);
}

/** Each field of text or each list that has a limit in the OpenAPI document. */
const boundedFields = (name) =>
  Object.entries(bodySchemaOf(name)?.properties ?? {}).flatMap(([field, schema]) => {
    const { maxLength, maxItems } = schema.anyOf?.[0] ?? schema;
    if (maxLength) return [{ field, most: maxLength, tooMuch: 'x'.repeat(maxLength + 1) }];
    return maxItems ? [{ field, most: maxItems }] : [];
  });

const ITEMS = {
  times: (index) => `${index % 24}:${10 + Math.floor(index / 24)}`,
  steps: () => ({ days: 1, times: ['08:00'], dosesPerIntake: 1 }),
};

onEachDatabase((server) => {
  const names = Object.keys(OPERATIONS).filter((name) => !name.startsWith('edit') && boundedFields(name).length);

  test.each(names)('%s refuses text or a list that is too long, and names the field', async (name) => {
    const { ann, request } = await sampleRequest(server, name);
    for (const { field, most, tooMuch } of boundedFields(name)) {
      const value = tooMuch ?? Array.from({ length: most + 1 }, (_, index) => ITEMS[field]?.(index) ?? randomUUID());
      const reply = await send(server, ann, name, { ...request, body: { ...request.body, [field]: value } });
      expect(reply).toMatchObject(refused(400, most));
      expect(reply.body.field).toBe(field);
    }
  });

  test('a body nests at most 16 levels deep', async () => {
    const { ann, pet } = await setUpHousehold(server);
    const bodyOf = (depth) => `{"name":"Pip","extra":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
    expect((await ann.request('PATCH', `/pets/${pet.id}`, bodyOf(16))).status).toBe(200);
    expect(await ann.request('PATCH', `/pets/${pet.id}`, bodyOf(17))).toMatchObject(refused(400, 16));
  });

  test('a body of 64 kB is read, and a larger one is not', async () => {
    const { ann, pet } = await setUpHousehold(server);
    const rename = (bytes) => ann.request('PATCH', `/pets/${pet.id}`, '{"name":"Pip"}'.padEnd(bytes));
    expect((await rename(65_536)).status).toBe(200);
    expect(await rename(65_537)).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });

  test.each([
    ['pets', 'createPet', 100],
    ['medications', 'createMedication', 500],
    ['tasks', 'createTask', 500],
    ['weights', 'createWeight', 50_000],
    ['symptoms', 'createSymptom', 50_000],
    ['documents', 'createDocument', 2000],
    ['appointments', 'createAppointment', 5000],
  ])('a household holds its most %s and no more', async (table, name, most) => {
    const { ann, request } = await sampleRequest(server, name);
    const create = () => send(server, ann, name, request);
    const { id, householdId } = (await create()).body;
    const { db } = server.services;
    const held = await db.selectFrom(table).select('id').where('householdId', '=', householdId).execute();
    const copies = most - held.length - 1;
    await copyRow(server, table, `id = '${id}'`, copies);
    // Each real write would have raised the counter.
    await sql`update households set change = change + ${copies} where id = ${householdId}`.execute(db);
    if (table === 'tasks') {
      await copyRow(server, 'task_revisions', `task_id = '${id}'`, copies, { task_id: "task_id || '-' || n" });
    }
    expect((await create()).status).toBe(200);
    expect(await create()).toMatchObject(refused(409, most));
  });

  test('a person is in at most 50 households', async () => {
    const { ann, household } = await setUpHousehold(server);
    const cy = await server.signIn('Cy');
    const create = () => cy.request('POST', '/households', { name: 'Home', timeZone: 'UTC' });
    for (let count = 0; count < 50; count++) expect((await create()).status).toBe(200);
    expect(await create()).toMatchObject(refused(409, 50));
    const invite = await ann.post(`/households/${household.id}/invite`, { role: 'member' });
    expect(await cy.request('POST', '/households/join', invite)).toMatchObject(refused(409, 50));
  });

  test('a household has at most 100 people', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    await copyRow(server, 'users', `id = '${ben.id}'`, 97, { id: "id || '-' || n", subject: "subject || '-' || n" });
    await copyRow(server, 'memberships', `user_id = '${ben.id}'`, 97, { user_id: "user_id || '-' || n" });
    const invite = await ann.post(`/households/${household.id}/invite`, { role: 'member' });
    const join = async () => (await server.signIn('Cy')).request('POST', '/households/join', invite);
    expect((await join()).status).toBe(200);
    expect(await join()).toMatchObject(refused(409, 100));
  });

  test('a schedule has at most 1,000 revisions', async () => {
    const { ann, task } = await setUpHousehold(server);
    await copyRow(server, 'task_revisions', `task_id = '${task.id}'`, 998, { position: 'n' });
    const moveTo = (time) => ann.request('PATCH', `/tasks/${task.id}`, { times: [time] });
    expect((await moveTo('09:00')).status).toBe(200);
    expect(await moveTo('10:00')).toMatchObject(refused(400, 1000));
  });

  test('a dose holds at most 200 actions, and a listing at most 400 days', async () => {
    const { ann, task, dosesOn } = await setUpHousehold(server);
    const [{ id }] = await dosesOn(TODAY);
    const snooze = () => ann.request('POST', `/dose-events/${id}/snooze`, { minutes: 5 });
    await snooze();
    await copyRow(server, 'dose_actions', `dose_id = '${id}'`, 198, { id: "id || '-' || n", position: 'n' });
    expect((await snooze()).status).toBe(200);
    expect(await snooze()).toMatchObject(refused(400, 200));

    expect(await dosesOn(TODAY, '2028-02-07')).toHaveLength(400);
    const longer = await ann.request('GET', `/tasks/${task.id}/dose-events?from=${TODAY}&to=2028-02-08`);
    expect(longer).toMatchObject(refused(400, 400));
  });
});
