import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { invite, setUpHousehold } from './harness';

onEachDatabase((server) => {
  async function dueDose(fields) {
    const home = await setUpHousehold(server, fields);
    server.setClock(`${TODAY}T08:02Z`);
    return { ...home, path: `/dose-events/${(await home.dosesOn(TODAY))[0].id}` };
  }

  test('50 Takens sent at once by five members give one success and one stock change', async () => {
    const { ann, ben, household, medication, path, stock } = await dueDose();
    const members = [ann, ben];
    for (const name of ['Cy', 'Di', 'Ed']) members.push(await invite(ann, household, await server.signIn(name)));
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) => members[index % 5].request('POST', `${path}/taken`)),
    );

    const [won, lost] = [200, 409].map((status) => replies.filter((reply) => reply.status === status));
    expect([won.length, lost.length]).toEqual([1, 49]);
    const { actedBy, actedAt } = won[0].body;
    const { name } = members.find(({ id }) => id === actedBy);
    for (const { body } of lost)
      expect(body).toMatchObject({ actedBy, actedAt, actedByName: name, message: `Already given by ${name} at 08:02` });
    const changes = await server.services.db
      .selectFrom('stockChanges')
      .select('cause')
      .where('medicationId', '=', medication.id)
      .execute();
    expect([await stock(), changes.map(({ cause }) => cause).sort()]).toEqual([9, ['dose', 'opening']]);
  });

  test.each([
    ['action id', { actionId: randomUUID() }, {}],
    ['idempotency key', {}, { 'idempotency-key': 'tap-1' }],
  ])('a retry with the same %s succeeds, and never revives what was undone', async (_, body, headers) => {
    const { ben, path, stock, dosesOn } = await dueDose();
    const replies = await Promise.all([1, 2, 3].map(() => ben.post(`${path}/taken`, body, headers)));
    expect([new Set(replies.map((reply) => JSON.stringify(reply))).size, await stock()]).toEqual([1, 9]);
    await ben.post(`${path}/undo`);
    await ben.post(`${path}/taken`, body, headers);
    expect([(await dosesOn(TODAY))[0].status, await stock()]).toEqual(['pending', 10]);
  });

  test('stock that covers the rest of a course is not low', async () => {
    const { ben, path, medication } = await dueDose({ stockDoses: 5, endDate: '2027-01-08' });
    await ben.post(`${path}/taken`);
    expect(await ben.get(`/medications/${medication.id}`)).toMatchObject({
      stockDoses: 4,
      daysRemaining: 4,
      lowWarned: false,
    });
  });

  test('a repeated undo touches no later Taken', async () => {
    const { ann, ben, path, stock } = await dueDose();
    const action = { actionId: randomUUID() };
    await ben.post(`${path}/taken`, action);
    await ann.post(`${path}/undo`, action);
    await ann.post(`${path}/taken`);
    expect(await ben.post(`${path}/undo`, action)).toMatchObject({
      status: 'taken',
      actedBy: ann.id,
      actions: [{ undone: { userId: ann.id } }, {}],
    });
    expect(await stock()).toBe(9);
  });

  test.each([
    ['snooze', 'skip'],
    ['skip', 'snooze'],
  ])('Skip beats Snooze when %s comes before %s', async (...order) => {
    const { ben, path, dosesOn } = await dueDose();
    for (const action of order) await ben.request('POST', `${path}/${action}`, { minutes: 10 });
    expect((await dosesOn(TODAY))[0].status).toBe('skipped');
  });

  test('a fast clock is clamped, and a typed future time is refused', async () => {
    const { ben, path } = await dueDose();
    const later = `${TODAY}T09:00:00Z`;
    expect(await ben.request('POST', `${path}/taken`, { givenAt: later })).toMatchObject({
      status: 400,
      body: { field: 'givenAt' },
    });
    expect((await ben.post(`${path}/taken`, { actedAt: later })).actedAt).toBe(`${TODAY}T08:02:00.000Z`);
  });

  test('scheduled doses up to 14 days ahead are accepted, even once the task is deleted, and no others', async () => {
    const { ann, task, dosesOn } = await dueDose();
    const [near, far] = await dosesOn('2027-01-18', '2027-01-19');
    await ann.delete(`/tasks/${task.id}`);
    const statusOf = async (id) => (await ann.request('POST', `/dose-events/${id}/taken`)).status;
    expect([
      await statusOf(near.id),
      await statusOf(far.id),
      await statusOf(`${task.id}_${TODAY}_0900`),
      await statusOf('x'),
    ]).toEqual([200, 400, 404, 404]);
  });

  test("a giving is marked as close to another task's of the same medicine, or to a late second report", async () => {
    const { ann, ben, path, addTask, dosesOn } = await dueDose({ times: ['08:00', '10:00', '12:00', '14:00'] });
    const [first, ...later] = await dosesOn(TODAY);
    const takeAt = async (time, dose, action = 'taken') => {
      server.setClock(`${TODAY}T${time}Z`);
      return (await ben.post(`/dose-events/${dose.id}/${action}`)).actions.at(-1).closeTo?.doseId;
    };
    await ann.post(`${path}/taken`);
    const [other] = await dosesOn(TODAY, TODAY, await addTask({ times: ['09:00'] }));
    expect(await takeAt('08:10', other)).toBe(first.id);
    expect([await takeAt('10:00', later[0]), await takeAt('12:00', later[1])]).toEqual([undefined, undefined]);
    await takeAt('13:55', first, 'report');
    expect(await takeAt('14:00', later[2])).toBe(first.id);
  });

  test('a giving past the daily maximum is marked, however many came before it that day', async () => {
    const { ben, task } = await setUpHousehold(server, { repeat: 'as_needed', times: [], maxPerDay: 5 });
    const marks = [];
    for (let hour = 10; hour < 16; hour++) {
      server.setClock(`${TODAY}T${hour}:00Z`);
      marks.push('closeTo' in (await ben.post(`/dose-events/${task.id}_${TODAY}_${randomUUID()}/taken`)).actions[0]);
    }
    expect(marks).toEqual([false, false, false, false, false, true]);
  });

  test('a rare dose given days after the last is still marked as close', async () => {
    const { ben, path, dosesOn } = await dueDose({ repeat: 'custom', everyNDays: 84 });
    server.setClock('2027-03-25T08:00Z');
    await ben.post(`${path}/taken`);
    server.setClock('2027-03-29T08:00Z');
    const { actions } = await ben.post(`/dose-events/${(await dosesOn('2027-03-29'))[0].id}/taken`);
    expect(actions[0].closeTo).toMatchObject({ givenAt: '2027-03-25T08:00:00.000Z' });
  });
});
