// Reminders keep coming within what each system allows.
import { MINUTE } from '@pet-care/core';
import { at, setUpHome } from './support/home';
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

onAndroid('on Android', () => {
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
