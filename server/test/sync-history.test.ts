import { randomUUID } from 'node:crypto';
import { addDays } from '@pet-care/core';
import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { setUpHousehold } from './harness';
import { addHistory, addWeights, pagesFrom } from './history';

const idsIn = (pages, table) => pages.flatMap((page) => page[table].map(({ id }) => id));

onEachDatabase((server) => {
  test('a new device gets Today first, then each old entry once, with what changed meanwhile', async () => {
    const { ann, ben, pet, task } = await setUpHousehold(server);
    const weightIds = await addWeights(server, ann, pet, 2500);
    const first = await ben.get('/sync');
    expect(first).toMatchObject({ isCurrent: true, hasMore: true, tasks: [{ id: task.id }] });
    expect(first.weights).toHaveLength(100);

    const [sent, edited, deleted] = [weightIds[0], weightIds[1500], weightIds[2400]];
    await ann.patch(`/weights/${edited}`, { grams: 1234 });
    for (const id of [sent, deleted]) await ann.delete(`/weights/${id}`);
    const added = await ann.post('/weights', {
      id: randomUUID(),
      petId: pet.id,
      grams: 500,
      measuredAt: `${TODAY}T00:00:00Z`,
    });
    const rest = await pagesFrom(ben, first.cursor);

    expect(rest.map((page) => page.weights.length)).toEqual([1002, 1000, 398]);
    expect(rest[0].weights.find(({ id }) => id === edited).grams).toBe(1234);
    expect(idsIn(rest, 'deletedEntries').sort()).toEqual([sent, deleted].sort());
    expect(idsIn([first, ...rest], 'weights').sort()).toEqual(
      [...weightIds.filter((id) => id !== deleted), added.id].sort(),
    );
  });

  test('a device that was away gets every new entry in pages, and is current only with the last', async () => {
    const { ann, ben, pet } = await setUpHousehold(server);
    const { cursor } = await ben.get('/sync');
    const weightIds = await addWeights(server, ann, pet, 2100);
    const pages = await pagesFrom(ben, cursor);
    expect(pages.map(({ weights, isCurrent }) => [weights.length, isCurrent])).toEqual([
      [1000, false],
      [1000, false],
      [100, true],
    ]);
    expect(idsIn(pages, 'weights').sort()).toEqual(weightIds.sort());
  });

  test('recent doses that fill several pages all arrive, also one undone between the pages', async () => {
    const times = Array.from({ length: 12 }, (_, hour) => `${10 + hour}:00`);
    const schedule = { startDate: addDays(TODAY, -20), times };
    const { ann, ben, task, addTask } = await setUpHousehold(server, schedule);
    const tasks = [task];
    while (tasks.length < 8) tasks.push(await addTask(schedule));
    await addHistory(server, ann, tasks, TODAY);

    const first = await ben.get('/sync');
    expect([first.isCurrent, first.tasks.length]).toEqual([false, 8]);
    const undone = await ann.post(`/dose-events/${first.doseEvents[0].id}/undo`);
    const rest = await pagesFrom(ben, first.cursor);
    expect(rest[0].doseEvents[0]).toMatchObject({ id: undone.id, actions: [{ undone: { userId: ann.id } }] });
    expect(new Set(idsIn([first, ...rest], 'doseEvents')).size).toBe(8 * 16 * times.length);
  });
});
