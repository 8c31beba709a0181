import { describe, expect, test } from 'vitest';
import { readAmount } from '../src';
import { createHome } from './home';

describe('amounts as typed', () => {
  test.each([
    ['.5', 0.5],
    [',5', 0.5],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['½', 0.5],
    ['1/2', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['  2 ', 2],
    ['\u00a01,25 ', 1.25],
    ['0,125', 0.125],
    ['１．５', 1.5],
  ])('"%s" is %d', (typed, value) => expect(readAmount(typed)).toEqual({ value }));

  test.each([
    ['1,5.2', 'more than one decimal mark'],
    ['-1', 'negative'],
    ['1,000', 'could mean 1 or 1000'],
    ['1.000', 'could mean 1 or 1000'],
    ['1/0', 'divided by 0'],
    ['', 'Enter an amount'],
    ['1e3', 'Enter a number'],
    ['0.0001', 'three decimal places'],
  ])('"%s" gets a message that names the cause', (typed, cause) => expect(readAmount(typed).problem).toContain(cause));
});

describe('days remaining', () => {
  test.each([
    [80, { repeat: 'custom', everyNDays: 3, dosesPerIntake: 2 }, 120, false],
    [3, { repeat: 'monthly', monthDay: 1 }, 91, false],
    [14, { times: ['08:00', '20:00'] }, 7, false],
    [13, { times: ['08:00', '20:00'] }, 6, true],
    [4, { endDate: '2027-01-07' }, 4, false],
    [3, { endDate: '2027-01-07' }, 3, true],
    [0, { repeat: 'as_needed' }, null, false],
    [0, { active: false }, null, false],
  ])('stock %d with %j lasts %s days (low: %s)', (stockDoses, fields, daysRemaining, isLow) => {
    const home = createHome({ stockDoses });
    home.addTask(fields);
    expect(home.supply()).toMatchObject({ daysRemaining, isLow });
  });

  test("use is summed over a medicine's tasks", () => {
    const home = createHome({ stockDoses: 9 });
    home.addTask();
    home.addTask({ dosesPerIntake: 0.5 });
    expect(home.supply()).toMatchObject({ dailyUsage: 1.5, daysRemaining: 6 });
  });
});

test('stock is exact, stops at 0 without blocking a dose, and an undo returns what was taken', () => {
  const home = createHome({ stockDoses: 0.3 });
  const task = home.addTask({ times: ['08:00', '20:00'], dosesPerIntake: 0.2 });
  const stock = () => home.supply().medication.stockDoses;
  const [first, second] = home.doses(task, '2027-01-04');
  home.act('takeDose', first);
  expect(stock()).toBe(0.1);
  const actionId = home.act('takeDose', second);
  expect(stock()).toBe(0);
  home.act('undoDoseAction', second, { actionId });
  expect(stock()).toBe(0.1);
});
