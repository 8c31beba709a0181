import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, splitDoseId, timeOfMinutes, timesEvery } from '../src';
import { at, createHome } from './home';

function move(times, moved, when, fields = {}) {
  const home = createHome();
  const task = home.addTask({ times, ...fields });
  home.goTo(when);
  home.run('editTask', task, { times: moved });
  return { home, task, instants: home.instants(task, '2027-01-05', '2027-01-07').map((iso) => iso.slice(8, -1)) };
}

test("a time moved past midnight doesn't give tonight's dose twice", () => {
  expect(move(['23:30'], ['00:30'], '2027-01-05T13:00Z').instants).toEqual(['05T23:30', '07T00:30']);
});

test("a time moved back before midnight doesn't lose tonight's dose", () => {
  const { instants } = move(['00:00', '12:00'], ['11:00', '23:00'], '2027-01-05T13:00Z');
  expect(instants).toEqual(['05T00:00', '05T12:00', '06T00:00', '06T11:00', '06T23:00', '07T11:00', '07T23:00']);
});

test("tonight's dose, given before the move, stays given, and the next night's rings and can be taken", () => {
  const home = createHome();
  const task = home.addTask({ times: ['00:00'] });
  home.goTo('23:40');
  home.act('takeDose', home.doses(task, '2027-01-05')[0]);
  home.run('editTask', task, { times: ['23:00'] });
  expect(home.alarms()[0].at).toBe(at('2027-01-05T23:00Z'));
  const [, next] = home.doses(task, '2027-01-05');
  expect(splitDoseId(next.id)).toBeDefined();
  home.goTo('2027-01-05T23:00Z');
  home.act('takeDose', next);
  expect(home.doses(task, '2027-01-05').map(({ status }) => status)).toEqual(['taken', 'taken']);
});

test('a task on some weekdays keeps a dose on each of them', () => {
  const { instants } = move(['23:30'], ['00:30'], '2027-01-05T13:00Z', { repeat: 'weekly', weekdays: [2, 3] });
  expect(instants).toEqual(['05T23:30', '06T00:30']);
});

test('however the times are nudged around midnight, no dose is doubled or lost', () => {
  const nudge = fc.record({ afterMinutes: fc.integer({ min: 1, max: 2000 }), to: fc.integer({ min: -6, max: 6 }) });
  const zone = fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Honolulu', 'Europe/Berlin');
  const property = fc.property(
    zone,
    fc.constantFrom(8, 12, 24),
    fc.integer({ min: -6, max: 6 }),
    fc.array(nudge, { minLength: 1, maxLength: 4 }),
    (timeZone, hours, first, nudges) => {
      const timesAt = (quarters) => timesEvery(hours, timeOfMinutes(24 * 60 + quarters * 15));
      const home = createHome({ timeZone });
      const task = home.addTask({ times: timesAt(first) });
      home.goTo('2027-01-07T00:00Z');
      for (const { afterMinutes, to } of nudges) {
        home.now += afterMinutes * MINUTE;
        home.run('editTask', task, { times: timesAt(to) });
      }
      const doses = home.doses(task, '2027-01-05', '2027-01-16');
      const instants = doses.map(({ scheduledAt }) => Date.parse(scheduledAt));
      const errors = instants.slice(1).map((instant, index) => Math.abs((instant - instants[index]) / HOUR - hours));
      expect(Math.max(...errors)).toBeLessThanOrEqual(3);
      expect(new Set(doses.map(({ id }) => id)).size).toBe(doses.length);
    },
  );
  fc.assert(property, { numRuns: 1000 });
});
