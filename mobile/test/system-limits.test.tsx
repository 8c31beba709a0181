// Reminders keep coming within what each system allows.
import { HOUR, MINUTE } from '@pet-care/core';
import { TOMORROW, at, putAway, setUpHome, timesOf } from './support/home';
import { platform } from './system/phone';

const onAndroid = platform === 'android' ? describe : () => {};

test('16 persistent doses a day each get their alert and first nag, with the app never opened', async () => {
  const times = Array.from({ length: 16 }, (_, index) => `${String(8 + index).padStart(2, '0')}:00`);
  const { phone } = await setUpHome({ task: { times } });
  await phone.lock();
  phone.kill();

  const armed = phone.notifications.armedTimes();
  expect(armed.length).toBeLessThanOrEqual(platform === 'ios' ? 64 : 500);
  expect(armed).toEqual(expect.arrayContaining(times.flatMap((time) => [at(time), at(time) + 5 * MINUTE])));

  // Each answer plans the alarms again, which must never pass the limit on the way.
  for (const time of times.slice(0, 3)) {
    expect(await phone.waitUntil(at(time) + 5 * MINUTE)).toHaveLength(2);
    await phone.tap('Taken');
  }
  expect(phone.notifications.armedTimes()[0]).toBe(at('11:00'));
});

test('a wake in the background picks up a dose that somebody else gave', async () => {
  const { phone, benGivesIt } = await setUpHome();
  phone.kill();
  await phone.waitUntil(at('07:50'));
  await benGivesIt();
  await phone.wakeApp();
  expect(await phone.waitUntil(at('10:00'))).toEqual([]);
});

test('an unchanged plan changes nothing in the system', async () => {
  const { phone } = await setUpHome();
  await putAway(phone);
  const before = phone.notifications.changeCount();
  await phone.wakeApp();
  expect(phone.notifications.changeCount()).toBe(before);
});

test('after a journey the dose rings at the same instant, and shows both times', async () => {
  const { phone } = await setUpHome();
  await putAway(phone);
  phone.travelTo('America/Chicago');
  // Until the app is woken, iOS keeps the clock time and Android the instant.
  expect(phone.notifications.armedTimes()[0]).toBe(at('08:00') + (platform === 'ios' ? HOUR : 0));
  await phone.wakeApp();
  expect(await phone.waitUntil(at('08:00'))).toMatchObject([
    { at: at('08:00'), body: expect.stringContaining('Due at 08:00 (07:00 here)') },
  ]);
});

test('wherever Taken is frozen, the dose is either saved or still nags, and tomorrow rings', async () => {
  const outcomes = new Set();
  for (let frozenAfter = 0; frozenAfter < 24; frozenAfter += 3) {
    const { phone, doseToday } = await setUpHome();
    await putAway(phone);
    await phone.waitUntil(at('08:01'));
    expect(await phone.tap('Taken', { frozenAfter })).toBe(false);
    const armed = phone.notifications.armedTimes();
    await phone.wakeApp();
    const { status } = await doseToday();
    const nags = armed.includes(at('08:05'));
    outcomes.add(`${status}, ${nags ? 'nags' : 'silent'}`);
    expect(armed).toContain(at('08:00', TOMORROW));
    expect(phone.notifications.armedTimes().includes(at('08:05'))).toBe(status === 'pending');
  }
  expect([...outcomes]).toEqual(['pending, nags', 'taken, nags', 'taken, silent']);
});

test('a change that is frozen halfway leaves a notice before the first alert that it failed to set', async () => {
  const { phone, addTask } = await setUpHome();
  await putAway(phone);
  await addTask({ title: 'Drops', times: ['12:00'] });
  phone.notifications.afterNextChange(phone.kill);
  await phone.wakeApp();
  expect(
    phone.notifications.armedAlerts().filter((alert) => alert.at > at('09:00') && alert.at <= at('12:00')),
  ).toMatchObject([{ at: at('11:30'), title: 'Open the app to keep reminders coming' }]);
});

test('with a connection that never answers, Taken is saved and silences the dose within the time allowed', async () => {
  const { phone, doseToday } = await setUpHome();
  await putAway(phone);
  await phone.waitUntil(at('08:01'));
  phone.network.stall();
  expect(await phone.tap('Taken')).toBe(platform === 'android');
  expect(await phone.waitUntil(at('10:00'))).toEqual([]);
  await phone.setOnline(true);
  await phone.wakeApp();
  expect(await doseToday()).toMatchObject({ status: 'taken' });
});

onAndroid('on Android', () => {
  test('Taken needs an unlock, and without one the nags go on', async () => {
    const { phone } = await setUpHome();
    await putAway(phone);
    await phone.waitUntil(at('08:01'));
    await phone.tap('Taken', { unlocks: false });
    expect(timesOf(await phone.waitUntil(at('08:05')))).toEqual([at('08:05')]);
  });

  test('once the exact-alarm permission is taken away, the next wake sets the alarms as late ones', async () => {
    const { phone } = await setUpHome();
    phone.revokeExactAlarms();
    expect(phone.notifications.armedTimes()).toEqual([]);
    await phone.wakeApp();
    expect(timesOf(await phone.waitUntil(at('08:09')))).toEqual([at('08:09')]);
  });

  test("a late alert isn't lost to a wake before it rings", async () => {
    const { phone, book } = await setUpHome({ task: { persistent: false }, settings: { exactAlarms: false } });
    await book(at('10:00'));
    await putAway(phone);
    await phone.waitUntil(at('08:03'));
    await phone.wakeApp();
    const titles = (await phone.waitUntil(at('08:10'))).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Biscuit: Check-up', 'Biscuit: Tablet']);
  });

  test('a flood of warnings leaves room on screen for the alarms', async () => {
    const { phone, ann, pet, addTask } = await setUpHome();
    phone.kill();
    for (let count = 0; count < 55; count++) {
      const { id: medicationId } = await ann.post('/medications', {
        petId: pet.id,
        name: `No. ${count}`,
        stockDoses: 1,
      });
      await addTask({ title: 'Other', medicationId, times: ['22:00'] });
    }
    await phone.wakeApp();
    expect(phone.notifications.showing().at(-1).title).toBe('51 more warnings');
    expect(await phone.waitUntil(at('08:00'))).toMatchObject([{ title: 'Biscuit: Tablet' }]);
  });

  test('a dose still rings without the exact-alarm permission, if late', async () => {
    const { phone } = await setUpHome({ settings: { exactAlarms: false } });
    phone.kill();
    expect(await phone.waitUntil(at('08:10'))).toMatchObject([{ title: 'Biscuit: Tablet', hasSound: true }]);
  });

  test('alarms become exact once the permission is given', async () => {
    const { phone } = await setUpHome({ settings: { exactAlarms: false } });
    await phone.lock();
    phone.settings.exactAlarms = true;
    await phone.open();
    expect(await phone.waitUntil(at('08:00'))).toMatchObject([{ at: at('08:00') }]);
  });

  test('opening the app after a force stop arms each alarm again, once', async () => {
    const { phone } = await setUpHome();
    const before = phone.notifications.armedTimes();
    phone.wipeAlarms();
    expect(phone.notifications.armedTimes()).toEqual([]);

    await phone.open();
    expect(phone.notifications.armedTimes()).toEqual(before);
    phone.kill();
    expect(await phone.waitUntil(at('08:05'))).toMatchObject([{ at: at('08:00') }, { at: at('08:05') }]);
  });

  test('a nag takes the place of the alert before it', async () => {
    const { phone } = await setUpHome();
    phone.kill();
    await phone.waitUntil(at('08:10'));
    expect(phone.notifications.showing()).toMatchObject([{ at: at('08:10') }]);
  });
});
