// One household in memory, changed through the core's own commands.
import { randomUUID } from 'node:crypto';
import * as core from '../src';

export const at = (moment) => Date.parse(moment.length === 5 ? `2027-01-04T${moment}Z` : moment);

/** Times such as "08:00" are on Monday 4 January 2027, UTC. */
export function createHome({ timeZone = 'UTC', now = '2027-01-04T00:00Z', stockDoses = 10, shared = false } = {}) {
  const actor = { id: 'ann', displayName: 'Ann' };
  const home = {
    records: core.emptyRecords(),
    now: at(now),
    goTo: (moment) => void (home.now = at(moment)),
    run(name, id, body = {}) {
      const command = { name, id, body: core.parseInput(core.COMMANDS[name].input, { id, ...body }) };
      home.records = core.withChanges(
        home.records,
        core.decide({ records: home.records, actor, now: home.now }, command),
      );
      return id;
    },
    addTask(fields = {}) {
      const startDate = core.dateAt(home.now, timeZone);
      const usual = {
        petId,
        medicationId,
        type: 'medication',
        title: 'Tablet',
        repeat: 'daily',
        times: ['08:00'],
        startDate,
      };
      return home.run('createTask', randomUUID(), { ...usual, ...fields });
    },
    doses: (taskId, from, to = from) =>
      core.dosesBetween(home.records, home.records.tasks[taskId], core.dayOfDate(from), core.dayOfDate(to), home.now),
    instants: (taskId, from, to) =>
      home.doses(taskId, from, to).map(({ scheduledAt }) => scheduledAt.replace(':00.000', '')),
    act(name, dose, body = {}) {
      const actionId = randomUUID();
      home.run(name, dose.id, { actionId, ...body });
      return actionId;
    },
    today: (offset = 0) => core.buildDay(home.records, offset, home.now),
    supply: () => core.supplyOf(home.records, home.records.medications[medicationId], home.now),
    alarms: (options = {}) =>
      core.planAlarms({
        records: home.records,
        now: home.now,
        budget: 300,
        knownAt: home.now,
        deviceZone: timeZone,
        ...options,
      }),
  };
  const householdId = home.run('createHousehold', randomUUID(), { name: 'Home', timeZone });
  const petId = home.run('createPet', randomUUID(), { householdId, name: 'Biscuit' });
  const medicationId = home.run('createMedication', randomUUID(), {
    petId,
    name: 'Tablets',
    unit: 'tablet',
    stockDoses,
  });
  if (shared) {
    const [owner] = Object.values(home.records.memberships);
    const ben = {
      ...owner,
      id: core.membershipId(householdId, 'ben'),
      userId: 'ben',
      displayName: 'Ben',
      role: 'member',
    };
    home.records = core.withRecords(home.records, { memberships: [ben] });
  }
  return Object.assign(home, { householdId, petId, medicationId });
}
