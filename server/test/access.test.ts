import { subscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { accessTable } from './access-table';
import { TODAY, onEachDatabase } from './each-database';
import { clientFor, invite, setUpHousehold } from './harness';
import { endTrial } from './trial';

const ROLES = ['sitter', 'member', 'owner'];

// Fastify announces each instance before anything is added to it.
const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // A GET's handler also answers HEAD.
    for (const name of [method].flat()) registered.add(`${name.replace('HEAD', 'GET')} ${url}`);
  }),
);

function expectedStatus({ least, paid, status = 200 }, standing, isExpired) {
  if (least === 'anyone') return status;
  if (standing === 'nobody') return 401;
  if (least === 'account') return status;
  if (!ROLES.includes(standing)) return 404;
  if (isExpired && paid) return 402;
  return ROLES.indexOf(standing) < ROLES.indexOf(least) ? 403 : status;
}

onEachDatabase((server) => {
  async function callerFor(standing, { ann, household }) {
    if (standing === 'owner') return ann;
    if (standing === 'nobody') return clientFor(server.url);
    if (standing === 'outsider') return (await setUpHousehold(server)).ann;
    const person = await invite(ann, household, await server.signIn('Cy'), standing === 'sitter' ? 'sitter' : 'member');
    if (standing === 'revoked member') await ann.delete(`/households/${household.id}/members/${person.id}`);
    return person;
  }

  test('the access table lists exactly the routes that the server has', async () => {
    const table = await accessTable(server, await setUpHousehold(server));
    expect([...new Set(table.map(({ route }) => route))].sort()).toEqual([...registered].sort());
  });

  test.each([
    ['owner', 'covered'],
    ['member', 'covered'],
    ['sitter', 'covered'],
    ['revoked member', 'covered'],
    ['outsider', 'covered'],
    ['nobody', 'covered'],
    ['owner', 'expired'],
    ['sitter', 'expired'],
    ['outsider', 'expired'],
  ])('every route gives the right answer to: %s, household %s', async (standing, cover) => {
    const home = await setUpHousehold(server);
    let caller = await callerFor(standing, home);
    const table = await accessTable(server, home);
    if (cover === 'expired') await endTrial(server, home.ann);
    const counter = () =>
      server.services.db.selectFrom('households').select('change').where('id', '=', home.household.id).execute();

    for (const row of table) {
      const before = await counter();
      const { status, body } = await row.send(caller);
      expect(status, `${row.route}: ${body?.message}`).toBe(expectedStatus(row, standing, cover === 'expired'));
      if (status !== 200) expect(await counter(), `${row.route} changed nothing`).toEqual(before);
      if (row.signsOut && status === 200) caller = await server.signIn(caller.name, caller.subject);
    }
  });

  test.each(['outsider', 'revoked member'])("a member's cursor shows nothing to: %s", async (standing) => {
    const home = await setUpHousehold(server);
    const caller = await callerFor(standing, home);
    const { cursor } = await home.ann.get('/sync');
    await home.ann.patch(`/pets/${home.pet.id}`, { name: 'Other' });
    expect(JSON.stringify(await caller.get(`/sync?since=${cursor}`))).not.toContain(home.household.id);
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
});
