import { TOMORROW, at, setUpHome } from '../support/home';

test('a persistent dose rings at 08:00 and 08:05, and Taken on the lock screen stops it', async () => {
  const { phone, ann, doseToday, stock } = await setUpHome({
    task: { repeat: 'daily', times: ['08:00'], persistent: true, nagMinutes: 5 },
  });
  await phone.lock();
  phone.kill();
  const ringing = { hasSound: true, buttons: ['Taken', 'Snooze 10 min', 'Check'] };

  expect(await phone.waitUntil(at('07:59:59'))).toEqual([]);
  expect(await phone.waitUntil(at('08:00'))).toMatchObject([{ ...ringing, at: at('08:00'), title: 'Biscuit: Tablet' }]);
  expect(await phone.waitUntil(at('08:06'))).toMatchObject([
    { ...ringing, at: at('08:05'), title: 'Reminder · Biscuit: Tablet' },
  ]);
  expect(await doseToday()).toMatchObject({ status: 'pending', actions: [] });
  expect(phone.notifications.armedTimes()[0]).toBe(at('08:10'));

  expect(phone.isAppRunning()).toBe(false);
  await phone.tap('Taken');

  expect(phone.notifications.showing()).toEqual([]);
  expect(await phone.waitUntil(at('07:59', TOMORROW))).toEqual([]);
  expect(await phone.waitUntil(at('08:00', TOMORROW))).toMatchObject([{ ...ringing, title: 'Biscuit: Tablet' }]);
  expect(await doseToday()).toMatchObject({
    status: 'taken',
    actions: [{ kind: 'taken', userId: ann.id, givenAt: new Date(at('08:06')).toISOString() }],
  });
  expect(await stock()).toBe(9);
});
