import { expect, test } from 'vitest';
import { addDocument, filesOnDisk } from '../../../../server/test/sample-files';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();

async function setUp() {
  const home = await twoPeople();
  const { a, ann, pet } = home;
  return {
    ...home,
    /** The server's pet, once the device has done all that a sync leads to. */
    async afterSync() {
      await a.sync();
      // Takes its turn behind any removal in hand.
      await a.engine.petRemoval.undo('none').catch(() => undefined);
      await a.sync();
      const { status, body } = await ann.request('GET', `/pets/${pet.id}`);
      return status === 404 ? 'gone' : body.archived ? 'archived' : 'there';
    },
  };
}

test('a deleted pet stops ringing at once, and goes with its files after 10 s although the app was killed', async () => {
  const { server, ann, a, b, pet, goTo, afterSync } = await setUp();
  await addDocument(server, ann, pet);
  await a.engine.petRemoval.start(pet.id);
  goTo('00:00:09');
  await a.restart();
  expect(await afterSync()).toBe('archived');
  await b.sync();
  expect([a.alarms.size, b.alarms.size, filesOnDisk(server).length]).toEqual([0, 0, 1]);

  a.kill();
  goTo('00:00:10');
  await a.restart();
  expect([await afterSync(), filesOnDisk(server)]).toEqual(['gone', []]);
});

test('an Undo with no connection saves the pet, however late it reaches the server', async () => {
  const { a, pet, goTo, afterSync } = await setUp();
  await a.engine.petRemoval.start(pet.id);
  expect(await afterSync()).toBe('archived');
  a.isOffline = true;
  await a.engine.petRemoval.undo(pet.id);
  goTo('05:00');
  await a.restart();
  a.isOffline = false;
  expect([await afterSync(), a.alarms.size > 0]).toEqual(['there', true]);
});

test('a pet restored elsewhere is kept, and so is one that was only archived', async () => {
  const { ann, a, pet, goTo, afterSync } = await setUp();
  await a.engine.petRemoval.start(pet.id);
  expect(await afterSync()).toBe('archived');
  a.kill();
  await ann.patch(`/pets/${pet.id}`, { archived: false });
  goTo('05:00');
  a.isOffline = true;
  await a.restart();
  a.isOffline = false;
  expect(await afterSync()).toBe('there');

  await ann.patch(`/pets/${pet.id}`, { archived: true });
  goTo('23:00');
  expect(await afterSync()).toBe('archived');
});
