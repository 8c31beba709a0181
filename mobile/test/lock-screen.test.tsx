// Alerts and their buttons, with the app killed and no screen mounted.
import { TOMORROW, at, setUpHome, timesOf } from './support/home';

const iso = (time) => new Date(at(time)).toISOString();

async function lockedUntil(time, options) {
  const home = await setUpHome(options);
  await home.phone.lock();
  home.phone.kill();
  await home.phone.waitUntil(at(time));
  return home;
}

describe('Taken', () => {
  test('with no connection it silences the dose, survives a kill, and arrives once with the time of the tap', async () => {
    const { phone, doseToday, stock } = await lockedUntil('08:02');
    await phone.setOnline(false);
    await phone.tap('Taken');
    expect(await phone.waitUntil(at('10:00'))).toEqual([]);
    expect(await doseToday()).toMatchObject({ status: 'pending' });

    await phone.setOnline(true);
    await phone.wakeApp();
    expect(await doseToday()).toMatchObject({ status: 'taken' });
    await phone.open();
    expect(await doseToday()).toMatchObject({ actions: [{ givenAt: iso('08:02'), actedAt: iso('08:02') }] });
    expect(await stock()).toBe(9);
  });

  test('is sent as soon as the connection returns, if the app is still in memory', async () => {
    const { phone, doseToday } = await setUpHome();
    await phone.lock();
    await phone.waitUntil(at('08:00'));
    await phone.setOnline(false);
    await phone.tap('Taken');
    expect(await doseToday()).toMatchObject({ status: 'pending' });
    await phone.setOnline(true);
    expect(await doseToday()).toMatchObject({ status: 'taken' });
  });

  test('after somebody else gave the dose, it says who and when, and takes no more stock', async () => {
    const { phone, ben, benGivesIt, doseToday, stock } = await lockedUntil('08:01');
    await benGivesIt();
    await phone.waitUntil(at('08:03'));
    await phone.tap('Taken');

    expect(phone.notifications.showing()).toMatchObject([
      { title: expect.stringContaining('Already given by Ben at 08:01'), body: 'Biscuit: Tablet', hasSound: true },
    ]);
    expect(await phone.waitUntil(at('10:00'))).toEqual([]);
    expect(await doseToday()).toMatchObject({ actedBy: ben.id });
    expect(await stock()).toBe(9);
  });

  test('offline, for a dose that the phone knows somebody else gave, it says so once', async () => {
    const { phone, benGivesIt } = await lockedUntil('08:01');
    await benGivesIt();
    // The phone learns of it, but can't withdraw the alert.
    phone.settings.refusesChanges = true;
    await phone.wakeApp();
    phone.settings.refusesChanges = false;
    await phone.setOnline(false);
    await phone.tap('Taken');
    expect(phone.notifications.showing()).toMatchObject([{ title: 'Already given by Ben at 08:01' }]);
  });

  test("if it can't be saved, it says so and the nags go on", async () => {
    const { phone, doseToday } = await lockedUntil('08:01');
    phone.storage.fill();
    await phone.tap('Taken');

    expect(phone.notifications.showing()).toMatchObject([{ title: 'Not recorded' }]);
    expect(timesOf(await phone.waitUntil(at('08:05')))).toEqual([at('08:05')]);
    expect(await doseToday()).toMatchObject({ status: 'pending' });
  });

  test('works from the banner while the app is in front', async () => {
    const { phone, doseToday } = await setUpHome();
    await phone.waitUntil(at('08:00'));
    await phone.tap('Taken');
    expect(await phone.waitUntil(at('10:00'))).toEqual([]);
    expect(await doseToday()).toMatchObject({ status: 'taken' });
  });
});

describe('Snooze', () => {
  test('counts ten minutes from the tap, tells the server, and then the nags go on', async () => {
    const { phone, ann, doseToday } = await lockedUntil('08:02');
    await phone.tap('Snooze 10 min');

    expect(await doseToday()).toMatchObject({ status: 'snoozed', actedBy: ann.id, snoozeUntil: iso('08:12') });
    expect(timesOf(await phone.waitUntil(at('08:18')))).toEqual([at('08:12'), at('08:17')]);
  });

  test('that ends between two seconds rings once, and not early', async () => {
    const { phone } = await lockedUntil('08:02:00.600');
    await phone.tap('Snooze 10 min');
    await phone.open();
    expect(await phone.waitUntil(at('08:12:00.599'))).toEqual([]);
    expect(await phone.waitUntil(at('08:13'))).toHaveLength(1);
  });
});

describe('Check', () => {
  test('says who gave the dose, and the nags stop', async () => {
    const { phone, benGivesIt } = await lockedUntil('08:01');
    await benGivesIt();
    await phone.tap('Check');
    expect(phone.notifications.showing()).toMatchObject([{ title: 'Given by Ben at 08:01' }]);
    expect(await phone.waitUntil(at('10:00'))).toEqual([]);
  });

  test("in a household whose trial has ended, it doesn't claim that nobody has given the dose", async () => {
    const { phone, server, ann, benGivesIt } = await lockedUntil('08:01');
    await benGivesIt();
    await server.call('endTrial', ann);
    await phone.tap('Check');
    const unshared = expect.stringContaining("Doses aren't being shared");
    expect(phone.notifications.showing().at(-1)).toMatchObject({
      title: "Couldn't find out. Check with the others",
      body: unshared,
    });
    expect(await phone.waitUntil(at('08:05'))).toMatchObject([{ title: 'Reminder · Biscuit: Tablet', body: unshared }]);
  });

  test.each([
    ['Nobody has recorded it', true],
    ["Couldn't find out. Check with the others", false],
  ])('says "%s", and the nags go on', async (title, isOnline) => {
    const { phone } = await lockedUntil('08:01');
    await phone.setOnline(isOnline);
    await phone.tap('Check');
    expect(phone.notifications.showing()).toMatchObject([{ title, body: 'Biscuit: Tablet' }]);
    expect(timesOf(await phone.waitUntil(at('08:05')))).toEqual([at('08:05')]);
  });
});

describe('an alert', () => {
  test("shows people's text as they typed it", async () => {
    const instructions = 'Under <5 kg: <i>half</i>\nR&amp;D';
    const { phone } = await lockedUntil('08:00', { task: { title: '<b>& drops', instructions } });
    expect(phone.notifications.showing()).toMatchObject([
      { title: 'Biscuit: <b>& drops', body: expect.stringContaining(`\n${instructions}\n`) },
    ]);
  });

  test('for a chore offers Done', async () => {
    const { phone, doseToday } = await lockedUntil('08:00', { task: { type: 'other', medicationId: null } });
    await phone.tap('Done');
    expect(await doseToday()).toMatchObject({ status: 'taken' });
  });

  test('that nobody answers comes back 12 times, and the last says so', async () => {
    const { phone } = await lockedUntil('08:00');
    const nags = await phone.waitUntil(at('07:00', TOMORROW));
    expect(timesOf(nags)).toEqual(Array.from({ length: 12 }, (_, index) => at('08:05') + index * 300_000));
    expect(nags.filter(({ body }) => body.includes('This is the last reminder.'))).toEqual([nags[11]]);
  });
});
