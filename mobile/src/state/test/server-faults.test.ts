// Real devices against real server processes that run out of disk, lose their database, stop, or are restored.
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { busyHousehold } from '../../../../server/test/busy-household';
import { newDeployment, scratchFolder } from '../../../../server/test/deployment';
import { DATABASES, administer, setUpHousehold } from '../../../../server/test/harness';
import { filesOnDisk, pdfFile, upload } from '../../../../server/test/sample-files';
import { openDeployedDevice } from './deployed-device';

const SLOW = { timeout: 90_000 };
const PATIENTLY = { timeout: 20_000, interval: 100 };
const MEGABYTE = 1024 * 1024;

const firstDose = (device) => device.today().scheduled[0].dose;

async function giveDoseThatWaits(device, code) {
  await device.engine.doses.take(firstDose(device));
  await device.sync();
  expect(device.answers.at(-1)).toMatchObject({
    status: 503,
    body: { code, message: expect.stringMatching(/try again/i) },
  });
  expect(device.state()).toMatchObject({ queue: [{ command: { name: 'takeDose' } }], refused: [], needsSignIn: false });
}

async function expectDelivered(device, { dosesOn }) {
  await expect.poll(() => device.sync().then(() => device.state().queue), PATIENTLY).toEqual([]);
  const { date, actions } = firstDose(device);
  expect(actions).toHaveLength(1);
  expect(await dosesOn(date)).toMatchObject([{ status: 'taken', actions }]);
}

test('on a full disk SQLite says so and stays whole, and the queue delivers afterwards', SLOW, async () => {
  const deployment = await newDeployment('SQLite');
  const cramped = await deployment.start({ mostFileBytes: 2 * MEGABYTE });
  const [home, neighbours] = [await setUpHousehold(deployment), await busyHousehold(deployment)];
  const device = await openDeployedDevice(deployment, home.ann);

  await expect(async () => {
    for (let count = 0; count < 2000; count++) await neighbours.giveDose();
  }).rejects.toThrow(/503 .*storage_full/);
  // Smaller writes use up what room is left.
  while ((await home.ann.request('PATCH', `/pets/${home.pet.id}`, { name: 'Small' })).status === 200);
  await giveDoseThatWaits(device, 'storage_full');
  expect(await home.stock()).toBe(10);

  await cramped.end();
  await deployment.start();
  await neighbours.checkNothingLost();
  await neighbours.checkNothingHalfWritten();
  await neighbours.retryUnanswered();
  await expectDelivered(device, home);
});

describe.each(DATABASES)('on %s', SLOW, (database) => {
  test('an upload that does not fit on the disk is told so, and leaves nothing behind', async () => {
    const deployment = await newDeployment(database);
    await deployment.start({ mostFileBytes: 3 * MEGABYTE });
    const { ann, household } = await setUpHousehold(deployment);
    const reply = await upload(deployment, ann, household.id, pdfFile({ bytes: 4 * MEGABYTE }));
    expect(reply.body.code).toBe('storage_full');
    expect([filesOnDisk(deployment), await deployment.query('select * from media')]).toEqual([[], []]);
    expect((await upload(deployment, ann, household.id)).status).toBe(200);
  });

  test('SIGTERM answers a held request and ends the process cleanly', async () => {
    const deployment = await newDeployment(database);
    const server = await deployment.start();
    const { ann } = await setUpHousehold(deployment);
    const { cursor } = await ann.get('/sync');
    const held = ann.get(`/sync?since=${cursor}&wait=25`);
    await pause(500);
    expect(await Promise.race([server.end('SIGTERM'), pause(15_000, 'running', { ref: false })])).toEqual([0, null]);
    expect(await held).toMatchObject({ cursor });
  });

  test('after a restore devices sync afresh, and deliver the writes that they had not sent', async () => {
    const deployment = await newDeployment(database);
    const server = await deployment.start();
    const home = await setUpHousehold(deployment);
    const { ann, ben, household, pet } = home;
    const [a, b] = [await openDeployedDevice(deployment, ann), await openDeployedDevice(deployment, ben)];
    const folder = path.join(scratchFolder(), 'backup');
    await deployment.run(['backup', folder]);

    const lost = await ann.post('/pets', { householdId: household.id, name: 'Lost', species: 'cat' });
    await Promise.all([a.sync(), b.sync()]);
    const newer = await openDeployedDevice(deployment, ben);
    await server.end();
    await a.engine.doses.take(firstDose(a));
    await a.engine.submit({ name: 'editPet', id: lost.id, body: { name: 'Found' } });
    const weight = { id: newer.engine.newId(), petId: pet.id, grams: 9000, measuredAt: new Date().toISOString() };
    await newer.engine.submit({ name: 'createWeight', id: weight.id, body: weight });

    expect((await deployment.run(['restore', folder, '--replace'])).code).toBe(0);
    await deployment.start();
    // The counter passes the devices' old place, so only the epoch can tell them that their copy is void.
    for (const name of ['One', 'Two', 'Three']) await ann.patch(`/pets/${pet.id}`, { name });
    await expectDelivered(a, home);
    expect(a.state().refused).toMatchObject([{ command: { name: 'editPet' } }]);

    // This device's session began after the backup.
    await newer.sync();
    expect(newer.state()).toMatchObject({ needsSignIn: true, queue: [{ command: { name: 'createWeight' } }] });
    await newer.signIn();

    const fresh = await openDeployedDevice(deployment, ann);
    expect(Object.keys(fresh.state().records.pets)).toEqual([pet.id]);
    expect(fresh.state().records.weights[weight.id]).toMatchObject(weight);
    for (const device of [a, b, newer]) {
      await device.sync();
      expect(device.state().records).toEqual(fresh.state().records);
    }
  });
});

describe.runIf(DATABASES.includes('PostgreSQL'))('PostgreSQL', SLOW, () => {
  test('going away gives a clear error, and on its return the queue and live updates resume', async () => {
    const deployment = await newDeployment('PostgreSQL');
    await deployment.start();
    const [home, neighbours] = [await setUpHousehold(deployment), await busyHousehold(deployment)];
    const a = await openDeployedDevice(deployment, home.ann);
    const b = await openDeployedDevice(deployment, home.ben, { live: true });
    const writing = await neighbours.startWriting();

    // What a restart looks like from outside: every connection ends, and new ones are refused.
    const name = new URL(deployment.settings.databaseUrl).pathname.slice(1);
    await administer(`alter database ${name} allow_connections false`);
    await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    await giveDoseThatWaits(a, 'database_unavailable');
    expect((await home.ann.request('GET', '/health')).status).toBe(503);
    const failures = (await writing.stop()).flatMap(({ reason }) => reason?.message ?? []);
    expect(failures.filter((message) => !/503 .*database_unavailable/.test(message))).toEqual([]);

    await administer(`alter database ${name} allow_connections true`);
    await expectDelivered(a, home);
    await expect.poll(() => firstDose(b).status, PATIENTLY).toBe('taken');
    await home.ann.patch(`/pets/${home.pet.id}`, { name: 'Heard' });
    await expect.poll(() => b.state().records.pets[home.pet.id].name, PATIENTLY).toBe('Heard');
    await neighbours.retryUnanswered();
    await neighbours.checkNothingLost();
    await neighbours.checkNothingHalfWritten();
  });

  test('reporting a full disk in the middle of a write stores none of it, and the queue delivers afterwards', async () => {
    const deployment = await newDeployment('PostgreSQL');
    await deployment.start();
    const home = await setUpHousehold(deployment);
    const device = await openDeployedDevice(deployment, home.ann);
    // The tests share PostgreSQL's disk, so a trigger raises the error that a full one does.
    await deployment.query(
      "create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end'",
    );
    await deployment.query('create trigger no_room before insert on dose_actions execute function no_room()');
    await giveDoseThatWaits(device, 'storage_full');
    expect([await home.stock(), await deployment.query('select * from doses')]).toEqual([10, []]);
    await deployment.query('drop function no_room cascade');
    await expectDelivered(device, home);
  });
});
