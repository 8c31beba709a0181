// Our own parsers, given anything: each answers with a sound value or a message, and never throws.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEIGHT_UNITS, doseId, field, readWeight, splitDoseId, weightAsTyped } from '../src';

const RUNS = { numRuns: 3000, seed: 1 };

const PIECES = [
  ...'0123456789.,/ -−:½⅓⁄²١１e_\0\n\u00a0',
  ...['\ud800', '\udc00', '🐕', '000', '9'.repeat(20), 'kg', 'g', 'lb', 'oz', 'am', 'pm', 'T', 'Z', 'UTC'],
  ...['2027-01-04', 'T08:00:00', '+14:00', '__proto__', 'constructor', 'Infinity', 'NaN'],
];
const typed = fc.oneof(
  { weight: 5, arbitrary: fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }).map((pieces) => pieces.join('')) },
  fc.string({ unit: 'binary' }),
);

test.each([
  ['an amount', field.amountUpTo(1000), (value) => value >= 0 && value <= 1000 && +value.toFixed(3) === value],
  ['a whole number', field.wholeNumber(1, 60), (value) => Number.isInteger(value) && value >= 1 && value <= 60],
  ['a time', field.timeOfDay, (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value)],
  ['a date', field.date, (value) => new Date(value).toISOString().startsWith(value)],
  ['an instant', field.instant, (value) => new Date(value).toISOString() === value],
  ['a time zone', field.timeZone, (value) => /^[\w/+-]+$/.test(value)],
  ['an id', field.id, (value) => /^[\da-f-]{36}$/.test(value)],
  ['text', field.text(80), (value) => value.isWellFormed() && !value.includes('\0') && value === value.trim()],
])('%s is sound and reads back as itself, or is refused', (_name, schema, isSound) => {
  const instants = fc
    .tuple(
      fc.date({ noInvalidDate: true, min: new Date(-1e10), max: new Date(8e12) }),
      fc.constantFrom('Z', '+23:59', '-23:59'),
    )
    .map(([date, zone]) => date.toISOString().replace('Z', zone));
  const examples = [['1970-01-01T00:00:00+23:59'], ['2199-12-31T23:59:59-23:59'], ['2027-01-04'], ['utc']];
  let accepted = 0;
  const property = fc.property(fc.oneof(typed, typed, fc.double(), fc.uuid(), instants, fc.anything()), (input) => {
    const { success, data, error } = schema.safeParse(input);
    if (!success) return error.issues[0].message !== '';
    accepted++;
    expect(isSound(data)).toBe(true);
    expect(schema.parse(data)).toBe(data);
  });
  fc.assert(property, { ...RUNS, examples });
  expect(accepted).toBeGreaterThan(0);
});

test('an amount with a decimal comma or stray spaces is the same amount, unless it could be thousands', () => {
  const property = fc.property(fc.nat(999_999), fc.constantFrom('.', ','), (thousandths, mark) => {
    const amount = thousandths / 1000;
    const { data, error } = field.amountUpTo(1000).safeParse(` ${String(amount).replace('.', mark)} `);
    if (mark === ',' && amount > 1 && thousandths % 10) expect(error.issues[0].message).toContain('could mean');
    else expect(data).toBe(amount);
  });
  fc.assert(property, RUNS);
});

test('a typed weight is whole grams within the limits, or a message', () => {
  const property = fc.property(typed, fc.constantFrom(...WEIGHT_UNITS), (text, unit) => {
    const { grams, problem } = readWeight(text, unit);
    return !!problem || (Number.isInteger(grams) && grams >= 10 && grams <= 150_000);
  });
  fc.assert(property, RUNS);
});

test('a stored weight, as its form shows it, reads back unchanged', () => {
  const property = fc.property(fc.integer({ min: 10, max: 150_000 }), fc.constantFrom('kg', 'g'), (grams, unit) => {
    expect(readWeight(weightAsTyped(grams, unit), unit)).toEqual({ grams });
  });
  fc.assert(property, RUNS);
});

test('a dose id splits into parts that make the same id, or not at all', () => {
  const date = fc.oneof(fc.constantFrom('2027-01-04', '2027-02-30', '0000-00-00'), typed);
  const property = fc.property(fc.oneof(fc.uuid(), typed), date, fc.oneof(fc.uuid(), typed), (...given) => {
    const parts = splitDoseId(given.join('_'));
    if (!parts) return;
    expect(doseId(parts.taskId, parts.date, parts.slotId)).toBe(given.join('_'));
    expect(new Date(parts.date).toISOString()).toContain(parts.date);
  });
  fc.assert(property, RUNS);
});
