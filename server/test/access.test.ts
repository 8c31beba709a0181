import { randomUUID } from 'node:crypto';
import { COMMANDS, DAY } from '@pet-care/core';
import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { clientFor, invite, setUpHousehold } from './harness';

/** Every route that touches a household's records, with the least role that may use it. */
async function routesOf({ ann, ben, household, pet, medication, task, dosesOn }) {
  const dose = `/dose-events/${(await dosesOn(TODAY))[0].id}`;
  const actionId = randomUUID();
  await ann.post(`${dose}/taken`, { actionId });
  const newTask = { petId: pet.id, type: 'meal', title: 'Meal', repeat: 'daily', times: ['07:00'], startDate: TODAY };
  const at = `${TODAY}T00:00:00Z`;
  const entries = {
    weights: { grams: 4200, measuredAt: at },
    symptoms: { type: 'pain', severity: 1, occurredAt: at },
    documents: { category: 'lab', title: 'Blood', mimeType: 'application/pdf', sizeBytes: 9, storageKey: randomUUID() },
    appointments: { type: 'vet', title: 'Check', startsAt: at },
  };
  const entryRoutes = [];
  for (const [table, fields] of Object.entries(entries)) {
    const body = { petId: pet.id, ...fields };
    const path = `/${table}/${(await ann.post(`/${table}`, body)).id}`;
    entryRoutes.push(
      [table === 'symptoms' ? 'sitter' : 'member', 'POST', `/${table}`, body],
      ['sitter', 'GET', path],
      ['owner', 'PATCH', path, fields],
      ['owner', 'DELETE', path],
    );
  }
  return [
    ...entryRoutes,
    ['sitter', 'GET', `/pets/${pet.id}`],
    ['sitter', 'GET', `/medications/${medication.id}`],
    ['sitter', 'GET', `/tasks/${task.id}`],
    ['sitter', 'GET', `/tasks/${task.id}/dose-events?from=${TODAY}&to=${TODAY}`],
    ['sitter', 'POST', `${dose}/taken`],
    ['sitter', 'POST', `${dose}/report`],
    ['sitter', 'POST', `${dose}/skip`],
    ['sitter', 'POST', `${dose}/snooze`, { minutes: 10 }],
    ['sitter', 'POST', `${dose}/settle`, { actionId, verdict: 'same_dose' }],
    ['member', 'POST', `/medications/${medication.id}/refill`, { doses: 10 }],
    ['member', 'PATCH', `/medications/${medication.id}`, { stockDoses: 3 }],
    ['owner', 'POST', `${dose}/undo`, { actionId }],
    ['owner', 'PATCH', `/medications/${medication.id}`, { name: 'Other' }],
    ['owner', 'PATCH', `/households/${household.id}`, { timeZone: 'Asia/Tokyo' }],
    ['owner', 'GET', `/households/${household.id}/invite`],
    ['owner', 'POST', `/households/${household.id}/invite`, { role: 'member' }],
    ['owner', 'POST', '/pets', { householdId: household.id, name: 'Stray' }],
    ['owner', 'PATCH', `/pets/${pet.id}`, { name: 'Other' }],
    ['owner', 'POST', '/medications', { petId: pet.id, name: 'Other', stockDoses: 1 }],
    ['owner', 'POST', '/tasks', newTask],
    ['owner', 'PATCH', `/tasks/${task.id}`, { times: ['09:00'] }],
    ['owner', 'DELETE', `/tasks/${task.id}`],
    ['owner', 'DELETE', `/medications/${medication.id}`],
    ['owner', 'DELETE', `/pets/${pet.id}`],
    ['owner', 'DELETE', `/households/${household.id}/members/${ben.id}`],
  ];
}

onEachDatabase((server) => {
  test('outsiders and revoked members get 404 from every route, see nothing and change nothing', async () => {
    const home = await setUpHousehold(server);
    const routes = await routesOf(home);
    for (const { method, path } of Object.values(COMMANDS).filter(({ path }) => path !== '/households')) {
      const pattern = new RegExp(`^${path.replace(':id', '[^/]+')}$`);
      expect(
        routes.some((route) => route[1] === method && pattern.test(route[2])),
        `${method} ${path} is listed`,
      ).toBe(true);
    }
    const outsider = (await setUpHousehold(server)).ann;
    const revoked = await invite(home.ann, home.household, await server.signIn('Cy'));
    await home.ann.delete(`/households/${home.household.id}/members/${revoked.id}`);
    const before = await home.ann.get('/sync');

    for (const [, method, path, body] of routes) {
      const statuses = [outsider, revoked, clientFor(server.url)].map(
        async (caller) => (await caller.request(method, path, body)).status,
      );
      expect(await Promise.all(statuses), `${method} ${path}`).toEqual([404, 404, 401]);
    }
    for (const caller of [outsider, revoked]) {
      expect(JSON.stringify(await caller.get(`/sync?since=${before.cursor}`))).not.toContain(home.household.id);
    }
    expect(await home.ann.get('/sync')).toEqual(before);
  });

  test("another household's ids can't be taken over or linked to", async () => {
    const [theirs, ours] = [await setUpHousehold(server), await setUpHousehold(server)];
    const before = await theirs.ann.get('/sync');
    const [dose] = await ours.dosesOn(TODAY);
    const attempts = [
      ['POST', '/households', { id: theirs.household.id, name: 'Home', timeZone: 'UTC' }, 409],
      ['POST', '/pets', { id: theirs.pet.id, householdId: ours.household.id, name: 'Biscuit', species: 'dog' }, 409],
      ['POST', '/medications', { id: theirs.medication.id, petId: ours.pet.id, name: 'Ours', stockDoses: 1 }, 409],
      ['POST', '/tasks', { ...ours.task, id: theirs.task.id }, 409],
      ['PATCH', `/tasks/${ours.task.id}`, { medicationId: theirs.medication.id }, 400],
      ['PATCH', `/pets/${ours.pet.id}`, { householdId: theirs.household.id }, 400],
      ['POST', `/dose-events/${dose.id}/taken`, { shown: { ...dose, medicationId: theirs.medication.id } }, 400],
    ];
    for (const [method, path, body, status] of attempts)
      expect((await ours.ann.request(method, path, body)).status, path).toBe(status);
    expect(await theirs.ann.get('/sync')).toEqual(before);
  });

  test.each([
    ['sitter', ['member', 'owner']],
    ['member', ['owner']],
    ['owner', []],
  ])('a %s gets 403 only where the role falls short', async (role, above) => {
    const home = await setUpHousehold(server);
    const caller =
      role === 'owner' ? home.ann : await invite(home.ann, home.household, await server.signIn('Cy'), role);
    for (const [least, method, path, body] of await routesOf(home)) {
      const { status } = await caller.request(method, path, body);
      expect(above.includes(least) ? [403] : [200, 409], `${method} ${path}`).toContain(status);
    }
  });

  test('an invite works however it is typed, until it is replaced, expires or someone is revoked', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    const newCode = async () => (await ann.post(`/households/${household.id}/invite`, { role: 'sitter' })).inviteCode;
    const join = async (inviteCode) =>
      (await (await server.signIn('Cy')).request('POST', '/households/join', { inviteCode })).status;

    const [replaced, code] = [await newCode(), await newCode()];
    expect([await join(replaced), await join(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase())]).toEqual([
      404, 200,
    ]);
    await ann.post('/households/join', { inviteCode: code });
    expect((await ann.get('/sync')).memberships.map(({ role }) => role).sort()).toEqual(['member', 'owner', 'sitter']);
    await ann.delete(`/households/${household.id}/members/${ben.id}`);
    expect(await join(code)).toBe(404);
    const expired = await newCode();
    server.setClock(server.now() + 7 * DAY);
    expect(await join(expired)).toBe(404);
  });

  test('wrong invite codes are limited to ten in a quarter of an hour', async () => {
    const guesser = await server.signIn('Cy');
    const guess = async () => (await guesser.request('POST', '/households/join', { inviteCode: '000000' })).status;
    const statuses = await Promise.all(Array.from({ length: 12 }, guess));
    expect(statuses.filter((status) => status === 429)).toHaveLength(2);
    server.setClock(server.now() + 16 * 60_000);
    expect(await guess()).toBe(404);
  });
});
