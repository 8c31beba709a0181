import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { countFromGiving, newAsNeededDose, noticesFor, upcomingDoses } from '../src';
import { at, createHome } from './home';

const cautions = (home) => home.today().scheduled.map(({ caution }) => caution?.reason);

describe('midnight and late doses', () => {
  test("a dose snoozed past midnight stays on Today until it is given, and the next day's still rings", () => {
    const home = createHome();
    const task = home.addTask({ times: ['23:30'] });
    home.goTo('23:30');
    const [monday] = home.doses(task, '2027-01-04');
    home.act('snoozeDose', monday, { minutes: 60 });
    expect(home.alarms()[0].at).toBe(at('2027-01-05T00:30Z'));
    home.goTo('2027-01-05T00:35Z');
    expect(home.today().carriedOver.map(({ dose }) => [dose.id, dose.status])).toEqual([[monday.id, 'snoozed']]);
    home.act('takeDose', home.today().carriedOver[0].dose);
    expect(home.doses(task, '2027-01-04', '2027-01-05').map(({ status }) => status)).toEqual(['taken', 'pending']);
    expect(home.alarms()[0].at).toBe(at('2027-01-05T23:30Z'));
  });

  test('of three unanswered doses only the latest nags, and once it is given the others are too soon', () => {
    const home = createHome();
    const task = home.addTask({ times: ['11:00', '15:00', '19:00'], nagMinutes: 60, endDate: '2027-01-04' });
    home.goTo('19:34');
    const latest = home.doses(task, '2027-01-04')[2];
    expect(new Set(home.alarms().flatMap(({ doseIds }) => doseIds))).toEqual(new Set([latest.id]));
    expect(cautions(home)).toEqual([undefined, undefined, undefined]);
    home.act('takeDose', latest);
    expect(cautions(home)).toEqual(['too_soon', 'too_soon', undefined]);
  });

  test('a missed dose is recorded with its real time, but not with a future one', () => {
    const home = createHome();
    const task = home.addTask();
    home.goTo('21:00');
    const [dose] = home.doses(task, '2027-01-04');
    expect(dose.status).toBe('missed');
    expect(() => home.act('takeDose', dose, { givenAt: '2027-01-04T21:30:00Z' })).toThrow(
      "givenAt: A dose can't be given in the future.",
    );
    home.act('takeDose', dose, { givenAt: '2027-01-04T08:10:00Z' });
    expect(home.doses(task, '2027-01-04')[0]).toMatchObject({
      status: 'taken',
      givenAt: '2027-01-04T08:10:00.000Z',
      actedAt: '2027-01-04T21:00:00.000Z',
    });
    expect(home.supply().medication.stockDoses).toBe(9);
  });

  test('a missed monthly dose stays in Overdue until it is given or due again', () => {
    const home = createHome();
    home.addTask({ repeat: 'monthly', monthDay: 1 });
    const overdue = () => home.today().overdue.map(({ dose }) => dose.date);
    home.goTo('2027-02-28T12:00Z');
    expect(overdue()).toEqual(['2027-02-01']);
    home.goTo('2027-03-01T09:00Z');
    expect(overdue()).toEqual([]);
    home.goTo('2027-03-07T12:00Z');
    expect(overdue()).toEqual(['2027-03-01']);
    home.act('takeDose', home.today().overdue[0].dose);
    expect(overdue()).toEqual([]);
    expect(home.today().carriedOver[0].dose).toMatchObject({ date: '2027-03-01', status: 'taken' });
  });

  test.each([
    [{ repeat: 'custom', everyNDays: 5, startDate: '2027-01-27' }, '2027-02-06', '2027-02-08'],
    [{ repeat: 'monthly', monthDay: 1, everyNMonths: 3, startDate: '2027-02-01' }, '2027-05-01', '2027-05-03'],
    [{ repeat: 'weekly', weekdays: [1] }, '2027-02-08', '2027-02-10'],
  ])('after a late dose, %j keeps its dates or counts from today', (fields, kept, recounted) => {
    const home = createHome();
    const id = home.addTask(fields);
    const next = () => upcomingDoses(home.records, home.records.tasks[id], home.now).next().value.date;
    home.goTo('2027-02-03T07:00Z');
    home.act('takeDose', home.doses(id, '2027-02-01')[0]);
    expect(next()).toBe(kept);
    home.run('editTask', id, countFromGiving(home.records.tasks[id], home.doses(id, '2027-02-01')[0]));
    expect(next()).toBe(recounted);
    expect(home.doses(id, '2027-02-01', '2027-02-03').map(({ status }) => status)).toEqual(['taken']);
  });

  test('a skipped dose can still be given', () => {
    const home = createHome();
    const task = home.addTask();
    const [dose] = home.doses(task, '2027-01-04');
    home.goTo('08:06');
    home.act('skipDose', dose, { note: 'Refused' });
    expect(home.supply().medication.stockDoses).toBe(10);
    home.goTo('09:00');
    home.act('takeDose', dose);
    expect(home.doses(task, '2027-01-04')[0]).toMatchObject({ status: 'taken', givenAt: '2027-01-04T09:00:00.000Z' });
    expect(home.supply().medication.stockDoses).toBe(9);
  });
});

describe('too soon', () => {
  test.each([null, 360])(
    'two tasks of one medicine, both given on time, never warn (owner’s gap: %s)',
    (minGapMinutes) => {
      const home = createHome();
      for (const title of ['Left eye', 'Right eye']) home.addTask({ title, times: ['08:00', '20:00'], minGapMinutes });
      for (const [index, time] of ['08:00', '08:01', '20:00', '20:01'].entries()) {
        home.goTo(time);
        const row = home.today().scheduled[index];
        expect(row.caution).toBeUndefined();
        expect(!!row.lastGiven).toBe(index > 0);
        home.act('takeDose', row.dose);
      }
      expect(noticesFor(home.records, 'ann', home.now).map(({ kind }) => kind)).toEqual(['low_stock']);
    },
  );

  test("one eye's dose doesn't hide that the other eye has just had its own", () => {
    const home = createHome();
    const [left, right] = ['Left eye', 'Right eye'].map((title) => home.addTask({ title, times: ['08:00', '20:00'] }));
    home.goTo('19:55');
    home.act('takeDose', home.doses(right, '2027-01-04')[0]);
    home.goTo('20:00');
    home.act('takeDose', home.doses(left, '2027-01-04')[1]);
    expect(home.today().scheduled.at(-1)).toMatchObject({ task: { id: right }, caution: { reason: 'too_soon' } });
  });

  test('a scheduled dose is too soon just after an as-needed one of the same medicine, and the next is not', () => {
    const home = createHome();
    home.addTask({ times: ['08:00', '20:00'] });
    const extra = home.addTask({ repeat: 'as_needed' });
    home.goTo('07:55');
    home.act('takeDose', newAsNeededDose(home.records.tasks[extra], randomUUID(), home.now));
    home.goTo('08:00');
    expect(cautions(home)[1]).toBe('too_soon');
    home.goTo('20:00');
    expect(cautions(home)[2]).toBeUndefined();
  });

  test('meals never warn', () => {
    const home = createHome();
    const task = home.addTask({ type: 'meal', medicationId: null, times: ['08:00', '09:00'] });
    home.goTo('08:50');
    home.act('takeDose', home.doses(task, '2027-01-04')[0]);
    expect(cautions(home)).toEqual([undefined, undefined]);
  });

  test('an as-needed task has no alarms, and warns at its daily maximum', () => {
    const home = createHome();
    const id = home.addTask({ repeat: 'as_needed', minGapMinutes: 60, maxPerDay: 2 });
    expect(home.alarms()).toEqual([]);
    for (const time of ['06:00', '12:00']) {
      home.goTo(time);
      expect(home.today().asNeeded[0].caution).toBeUndefined();
      home.act('takeDose', newAsNeededDose(home.records.tasks[id], randomUUID(), home.now));
    }
    home.goTo('2027-01-05T05:59Z');
    expect(home.today().asNeeded[0].caution.reason).toBe('daily_maximum');
    home.goTo('2027-01-05T06:00Z');
    expect(home.today().asNeeded[0].caution).toBeUndefined();
  });
});
