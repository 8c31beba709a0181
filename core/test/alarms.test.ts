import { expect, test } from 'vitest';
import { DAY, timeAt } from '../src';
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
  home.addTask(TODAY_ONLY);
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
