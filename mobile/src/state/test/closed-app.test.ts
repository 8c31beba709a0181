// What a phone learns while its app isn't in front.
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from '../../lib/http';
import { openBarePhone } from './bare-phone';
import { openDevice } from './test-device';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();

test.each(['ios', 'android'])('%s silences given doses in the first step after it hears of them', async (platform) => {
  const { server, ann, ben, addTask, dosesOn, dose, goTo } = await twoPeople();
  const [other] = await dosesOn('2027-01-04', '2027-01-04', await addTask({ title: 'Drops', medicationId: null }));
  goTo('07:59');
  vi.useFakeTimers({ toFake: ['Date'], now: server.now() });
  onTestFinished(() => void vi.useRealTimers());
  const phone = await openBarePhone(server, ben, platform, 'UTC');
  const ringsToday = () => phone.notifications.armedTimes().some((at) => at < Date.parse('2027-01-05'));
  const both = (action) => Promise.all([dose, other].map(({ id }) => ann.post(`/dose-events/${id}/${action}`)));

  const ringsOnceKnown = [];
  for (let frozenAfter = 0; ringsOnceKnown.length < 3; frozenAfter++) {
    expect(ringsToday()).toBe(true);
    await both('taken');
    await phone.wake((engine) => engine.sync(), frozenAfter);
    const known = phone.engine.store.getState().records.doseEvents[dose.id];
    if (known?.actions.some(({ undone }) => !undone)) ringsOnceKnown.push(ringsToday());
    await both('undo');
    await phone.wake((engine) => engine.sync());
  }
  expect(ringsOnceKnown).toEqual([true, false, false]);
});

test('changes that arrive just after the app was closed still reach the alarms', async () => {
  const { server, ann, ben, pet, dose } = await twoPeople();
  const http = createHttp(server.url);
  let slowLine = Promise.resolve();
  let letThrough;
  const device = await openDevice(server, ben, {
    http: async (request) => {
      await slowLine;
      return http(request);
    },
  });
  const visit = { petId: pet.id, type: 'vet', title: 'Check-up', startsAt: '2027-01-07T10:00:00Z' };
  const { id } = await ann.post('/appointments', visit);

  slowLine = new Promise((resolve) => (letThrough = resolve));
  await device.engine.submit({ name: 'skipDose', id: dose.id, body: { actionId: randomUUID() } });
  await device.engine.close();
  letThrough();
  await expect.poll(() => [...device.alarms.values()].filter((alarm) => alarm.appointmentId === id)).toHaveLength(2);
});
