import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createHttp } from '../../lib/http';
import { openDevice } from './test-device';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();

test('an offline Taken survives a kill, arrives once, and keeps the time of the tap', async () => {
  const { a, dose, goTo, reconnect, onServer, stock } = await twoPeople();
  a.isOffline = true;
  goTo('08:03');
  await a.engine.doses.take(dose);
  await a.restart();
  expect([a.today().scheduled[0].dose.status, a.state().connection, a.rings(dose.id)]).toEqual([
    'taken',
    'offline',
    [],
  ]);
  goTo('11:00');
  a.repliesToLose = 1;
  await reconnect(a);
  await a.restart();
  expect(await onServer()).toMatchObject({ actedAt: '2027-01-04T08:03:00.000Z', actions: [{ kind: 'taken' }] });
  expect([await stock(), a.state().queue]).toEqual([9, []]);
});

test('a refill whose reply is lost never shows or counts twice', async () => {
  const { a, medication, stock } = await twoPeople();
  const shown = new Set();
  a.engine.store.subscribe(() => shown.add(a.stock()));
  a.repliesToLose = 5;
  await a.engine.submit({ name: 'refillMedication', id: medication.id, body: { doses: 30 } });
  await a.sync();
  expect([[...shown], await stock(), a.state().queue]).toEqual([[40], 40, []]);
});

test('a household, pet, task and dose made offline all arrive, with the same dose id', async () => {
  const { a, ann, goTo, reconnect } = await twoPeople({ active: false });
  a.isOffline = true;
  const [householdId, petId, id] = [randomUUID(), randomUUID(), randomUUID()];
  await a.engine.submit({
    name: 'createHousehold',
    id: householdId,
    body: { id: householdId, name: 'Cabin', timeZone: 'UTC' },
  });
  await a.engine.submit({ name: 'createPet', id: petId, body: { id: petId, householdId, name: 'Moss' } });
  await a.engine.submit({
    name: 'createTask',
    id,
    body: { id, petId, type: 'meal', title: 'Hay', repeat: 'daily', times: ['08:00'], startDate: '2027-01-04' },
  });
  await a.engine.submit({ name: 'editTask', id, body: { times: ['08:00', '09:00'] } });
  await a.engine.doses.take(a.today().scheduled[1].dose);
  goTo('21:00');
  await reconnect(a);
  const { doseEvents } = await ann.get(`/tasks/${id}/dose-events?from=2027-01-04&to=2027-01-04`);
  expect(doseEvents.map(({ status }) => status)).toEqual(['missed', 'taken']);
});

test('a write refused for good is listed with those that depend on it, and blocks nothing', async () => {
  const { a, ann, household, pet, dose, reconnect } = await twoPeople();
  a.isOffline = true;
  await a.engine.doses.undo(await a.engine.doses.take(dose));
  await a.engine.submit({ name: 'editHousehold', id: household.id, body: { name: 'Renamed' } });
  await ann.delete(`/pets/${pet.id}`);
  await reconnect(a);
  await a.restart();
  expect(a.state().refused.map(({ label }) => label)).toEqual(['Confirm “Biscuit: Tablet”', 'Undo “Biscuit: Tablet”']);
  expect([a.state().synced.households[household.id].name, a.state().synced.tasks]).toEqual(['Renamed', {}]);
});

test("a login page that answers 200 doesn't count as the server", async () => {
  const { server, ann, dose, onServer } = await twoPeople();
  let isCaptive = false;
  const http = (request) =>
    isCaptive ? Promise.resolve({ status: 200, body: '<html>' }) : createHttp(server.url)(request);
  const device = await openDevice(server, ann, { http });
  isCaptive = true;
  await device.engine.doses.take(dose);
  expect(await device.sync()).toBe(false);
  isCaptive = false;
  await device.sync();
  expect((await onServer()).status).toBe('taken');
});

test('the queue outlives an ended session, and goes out only under its own author', async () => {
  const { a, ann, ben, dose, onServer } = await twoPeople();
  await ann.delete('/auth/sessions');
  await a.engine.onAlarmEvent({ kind: 'taken', doseIds: [dose.id] });
  expect([a.state().needsSignIn, a.alarms.size > 0]).toEqual([true, true]);
  expect(a.messages).toMatchObject([{ title: 'Sign in again to share this dose' }]);
  await a.signIn(ben);
  expect(a.dose(dose.id).status).toBe('pending');
  await a.signIn(ann);
  expect(a.state().synced.doseEvents[dose.id].actions).toMatchObject([{ userId: ann.id }]);
  await expect(onServer()).rejects.toThrow('401');
});

test.each(['is revoked', 'signs out'])("a member who %s loses the household's records and alarms", async (event) => {
  const { ann, ben, b, household } = await twoPeople();
  await (event === 'signs out' ? b.engine.signOut() : ann.delete(`/households/${household.id}/members/${ben.id}`));
  await b.sync();
  expect([b.alarms.size, b.state().records.pets]).toEqual([0, {}]);
  expect([...b.saved.values()].join()).not.toMatch(/Biscuit|Tablet/);
});

test("a write that the device can't save is not shown as done", async () => {
  const { a, dose } = await twoPeople();
  a.isFull = true;
  await expect(a.engine.doses.take(dose)).rejects.toThrow("couldn't save");
  expect(a.dose(dose.id).status).toBe('pending');
});

test("a full device still shows the others' doses, and saves them once it has room", async () => {
  const { ann, b, dose } = await twoPeople();
  b.isFull = true;
  await ann.post(`/dose-events/${dose.id}/taken`);
  await b.sync();
  expect([b.dose(dose.id).status, b.state().hasStorageTrouble]).toEqual(['taken', true]);
  b.isFull = false;
  await b.sync();
  b.isOffline = true;
  await b.restart();
  expect(b.dose(dose.id).status).toBe('taken');
});

test('unreadable storage is not empty storage, and a damaged copy is fetched again', async () => {
  const { a } = await twoPeople();
  a.isUnreadable = true;
  await a.restart();
  expect([a.state().phase, a.alarms.size > 0]).toEqual(['unreadable', true]);
  a.isUnreadable = false;
  a.saved.set(
    [...a.saved.keys()].find((key) => key.includes('/tasks/')),
    '[{"id"',
  );
  await a.sync();
  expect(a.today().scheduled).toHaveLength(1);
});

test('where held requests fail, polling brings changes within the 5 s allowed', async () => {
  const { server, ann, ben, dose } = await twoPeople();
  const http = (request) =>
    request.path.includes('wait=25') ? Promise.reject(new Error('Cut')) : createHttp(server.url)(request);
  const device = await openDevice(server, ben, { live: true, http });
  await ann.post(`/dose-events/${dose.id}/taken`);
  await vi.waitFor(() => expect(device.dose(dose.id).status).toBe('taken'), 5000);
  device.kill();
});

test('a write that was confirmed while storage was full is not laid over the records after a restart', async () => {
  const { a, medication } = await twoPeople();
  a.isOffline = true;
  await a.engine.submit({ name: 'refillMedication', id: medication.id, body: { doses: 30 } });
  await a.sync();
  Object.assign(a, { isOffline: false, isFull: true });
  await a.sync();
  a.isFull = false;
  await a.sync();
  a.isOffline = true;
  await a.restart();
  expect([a.stock(), a.state().queue]).toEqual([40, []]);
});
