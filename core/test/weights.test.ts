import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '../src';

const { DAY, buildWeightChart, describeWeight, describeWeightChange, doubtAboutWeight, readWeight } = core;

test.each([
  ['4.2', 'kg', 4200],
  ['4,2', 'kg', 4200],
  [' 4.2 kg ', 'lb', 4200],
  ['4.2KG', 'g', 4200],
  ['4,2\u00a0Kilos.', 'g', 4200],
  ['４.２', 'kg', 4200],
  ['.5', 'kg', 500],
  ['35g', 'kg', 35],
  ['35.4 grams', 'kg', 35],
  ['22', 'lb', 9979],
  ['9½ lbs', 'kg', 4309],
  ['9 lb 4 oz', 'kg', 4196],
  ['9lb, 4oz', 'kg', 4196],
  ['4 kg 200 g', 'lb', 4200],
  ['12 oz', 'kg', 340],
  ['4.53592', 'kg', 4536],
  ['4,250', 'kg', 4250],
  ['1,200', 'g', 1200],
  ['1.200 g', 'kg', 1200],
  ['12 500', 'g', 12_500],
  ['0.01', 'kg', 10],
  ['150', 'kg', 150_000],
] as const)('"%s" with %s chosen is %i g', (typed, unit, grams) => {
  expect(readWeight(typed, unit)).toEqual({ grams });
});

test('kilograms typed into a form that is in grams are refused with the unit named', () => {
  expect(readWeight('2,1', 'g')).toEqual({ problem: expect.stringMatching(/^That is 2,1 g\. Enter a weight from/) });
});

test.each([
  ['  ', 'Enter a weight.'],
  ['12,500 g', '"12,500" could mean 12.5 or 12500 g'],
  ...['0', '0.009', '150.001', '331 lb', '9 g'].map((typed) => [typed, 'from 0.01 to 150 kg']),
  ...['-4', 'four', '4 stone', '4.2.1', '4 2', '4kg2', '9 lb 4', '4 kg 2 oz', '4-5', '1e3', '4'.repeat(99)].map(
    (typed) => [typed, 'such as 4.2'],
  ),
])('"%s" gets a message', (typed, message) => {
  expect(readWeight(typed, 'kg')).toEqual({ problem: expect.stringContaining(message) });
});

const anyGrams = fc.integer({ min: core.LEAST_GRAMS, max: core.MOST_GRAMS });

test('the number that a form shows reads back as the same weight', () => {
  fc.assert(
    fc.property(anyGrams, fc.constantFrom('kg', 'g'), (grams, unit) => {
      expect(readWeight(core.weightAsTyped(grams, unit), unit)).toEqual({ grams });
    }),
  );
});

test('weights show to one decimal, and never as 0.0', () => {
  const shown = (grams) => core.WEIGHT_UNITS.map((unit) => describeWeight(grams, unit));
  expect(shown(10_000)).toEqual(['10.0 kg', '22.0 lb', '10000 g']);
  expect(shown(4350)).toEqual(['4.4 kg', '9.6 lb', '4350 g']);
  expect(shown(31)).toEqual(['0.031 kg', '0.068 lb', '31 g']);
  expect(shown(15)).toEqual(['0.015 kg', '0.033 lb', '15 g']);
});

test('a change has its sign and its per cent', () => {
  expect(describeWeightChange(35, 31, 'g')).toBe('−4 g (−11.4%)');
  expect(describeWeightChange(4200, 4400, 'kg')).toBe('+0.2 kg (+4.8%)');
  expect(describeWeightChange(4200, 4400, 'lb')).toBe('+0.4 lb (+4.8%)');
  expect(describeWeightChange(40_000, 40_010, 'kg')).toBe('+10 g (under 0.1%)');
  expect(describeWeightChange(4200, 4200, 'kg')).toBe('No change');
});

test('an odd number is questioned with its likeliest meaning, unless the last weight was like it', () => {
  const [cat, budgie, fish] = [
    { species: 'cat', kind: null },
    { species: 'bird', kind: 'budgie' },
    { species: 'other', kind: 'fish' },
  ] as core.Pet[];
  expect(doubtAboutWeight(cat, 4200)).toBeUndefined();
  expect(doubtAboutWeight(cat, 42_000)).toEqual({ likelyGrams: 4200 });
  expect(doubtAboutWeight(cat, 18_000, 8100)).toEqual({ likelyGrams: 8165 });
  expect(doubtAboutWeight(budgie, 35_000)).toEqual({ likelyGrams: 35 });
  expect(doubtAboutWeight(budgie, 100_000)).toEqual({ likelyGrams: undefined });
  expect(doubtAboutWeight(cat, 16_200, 16_000)).toBeUndefined();
  expect(doubtAboutWeight(fish, 100_000)).toBeUndefined();
});

const TODAY = core.dayOfDate('2027-03-31');

/** Each entry is days ago and grams, oldest first. */
function chartOf(entries, options = {}) {
  const weights = entries.map(([age, grams]) => ({
    grams,
    measuredAt: core.toIso(Math.round((TODAY - age + 0.5) * DAY)),
  }));
  return buildWeightChart(weights.reverse(), { range: 'All', unit: 'g', zone: 'UTC', today: TODAY, ...options });
}
const valuesOn = ({ points, weightLabels }) =>
  points.map(({ y }) => +weightLabels[0] + y * (weightLabels.at(-1) - weightLabels[0]));

test("points stand at their times, and a budgie's loss fills the axis", () => {
  const chart = chartOf([
    [100, 35],
    [90, 35],
    [0, 31],
  ]);
  expect(chart.points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  expect(chart.weightLabels).toEqual(['30', '32', '34', '36']);
  expect(chart.dateLabels).toEqual(['21 Dec', '9 Feb', '31 Mar']);
});

test('a range goes back by calendar months, and may be empty', () => {
  const entries = [366, 365, 183, 182, 32, 31].map((age) => [age, 100]);
  expect(core.CHART_RANGES.map((range) => chartOf(entries, { range }).points.length)).toEqual([1, 3, 5, 6]);
  expect(chartOf(entries, { range: '1M' }).dateLabels).toEqual(['28 Feb', '15 Mar', '31 Mar']);
  expect(chartOf([[40, 100]], { range: '1M' })).toBeUndefined();
});

test('5,000 weights are thinned, keeping the first, the last and every spike', () => {
  const spikes = { 0: 4001, 1234: 3000, 1235: 5000, 3000: 3500, 4999: 4002 };
  const entries = Array.from({ length: 5000 }, (_, index) => [
    (5000 - index) / 3,
    spikes[index] ?? 3990 + (index % 20),
  ]);
  const drawn = valuesOn(chartOf(entries)).map(Math.round);
  expect(drawn.length).toBeLessThan(125);
  expect([drawn[0], ...drawn.filter((grams) => Math.abs(grams - 4000) > 20), drawn.at(-1)]).toEqual(
    Object.values(spikes),
  );
});

test('the axis has two to five distinct marks, on which each point reads as its weight', () => {
  const nearby = fc.tuple(anyGrams, fc.nat(3)).map(([grams, more]) => [grams, grams + more]);
  const series = fc.oneof(
    nearby,
    fc.array(fc.oneof(anyGrams, fc.integer({ min: 10, max: 60 })), { minLength: 1, maxLength: 3 }),
  );
  const holds = (weights, unit) => {
    const chart = chartOf(
      weights.map((grams, index) => [9 - index, grams]),
      { unit },
    );
    expect([2, 3, 4, 5]).toContain(new Set(chart.weightLabels).size);
    expect(chart.points.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)).toBe(true);
    expect(valuesOn(chart).map((value) => Math.round(value * core.GRAMS_IN[unit]))).toEqual(weights);
  };
  fc.assert(fc.property(series, fc.constantFrom(...core.WEIGHT_UNITS), holds), { numRuns: 2000 });
});
