import { MINUTE } from '@pet-care/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../src/server';
import { TODAY, onEachDatabase } from './each-database';
import { clientFor, setUpHousehold } from './harness';

async function statusesOf(count, send) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await send()).status);
  return statuses;
}

onEachDatabase((server) => {
  async function limitedTo(limits, settings = {}) {
    const limited = await startServer(
      { ...server.settings, ...settings, limits: { ...server.settings.limits, ...limits } },
      { now: server.now },
    );
    onTestFinished(limited.close);
    return limited;
  }

  test("one person's requests are refused past the limit until the next minute, and nobody else's", async () => {
    const { ann, ben, pet } = await setUpHousehold(server);
    const { cursor } = await ann.get('/sync');
    const { url } = await limitedTo({ requestsPerMinute: 40 });
    const ask = ({ token }, route = `/pets/${pet.id}`) =>
      fetch(url + route, { headers: { authorization: `Bearer ${token}` } });
    server.setClock(`${TODAY}T00:00:45Z`);

    expect(await statusesOf(41, () => ask(ann))).toEqual([...Array(40).fill(200), 429]);
    const refused = await ask(ann, '/sync');
    expect([refused.headers.get('retry-after'), (await refused.json()).code]).toEqual(['15', 'too_many_requests']);
    expect([(await ask(ben)).status, (await ask(ann, `/sync?since=${cursor}`)).status]).toEqual([200, 200]);
    server.setClock(Date.parse(TODAY) + MINUTE);
    expect((await ask(ann)).status).toBe(200);
  });

  test.each([
    ['a trusted proxy', 'loopback', 5, 401],
    ['anyone else', '10.0.0.1', 6, 429],
  ])('sign-ins are limited by address, as told by %s', async (_, trustProxy, minute, statusOfOther) => {
    const { url } = await limitedTo({ signInsPerMinute: 2 }, { trustProxy });
    server.setClock(Date.parse(TODAY) + minute * MINUTE);
    const from = (address) =>
      clientFor(url).request('POST', '/auth/google', { idToken: 'wrong' }, { 'x-forwarded-for': address });
    expect(await statusesOf(3, () => from('192.0.2.1'))).toEqual([401, 401, 429]);
    expect((await from('192.0.2.2')).status).toBe(statusOfOther);
  });

  test('a person holds only so many requests, can still poll, and has them ended by signing out', async () => {
    const { id, token } = await server.signIn('Ann');
    const { url, services } = await limitedTo({ heldRequests: 2 });
    const ann = clientFor(url, token);
    const { cursor } = await ann.get('/sync');
    const ask = async (wait) => (await ann.request('GET', `/sync?since=${cursor}&wait=${wait}`)).status;
    const held = [ask(25), ask(25)];
    await vi.waitUntil(() => services.wakeups.subscriptionsOf(id) === 2, 5000);

    expect([await ask(25), await ask(0)]).toEqual([429, 200]);
    await ann.delete('/auth/session');
    expect([await Promise.all(held), services.wakeups.subscriptionsOf(id)]).toEqual([[401, 401], 0]);
  });

  test('a household takes exactly its limit of pets when they come together, and has room again after a deletion', async () => {
    const { ann, household, pet } = await setUpHousehold(server);
    const add = async () => (await ann.request('POST', '/pets', { householdId: household.id, name: 'Fish' })).status;
    const statuses = await Promise.all(Array.from({ length: 105 }, add));
    expect(statuses.sort()).toEqual([...Array(99).fill(200), ...Array(6).fill(409)]);
    await ann.delete(`/pets/${pet.id}`);
    expect([await add(), await add()]).toEqual([200, 409]);
  });
});
