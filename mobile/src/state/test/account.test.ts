import { expect, test } from 'vitest';
import { addDocument } from '../../../../server/test/sample-files';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();

/** Leaves a preference, a kept file and an unsent write on the device. */
async function fill({ server, ann, pet, a, dose }) {
  await addDocument(server, ann, pet);
  await a.sync();
  await a.engine.files.cachePet(pet.id);
  await a.engine.prefer(() => ({ weightUnit: 'lb' }));
  a.isOffline = true;
  await a.engine.doses.take(dose);
  expect([a.files.size, a.alarms.size > 0, a.state().queue.length]).toEqual([1, true, 1]);
}

const expectCleared = (device) =>
  expect
    .poll(() => [device.saved.size, device.files.size, device.alarms.size, device.state().user])
    .toEqual([0, 0, 0, null]);

test('signing out clears the device, with no connection too, and a new sign-in starts afresh', async () => {
  const home = await twoPeople();
  const { a, dose } = home;
  await fill(home);
  await a.engine.signOut();
  await expectCleared(a);

  a.isOffline = false;
  await a.restart();
  await a.signIn();
  expect([a.dose(dose.id).status, a.state().preferences.weightUnit]).toEqual(['pending', 'kg']);
});

test("deleting the account needs the server, then clears this device and the members'", async () => {
  const home = await twoPeople();
  const { a, b } = home;
  await fill(home);
  await expect(a.engine.deleteAccount()).rejects.toThrow("can't be reached");
  expect(a.state().queue).toHaveLength(1);

  a.isOffline = false;
  await a.engine.deleteAccount();
  await expectCleared(a);
  await b.sync();
  expect([b.alarms.size, b.state().records.households]).toEqual([0, {}]);
  expect([...b.saved.values()].join()).not.toMatch(/Biscuit|Tablet/);
});

test("another person's sign-in clears the first one's notifications, and sets their own alarms", async () => {
  const { ben, a, b, dose } = await twoPeople();
  await b.engine.doses.take(dose);
  await b.sync();
  await a.engine.close();
  await a.engine.doses.take(dose);
  await a.sync();
  expect(a.onScreen.size).toBeGreaterThan(0);
  const earlier = [...a.onScreen];

  await a.signIn(ben);
  expect(earlier.filter((message) => a.onScreen.has(message))).toEqual([]);
  expect(a.alarms.size).toBeGreaterThan(0);
});
