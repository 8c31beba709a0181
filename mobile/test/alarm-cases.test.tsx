// The ways in which reminder apps are known to fail their users.
import { HOUR, MINUTE } from '@pet-care/core';
import { TOMORROW, at, putAway, setUpHome, timesOf } from './support/home';
import { platform } from './system/phone';

const iso = (instant) => new Date(instant).toISOString();
const appointmentTimes = (phone) =>
  timesOf(phone.notifications.armedAlerts().filter(({ title }) => title === 'Biscuit: Check-up'));

test('a phone that was off from 08:05 to 08:25 rings by 08:30, and no burst of old nags stays on screen', async () => {
  const { phone, doseToday } = await setUpHome({ task: { nagMinutes: 10 } });
  await putAway(phone);
  await phone.waitUntil(at('08:05'));
  await phone.switchOffUntil(at('08:25'));
  expect(phone.notifications.showing()).toHaveLength(1);
  expect(await phone.waitUntil(at('08:30'))).toMatchObject([{ title: 'Reminder · Biscuit: Tablet', hasSound: true }]);
  expect(await doseToday()).toMatchObject({ status: 'pending' });
});

test('after the alarms are wiped, opening the app twice brings nags and appointment alerts back once', async () => {
  const { phone, book } = await setUpHome();
  await book(at('10:00', TOMORROW));
  await putAway(phone);
  await phone.waitUntil(at('08:02'));
  phone.wipeAlarms();
  expect(phone.notifications.armedTimes()).toEqual([]);

  await putAway(phone);
  await putAway(phone);
  expect(appointmentTimes(phone)).toEqual([at('10:00'), at('08:00', TOMORROW)]);
  expect(timesOf(await phone.waitUntil(at('08:10')))).toEqual([at('08:05'), at('08:10')]);
});

test('4 pets, 16 persistent doses a day and an appointment fit, and a notice comes before the cover ends', async () => {
  const times = ['08:00', '12:00', '16:00', '20:00'];
  const { phone, addPet, addTask, book } = await setUpHome({ task: { times, medicationId: null } });
  for (const name of ['Mochi', 'Pip', 'Juno'])
    await addTask({ petId: (await addPet(name)).id, title: 'Tablet', times });
  await book(at('10:30', TOMORROW));
  await putAway(phone);

  const armed = phone.notifications.armedAlerts();
  const firstAlertsAt = (instant) => armed.filter(({ at, title }) => at === instant && /^\w+: Tablet$/.test(title));
  const rounds = Array.from({ length: 20 }, (_, day) => times.map((time) => at(time) + day * 24 * HOUR)).flat();
  const firstGap = rounds.find((instant) => firstAlertsAt(instant).length < 4);
  const notices = armed.filter(({ title }) => title === 'Open the app to keep reminders coming');
  expect(armed.length).toBeLessThanOrEqual(platform === 'ios' ? 60 : 300);
  expect(firstGap).toBeGreaterThan(at('07:00', TOMORROW));
  expect(appointmentTimes(phone)).toEqual([at('10:30'), at('08:30', TOMORROW)]);
  expect(notices).toHaveLength(1);
  expect(notices[0].at).toBeLessThan(firstGap);
  expect(notices[0].at).toBeGreaterThan(at('07:00', TOMORROW));
});

test('of two medicines at 08:00, the nag names only the one that is still open', async () => {
  const { phone, addTask } = await setUpHome();
  await addTask({ title: 'Drops' });
  await putAway(phone);
  await phone.waitUntil(at('08:01'));
  await phone.tap('Taken', { title: 'Tablet' });

  const nags = await phone.waitUntil(at('08:05'));
  expect(nags).toMatchObject([{ title: 'Reminder · Biscuit: Drops', buttons: ['Taken', 'Snooze 10 min', 'Check'] }]);
  expect(nags[0].body).not.toContain('Tablet');
});

test('with two pets due together, each alert names its pet, and Taken settles one dose', async () => {
  const { phone, ann, addPet, addTask } = await setUpHome();
  const mochis = await addTask({ petId: (await addPet('Mochi')).id, title: 'Tablet' });
  await putAway(phone);
  const alerts = await phone.waitUntil(at('08:00'));
  expect(alerts.map(({ title }) => title).sort()).toEqual(['Biscuit: Tablet', 'Mochi: Tablet']);

  await phone.tap('Taken', { title: 'Mochi' });
  expect((await ann.get('/sync')).doseEvents).toMatchObject([{ taskId: mochis.id, actions: [{ kind: 'taken' }] }]);
  expect(phone.notifications.showing()).toMatchObject([{ title: 'Biscuit: Tablet' }]);
});

test('swiping an alert away leaves the dose open, and the nag comes', async () => {
  const { phone, doseToday } = await setUpHome();
  await putAway(phone);
  await phone.waitUntil(at('08:01'));
  await phone.swipeAway('Biscuit: Tablet');
  expect(phone.notifications.showing()).toEqual([]);
  expect(timesOf(await phone.waitUntil(at('08:01') + 4 * MINUTE))).toEqual([at('08:05')]);
  expect(await doseToday()).toMatchObject({ status: 'pending', actions: [] });
});

test("moving or deleting an appointment moves or cancels its alerts at each phone's next sync", async () => {
  const [friday, saturday] = ['2027-02-12', '2027-02-13'];
  const { phone, ann, book, openBensPhone } = await setUpHome();
  const { id } = await book(at('10:00', friday));
  const phones = [phone, await openBensPhone()];
  async function expectAfterSync(times) {
    for (const each of phones) each.kill();
    for (const each of phones) await each.wakeApp();
    expect(phones.map(appointmentTimes)).toEqual([times, times]);
  }

  await expectAfterSync([at('10:00', TOMORROW), at('08:00', friday)]);
  await ann.patch(`/appointments/${id}`, { startsAt: iso(at('15:00', saturday)) });
  await expectAfterSync([at('15:00', friday), at('13:00', saturday)]);
  await ann.patch(`/appointments/${id}`, { startsAt: iso(Date.now() + 5 * HOUR) });
  await expectAfterSync([at('10:00')]);
  await ann.delete(`/appointments/${id}`);
  await expectAfterSync([]);
});
