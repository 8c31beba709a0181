import { describeOutcome } from '@pet-care/core';
import { describe, expect, test, vi } from 'vitest';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();
const titles = (device) => device.notices().map(({ title }) => title);

test('the held request brings a confirmation to the other device, stops its nags, and refuses its Taken', async () => {
  const { a, b, dose, goTo, stock } = await twoPeople({}, { live: true });
  goTo('08:02');
  expect(b.rings(dose.id)).not.toEqual([]);
  await a.engine.doses.take(dose);
  await vi.waitFor(() => expect(b.rings(dose.id)).toEqual([]), 2500);
  expect(describeOutcome(b.state().records, b.dose(dose.id), b.now())).toBe('Given by Ann at 08:02');
  await expect(b.engine.doses.take(b.dose(dose.id))).rejects.toThrow('Already given by Ann at 08:02');
  expect([b.state().queue, await stock()]).toEqual([[], 9]);
});

test('a remote confirmation through the local PushService cancels the nags', async () => {
  const { ann, b, dose } = await twoPeople();
  await ann.post(`/dose-events/${dose.id}/taken`);
  await b.push.fire();
  await vi.waitFor(() => expect(b.rings(dose.id)).toEqual([]), 2500);
  expect(b.push.calls).toEqual([{ name: 'register' }, { name: 'cancelNags', eventId: dose.id }]);
});

test('Check says so when the owner has stopped the task', async () => {
  const { ann, b, task, dose, goTo } = await twoPeople();
  goTo('08:02');
  await ann.delete(`/tasks/${task.id}`);
  await b.engine.onAlarmEvent({ kind: 'check', doseIds: [dose.id] });
  expect([b.messages.at(-1).title, b.alarms.size]).toEqual(['No longer scheduled', 0]);
});

test('a double tap records once', async () => {
  const { a, dose, onServer } = await twoPeople();
  const results = await Promise.allSettled([a.engine.doses.take(dose), a.engine.doses.take(dose)]);
  await a.sync();
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect((await onServer()).actions).toHaveLength(1);
});

test('Taken, Undo, Taken: the stock follows, and both phones nag again in between', async () => {
  const { a, b, dose, goTo, reconnect } = await twoPeople();
  const seen = async () => {
    await reconnect(a, b);
    return [a, b].map((device) => [device.stock(), device.rings(dose.id).length > 0]);
  };
  goTo('08:01');
  const acted = await a.engine.doses.take(dose);
  expect(await seen()).toEqual([
    [9, false],
    [9, false],
  ]);
  await a.engine.doses.undo(acted);
  expect(await seen()).toEqual([
    [10, true],
    [10, true],
  ]);
  await a.engine.doses.take(a.dose(dose.id));
  expect(await seen()).toEqual([
    [9, false],
    [9, false],
  ]);
});

describe('both confirm while offline', () => {
  async function recordTwice() {
    const scene = await twoPeople();
    const { a, b, dose, goTo, reconnect } = scene;
    a.isOffline = b.isOffline = true;
    goTo('08:01');
    const report = await a.engine.doses.take(dose);
    goTo('08:04');
    const owning = await b.engine.doses.take(dose);
    await reconnect(b, a);
    return { ...scene, report, owning };
  }

  test('the first to sync stands, the other is kept as a report, and both are told once', async () => {
    const { a, b, ben, onServer, stock } = await recordTwice();
    expect(await onServer()).toMatchObject({ actedBy: ben.id, actedAt: '2027-01-04T08:04:00.000Z' });
    expect(a.state().answer.title).toBe('Already given by Ben at 08:04');
    for (const device of [a, b]) {
      expect(device.notices()).toMatchObject([
        {
          title: 'Recorded twice',
          body: 'Biscuit: Tablet was recorded as given by Ben at 08:04, and by Ann at 08:01.',
        },
      ]);
      expect(device.messages.filter(({ title }) => title === 'Recorded twice')).toHaveLength(1);
    }
    expect(await stock()).toBe(9);
  });

  test.each([
    ['same_dose', 'both_given', 9],
    ['both_given', 'same_dose', 8],
  ])('it is settled once, as %s', async (first, second, left) => {
    const { a, b, report, reconnect } = await recordTwice();
    a.isOffline = true;
    await a.engine.doses.settle(report, second);
    await b.engine.doses.settle(report, first);
    await reconnect(b, a);
    expect([titles(a), titles(b), a.stock(), b.stock()]).toEqual([[], [], left, left]);
  });

  test('its author can withdraw the report', async () => {
    const { a, b, report, reconnect } = await recordTwice();
    await a.engine.doses.undo(report);
    await reconnect(a, b);
    expect([titles(b), b.stock()]).toEqual([[], 9]);
  });

  test('if the first is undone, the report owns the dose', async () => {
    const { a, b, ann, dose, owning, reconnect } = await recordTwice();
    await b.engine.doses.undo(owning);
    await reconnect(b, a);
    expect([b.dose(dose.id).actedBy, titles(a), a.stock()]).toEqual([ann.id, [], 9]);
  });
});

describe("the evening's insulin is recorded on the morning row", () => {
  async function wrongRow() {
    const scene = await twoPeople({ times: ['08:00', '20:00'] });
    scene.goTo('19:55');
    await scene.a.engine.doses.take(scene.dose);
    await scene.a.sync();
    return scene;
  }

  test('the evening row and alert say so, and someone who was warned raises no notice', async () => {
    const { a, b, laterDose, reconnect } = await wrongRow();
    await b.sync();
    const { caution, lastGiven } = b.today().scheduled[1];
    expect([caution.reason, lastGiven.givenAt]).toEqual(['too_soon', '2027-01-04T19:55:00.000Z']);
    expect(b.rings(laterDose.id)[0].body).toContain('last given by Ann at 19:55');
    await b.engine.doses.take(laterDose, { warnedOf: [caution.givings[0].actionId] });
    await reconnect(b, a);
    expect([titles(a), titles(b)]).toEqual([[], []]);
  });

  test('Check on the evening alert answers with the warning', async () => {
    const { b, laterDose, goTo } = await wrongRow();
    goTo('20:00');
    await b.engine.onAlarmEvent({ kind: 'check', doseIds: [laterDose.id] });
    expect(b.messages.at(-1).title).toBe('Too soon: last given by Ann at 19:55, 5 min ago.');
  });

  test('if it is given unwarned, both are told', async () => {
    const { a, b, laterDose, goTo, reconnect } = await wrongRow();
    goTo('20:00');
    await b.engine.doses.take(laterDose);
    await reconnect(b, a);
    expect([titles(a), titles(b)]).toEqual([['Given close together'], ['Given close together']]);
  });
});

test("an as-needed row shows the other person's dose, and cautions until the gap has passed", async () => {
  const { a, b, ann, goTo, reconnect } = await twoPeople({ repeat: 'as_needed', minGapMinutes: 480 });
  goTo('14:00');
  await a.engine.doses.take(a.today().asNeeded[0].dose);
  await reconnect(a, b);
  goTo('17:00');
  expect(b.today().asNeeded[0]).toMatchObject({
    lastGiven: { userId: ann.id, givenAt: '2027-01-04T14:00:00.000Z' },
    caution: { reason: 'too_soon' },
  });
  goTo('22:00');
  expect(b.today().asNeeded[0].caution).toBeUndefined();
});

test("an offline Taken and Undo leave the other person's dose standing, and nothing rings", async () => {
  const { a, b, ben, dose, goTo, reconnect } = await twoPeople();
  goTo('08:01');
  a.isOffline = true;
  await a.engine.doses.undo(await a.engine.doses.take(dose));
  await b.engine.doses.take(dose);
  await reconnect(b, a);
  for (const device of [a, b]) {
    expect([device.dose(dose.id).actedBy, device.rings(dose.id), device.messages, device.stock()]).toEqual([
      ben.id,
      [],
      [],
      9,
    ]);
  }
});

test.each([
  ['Skip', 'a'],
  ['Taken', 'b'],
])('Taken beats Skip when the %s arrives first, and whoever skipped is told', async (_, first) => {
  const { a, b, dose, reconnect } = await twoPeople();
  a.isOffline = b.isOffline = true;
  await a.engine.doses.skip(dose);
  await b.engine.doses.take(dose);
  await (first === 'a' ? reconnect(a, b) : reconnect(b, a));
  expect(a.dose(dose.id).status).toBe('taken');
  expect(first === 'a' ? titles(a)[0] : a.state().answer.title).toMatch(/Skipped, then given|Already given by Ben/);
});

test.each([
  ['moved after it was due', '09:00', { times: ['10:00'] }],
  ['moved before it was due', '07:00', { times: ['10:00'], dosesPerIntake: 2 }],
  ['paused', '07:00', { active: false }],
  ['deleted', '07:00', undefined],
])('a queued Taken is the same dose, as it was shown, though its task was %s', async (_, editedAt, edit) => {
  const { ann, b, task, dose, goTo, reconnect, dosesOn, stock } = await twoPeople();
  b.isOffline = true;
  goTo(editedAt);
  await (edit ? ann.patch(`/tasks/${task.id}`, edit) : ann.delete(`/tasks/${task.id}`));
  goTo('09:05');
  await b.engine.doses.take(dose);
  await reconnect(b);
  expect(await dosesOn('2027-01-04')).toMatchObject([
    { id: dose.id, status: 'taken', scheduledAt: dose.scheduledAt, amount: 1 },
  ]);
  expect(await stock()).toBe(9);
});

describe('stock', () => {
  const count = (device, { id }, stockDoses) =>
    device.engine.submit({ name: 'editMedication', id, body: { stockDoses } });

  test("a dose given before a count doesn't move it, however late it arrives", async () => {
    const { a, b, dose, medication, goTo, reconnect } = await twoPeople({ stockDoses: 20 });
    b.isOffline = true;
    goTo('08:00');
    await b.engine.doses.take(dose);
    goTo('09:00');
    await count(a, medication, 10);
    await reconnect(a, b);
    expect([a.dose(dose.id).status, a.stock()]).toEqual(['taken', 10]);
  });

  test.each([20, 0])('a count that arrives late keeps the doses given after it (stock was %d)', async (stockDoses) => {
    const { a, b, dose, medication, goTo, reconnect } = await twoPeople({ stockDoses });
    a.isOffline = true;
    goTo('07:00');
    await count(a, medication, 10);
    goTo('08:00');
    await b.engine.doses.take(dose);
    await reconnect(b, a);
    expect([a.stock(), b.stock()]).toEqual([9, 9]);
    await b.engine.doses.undo({ doseId: dose.id, actionId: b.dose(dose.id).actions[0].id });
    expect(b.stock()).toBe(10);
  });

  test('a refill from a slow clock counts if its device had seen the count', async () => {
    const { a, b, medication, goTo, reconnect } = await twoPeople();
    goTo('09:00');
    await count(a, medication, 5);
    await reconnect(a, b);
    b.clockError = -600_000;
    await b.engine.submit({ name: 'refillMedication', id: medication.id, body: { doses: 30 } });
    await reconnect(b, a);
    expect(a.stock()).toBe(35);
  });

  test('each device notifies once a crossing, across restarts, and a refill re-arms it', async () => {
    const { a, b, medication, goTo, reconnect } = await twoPeople();
    const warnings = async (time, stockDoses) => {
      goTo(time);
      await count(a, medication, stockDoses);
      await reconnect(a, b);
      await b.restart();
      return [a, b].map(({ messages }) => messages.filter(({ title }) => title === 'Low stock: Tablets').length);
    };
    expect(await warnings('01:00', 6)).toEqual([1, 1]);
    expect(await warnings('02:00', 5)).toEqual([1, 1]);
    expect(await warnings('03:00', 30)).toEqual([1, 1]);
    expect(await warnings('04:00', 6)).toEqual([2, 2]);
  });
});
