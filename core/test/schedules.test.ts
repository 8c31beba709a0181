import { afterEach, describe, expect, test, vi } from 'vitest';
import { unusualGapAfterEdit, dateAt, describeSchedule, instantOf, timesEvery } from '../src';
import { at, createHome } from './home';
// Instants worked out independently, with python-dateutil and zoneinfo.
import references from './reference-schedules.json';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'on a machine in %s',
  (machineZone) => {
    test('every reference schedule gives its instants', () => {
      vi.stubEnv('TZ', machineZone);
      expect(new Date(2028, 0).getTimezoneOffset() === 0).toBe(machineZone === 'UTC');
      expect(references).toHaveLength(24);
      for (const { timeZone, task, from, to, scheduledAt } of references) {
        const home = createHome({ timeZone });
        expect(home.instants(home.addTask(task), from, to), JSON.stringify({ timeZone, task })).toEqual(scheduledAt);
      }
    });
  },
);

describe('clock changes', () => {
  test('a dose keeps its clock time across the change', () => {
    const home = createHome({ timeZone: 'Europe/Berlin', now: '2027-03-20T00:00Z' });
    expect(home.instants(home.addTask({ times: ['07:00'] }), '2027-03-27', '2027-03-28')).toEqual([
      '2027-03-27T06:00Z',
      '2027-03-28T05:00Z',
    ]);
  });

  test('a skipped time moves forward, and a repeated one counts once', () => {
    const home = createHome({ timeZone: 'America/New_York' });
    expect(home.instants(home.addTask({ times: ['02:30'] }), '2027-03-14')).toEqual(['2027-03-14T07:30Z']);
    expect(home.instants(home.addTask({ times: ['01:30'] }), '2027-11-07')).toEqual(['2027-11-07T05:30Z']);
  });

  test('a phone in another zone rings at the same instant, and shows both times', () => {
    const home = createHome({ timeZone: 'America/Phoenix', now: '2027-06-10T12:00Z' });
    home.addTask({ times: ['20:00'], endDate: '2027-06-10', persistent: false });
    const [away, atHome] = [home.alarms({ deviceZone: 'America/Chicago' }), home.alarms()];
    expect([...away, ...atHome].map((alarm) => alarm.at)).toEqual([at('2027-06-11T03:00Z'), at('2027-06-11T03:00Z')]);
    expect(away[0].body).toContain('Due at 20:00 (22:00 here)');
    expect(home.alarms({ deviceZone: 'Europe/Berlin' })[0].body).toContain('Due at 20:00 (Fri 05:00 here)');
    expect(atHome[0].body).not.toContain('here');
  });

  test('the zone data has two more years in it. If not, upgrade moment-timezone', () => {
    const year = new Date().getUTCFullYear() + 2;
    expect(instantOf(`${year}-07-01`, '12:00', 'Europe/London')).toBe(at(`${year}-07-01T11:00Z`));
  });
});

describe('rules', () => {
  test('a day that a month lacks falls on its last day, and the next month returns to it', () => {
    const home = createHome();
    const task = home.addTask({ repeat: 'monthly', monthDay: 30, startDate: '2027-01-30' });
    const dates = (from, to) => home.doses(task, from, to).map(({ date }) => date);
    expect(dates('2027-01-01', '2027-03-31')).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
    expect(dates('2028-02-01', '2028-02-29')).toEqual(['2028-02-29']);
  });

  test('a taper steps down and ends', () => {
    const home = createHome();
    const steps = [
      [3, 2],
      [7, 1],
      [4, '½'],
    ].map(([days, dosesPerIntake]) => ({ days, dosesPerIntake, times: ['08:00'] }));
    const task = home.addTask({ repeat: 'taper', steps, startDate: '2027-05-01' });
    const doses = home.doses(task, '2027-04-01', '2027-06-01');
    expect(doses.map(({ date }) => Number(date.slice(8)))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
    expect(doses.reduce((sum, { amount }) => sum + amount, 0)).toBe(15);
    expect(describeSchedule(home.records.tasks[task], '2027-05-01', 'tablet')).toBe(
      '2 tablets every day at 08:00 for 3 days, then 1 tablet every day at 08:00 for 7 days, then ½ tablet every day at 08:00 for 4 days',
    );
  });

  test('every N hours fills in the times', () => {
    expect(timesEvery(8, '22:30')).toEqual(['06:30', '14:30', '22:30']);
  });

  test.each([
    [{ times: [] }, 'times: Add at least one time of day.'],
    [{ times: ['08:00', ' 8:00 '] }, 'times: 08:00 is listed twice.'],
    [{ times: ['24:00'] }, 'times.0: Enter a time such as 08:00.'],
    [{ endDate: '2027-01-03' }, 'endDate: The end date is before the start date.'],
    [{ startDate: '2027-02-30' }, 'startDate: Enter a real date'],
    [{ repeat: 'custom', everyNDays: 0 }, 'everyNDays: Enter a whole number from 1 to 365.'],
    [{ repeat: 'custom' }, 'everyNDays: Say how many days apart'],
    [{ repeat: 'monthly', monthDay: 1, everyNMonths: 0 }, 'everyNMonths: Enter a whole number from 1 to 36.'],
    [{ repeat: 'weekly', weekdays: [] }, 'weekdays: Choose at least one day'],
    [{ repeat: 'taper', steps: [] }, 'steps: Add at least one step.'],
  ])('%j is refused with its cause, when made and when edited', (fields, cause) => {
    const home = createHome();
    expect(() => home.addTask(fields)).toThrow(cause);
    expect(() => home.run('editTask', home.addTask(), fields)).toThrow(cause);
  });
});

describe('edits', () => {
  test("moving the time after today's dose leaves history alone and adds nothing today", () => {
    const home = createHome();
    const task = home.addTask();
    home.goTo('2027-01-05T08:00Z');
    home.act('takeDose', home.doses(task, '2027-01-05')[0]);
    home.goTo('2027-01-05T09:00Z');
    const before = home.doses(task, '2027-01-04', '2027-01-05');
    home.run('editTask', task, { times: ['10:00'], dosesPerIntake: 2 });
    expect(home.doses(task, '2027-01-04', '2027-01-05')).toEqual(before);
    expect(before.map(({ status }) => status)).toEqual(['missed', 'taken']);
    expect(home.instants(task, '2027-01-06')).toEqual(['2027-01-06T10:00Z']);
  });

  test('unchanged times keep their ids, changed ones pair off nearest first, and no id is reused', () => {
    const home = createHome();
    const task = home.addTask({ times: ['08:00', '14:00', '20:00'] });
    const ids = () => home.doses(task, '2027-01-06').map(({ id }) => id);
    const [morning, noon, evening] = ids();
    home.run('editTask', task, { times: ['08:00', '19:00'] });
    expect(ids()).toEqual([morning, evening]);
    home.run('editTask', task, { times: ['08:00', '14:00', '19:00'] });
    expect(ids()).toHaveLength(3);
    expect(ids()).not.toContain(noon);
  });

  test("changing a taper step's time doesn't reopen a dose that was given early", () => {
    const home = createHome();
    const step = (time) => ({ days: 3, dosesPerIntake: 1, times: [time] });
    const task = home.addTask({ repeat: 'taper', steps: [step('08:00'), step('08:00')] });
    home.goTo('07:30');
    home.act('takeDose', home.doses(task, '2027-01-04')[0]);
    home.run('editTask', task, { steps: [step('09:00'), step('08:00')] });
    expect(home.doses(task, '2027-01-04').map(({ status }) => status)).toEqual(['taken']);
  });

  test('an open dose that an edit or a zone change would move into the past keeps its instant', () => {
    const home = createHome();
    const [edited, moved] = [home.addTask({ times: ['12:00'] }), home.addTask({ times: ['12:00'] })];
    home.goTo('10:00');
    home.run('editTask', edited, { times: ['09:00'] });
    expect(home.instants(edited, '2027-01-04', '2027-01-05')).toEqual(['2027-01-04T12:00Z', '2027-01-05T09:00Z']);
    home.run('editHousehold', home.householdId, { timeZone: 'asia/tokyo' });
    expect(home.instants(moved, '2027-01-04', '2027-01-05')).toEqual(['2027-01-04T12:00Z', '2027-01-05T03:00Z']);
  });

  test("a new task's earlier time can be confirmed, never rings or is missed, and can still be corrected", () => {
    const home = createHome({ now: '09:00' });
    const task = home.addTask({ endDate: '2027-01-04' });
    expect(home.alarms()).toEqual([]);
    home.goTo('21:00');
    expect(home.today().scheduled.map(({ dose }) => dose.status)).toEqual(['pending']);
    home.run('editTask', task, { times: ['22:00'] });
    expect(home.alarms()[0].at).toBe(at('22:00'));
  });

  test('a pause stops the dose that is ringing, and ends on its resume date', () => {
    const home = createHome();
    const task = home.addTask();
    home.goTo('08:02');
    home.run('editTask', task, { active: false, resumeDate: '2027-01-07' });
    expect(home.today().scheduled).toEqual([]);
    expect(home.instants(task, '2027-01-05', '2027-01-07')).toEqual(['2027-01-07T08:00Z']);
    expect(home.alarms()[0]?.at).toBe(at('2027-01-07T08:00Z'));
    home.run('editTask', task, { active: true });
    expect(home.alarms()[0].at).toBe(at('08:10'));
  });

  test('a second pause does not end on the first one’s resume date', () => {
    const home = createHome();
    const task = home.addTask({ active: false, resumeDate: '2027-01-06' });
    home.goTo('2027-01-10T00:00Z');
    home.run('editTask', task, { active: false });
    expect(home.alarms()).toEqual([]);
  });

  test("editing a taper just after midnight leaves last night's dose ringing", () => {
    const home = createHome();
    const steps = [['08:00', '23:30'], ['08:00']].map((times) => ({ days: 1, dosesPerIntake: 1, times }));
    const task = home.addTask({ repeat: 'taper', steps });
    home.goTo('2027-01-05T00:05Z');
    home.run('editTask', task, { endDate: '2027-02-01' });
    expect(home.alarms()[0].at).toBe(at('2027-01-05T00:10Z'));
  });

  test.each([
    [['23:30'], ['07:30'], 8, {}],
    [['08:00'], ['22:00'], 38, {}],
    [['23:30'], ['00:30'], 1, { repeat: 'weekly', weekdays: [2, 3] }],
  ])('moving %j to %j is noticed for its gap of %d h', (times, moved, hours, fields) => {
    const home = createHome();
    const task = home.addTask({ times, ...fields });
    home.goTo('2027-01-05T13:00Z');
    const { records } = home;
    home.run('editTask', task, { times: moved });
    expect(unusualGapAfterEdit(records, records.tasks[task], home.records.tasks[task], home.now).spacing).toBe(
      hours * 3_600_000,
    );
  });

  test('deleting a task keeps its history', () => {
    const home = createHome();
    const task = home.addTask();
    home.goTo('2027-01-05T09:00Z');
    home.act('takeDose', home.doses(task, '2027-01-05')[0]);
    home.run('deleteTask', task);
    expect(home.doses(task, '2027-01-04', '2027-01-09').map(({ status }) => status)).toEqual(['missed', 'taken']);
    expect(home.alarms()).toEqual([]);
  });

  test('an edit that brings the next dose closer than usual is noticed, and one that delays it is not', () => {
    const home = createHome();
    const task = home.addTask({ times: ['08:00', '20:00'] });
    home.goTo('08:00');
    home.act('takeDose', home.doses(task, dateAt(home.now, 'UTC'))[0]);
    const { records } = home;
    const closerAfter = (times) => {
      home.records = records;
      home.run('editTask', task, { times });
      return unusualGapAfterEdit(records, records.tasks[task], home.records.tasks[task], home.now);
    };
    expect(closerAfter(['08:00', '14:00'])).toEqual({
      nextAt: at('14:00'),
      spacing: 6 * 3_600_000,
      usualSpacing: 12 * 3_600_000,
    });
    expect(closerAfter(['08:00', '21:00'])).toBeUndefined();
  });
});
