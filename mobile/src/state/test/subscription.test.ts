import { HOUR } from '@pet-care/core';
import { expect, test } from 'vitest';
import { endTrial } from '../../../../server/test/trial';
import { grantSubscription } from '../../../../server/src/subscriptions/grant';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();

test('a Taken in an expired household waits through a restart, and arrives after renewal with its time', async () => {
  const { server, ann, ben, a, b, dose, goTo, onServer, stock } = await twoPeople();
  await endTrial(server, ann);
  goTo('08:03');
  await b.engine.doses.take(dose);
  await b.restart();
  await a.sync();
  expect([b.dose(dose.id).status, b.state().queue.length, b.state().refused]).toEqual(['taken', 1, []]);
  expect([a.dose(dose.id).status, a.alarms.size > 0]).toEqual(['pending', true]);

  goTo('11:00');
  await grantSubscription(server.services, [ann.id]);
  await b.sync();
  expect(await a.engine.online.billing.restore()).toMatchObject({ status: 'active' });
  expect(await onServer()).toMatchObject({ status: 'taken', actedBy: ben.id, actedAt: '2027-01-04T08:03:00.000Z' });
  expect([a.dose(dose.id).status, b.state().queue, await stock(), a.notices()]).toEqual(['taken', [], 9, []]);
});

test('a dose that two people gave while nothing was shared is reported after renewal', async () => {
  const { server, ann, a, b, dose, goTo, reconnect } = await twoPeople();
  await endTrial(server, ann);
  goTo('08:03');
  for (const device of [a, b]) await device.engine.doses.take(dose);
  await reconnect(a, b);
  await grantSubscription(server.services, [ann.id]);
  await reconnect(a, b);
  for (const device of [a, b]) expect(device.notices()).toMatchObject([{ kind: 'recorded_twice' }]);
});

test('members are told once 48 hours ahead and once at the end, with who can renew', async () => {
  const { server, ann, household, a, b, goTo, reconnect } = await twoPeople();
  const told = (device) => device.messages.filter(({ id }) => /^end(ing|ed):/.test(id));
  await endTrial(server, ann, server.now() + 49 * HOUR);
  await ann.patch(`/households/${household.id}`, { name: 'Cottage' });
  await reconnect(a, b);
  expect(told(b)).toEqual([]);

  goTo('01:00');
  await reconnect(a, b);
  expect(told(b)).toMatchObject([
    { title: 'The trial ends on Wed 6 Jan at 01:00', body: expect.stringContaining('Ann can renew it.') },
  ]);
  expect(told(a)).toMatchObject([{ body: expect.not.stringContaining('can renew') }]);

  server.setClock('2027-01-06T01:00Z');
  await reconnect(b);
  expect(
    told(b)
      .map(({ title }) => title)
      .slice(1),
  ).toEqual(["Doses aren't being shared"]);
  expect(Object.keys(b.state().records.pets)).toHaveLength(1);
});

test('a device that signs in after the end says why it has no reminders', async () => {
  const { server, ann, b } = await twoPeople();
  await endTrial(server, ann);
  await b.engine.signOut();
  await b.signIn();
  expect(b.notices()).toMatchObject([{ body: expect.stringContaining('reach this device only after renewal') }]);
});
