import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '@pet-care/core';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import { grantSubscription } from '../src/subscriptions/grant';
import { TODAY, onEachDatabase } from './each-database';
import { DATABASES, clientFor, invite, setUpHousehold, startTestServer } from './harness';
import { endTrial } from './trial';
import { untilWoken } from './woken';

const statusOf = async (person) => (await person.get('/account/subscription')).status;

describe.each(DATABASES)('with a 7-day trial and free purchases, on %s', (database) => {
  let server;
  beforeAll(async () => void (server = await startTestServer({ database, trialDays: 7, freePurchases: true })));
  beforeEach(() => server.setClock(TODAY));
  afterAll(() => server.stop());
  const wait = (length) => server.setClock(server.now() + length);

  test('the trial lasts seven days, signing in again adds none, and a purchase lasts a year', async () => {
    const ann = await server.signIn('Ann');
    wait(7 * DAY - 1);
    expect(await statusOf(ann)).toBe('trial');
    wait(1);
    expect(await statusOf(await server.signIn('Ann', ann.subject))).toBe('expired');
    expect(await ann.post('/account/subscription/purchase')).toMatchObject({
      status: 'active',
      expiresAt: toIso(server.now() + 365 * DAY),
    });
    wait(365 * DAY);
    expect(await statusOf(await server.signIn('Ann', ann.subject))).toBe('expired');
  });

  test("sync holds an expired household back, and the owner's purchase wakes a member with what was missed", async () => {
    const { ann, ben, pet } = await setUpHousehold(server);
    const { cursor } = await ben.get('/sync');
    await ann.patch(`/pets/${pet.id}`, { name: 'Renamed' });
    wait(7 * DAY);
    const held = await ben.get(`/sync?since=${cursor}`);
    expect(held).toMatchObject({ pets: [], entitlements: [{ status: 'expired' }], memberships: [{}, {}] });

    await ben.post('/account/subscription/purchase');
    expect(
      (await ben.request('POST', '/weights', { petId: pet.id, grams: 1000, measuredAt: toIso(server.now()) })).status,
    ).toBe(402);

    await untilWoken(server, [ben], () => ann.post('/account/subscription/purchase'));
    expect(await ben.get(`/sync?since=${held.cursor}`)).toMatchObject({
      pets: [{ name: 'Renamed' }],
      entitlements: [{ status: 'active' }],
    });
  });

  test("a member whose own trial has ended is covered by the owner's", async () => {
    const { ben, dosesOn } = await setUpHousehold(server);
    await endTrial(server, ben);
    expect(await ben.post(`/dose-events/${(await dosesOn(TODAY))[0].id}/taken`)).toMatchObject({ status: 'taken' });
  });

  test('someone whose trial has ended can make a household, and try that again', async () => {
    const ann = await server.signIn('Ann');
    wait(7 * DAY);
    const household = { id: randomUUID(), name: 'Home', timeZone: 'UTC' };
    const made = await ann.post('/households', household);
    expect(await ann.post('/households', household)).toEqual(made);
    expect((await ann.request('POST', '/households', { ...household, name: 'Other' })).status).toBe(409);
  });

  test('an expired household takes nobody in, and keeps nobody in', async () => {
    const { ann, ben, household } = await setUpHousehold(server);
    const cy = await invite(ann, household, await server.signIn('Cy'));
    const code = await ann.post(`/households/${household.id}/invite`, { role: 'member' });
    await endTrial(server, ann);
    expect((await (await server.signIn('Dee')).request('POST', '/households/join', code)).status).toBe(402);
    await ben.delete(`/households/${household.id}/members/${ben.id}`);
    await ann.delete(`/households/${household.id}/members/${cy.id}`);
    expect((await ann.get('/sync')).memberships.filter(({ leftAt }) => !leftAt)).toMatchObject([{ userId: ann.id }]);
  });
});

onEachDatabase((server) => {
  test('a real deployment refuses the free purchase, and says why', async () => {
    const ann = await server.signIn('Ann');
    await endTrial(server, ann);
    const { body } = await ann.request('POST', '/account/subscription/purchase');
    expect(body.message).toContain("Store billing isn't connected");
    expect(await statusOf(ann)).toBe('expired');
  });

  test('the operator grants and ends a subscription from another connection, while the server runs', async () => {
    const { ann, ben } = await setUpHousehold(server);
    const email = `${randomUUID()}@example.com`;
    await clientFor(server.url).post('/auth/google', {
      idToken: await server.idToken('Ann', { sub: ann.subject, email }),
    });
    await endTrial(server, ann);
    const database = await openDatabase(server.settings);
    onTestFinished(database.close);
    const grant = (...args) => grantSubscription({ ...database, now: server.now }, args);

    const { cursor } = await ben.get('/sync');
    expect(await grant(` ${email.toUpperCase()}`, '30')).toBe(`${email} is subscribed until 2027-02-03.`);
    expect(await ben.get(`/sync?since=${cursor}`)).toMatchObject({ entitlements: [{ status: 'active' }], pets: [{}] });
    await grant(ann.id, '0');
    expect(await statusOf(ann)).toBe('expired');
  });

  test('a grant that is unclear names the cause and grants nothing', async () => {
    const [first, second] = [await server.signIn('Twin'), await server.signIn('Twin')];
    const grant = (...args) => grantSubscription(server.services, args);
    await expect(grant()).rejects.toThrow('Usage');
    await expect(grant('nobody@example.com')).rejects.toThrow('No account');
    await expect(grant('twin@example.com')).rejects.toThrow(second.id);
    for (const days of ['-1', '1.5', 'year']) await expect(grant(first.id, days)).rejects.toThrow('whole number');
    expect(await statusOf(first)).toBe('trial');
  });
});
