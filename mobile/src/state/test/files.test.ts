import { randomUUID } from 'node:crypto';
import { MINUTE } from '@pet-care/core';
import { expect, test, vi } from 'vitest';
import { PNG, addDocument, download, filesOnDisk, pdfFile, upload } from '../../../../server/test/sample-files';
import { createHttp } from '../../lib/http';
import { openDevice } from './test-device';
import { twoPeopleForEachTest } from './two-people';

const twoPeople = twoPeopleForEachTest();
const soon = (check) => vi.waitFor(check, { timeout: 10_000, interval: 10 });

/** Ann's device, with a say in each of its requests for a file: `media.answer` may delay it, or reply in its place. */
async function setUp() {
  const home = await twoPeople();
  const { server, ann, pet } = home;
  const http = createHttp(server.url);
  const media = { requests: [], answer: undefined };
  const device = await openDevice(server, ann, {
    async http(request) {
      if (!request.path.startsWith('/media')) return http(request);
      media.requests.push(request.method);
      return (await media.answer?.(request)) ?? http(request);
    },
  });
  const submit = (name, id, body = {}) => device.engine.submit({ name, id, body });
  async function attach(bytes = pdfFile()) {
    const { key, ...file } = await device.engine.files.add(bytes);
    const id = randomUUID();
    await submit('createDocument', id, {
      id,
      petId: pet.id,
      category: 'lab',
      title: 'Blood',
      storageKey: key,
      ...file,
    });
    return { id, key };
  }
  function holdFiles() {
    let release;
    const released = new Promise((resolve) => (release = () => resolve(undefined)));
    media.answer = () => released;
    return release;
  }
  const allSent = () =>
    soon(async () => {
      await device.sync();
      expect(device.state().queue).toEqual([]);
    });
  const statusOf = async (route) => (await ann.request('GET', route)).status;
  return { ...home, device, media, submit, attach, holdFiles, allSent, statusOf };
}

const refusal = (status, message = 'No.') => ({ status, body: { code: 'refused', message } });

test('a Taken passes a slow upload, while the record and its edits wait in order', async () => {
  const { ann, device, dose, onServer, submit, attach, holdFiles, allSent, statusOf } = await setUp();
  const release = holdFiles();
  const { id } = await attach();
  await submit('editDocument', id, { title: 'Second' });
  await submit('editDocument', id, { title: 'Third' });
  await submit('takeDose', dose.id, { actionId: randomUUID() });
  expect(await device.sync()).toBe(true);
  expect([(await onServer()).status, await statusOf(`/documents/${id}`)]).toEqual(['taken', 404]);
  expect(device.state().records.documents[id].title).toBe('Third');

  release();
  await allSent();
  expect([(await ann.get(`/documents/${id}`)).title, device.state().refused]).toEqual(['Third', []]);
});

test("a new pet and its tasks don't wait for its photo, even in a household made offline", async () => {
  const { ann, device, submit, holdFiles, allSent, statusOf } = await setUp();
  const [householdId, petId, taskId] = [randomUUID(), randomUUID(), randomUUID()];
  device.isOffline = true;
  const { key } = await device.engine.files.add(PNG);
  await submit('createHousehold', householdId, { id: householdId, name: 'Cottage', timeZone: 'UTC' });
  await submit('createPet', petId, { id: petId, householdId, name: 'Moss', photoKey: key });
  const meal = { type: 'meal', title: 'Supper', repeat: 'daily', times: ['18:00'], startDate: '2027-01-04' };
  await submit('createTask', taskId, { ...meal, id: taskId, petId });
  const release = holdFiles();
  device.isOffline = false;
  await device.sync();
  expect([await statusOf(`/tasks/${taskId}`), device.state().records.pets[petId].photoKey]).toEqual([200, key]);

  release();
  await allSent();
  expect((await ann.get(`/pets/${petId}`)).photoKey).toBe(key);
});

test('a pet deleted during an upload leaves no refusal and no file', async () => {
  const { device, pet, submit, attach, holdFiles, allSent } = await setUp();
  const release = holdFiles();
  await attach();
  await submit('deletePet', pet.id);
  await device.sync();
  release();
  await allSent();
  expect(device.state().refused).toEqual([]);
  await soon(() => expect(device.files.size).toBe(0));
});

test('an upload made offline survives a kill and a lost reply, and is stored once', async () => {
  const { server, ben, household, device, attach, allSent } = await setUp();
  device.isOffline = true;
  const { key } = await attach();
  await device.restart();
  Object.assign(device, { isOffline: false, repliesToLose: 1 });
  await allSent();
  expect((await download(server, ben, key)).bytes.equals(pdfFile())).toBe(true);
  const rows = server.services.db.selectFrom('media').select('key').where('householdId', '=', household.id);
  expect(await rows.execute()).toEqual([{ key }]);
});

test('an upload waits through an ended session and an expired trial', async () => {
  const { server, ann, device, media, attach, allSent } = await setUp();
  const { db } = server.services;
  const endTrialAt = (trialEndsAt) => db.updateTable('users').set({ trialEndsAt }).where('id', '=', ann.id).execute();
  await db.deleteFrom('sessions').where('userId', '=', ann.id).execute();
  const { id } = await attach();
  await soon(() => expect(device.state().needsSignIn).toBe(true));

  await endTrialAt('2020-01-01T00:00:00.000Z');
  await device.signIn();
  await device.sync();
  const tries = media.requests.length;
  await device.sync();
  await device.sync();
  expect([device.state().queue.length, device.state().refused, media.requests.length]).toEqual([1, [], tries]);

  await endTrialAt('2099-01-01T00:00:00.000Z');
  await allSent();
  expect(device.state().synced.documents[id].title).toBe('Blood');
});

test.each([
  ['a full server', refusal(507)],
  ['a proxy with no server behind it', { status: 502, body: '<h1>Bad Gateway</h1>' }],
])('%s is left alone for five minutes, and then gets the file', async (_name, answer) => {
  const { device, media, attach, allSent } = await setUp();
  media.answer = () => answer;
  await attach();
  await soon(() => expect(media.requests).toEqual(['POST']));
  media.answer = undefined;
  await device.sync();
  await device.sync();
  expect(media.requests).toEqual(['POST']);
  device.clockError = 5 * MINUTE;
  await allSent();
});

test('a refused upload is listed with the edits that depend on it, and blocks nothing', async () => {
  const { device, media, submit, attach, allSent, statusOf } = await setUp();
  device.isOffline = true;
  const refused = await attach();
  await submit('editDocument', refused.id, { title: 'Renamed' });
  const other = await attach(PNG);
  media.answer = ({ path }) => (path.includes(refused.key) ? refusal(409, 'No room.') : undefined);
  device.isOffline = false;
  await allSent();
  await device.restart();
  expect(device.state().refused).toMatchObject([
    { label: 'Add “Blood”', refusal: 'No room.' },
    { label: 'Change “Renamed”' },
  ]);
  expect(await statusOf(`/documents/${other.id}`)).toBe(200);
  expect(device.files.size).toBe(2);
  await device.engine.discardRefused(device.state().refused[0].id);
  await soon(() => expect([...device.files.keys()]).toEqual([expect.stringContaining(other.key)]));
});

test('writes refused at different times keep their order after a restart', async () => {
  const { pet, device, media, submit, attach, allSent } = await setUp();
  media.answer = () => refusal(409);
  device.isOffline = true;
  await submit('editPet', pet.id, { name: 'Crumb' });
  const first = await attach();
  device.isOffline = false;
  await allSent();
  const second = await attach(PNG);
  await allSent();
  await device.restart();
  expect(device.state().refused.map(({ command }) => command.id)).toEqual([first.id, second.id]);
});

test('a file that a proxy refuses says why, and is sent with its edits when tried again', async () => {
  const { server, ann, device, media, submit, attach, allSent } = await setUp();
  device.isOffline = true;
  const { id, key } = await attach(PNG);
  await submit('editDocument', id, { title: 'Renamed' });
  media.answer = () => ({ status: 413, body: '<h1>Request Entity Too Large</h1>' });
  device.isOffline = false;
  await allSent();
  await device.restart();
  const [first] = device.state().refused;
  expect(first.refusal).toContain('proxy refuses a file of this size');

  media.answer = undefined;
  await device.engine.retryRefused(first.id);
  await allSent();
  await device.restart();
  expect([device.state().refused, device.state().synced.documents[id].title]).toEqual([[], 'Renamed']);
  expect((await download(server, ann, key)).bytes).toEqual(PNG);
});

test('a file that is too large, of the wrong kind or without room is refused at once, and nothing is kept', async () => {
  const { device, media, attach } = await setUp();
  await expect(attach(pdfFile({ bytes: 6_000_000 }))).rejects.toThrow('over 5 MB');
  await expect(attach(Buffer.from('GIF89a'))).rejects.toThrow('JPEG, PNG, HEIC or PDF');
  device.files.isFull = true;
  await expect(attach()).rejects.toThrow('Free some storage');
  expect([device.files.size, device.state().queue, media.requests]).toEqual([0, [], []]);
});

test('a photo in an unsaved form is never uploaded, and lasts until the next start', async () => {
  const { device, media, pet, submit, allSent } = await setUp();
  await device.engine.files.add(PNG);
  await submit('editPet', pet.id, { name: 'Rusk' });
  await allSent();
  expect([device.files.size, media.requests]).toEqual([1, []]);
  await device.restart();
  await soon(() => expect(device.files.size).toBe(0));
});

test('opening a pet fetches each of its files once, and they then open offline, after a restart too', async () => {
  const { server, ann, household, pet, device, media } = await setUp();
  const photo = async () => (await upload(server, ann, household.id)).body.key;
  const { storageKey } = await addDocument(server, ann, pet);
  await ann.patch(`/pets/${pet.id}`, { photoKey: await photo() });
  const symptom = { petId: pet.id, type: 'pain', severity: 1, occurredAt: '2027-01-04T00:00:00Z' };
  await ann.post('/symptoms', { ...symptom, photoKeys: [await photo()] });
  await addDocument(server, ann, await ann.post('/pets', { householdId: household.id, name: 'Moss' }));
  await device.sync();

  await Promise.all([device.engine.files.cachePet(pet.id), device.engine.files.cachePet(pet.id)]);
  expect([device.files.size, media.requests]).toEqual([3, ['GET', 'GET', 'GET']]);
  device.isOffline = true;
  await device.restart();
  expect(await device.engine.files.base64(storageKey)).toBe(pdfFile().toString('base64'));
});

test("a hotel's login page is not kept as the file, and the server's refusal is passed on", async () => {
  const { server, ann, pet, device, media } = await setUp();
  const { storageKey } = await addDocument(server, ann, pet);
  await device.sync();
  await expect(device.engine.files.address(randomUUID())).rejects.toThrow("This file doesn't exist");
  media.answer = () => ({ status: 200, body: Buffer.from('<html>Welcome</html>') });
  await expect(device.engine.files.address(storageKey)).rejects.toThrow("can't be reached");
  expect(device.files.size).toBe(0);
});

test('copies go with their record, and all of them on revocation', async () => {
  const { server, ann, ben, household, pet, b } = await setUp();
  const [first, second] = [await addDocument(server, ann, pet), await addDocument(server, ann, pet)];
  await b.sync();
  await b.engine.files.cachePet(pet.id);
  await ann.delete(`/documents/${first.id}`);
  await b.sync();
  await soon(() =>
    expect([first, second].map(({ storageKey }) => b.engine.files.has(storageKey))).toEqual([false, true]),
  );

  await ann.delete(`/households/${household.id}/members/${ben.id}`);
  await b.sync();
  await soon(() => expect(b.files.size).toBe(0));
});

test('when someone else signs in, only unsent files stay, and they go out for their author alone', async () => {
  const { server, ann, ben, pet, device, attach, allSent } = await setUp();
  await addDocument(server, ann, pet);
  await device.sync();
  await device.engine.files.cachePet(pet.id);
  device.isOffline = true;
  const { id, key } = await attach();
  await server.services.db.deleteFrom('sessions').where('userId', '=', ann.id).execute();
  device.isOffline = false;
  await device.signIn(ben);
  await soon(() => expect([...device.files.keys()]).toEqual([expect.stringContaining(key)]));
  await expect(device.engine.files.address(key)).rejects.toThrow("doesn't exist");
  await device.signIn();
  await allSent();
  expect(await ben.get(`/documents/${id}`)).toMatchObject({ createdBy: ann.id });
});

test('a download that ends after signing out leaves nothing', async () => {
  const { server, ann, pet, device, media } = await setUp();
  const { storageKey } = await addDocument(server, ann, pet);
  await device.sync();
  media.answer = () => device.engine.signOut().then(() => ({ status: 200, body: pdfFile() }));
  await device.engine.files.address(storageKey);
  expect(device.files.size).toBe(0);
});

test('a start with unreadable storage drops no file', async () => {
  const { device, attach, allSent, statusOf } = await setUp();
  device.isOffline = true;
  const { id } = await attach();
  Object.assign(device, { isUnreadable: true, isOffline: false });
  await device.restart();
  device.isUnreadable = false;
  await allSent();
  expect(await statusOf(`/documents/${id}`)).toBe(200);
});

test('deleting the account leaves no file on the device, unsent ones included, or on the server', async () => {
  const { server, ann, ben, pet, device, attach, holdFiles } = await setUp();
  const before = filesOnDisk(server).length;
  const { storageKey } = await addDocument(server, ann, pet);
  await device.sync();
  await device.engine.files.cachePet(pet.id);
  holdFiles();
  await attach();
  await device.engine.deleteAccount();
  await soon(() => expect(device.files.size).toBe(0));
  expect([(await download(server, ben, storageKey)).status, filesOnDisk(server).length]).toEqual([404, before]);
});
