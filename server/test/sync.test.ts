import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { addDays } from '@pet-care/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../src/server';
import { TODAY, onEachDatabase } from './each-database';
import { clientFor, setUpHousehold } from './harness';
import { addHistory, pagesFrom } from './history';

onEachDatabase((server) => {
  async function wakesOn(listener, change) {
    const { cursor } = await listener.get('/sync');
    const held = listener.get(`/sync?since=${cursor}&wait=25`);
    expect(await Promise.race([held, new Promise((resolve) => setTimeout(resolve, 300, 'held'))])).toBe('held');
    await change();
    return Promise.race([held, new Promise((resolve) => setTimeout(resolve, 5000, 'still held'))]);
  }

  test('a held request answers with the change, a deletion, or the loss of a household', async () => {
    const { ann, ben, household, pet } = await setUpHousehold(server);
    expect(await wakesOn(ben, () => ann.patch(`/pets/${pet.id}`, { name: 'Crumb' }))).toMatchObject({
      pets: [{ name: 'Crumb' }],
      tasks: [],
    });
    expect(await wakesOn(ben, () => ann.delete(`/pets/${pet.id}`))).toMatchObject({ deletedPetIds: [pet.id] });
    expect(await wakesOn(ben, () => ann.delete(`/households/${household.id}/members/${ben.id}`))).toMatchObject({
      households: [],
    });
  });

  test('a stopping server answers its held requests and its writes, and waits for no idle connection', async () => {
    const second = await startServer(server.settings, { now: server.now });
    const { ann, pet } = await setUpHousehold(server);
    const ben = await server.signIn('Ben');
    const { cursor } = await ben.get('/sync');
    const held = clientFor(second.url, ben.token).get(`/sync?since=${cursor}&wait=25`);
    await vi.waitUntil(() => second.services.wakeups.subscriptionsOf(ben.id));
    const idle = connect(Number(new URL(second.url).port), '127.0.0.1').on('error', () => undefined);
    await once(idle, 'connect');
    const headers = { authorization: `Bearer ${ann.token}`, 'content-type': 'application/json' };
    const write = request(`${second.url}/pets/${pet.id}`, { method: 'PATCH', headers });
    write.write('{"name":');
    await once(second.app.server, 'request');

    const closed = second.close();
    expect(await held).toMatchObject({ cursor, hasMore: false });
    expect(await clientFor(second.url).request('GET', '/health')).toMatchObject({
      status: 503,
      body: { code: 'stopping' },
    });
    const [[response]] = await Promise.all([once(write.end('"Crumb"}'), 'response'), closed]);
    expect([response.statusCode, (await ann.get(`/pets/${pet.id}`)).name]).toEqual([200, 'Crumb']);
  });

  test('a held request with nothing to say ends after its wait', async () => {
    const { ben } = await setUpHousehold(server);
    const { cursor } = await ben.get('/sync');
    expect(await ben.get(`/sync?since=${cursor}&wait=1`)).toMatchObject({ cursor, hasMore: false, pets: [] });
  });

  test('people who ask at the same moment each get their own answer', async () => {
    const [home, other] = [await setUpHousehold(server), await setUpHousehold(server)];
    const people = [home.ben, other.ben, await server.signIn('Cy')];
    const cursors = await Promise.all(people.map(async (person) => (await person.get('/sync')).cursor));
    await other.ann.patch(`/pets/${other.pet.id}`, { name: 'Crumb' });
    people.push(clientFor(server.url, 'unknown'));
    const ask = (index) => people[index].request('GET', `/sync?since=${cursors[index] ?? cursors[0]}`);
    const replies = await Promise.all(Array.from({ length: 40 }, (_, index) => ask(index % 4)));
    const expected = [
      { body: { cursor: cursors[0], entitlements: [{ id: home.household.id }], households: [], pets: [] } },
      { body: { households: [{ id: other.household.id }], pets: [{ name: 'Crumb' }] } },
      { body: { cursor: cursors[2], entitlements: [] } },
      { status: 401 },
    ];
    expect(replies).toMatchObject(replies.map((_, index) => expected[index % 4]));
  });

  if (server.database === 'PostgreSQL') {
    test("one server's write wakes a request held by another", async () => {
      const second = await startServer(server.settings, { now: server.now });
      onTestFinished(second.close);
      const { ann, ben, pet } = await setUpHousehold(server);
      const page = await wakesOn(clientFor(second.url, ben.token), () =>
        ann.patch(`/pets/${pet.id}`, { name: 'Crumb' }),
      );
      expect(page).toMatchObject({ pets: [{ name: 'Crumb' }] });
    });
  }

  test('a cursor skips nothing while writes race it', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    let { cursor } = await ben.get('/sync');
    let isWriting = true;
    const writes = Promise.all(
      Array.from({ length: 40 }, () => ann.post('/pets', { householdId: household.id, name: 'Fish' })),
    ).finally(() => (isWriting = false));
    const seen = [];
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await ben.get(`/sync?since=${cursor}`);
      seen.push(...page.pets.map(({ id }) => id));
      cursor = page.cursor;
    }
    expect(seen.sort()).toEqual((await writes).map(({ id }) => id).sort());
  });

  test('a device that was away gets every dose in pages, and a new one gets the recent ones and each task’s latest', async () => {
    const startDate = addDays(TODAY, -600);
    const { ann, task, addTask } = await setUpHousehold(server, { startDate, times: ['08:00', '20:00'] });
    const yearly = await addTask({ startDate, repeat: 'custom', everyNDays: 365 });
    const { cursor } = await ann.get('/sync');
    await addHistory(server, ann, [task, yearly], TODAY);

    const pages = await pagesFrom(ann, cursor);
    expect(pages.map(({ doseEvents }) => doseEvents.length)).toEqual([1000, 202]);
    const fresh = (await pagesFrom(ann)).flatMap(({ doseEvents }) => doseEvents);
    expect([task, yearly].map(({ id }) => fresh.filter(({ taskId }) => taskId === id).length)).toEqual([32, 2]);
  });

  test('a cursor from another database starts over', async () => {
    const { ann, household } = await setUpHousehold(server);
    const { cursor } = await ann.get('/sync');
    await server.services.db.updateTable('meta').set({ value: 'restored' }).where('key', '=', 'epoch').execute();
    expect(await ann.get(`/sync?since=${cursor}`)).toMatchObject({
      restarted: [household.id],
      pets: [{ name: 'Biscuit' }],
    });
  });
});
