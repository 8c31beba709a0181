// Thirty days of one household: 4 pets, 16 doses a day, and three phones to which things happen.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, findDose, isOpen, settlingAction, toIso } from '@pet-care/core';
import { invite } from '../../../../server/test/harness';
import { openBarePhone } from './bare-phone';
import { createJudge } from './month-judge';

const HOME_ZONE = 'America/New_York';
/** The clocks go forward on day 13. */
const START = Date.parse('2027-03-01T05:00-05:00');
const DAYS = 30;
const TIMES = [
  ['08:00', '20:00'],
  ['08:00', '20:00'],
  ['07:30', '18:00'],
  ['12:00', '20:00'],
];
const UNTOUCHED_IPHONE = { from: START + 20 * DAY, to: START + 24 * DAY };

function randomFrom(seed) {
  let state = seed;
  const next = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  return { between, chance: (share) => next() < share, pick: (items) => items[between(0, items.length - 1)] };
}

async function makeHousehold(server) {
  const ann = await server.signIn('Ann');
  const household = await ann.post('/households', { name: 'Home', timeZone: HOME_ZONE });
  const others = [
    await invite(ann, household, await server.signIn('Ben')),
    await invite(ann, household, await server.signIn('Cy')),
  ];
  const pets = [];
  const doses = [];
  for (const name of ['Biscuit', 'Mochi', 'Pip', 'Juno']) {
    const pet = await ann.post('/pets', { householdId: household.id, name, species: 'dog' });
    for (const [index, title] of ['Tablet', 'Drops'].entries()) {
      const times = TIMES[(pets.length + index) % TIMES.length];
      const task = await ann.post('/tasks', {
        petId: pet.id,
        type: 'medication',
        title,
        repeat: 'daily',
        times,
        startDate: '2027-03-01',
      });
      const { doseEvents } = await ann.get(`/tasks/${task.id}/dose-events?from=2027-03-01&to=2027-03-30`);
      doses.push(
        ...doseEvents.map(({ id, scheduledAt }) => ({ id, at: Date.parse(scheduledAt), name: `${name}: ${title}` })),
      );
    }
    pets.push(pet);
  }
  return { people: [ann, ...others], pets, doses };
}

/** Ann has an iPhone, Ben an Android, and Cy an Android that stays connected. `setClock` moves every clock. */
export async function liveAMonth(server, setClock, seed) {
  const { between, chance, pick } = randomFrom(seed);
  setClock(START);
  const { people, pets, doses } = await makeHousehold(server);
  const [ann] = people;
  const phones = [];
  for (const person of people)
    phones.push(await openBarePhone(server, person, person === ann ? 'ios' : 'android', HOME_ZONE));
  const [iphone, android, connected] = phones;
  await connected.use((engine) => engine.alarms.stayConnected(true));

  const judges = new Map(phones.map((phone) => [phone, createJudge(phone)]));
  const mishaps = { freezes: 0, reboots: 0, offlineSpells: 0 };
  const switchedOff = new Set();
  const agenda = new Map();
  const plan = (at, job = () => undefined) => agenda.set(at, [...(agenda.get(at) ?? []), job]);
  const isInHand = (phone) =>
    !switchedOff.has(phone) &&
    !(phone === iphone && Date.now() >= UNTOUCHED_IPHONE.from && Date.now() < UNTOUCHED_IPHONE.to);
  const freezePoint = () => (chance(0.1) ? between(0, 40) : undefined);
  const note = (hasEnded) => void (mishaps.freezes += !hasEnded);

  /** One person gives these doses: from each alert that is on the lock screen, and the rest in the app. */
  async function give(round) {
    const phone = pick(phones.filter(isInHand));
    if (!phone) return;
    const hasAlert = ({ name }) =>
      phone.notifications.showing().some(({ title, buttons }) => title.includes(name) && buttons.includes('Taken'));
    const inApp = [];
    for (const dose of round) {
      if (!hasAlert(dose)) inApp.push(dose);
      else {
        const snoozes = chance(0.05);
        if (snoozes) plan(Date.now() + 11 * MINUTE, () => give([dose]));
        note(await phone.tap(snoozes ? 'Snooze 10 min' : 'Taken', dose.name, freezePoint()));
      }
    }
    if (inApp.length === 0) return;
    await phone.use(async (engine) => {
      for (const { id } of inApp) {
        const shown = findDose(engine.store.getState().records, id, Date.now());
        if (isOpen(shown)) await engine.doses.take(shown);
      }
    });
  }

  function switchOff(phone, minutes, onStart) {
    mishaps.reboots++;
    switchedOff.add(phone);
    phone.kill();
    phone.notifications.switchOff();
    plan(Date.now() + minutes * MINUTE, async () => {
      onStart?.();
      switchedOff.delete(phone);
      phone.notifications.armAgain();
      if (onStart) await phone.use();
    });
  }

  const fly = (phone, timeZone) => switchOff(phone, 7 * 60, () => (phone.settings.timeZone = timeZone));

  async function book() {
    const soon = () => {
      const startsAt = Date.now() + between(6, 200) * 30 * MINUTE;
      for (const hours of [24, 2]) if (startsAt - hours * HOUR > Date.now()) plan(startsAt - hours * HOUR);
      return toIso(startsAt);
    };
    const { id } = await ann.post('/appointments', {
      petId: pick(pets).id,
      type: 'vet',
      title: 'Visit',
      startsAt: soon(),
    });
    const change = () =>
      chance(0.7) ? ann.patch(`/appointments/${id}`, { startsAt: soon() }) : ann.delete(`/appointments/${id}`);
    if (chance(0.4)) plan(Date.now() + between(1, 30) * HOUR, change);
  }

  for (const dueAt of new Set(doses.map(({ at }) => at))) {
    plan(dueAt);
    const round = doses.filter(({ at }) => at === dueAt && chance(0.985));
    const split = chance(0.3) ? between(0, round.length) : 0;
    for (const part of [round.slice(0, split), round.slice(split)])
      plan(dueAt + between(-8, 14) * MINUTE, () => give(part));
  }
  for (let day = 0; day < DAYS; day++) {
    const someTime = () => START + day * DAY + between(1, 17 * 60) * MINUTE;
    if (chance(0.6)) plan(someTime(), book);
    for (const phone of phones) {
      if (chance(0.3))
        plan(
          someTime(),
          async () => isInHand(phone) && note(await phone.wake((engine) => engine.sync(), freezePoint())),
        );
      if (chance(0.12)) plan(someTime(), () => isInHand(phone) && switchOff(phone, between(3, 150)));
      if (!chance(0.15)) continue;
      const from = someTime();
      mishaps.offlineSpells++;
      plan(from, () => phone.setOnline(false));
      plan(from + between(30, 360) * MINUTE, () => phone.setOnline(true));
    }
  }
  // Late at night, when no other switching off is under way.
  plan(START + 8 * DAY + 20 * HOUR, () => fly(iphone, 'Europe/London'));
  plan(START + 16 * DAY + 20 * HOUR, () => fly(iphone, HOME_ZONE));
  plan(START + 11 * DAY, () => (android.settings.timeZone = 'Asia/Tokyo'));
  plan(START + 18 * DAY, () => (android.settings.timeZone = HOME_ZONE));

  const givenOnServer = new Set();
  let { cursor } = connected.engine.store.getState();
  /** Learns what the server holds, and gives the connected phone's held request time to answer. */
  async function catchUp() {
    const page = await connected.person.get(`/sync?since=${cursor}`);
    ({ cursor } = page);
    for (const { id, actions } of page.doseEvents) if (settlingAction(actions)) givenOnServer.add(id);
    if (!connected.notifications.hasService()) return;
    await connected.wake(async ({ store }) => {
      for (let turn = 0; connected.isOnline() && store.getState().cursor !== cursor; turn++) {
        if (turn > 5000) throw new Error(`The connected phone never heard of a change at ${toIso(Date.now())}.`);
        await sleep(2);
      }
    });
  }

  for (let judgedAt = START; ;) {
    const now = Math.max(
      Date.now(),
      Math.min(...agenda.keys(), ...phones.map((phone) => phone.notifications.armedTimes()[0] ?? Infinity)),
    );
    if (now >= START + DAYS * DAY) break;
    setClock(now);
    const woken = [];
    for (const phone of phones.filter((each) => !switchedOff.has(each))) {
      const { notifications } = phone;
      const judge = judges.get(phone);
      const delivered = notifications.fireDue();
      for (const notification of delivered) judge.hear(notification, (id) => givenOnServer.has(id));
      if (now > judgedAt) judge.expectAlerts(doses.filter(({ at }) => at === now).map(({ id }) => id));
      if (delivered.length > 0 && notifications.reportsDeliveryInBackground) woken.push([phone, delivered]);
    }
    judgedAt = now;
    for (const [phone, delivered] of woken) note(await phone.deliver(delivered, freezePoint()));
    const jobs = agenda.get(now) ?? [];
    agenda.delete(now);
    for (const job of jobs) await job();
    await catchUp();
  }

  for (const phone of phones) phone.kill();
  const [onIphone, onAndroid, onConnected] = [...judges.values()].map(({ counts }) => counts);
  const faults = [...judges].flatMap(([phone, { faults }]) => [...faults, ...phone.notifications.violations]);
  return { faults, mishaps, doses: doses.length, given: givenOnServer.size, onIphone, onAndroid, onConnected };
}
