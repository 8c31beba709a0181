// What every phone test starts from: the real server, a household of two, and Ann's phone.
import { randomUUID } from 'node:crypto';
import { createPhone } from '../system/phone';
import { forkServer } from './server';

export const TODAY = '2027-02-10';
export const TOMORROW = '2027-02-11';
const TIME_ZONE = 'America/New_York';

/** The instant of a clock time in the household's zone. */
export const at = (time, date = TODAY) => Date.parse(`${date}T${time}-05:00`);

let server;
let phones = [];

beforeAll(async () => {
  server = await forkServer();
});
afterEach(() => {
  const used = phones;
  phones = [];
  for (const phone of used) phone.kill();
  expect(used.flatMap((phone) => phone.notifications.violations)).toEqual([]);
});
afterAll(() => server.stop());

async function setClock(instant) {
  jest.setSystemTime(instant);
  await server.call('setClock', instant);
}

/** Somebody using the server from a device other than the simulated phone. */
function elsewhere(person) {
  const verb = (name) => (route, body) => server.call('request', person.token, name, route, body);
  return {
    ...person,
    get: (route) => server.call('request', person.token, 'get', route),
    post: verb('post'),
    patch: verb('patch'),
    delete: verb('delete'),
  };
}

/** Only one phone's app runs at a time. The others are in a pocket, with their alarms set. */
async function openPhone(person, settings) {
  for (const other of phones) other.kill();
  const phone = createPhone({ timeZone: TIME_ZONE, setClock, settings });
  phones.push(phone);
  await phone.open();
  if (person) {
    await runningEngine().signIn(await server.call('idToken', person));
    await phone.settle();
  }
  return phone;
}

export const runningEngine = () => require('@/state/current-engine').engine;

/** It is 07:00. Biscuit's tablet is due daily at 08:00 with a nag every 5 min, from a stock of 10. */
export async function setUpHome({ task: taskFields = {}, settings = {}, isSignedIn = true } = {}) {
  await setClock(at('07:00'));
  const options = { timeZone: TIME_ZONE, persistent: true, nagMinutes: 5, ...taskFields };
  const { household, pet, medication, task, ...people } = await server.call('setUpHousehold', options);
  const [ann, ben] = [elsewhere(people.ann), elsewhere(people.ben)];

  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = server.clientId;
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = server.clientId;
  const phone = await openPhone(isSignedIn && people.ann, settings);

  const doseToday = async () =>
    (await ann.get(`/tasks/${task.id}/dose-events?from=${TODAY}&to=${TODAY}`)).doseEvents[0];
  return {
    server,
    phone,
    household,
    pet,
    task,
    ann,
    ben,
    doseToday,
    openBensPhone: () => openPhone(people.ben),
    addTask: (fields) =>
      ann.post('/tasks', {
        petId: pet.id,
        type: 'medication',
        repeat: 'daily',
        times: ['08:00'],
        startDate: TODAY,
        nagMinutes: 5,
        ...fields,
      }),
    addPet: (name) => ann.post('/pets', { householdId: household.id, name, species: 'cat' }),
    book: (startsAt, fields) =>
      ann.post('/appointments', {
        petId: pet.id,
        type: 'vet',
        title: 'Check-up',
        startsAt: new Date(startsAt).toISOString(),
        ...fields,
      }),
    stock: async () => (await ann.get(`/medications/${medication.id}`)).stockDoses,
    benGivesIt: async () => ben.post(`/dose-events/${(await doseToday()).id}/taken`, { actionId: randomUUID() }),
  };
}

/** Syncs, and then leaves the phone locked with the app not running. */
export async function putAway(phone) {
  await phone.open();
  await phone.lock();
  phone.kill();
}

export const timesOf = (alerts) => alerts.map((alert) => alert.at);
