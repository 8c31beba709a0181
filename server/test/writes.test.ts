import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { setUpHousehold } from './harness';

onEachDatabase((server) => {
  test('bad input gets 400 naming the field, and stores nothing', async () => {
    const { ann, household, pet, medication, task, dosesOn } = await setUpHousehold(server);
    const [dose] = await dosesOn(TODAY);
    const before = await ann.get('/sync');
    const newTask = (fields) => ['POST', '/tasks', { ...task, id: randomUUID(), ...fields }];
    const cases = [
      ['name', 'POST', '/households', { name: '  ', timeZone: 'UTC' }],
      ['timeZone', 'POST', '/households', { name: 'Home', timeZone: 'Mars/Olympus' }],
      ['id', 'POST', '/pets', { id: '7', householdId: household.id, name: 'Rex' }],
      ['species', 'PATCH', `/pets/${pet.id}`, { species: 'dragon' }],
      ['birthDate', 'PATCH', `/pets/${pet.id}`, { birthDate: '2030-01-01' }],
      ['name', 'PATCH', `/pets/${pet.id}`, { name: 'x'.repeat(81) }],
      ['body', 'PATCH', `/pets/${pet.id}`, { nmae: 'Rex' }],
      ['body', 'POST', '/pets', '{"name": '],
      ['body', 'POST', '/pets', '[]'],
      ['role', 'POST', `/households/${household.id}/invite`, { role: 'owner' }],
      ['doses', 'POST', `/medications/${medication.id}/refill`, { doses: -1 }],
      ['stockDoses', 'PATCH', `/medications/${medication.id}`, { stockDoses: '1,000' }],
      ['times', ...newTask({ times: [] })],
      ['times', ...newTask({ times: ['08:00', '08:00'] })],
      ['endDate', ...newTask({ endDate: '2027-01-03' })],
      ['everyNDays', ...newTask({ repeat: 'custom', everyNDays: 0 })],
      ['nagMinutes', ...newTask({ nagMinutes: 4 })],
      ['endDate', 'PATCH', `/tasks/${task.id}`, { endDate: '2027-01-03' }],
      ['minutes', 'POST', `/dose-events/${dose.id}/snooze`],
      ['actedAt', 'POST', `/dose-events/${dose.id}/taken`, { actedAt: 'yesterday' }],
      ['to', 'GET', `/tasks/${task.id}/dose-events?from=${TODAY}&to=2028-02-08`],
      ['since', 'GET', '/sync?since=nonsense'],
    ];
    for (const [field, ...request] of cases) {
      expect(await ann.request(...request), field).toMatchObject({
        status: 400,
        body: { code: 'bad_input', message: expect.stringMatching(`^${field}: .`) },
      });
    }
    expect((await ann.request('PATCH', `/pets/${pet.id}`, { notes: 'x'.repeat(70_000) })).status).toBe(413);
    expect((await ann.request('GET', '/pets/%00')).status).toBe(404);
    expect(await ann.get('/sync')).toEqual(before);
  });

  test('input as people type it gives the same record as clean input, and text stays text', async () => {
    const { ann, addTask } = await setUpHousehold(server);
    const title = `Zoë's "½" <b>pill</b>'; drop table tasks; -- 🐾`;
    const { id } = await addTask({
      title: ` ${title} `,
      type: ' Drops',
      repeat: 'DAILY',
      times: ['8 PM', ' 7.30'],
      dosesPerIntake: '1,5',
    });
    expect(await ann.get(`/tasks/${id.toUpperCase()}`)).toMatchObject({
      title,
      type: 'drops',
      repeat: 'daily',
      times: ['07:30', '20:00'],
      dosesPerIntake: 1.5,
    });
  });

  test('an edit changes only the fields that it sends', async () => {
    const { ann, pet, addTask } = await setUpHousehold(server);
    const task = await addTask({ persistent: false, nagMinutes: 30, dosesPerIntake: 2, instructions: 'With food' });
    expect(await ann.patch(`/tasks/${task.id}`, { title: 'Renamed' })).toEqual({ ...task, title: 'Renamed' });
    await ann.patch(`/pets/${pet.id}`, { allergies: ['Chicken'], breed: 'Collie' });
    expect(await ann.patch(`/pets/${pet.id}`, { breed: null })).toEqual({ ...pet, allergies: ['Chicken'] });
  });

  test('a write sent several times with one key happens once, and the key fits no other write', async () => {
    const { ann, pet, medication, stock } = await setUpHousehold(server);
    const thrice = (key, ...request) =>
      Promise.all([1, 2, 3].map(async () => (await ann.request(...request, { 'idempotency-key': key })).status));
    const refill = `/medications/${medication.id}/refill`;
    expect([await thrice('a', 'POST', refill, { doses: 30 }), await stock()]).toEqual([[200, 200, 200], 40]);
    expect(await thrice('a', 'POST', refill, { doses: 60 })).toEqual([409, 409, 409]);
    expect(await thrice('b', 'POST', '/households', { name: 'Cabin', timeZone: 'UTC' })).toEqual([200, 200, 200]);
    expect((await ann.get('/sync')).households).toHaveLength(2);
    for (let round = 0; round < 2; round++)
      expect(await thrice('c', 'DELETE', `/pets/${pet.id}`, undefined)).toEqual([200, 200, 200]);
  });

  test('of writes that are committed together, one that fails leaves nothing and takes no other with it', async () => {
    const { db, transact } = server.services;
    const write = (key) =>
      transact(async (transaction) => {
        await transaction.insertInto('meta').values({ key, value: 'together' }).execute();
        if (key === 'b') throw new Error('Refused');
      });
    const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(write));
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const stored = await db.selectFrom('meta').select('key').where('value', '=', 'together').orderBy('key').execute();
    expect(stored).toEqual([{ key: 'a' }, { key: 'c' }]);
  });

  test('making the same record again is a retry, and a deleted pet stays deleted', async () => {
    const { ann, pet } = await setUpHousehold(server);
    expect(await ann.post('/pets', pet)).toEqual(pet);
    expect((await ann.request('POST', '/pets', { ...pet, name: 'Other' })).status).toBe(409);
    await ann.delete(`/pets/${pet.id}`);
    expect((await ann.request('POST', '/pets', pet)).status).toBe(409);
  });

  test('deleting a medicine leaves its tasks running', async () => {
    const { ann, medication, dosesOn } = await setUpHousehold(server);
    await ann.delete(`/medications/${medication.id}`);
    expect(await dosesOn(TODAY)).toMatchObject([{ status: 'pending', medicationId: null }]);
  });
});
