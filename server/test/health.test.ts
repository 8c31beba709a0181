import { COMMON_SIGNS } from '@pet-care/core';
import { expect, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { invite, setUpHousehold } from './harness';
import { addHealthHistory } from './health-history';

const NOW = `${TODAY}T00:00:00.000Z`;
const EARLIER = '2026-12-01T08:00:00.000Z';

onEachDatabase((server) => {
  async function setUp() {
    const home = await setUpHousehold(server);
    const usual = {
      weights: { grams: 4200, measuredAt: EARLIER },
      symptoms: { type: 'vomiting', severity: 2, occurredAt: EARLIER },
    };
    const body = (table, fields = {}) => ({ petId: home.pet.id, ...usual[table], ...fields });
    return {
      ...home,
      body,
      add: (table, fields = {}, person = home.ann) => person.post(`/${table}`, body(table, fields)),
    };
  }

  test('an entry is added, corrected field by field and deleted', async () => {
    const { ann, ben, add } = await setUp();
    for (const table of ['weights', 'symptoms']) {
      const entry = await add(table, { note: '  <b>Übel</b> 吐いた ' }, ben);
      const route = `/${table}/${entry.id}`;
      expect(await ann.get(route)).toEqual({ ...entry, note: '<b>Übel</b> 吐いた', createdBy: ben.id });
      expect(await ann.patch(route, { note: '' })).toEqual({ ...entry, note: null });
      await ben.delete(route);
      expect((await ann.request('GET', route)).status).toBe(404);
    }
  });

  test("a sitter logs symptoms but no weights, and only the owner changes another's entry", async () => {
    const { ann, ben, household, body, add } = await setUp();
    const sam = await invite(ann, household, await server.signIn('Sam'), 'sitter');
    const route = `/symptoms/${(await add('symptoms', {}, sam)).id}`;
    const replies = [
      await sam.request('POST', '/weights', body('weights')),
      await ben.request('PATCH', route, { severity: 3 }),
      await ben.request('DELETE', `/weights/${(await add('weights')).id}`),
      await sam.request('PATCH', route, { severity: 3 }),
      await ann.request('DELETE', route),
    ];
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 200, 200]);
  });

  test('nonsense is refused by the name of its field, and nothing is stored', async () => {
    const { ann, body } = await setUp();
    for (const [table, field, fields] of [
      ['weights', 'grams', { grams: 9 }],
      ['weights', 'grams', { grams: 150_001 }],
      ['weights', 'grams', { grams: 4.2 }],
      ['weights', 'measuredAt', { measuredAt: 'yesterday' }],
      ['symptoms', 'type', { type: 'possessed' }],
      ['symptoms', 'severity', { severity: 4 }],
      ['symptoms', 'severity', { severity: undefined }],
      ['symptoms', 'severity', { type: 'moult' }],
      ['symptoms', 'durationSeconds', { durationSeconds: 30 }],
      ['symptoms', 'durationSeconds', { type: 'seizure', durationSeconds: 0 }],
      ['symptoms', 'photoKeys', { photoKeys: Array.from({ length: 5 }, () => crypto.randomUUID()) }],
    ]) {
      expect(await ann.request('POST', `/${table}`, body(table, fields))).toMatchObject({
        status: 400,
        body: { field },
      });
    }
    expect(await ann.get('/sync')).toMatchObject({ weights: [], symptoms: [] });
  });

  test("the eight common types fit any pet, and the kind's own signs too", async () => {
    const { ann, household, add } = await setUp();
    const { id: petId } = await ann.post('/pets', { householdId: household.id, name: 'Tank', kind: 'fish' });
    for (const type of [...COMMON_SIGNS, 'other', 'no_droppings']) {
      expect(await add('symptoms', { petId, type: ` ${type.toUpperCase()}` })).toMatchObject({ type, severity: 2 });
    }
  });

  test("a change of sign drops what the new one doesn't take, and asks for what it needs", async () => {
    const { ann, add } = await setUp();
    const route = `/symptoms/${(await add('symptoms', { type: 'seizure', durationSeconds: 95 })).id}`;
    expect(await ann.patch(route, { type: 'tremor' })).toMatchObject({ severity: 2, durationSeconds: 95 });
    expect(await ann.patch(route, { type: 'moult' })).toMatchObject({ severity: null, durationSeconds: null });
    expect(await ann.request('PATCH', route, { type: 'pain' })).toMatchObject({
      status: 400,
      body: { field: 'severity' },
    });
  });

  test('a time from a fast clock is clamped', async () => {
    const { add } = await setUp();
    expect(await add('weights', { measuredAt: `${TODAY}T00:05:00Z` })).toMatchObject({ measuredAt: NOW });
    expect(await add('symptoms', { occurredAt: '2028-01-01T00:00:00Z' })).toMatchObject({ occurredAt: NOW });
  });

  test("a new device gets Today first, and then exactly the server's entries, though they change between pages", async () => {
    const { ann, ben, pet, task, add } = await setUp();
    const ids = await addHealthHistory(server, ann, pet, { count: 3500 });
    const held = { weights: new Map(), symptoms: new Map() };
    const expected = { weights: new Set(ids.weights), symptoms: new Set(ids.symptoms) };
    const edited = [];
    const pages = [];

    do {
      const page = await ben.get(`/sync?since=${pages.at(-1)?.cursor ?? ''}`);
      for (const table in held) for (const entry of page[table]) held[table].set(entry.id, entry);
      for (const { table, id } of page.deletedEntries) held[table].delete(id);
      const round = pages.push(page);
      // The oldest entries have been sent by now, and the newest haven't.
      for (const table of round <= 3 ? Object.keys(held) : []) {
        for (const index of [round, -round]) {
          edited.push([table, await ann.patch(`/${table}/${ids[table].at(index)}`, { note: `Round ${round}` })]);
          expected[table].delete((await ann.delete(`/${table}/${ids[table].at(index * 10)}`)).id);
        }
        expected[table].add((await add(table)).id);
      }
    } while (pages.at(-1).hasMore);

    expect(pages[0]).toMatchObject({
      isCurrent: true,
      hasMore: true,
      pets: [{ id: pet.id }],
      tasks: [{ id: task.id }],
    });
    expect(pages.length).toBeGreaterThan(3);
    for (const table in held) expect([...held[table].keys()].sort()).toEqual([...expected[table]].sort());
    for (const [table, entry] of edited) expect(held[table].get(entry.id)).toEqual(entry);
  });
});
