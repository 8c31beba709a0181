// How many alerts a closed phone rings for a dose that somebody else has given.
import { setTimeout as sleep } from 'node:timers/promises';
import { TOMORROW, at, putAway, runningEngine, setUpHome, timesOf } from './support/home';
import { showScreens } from './support/screens';
import { platform } from './system/phone';

const onAndroid = platform === 'android' ? describe : () => {};

/** The held request answers in its own time. */
async function untilUnarmed(phone, instant) {
  for (let turn = 0; turn < 500 && phone.notifications.armedTimes().includes(instant); turn++) await sleep(10);
  await phone.settle();
}

async function stayingConnected() {
  const home = await setUpHome();
  await runningEngine().alarms.stayConnected(true);
  await home.phone.lock();
  return home;
}

test('a closed phone that nobody touches rings once on Android, and to the last nag on iOS', async () => {
  const { phone, benGivesIt } = await setUpHome();
  await putAway(phone);
  await benGivesIt();
  expect(await phone.waitUntil(at('12:00'))).toHaveLength(platform === 'android' ? 1 : 13);
  if (platform === 'android') expect(phone.notifications.showing()).toEqual([]);
});

test('Today offers to stay connected on Android alone, and only until it is answered', async () => {
  const { phone } = await setUpHome();
  const { screen, press } = await showScreens(phone);
  expect(!!screen.queryByText('Stay connected?')).toBe(platform === 'android');
  if (platform === 'android') await press('Stay connected');
  expect(screen.queryByText('Stay connected?')).toBeNull();
  expect(phone.notifications.hasService()).toBe(platform === 'android');
});

onAndroid('staying connected', () => {
  test('nothing rings for a dose that somebody else gave, and their undo brings it back', async () => {
    const { phone, ben, benGivesIt } = await stayingConnected();
    const { id } = await benGivesIt();
    await untilUnarmed(phone, at('08:00'));
    expect(await phone.waitUntil(at('08:11'))).toEqual([]);

    await ben.post(`/dose-events/${id}/undo`, {});
    for (let turn = 0; turn < 500 && !phone.notifications.armedTimes().includes(at('08:15')); turn++) await sleep(10);
    await phone.settle();
    expect(timesOf(await phone.waitUntil(at('08:15')))).toEqual([at('08:15')]);
  });

  test('it catches up as soon as the connection is back', async () => {
    const { phone, benGivesIt } = await stayingConnected();
    await phone.setOnline(false);
    await benGivesIt();
    await phone.setOnline(true);
    expect(await phone.waitUntil(at('10:00'))).toEqual([]);
  });

  test('after a reboot, the first alarm starts it again', async () => {
    const { phone } = await stayingConnected();
    await phone.switchOffUntil(at('07:30'));
    // Android refuses a start from an ordinary wake, which must not count as trouble with the alarms.
    await phone.wakeApp();
    expect(phone.notifications.hasService()).toBe(false);
    await phone.waitUntil(at('08:00'));
    expect([phone.notifications.hasService(), phone.isAppRunning()]).toEqual([true, true]);
  });

  test('it ends when the household is no longer shared', async () => {
    const { phone, household, ann, ben } = await stayingConnected();
    await ann.delete(`/households/${household.id}/members/${ben.id}`);
    await phone.wakeApp();
    expect(phone.notifications.hasService()).toBe(false);
  });

  test('signing out ends it, and leaves nothing to ring', async () => {
    const { phone } = await stayingConnected();
    await phone.waitUntil(at('08:00'));
    await phone.tap('Check');
    await phone.open();
    await runningEngine().signOut();
    expect([phone.notifications.hasService(), phone.notifications.showing()]).toEqual([false, []]);
    expect(await phone.waitUntil(at('09:00', TOMORROW))).toEqual([]);
  });
});
