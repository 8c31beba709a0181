import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { appointmentsForDay, appointmentsOf } from '../src';
import { createHome } from './home';

const titles = (lists) => Object.values(lists).map((list) => list.map(({ title }) => title));

/** It is 09:00 on 5 January in Auckland, and still the 4th in UTC. */
function homeInAuckland() {
  const home = createHome({ timeZone: 'Pacific/Auckland', now: '2027-01-04T20:00Z' });
  for (const [title, localTime] of Object.entries({
    'in 31 days': '02-05T00:00',
    'in 30 days': '02-04T23:59',
    yesterday: '01-04T23:59',
    tomorrow: '01-06T00:00',
    tonight: '01-05T23:59',
    'at dawn': '01-05T00:00',
  })) {
    home.run('createAppointment', randomUUID(), {
      petId: home.petId,
      type: 'vet',
      title,
      startsAt: `2027-${localTime}:00+13:00`,
    });
  }
  return home;
}

test("a pet's appointments are listed with the nearest first", () => {
  const { records, petId, now } = homeInAuckland();
  expect(titles(appointmentsOf(records, petId, now))).toEqual([
    ['tonight', 'tomorrow', 'in 30 days', 'in 31 days'],
    ['at dawn', 'yesterday'],
  ]);
});

test("Today goes by the household's days, and leaves out a removed pet", () => {
  const home = homeInAuckland();
  const shown = (dayOffset) => titles(appointmentsForDay(home.records, dayOffset, home.now));
  expect(shown(0)).toEqual([['at dawn', 'tonight', 'tomorrow'], ['in 30 days']]);
  expect(shown(-1)).toEqual([['yesterday'], []]);
  expect(shown(1)).toEqual([['tomorrow'], []]);
  home.run('editPet', home.petId, { archived: true });
  expect(shown(0)).toEqual([[], []]);
});
