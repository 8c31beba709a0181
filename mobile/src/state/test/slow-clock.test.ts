import { MINUTE } from '@pet-care/core';
import { expect, test } from 'vitest';
import { twoPeopleForEachTest } from './two-people';

const setUp = twoPeopleForEachTest();

async function countedAtEight() {
  const home = await setUp();
  home.goTo('08:00');
  await home.ann.patch(`/medications/${home.medication.id}`, { stockDoses: 20 });
  await home.b.sync();
  home.goTo('08:01');
  return home;
}

test('a dose tapped on a slow clock comes out of a count that the device had seen', async () => {
  const { b, dose, stock } = await countedAtEight();
  b.clockError = -5 * MINUTE;
  await b.engine.doses.take(dose);
  await b.sync();
  expect(await stock()).toBe(19);
});

test('a dose whose typed time is before the count leaves the count as it is', async () => {
  const { b, dose, server, stock, onServer } = await countedAtEight();
  await b.engine.doses.take(dose, { givenAt: server.now() - 5 * MINUTE });
  await b.sync();
  expect([(await onServer()).status, await stock()]).toEqual(['taken', 20]);
});
