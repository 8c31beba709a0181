import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  DAY,
  affectsAlarms,
  preferencesSchema,
  timeAt,
  withAlarmChoice,
  withDistinctHashes,
  withRecords,
} from '../src';
import { at, createHome } from './home';

const TODAY_ONLY = { endDate: '2027-01-04' };
const times = (alarms) => alarms.map((alarm) => timeAt(alarm.at, 'UTC'));

test('a persistent dose nags 12 times, and the last one says so', () => {
  const home = createHome();
  home.addTask({ ...TODAY_ONLY, nagMinutes: 5, instructions: 'With food' });
  const alarms = home.alarms();
  expect(alarms).toHaveLength(13);
  expect(alarms[0]).toMatchObject({
    at: at('08:00'),
    title: 'Biscuit: Tablet',
    body: 'Due at 08:00 · 1 tablet\nWith food',
    buttons: 'medicine',
  });
  expect(times(alarms.filter(({ body }) => body.includes('last reminder')))).toEqual(['09:00']);
});

test('a snooze counts from the tap and uses up no nags', () => {
  const home = createHome();
  const task = home.addTask({ ...TODAY_ONLY, nagMinutes: 5 });
  home.goTo('08:11');
  home.act('snoozeDose', home.doses(task, '2027-01-04')[0], { minutes: 30 });
  expect(times(home.alarms()).slice(0, 2)).toEqual(['08:41', '08:46']);
  expect(home.alarms()).toHaveLength(1 + 10);
});

test('an undo rings again, even for a task that never nags', () => {
  const home = createHome();
  const [dose] = home.doses(home.addTask({ ...TODAY_ONLY, persistent: false }), '2027-01-04');
  home.goTo('08:01');
  const actionId = home.act('takeDose', dose);
  expect(home.alarms()).toEqual([]);
  home.act('undoDoseAction', dose, { actionId });
  expect(times(home.alarms())).toEqual(['08:11']);
});

test('doses due together alert apart and nag together, naming only those still open', () => {
  const home = createHome();
  const [pill] = ['Pill', 'Drops'].map((title) => home.addTask({ ...TODAY_ONLY, title, medicationId: null }));
  expect(
    home
      .alarms()
      .slice(0, 3)
      .map(({ buttons, doseIds }) => [buttons, doseIds.length]),
  ).toEqual([
    ['medicine', 1],
    ['medicine', 1],
    ['several', 2],
  ]);
  home.goTo('08:01');
  home.act('takeDose', home.doses(pill, '2027-01-04')[0]);
  expect(home.alarms()[0]).toMatchObject({ at: at('08:10'), title: 'Reminder · Biscuit: Drops', buttons: 'medicine' });
});

test('in a shared household an alert says what the phone knew, and when', () => {
  const home = createHome({ shared: true, now: '07:42' });
  home.addTask({ ...TODAY_ONLY, times: ['08:00', '20:00'] });
  expect(home.alarms().at(-1).body).toContain('when this phone last checked, over 2 h ago.');
  expect(home.alarms()[0]).toMatchObject({
    isShared: true,
    body: expect.stringContaining('when this phone last checked at 07:42'),
  });
});

test.each([
  [4, 4],
  [6, 12],
])('%d tasks at %d times a day fit in 60 alarms, with a notice before cover ends', (taskCount, timesADay) => {
  const home = createHome();
  const dayTimes = Array.from({ length: timesADay }, (_, index) => `${1 + index * Math.floor(23 / timesADay)}:00`);
  const tasks = Array.from({ length: taskCount }, () =>
    home.addTask({ times: dayTimes, nagMinutes: 5, medicationId: null }),
  );
  const alarms = home.alarms({ budget: 60 });
  const isCovered = ({ id, scheduledAt }) =>
    [0, 300_000].every((delay) =>
      alarms.some((alarm) => alarm.at === Date.parse(scheduledAt) + delay && alarm.doseIds.includes(id)),
    );
  const doses = tasks.flatMap((task) => home.doses(task, '2027-01-04', '2027-01-18'));
  const firstUncoveredAt = Math.min(
    ...doses.filter((dose) => !isCovered(dose)).map(({ scheduledAt }) => Date.parse(scheduledAt)),
  );
  expect(alarms.length).toBeLessThanOrEqual(60);
  expect(firstUncoveredAt).toBeGreaterThan(home.now + DAY);
  expect(alarms.find(({ kind }) => kind === 'cover').at).toBe(firstUncoveredAt - 1_800_000);
});

test('a dose months away has its alert, so it rings even if the app is never opened', () => {
  const home = createHome();
  home.addTask({ repeat: 'custom', everyNDays: 84, startDate: '2027-03-20' });
  expect(home.alarms().filter(({ doseIds }) => doseIds.length > 0)[0].at).toBe(at('2027-03-20T08:00Z'));
});

test('rare tasks all get their nags, and a notice comes before the first dose with no alarm', () => {
  const home = createHome();
  for (const monthDay of [25, 1]) home.addTask({ repeat: 'monthly', monthDay });
  const alarms = home.alarms({ budget: 60 });
  expect(alarms).toHaveLength(13 + 13 + 1);
  expect(alarms.at(-1)).toMatchObject({ kind: 'cover', at: at('2027-02-25T07:30Z') });
});

test('a snooze rings even if the dose becomes missed first', () => {
  const home = createHome();
  const [dose] = home.doses(home.addTask(TODAY_ONLY), '2027-01-04');
  home.goTo('19:30');
  home.act('snoozeDose', dose, { minutes: 60 });
  home.goTo('20:10');
  expect(times(home.alarms())).toEqual(['20:30']);
});

describe('appointments', () => {
  const book = (home, startsAt, fields = {}) =>
    home.run('createAppointment', randomUUID(), { petId: home.petId, type: 'vet', title: 'Vet', startsAt, ...fields });
  const forAppointments = (alarms) => alarms.filter(({ kind }) => kind === 'appointment');

  test('alerts are elapsed hours before, across a clock change, and show both times away from home', () => {
    const home = createHome({ timeZone: 'Europe/Berlin', now: '2027-03-20T00:00Z' });
    book(home, '2027-03-28T08:00:00Z');
    expect(home.alarms({ deviceZone: 'Europe/London' })).toMatchObject([
      { at: at('2027-03-27T08:00Z'), title: 'Biscuit: Vet', body: 'Tomorrow, Sun 28 Mar at 10:00 (09:00 here)' },
      { at: at('2027-03-28T06:00Z'), body: 'Today, Sun 28 Mar at 10:00 (09:00 here)' },
    ]);
  });

  test('the next five come before every dose, however far off, and a notice comes before the sixth', () => {
    const home = createHome();
    for (let day = 1; day <= 6; day++) book(home, `2027-06-0${day}T10:00:00Z`);
    expect(home.alarms({ budget: 11 }).at(-1)).toMatchObject({ kind: 'cover', at: at('2027-06-05T09:30Z') });
    home.addTask({ times: ['08:00', '20:00'] });
    expect(forAppointments(home.alarms({ budget: 11 }))).toHaveLength(10);
    expect(forAppointments(home.alarms({ budget: 300 }))).toHaveLength(12);
  });

  test('a muted pet keeps them, and a removed pet loses them', () => {
    const home = createHome();
    book(home, '2027-01-09T10:00:00Z');
    expect(home.alarms({ choices: { [home.petId]: { muted: true } } })).toHaveLength(2);
    home.run('editPet', home.petId, { archived: true });
    expect(home.alarms()).toEqual([]);
  });

  test('long notes show that they are cut, and never inside a character', () => {
    const home = createHome();
    book(home, '2027-01-09T10:00:00Z', { notes: `a${'🐾'.repeat(400)}` });
    expect(home.alarms()[0].body).toMatch(/🐾… \(more in the app\)$/u);
  });
});

describe("this device's choices", () => {
  test("a task's own setting beats its pet's, and it follows the pet again once they agree", () => {
    const home = createHome();
    const [pill] = ['Pill', 'Drops'].map((title) => home.addTask({ ...TODAY_ONLY, title }));
    const task = home.records.tasks[pill];
    const ringing = (choices) => [...new Set(home.alarms({ choices }).flatMap(({ doseIds }) => doseIds))].length;

    const petMuted = withAlarmChoice({}, { id: home.petId }, { muted: true });
    const pillUnmuted = withAlarmChoice(petMuted, task, { muted: false });
    expect([{}, petMuted, pillUnmuted].map(ringing)).toEqual([2, 0, 1]);
    expect(withAlarmChoice(pillUnmuted, task, { muted: true })).toEqual(petMuted);
  });

  test('neither a snooze nor an undo overrides a mute', () => {
    const home = createHome();
    const task = home.addTask(TODAY_ONLY);
    const [dose] = home.doses(task, '2027-01-04');
    home.goTo('08:01');
    home.act('snoozeDose', dose, { minutes: 10 });
    home.act('undoDoseAction', dose, { actionId: home.act('takeDose', dose) });
    expect(home.alarms()).not.toEqual([]);
    expect(home.alarms({ choices: { [task]: { muted: true } } })).toEqual([]);
  });

  test.each([
    [true, false, 1],
    [false, true, 13],
  ])('a task with persistent %s and nag %s here rings %d times', (persistent, nag, count) => {
    const home = createHome();
    const task = home.addTask({ ...TODAY_ONLY, persistent });
    expect(home.alarms({ choices: { [task]: { nag } } })).toHaveLength(count);
  });

  test('preferences saved before there were alarm choices still open', () => {
    expect(preferencesSchema.parse({ weightUnit: 'lb' })).toEqual({
      weightUnit: 'lb',
      alarms: {},
      stayConnected: null,
    });
  });
});

test("an expired household's alerts go on, and say that doses aren't being shared", () => {
  const home = createHome({ shared: true });
  home.addTask(TODAY_ONLY);
  const expired = { id: home.householdId, status: 'expired', trialEndsAt: '2027-01-01T00:00:00.000Z', expiresAt: null };
  home.records = withRecords(home.records, { entitlements: [expired] });
  const bodies = home.alarms().map(({ body }) => body);
  expect(bodies.filter((body) => body.includes("aren't being shared") && !body.includes('last checked'))).toHaveLength(
    13,
  );
});

test('a weight changes no alarm, and a task, a dose or a member does', () => {
  const home = createHome();
  const affects = (change) => {
    const before = home.records;
    change();
    // As after a sync, which sends these anew.
    const { households, memberships } = structuredClone(home.records);
    return affectsAlarms(before, { ...home.records, households, memberships });
  };
  const weight = { petId: home.petId, grams: 9000, measuredAt: '2027-01-03T10:00:00Z' };
  const member = { ...Object.values(home.records.memberships)[0], id: 'other', userId: 'ben' };
  expect(affects(() => home.run('createWeight', randomUUID(), weight))).toBe(false);
  expect(affects(() => home.act('takeDose', home.doses(home.addTask(), '2027-01-04')[0]))).toBe(true);
  expect(affects(() => (home.records = withRecords(home.records, { memberships: [member] })))).toBe(true);
});

test('ids that Android would take for one another are told apart', () => {
  const ids = withDistinctHashes([{ id: 'AaAa' }, { id: 'BBBB' }, { id: 'other' }], ['AaBB']).map(({ id }) => id);
  expect(ids).toEqual(['AaAa+', 'BBBB++', 'other']);
});
