// Three real engines against the real server, through random taps, edits, faults and clock changes.
import { HOUR, MINUTE, Refusal, standing } from '@pet-care/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { invite, setUpHousehold } from '../../../../server/test/harness';
import { openDevice } from './test-device';

const EDITS = [
  { times: ['09:30', '21:00'] },
  { times: ['08:00'] },
  { times: ['02:30', '08:00', '14:00'] },
  { dosesPerIntake: 0.5 },
  { active: false },
  { active: true },
  { repeat: 'custom', everyNDays: 2 },
];

const pick = (list, choice) => list[choice % list.length];

function visibleDose(device, choice) {
  const { carriedOver, scheduled, asNeeded } = device.today();
  return pick([...carriedOver, ...scheduled, ...asNeeded], choice)?.dose;
}

async function tap(run, device, choice, kind, act) {
  const dose = visibleDose(device, choice);
  if (!dose) return;
  // On a slow clock, a tap is dated no earlier than a count that the device has seen.
  const countedAt = Date.parse(device.state().records.medications[dose.medicationId]?.countedAt) || 0;
  const tappedAt = Math.max(device.now(), countedAt);
  run.taps.push({ ...(await act(dose)), kind, device, tappedAt });
}

const take = (run, device, choice) => tap(run, device, choice, 'taken', (dose) => device.engine.doses.take(dose));

const STEPS = {
  take,
  takeTogether: (run, _device, choice) =>
    Promise.all(run.devices.map((device) => unlessRefused(take(run, device, choice)))),
  skip: (run, device, choice) => tap(run, device, choice, 'skip', (dose) => device.engine.doses.skip(dose)),
  snooze: (run, device, choice) => tap(run, device, choice, 'snooze', (dose) => device.engine.doses.snooze(dose, 30)),
  async undo(run, device, choice) {
    const target = pick(run.taps, choice);
    if (!target) return;
    await device.engine.doses.undo(target);
    target.isUndone = true;
  },
  async settle(_run, device, choice) {
    const notice = pick(
      device.notices().filter(({ report }) => report),
      choice,
    );
    if (notice)
      await device.engine.doses.settle(
        { doseId: notice.dose.id, actionId: notice.report.id },
        pick(['same_dose', 'both_given'], choice),
      );
  },
  edit: (run, device, choice) => device.engine.submit({ name: 'editTask', id: run.task.id, body: pick(EDITS, choice) }),
  deleteTask: (run, device) => device.engine.submit({ name: 'deleteTask', id: run.task.id, body: {} }),
  moveZone: (run, device, choice) =>
    device.engine.submit({
      name: 'editHousehold',
      id: run.household.id,
      body: { timeZone: pick(['Asia/Tokyo', 'America/Denver'], choice) },
    }),
  async refill(run, device) {
    await device.engine.submit({ name: 'refillMedication', id: run.medication.id, body: { doses: 10 } });
    run.refilled += 10;
  },
  async count(run, device, choice) {
    await device.engine.submit({ name: 'editMedication', id: run.medication.id, body: { stockDoses: choice } });
    run.wasCounted = true;
  },
  toggleOffline: (_run, device) => void (device.isOffline = !device.isOffline),
  loseReplies: (_run, device, choice) => void (device.repliesToLose = 1 + (choice % 3)),
  restart: (_run, device) => device.restart(),
  hearPush: (_run, device) => device.push.fire().catch(() => undefined),
  passTime: (run, _device, choice) =>
    run.server.setClock(run.server.now() + pick([MINUTE, HOUR, 5 * HOUR, 13 * HOUR], choice)),
  setClockWrong: (_run, device, choice) =>
    void (device.clockError = pick([0, 7 * MINUTE, -7 * MINUTE, 3 * HOUR, -26 * HOUR], choice)),
};

const WEIGHTS = { take: 6, undo: 3, toggleOffline: 3, edit: 3, passTime: 2, loseReplies: 2, restart: 2, settle: 2 };

const unlessRefused = (work) =>
  Promise.resolve(work).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });

/** Calls the server with no socket, and notes which Takens it accepted as the first. */
const directHttp =
  (run) =>
  async ({ method, path, body, headers }) => {
    const response = await run.server.app.inject({ method, url: path, payload: body, headers });
    if (response.statusCode >= 500) run.serverErrors.push(path);
    if (path.endsWith('/taken') && response.statusCode === 200) run.acceptedAsFirst.add(body.actionId);
    return { status: response.statusCode, body: response.json() };
  };

async function checkOutcome(run) {
  const { server, devices, taps, medication } = run;
  const fresh = await openDevice(server, run.ann, { http: directHttp(run) });
  fresh.kill();
  const truth = fresh.state().records;
  const doses = Object.values(truth.doseEvents);
  expect(run.serverErrors).toEqual([]);

  for (const device of devices) {
    expect(device.state().queue, 'every queue empties').toEqual([]);
    expect(device.state().records, 'the devices agree').toEqual(truth);
  }

  for (const { doseId, actionId, kind, device, tappedAt, isUndone } of taps) {
    const actions = truth.doseEvents[doseId]?.actions ?? [];
    const stored = actions.filter(({ id }) => id === actionId);
    const wasOutranked = kind !== 'taken' && actions.some((action) => action.kind !== 'snooze');
    if (stored.length === 0 && (isUndone || wasOutranked)) continue;
    expect(stored, 'no acknowledged action is lost').toMatchObject([{ kind, userId: device.person.id }]);
    expect(!!stored[0].undone, 'an undo reverses its own action and no other').toBe(!!isUndone);
    expect(Date.parse(stored[0].actedAt)).toBeLessThanOrEqual(tappedAt);
  }

  let given = 0;
  for (const dose of doses) {
    const givings = standing(dose.actions, 'taken');
    const seconds = givings.slice(1);
    expect(
      seconds.filter(({ id }) => run.acceptedAsFirst.has(id)),
      'a dose has at most one owner',
    ).toEqual([]);
    for (const device of devices) {
      const reported = device.notices().map(({ report }) => report?.id);
      expect(
        seconds.filter(({ id, settled }) => !settled && !reported.includes(id)),
        'every second giving is reported',
      ).toEqual([]);
      if (givings.length > 0) expect(device.rings(dose.id), 'a given dose rings nowhere').toEqual([]);
    }
    given +=
      dose.amount *
      (Math.min(givings.length, 1) + seconds.filter(({ settled }) => settled?.verdict === 'both_given').length);
    run.tally.secondReports += seconds.length;
  }

  const changes = await server.services.db
    .selectFrom('stockChanges')
    .select('amount')
    .where('medicationId', '=', medication.id)
    .execute();
  const { stockDoses } = truth.medications[medication.id];
  expect(changes.reduce((sum, { amount }) => sum + Number(amount), 0) / 1000, 'stock equals its recorded changes').toBe(
    stockDoses,
  );
  if (medication.stockDoses === 500 && !run.wasCounted) expect(stockDoses).toBe(500 + run.refilled - given);
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  device: fc.nat(2),
  choice: fc.nat(20),
  // Otherwise the next step starts while this one's write is on its way.
  waits: fc.boolean(),
});

export function threeDevices(server, tally = { secondReports: 0 }) {
  const steps = fc.array(step, { minLength: 4, maxLength: 30, size: 'max' });
  return fc.asyncProperty(
    fc.constantFrom('owner', 'sitter'),
    fc.constantFrom(500, 1.5),
    steps,
    async (thirdRole, stockDoses, plan) => {
      // The clocks go forward in Berlin that night.
      server.setClock('2027-03-27T05:00Z');
      const home = await setUpHousehold(server, { timeZone: 'Europe/Berlin', times: ['08:00', '20:00'], stockDoses });
      await home.addTask({ title: 'Extra', repeat: 'as_needed', minGapMinutes: 240 });
      const third =
        thirdRole === 'owner' ? home.ann : await invite(home.ann, home.household, await server.signIn('Cy'), 'sitter');
      const run = {
        ...home,
        server,
        tally,
        devices: [],
        taps: [],
        refilled: 0,
        acceptedAsFirst: new Set(),
        serverErrors: [],
      };
      try {
        for (const person of [home.ann, home.ben, third])
          run.devices.push(await openDevice(server, person, { http: directHttp(run) }));
        for (const { name, device, choice, waits } of plan) {
          await unlessRefused(STEPS[name](run, run.devices[device], choice));
          if (waits) await run.devices[device].sync();
        }
        for (const device of run.devices) Object.assign(device, { isOffline: false, repliesToLose: 0 });
        for (const device of [...run.devices, ...run.devices]) await device.sync();
        await checkOutcome(run);
      } finally {
        for (const device of run.devices) device.kill();
      }
    },
  );
}
