// Saves a server's data and a device's storage as this version writes them: `npm run save-samples -- <name>`.
// saved-samples.test.ts opens every sample. Add one whenever a format changes, and never edit or remake an old one.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { backUp } from '../../../../server/src/backup/backup';
import { invite, setUpHousehold, startTestServer } from '../../../../server/test/harness';
import { PNG, addDocument, download, upload } from '../../../../server/test/sample-files';
import { openDevice } from './test-device';

const [name] = process.argv.slice(2);
if (!/^[\w-]+$/.test(name ?? '')) throw new Error('Usage: npm run save-samples -- <name>');
const folder = fileURLToPath(new URL(`../../../../server/test/samples/${name}`, import.meta.url));

const key = 'the key of the saved samples, which guards nothing';
const server = await startTestServer({ encryptionKey: key });
const goTo = (time) => server.setClock(`2027-01-${time}Z`);
goTo('04T00:00');
const home = await setUpHousehold(server, { timeZone: 'Europe/London', times: ['08:00', '20:00'], stockDoses: 30 });
const { ann, ben, household, pet, medication, task, addTask, dosesOn } = home;
const files = {};

async function addCareHistory() {
  const sitter = await invite(ann, household, await server.signIn('Zoë'), 'sitter');
  await ann.patch(`/pets/${pet.id}`, { breed: 'Beagle', allergies: ['Chicken'], notes: 'Hides pills 🐕\n犬' });
  const gone = await ann.post('/pets', { householdId: household.id, name: 'Gone', species: 'cat' });
  await ann.delete(`/pets/${gone.id}`);
  const steps = [2, 0.5].map((dosesPerIntake) => ({ days: 5, times: ['09:00'], dosesPerIntake }));
  await addTask({ title: 'Taper', repeat: 'taper', steps, medicationId: null, instructions: 'With food' });
  await addTask({ title: 'Walk', type: 'walk', repeat: 'weekly', weekdays: [2, 6], medicationId: null });
  await addTask({ title: 'Pain relief', repeat: 'as_needed', minGapMinutes: 360, maxPerDay: 2 });

  const [morning, evening, next] = await dosesOn('2027-01-04', '2027-01-05');
  const act = (person, { id }, verb, body = {}) => person.post(`/dose-events/${id}/${verb}`, body);
  goTo('04T08:02');
  await act(sitter, morning, 'taken', { note: 'In cheese' });
  const actionId = randomUUID();
  await act(ben, morning, 'report', { actionId });
  await act(ann, morning, 'settle', { actionId, verdict: 'both_given' });
  goTo('04T20:01');
  await act(ben, evening, 'snooze', { minutes: 10 });
  await act(ben, evening, 'taken');
  await act(ben, evening, 'undo');
  await act(ann, evening, 'skip', { note: 'Asleep' });
  goTo('05T08:00');
  await act(ann, next, 'taken');
  await ann.post(`/medications/${medication.id}/refill`, { doses: 7.5 }, { 'idempotency-key': 'refill' });
  await ann.patch(`/tasks/${task.id}`, { times: ['08:00', '19:30'] });
  await ann.delete(`/households/${household.id}/members/${sitter.id}`);
  await ann.post(`/households/${household.id}/invite`, { role: 'member' });
}

async function addPetFiles() {
  const [petId, at] = [pet.id, '2027-01-05T07:00:00Z'];
  const photo = (await upload(server, ann, household.id)).body.key;
  await ann.patch(`/pets/${petId}`, { photoKey: photo });
  await ben.post('/weights', { petId, grams: 11_200, measuredAt: at, note: 'After breakfast' });
  await ben.post('/symptoms', { petId, type: 'vomiting', severity: 2, occurredAt: at, photoKeys: [photo] });
  await ann.post('/appointments', { petId, type: 'vet', title: 'Check', startsAt: '2027-01-08T10:00:00Z' });
  await ann.delete(`/weights/${(await ann.post('/weights', { petId, grams: 112, measuredAt: at })).id}`);
  for (const stored of [photo, (await addDocument(server, ann, pet)).storageKey]) {
    files[stored] = (await download(server, ann, stored)).bytes.toString('base64');
  }
}

async function addUnsentFile({ engine }) {
  await engine.prefer(() => ({ weightUnit: 'lb', alarms: { [pet.id]: { sound: 'chime' } } }));
  const { key: storageKey, ...facts } = await engine.files.add(PNG);
  const body = { id: randomUUID(), petId: pet.id, category: 'vaccine', title: 'Card', storageKey, ...facts };
  await engine.submit({ name: 'createDocument', id: body.id, body });
}

await addCareHistory();
await addPetFiles();
goTo('05T19:31');
const device = await openDevice(server, ann);
device.isOffline = true;
const { dose } = device.today().scheduled.findLast((row) => row.dose.taskId === task.id);
await device.engine.doses.take(dose, { note: 'Offline' });
await device.engine.submit({ name: 'refillMedication', id: medication.id, body: { doses: 2 } });
await device.engine.submit({ name: 'editPet', id: pet.id, body: { name: 'Biscuit II' } });
await addUnsentFile(device);
await device.sync();
device.kill();

const { records, queue, preferences } = device.state();
const { households, memberships, pets, medications, tasks, doseEvents, ...rest } = await ann.get('/sync');
const { weights, symptoms, documents, appointments } = rest;
const sample = {
  key,
  now: server.now(),
  person: { name: ann.name, subject: ann.subject, token: ann.token },
  device: {
    saved: Object.fromEntries(device.saved),
    files: Object.fromEntries([...device.files].map(([file, bytes]) => [file, bytes.toString('base64')])),
  },
  expected: {
    onServer: {
      households,
      memberships,
      pets,
      medications,
      tasks,
      doseEvents,
      weights,
      symptoms,
      documents,
      appointments,
    },
    files,
    onDevice: { records, queue, preferences },
  },
};
await backUp(server.settings, path.join(folder, 'backup'));
writeFileSync(path.join(folder, 'sample.json'), `${JSON.stringify(sample, null, 1)}\n`);
await server.stop();
console.log(`Saved ${folder}`);
