// What earlier versions stored must open whole. If this fails, mend the code: the samples stand for people's data.
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readManifest } from '../../../../server/src/backup/format';
import { restore } from '../../../../server/src/backup/restore';
import { MIGRATIONS } from '../../../../server/src/database/migrations';
import { startServer } from '../../../../server/src/server';
import { readSettings } from '../../../../server/src/settings';
import { CLIENT_ID, DATABASES, clientFor, newPostgresDatabase, startGoogle } from '../../../../server/test/harness';
import { download } from '../../../../server/test/sample-files';
import { openDevice } from './test-device';

const SAMPLES = fileURLToPath(new URL('../../../../server/test/samples', import.meta.url));

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
const idsIn = (records, tables) => tables.map((table) => Object.keys(records[table]).sort());

/** The sample's server, upgraded in place to this version. */
async function upgradedServer(name, database, { key, now }) {
  const { google, idToken } = await startGoogle();
  const postgres = database === 'PostgreSQL' ? await newPostgresDatabase() : undefined;
  const environment = {
    PORT: '0',
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'pet-care-')),
    DATABASE_URL: postgres?.url,
    ENCRYPTION_KEY: key,
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    OIDC_ISSUER: google.issuer.url,
  };
  const settings = readSettings(environment, false);
  const backup = path.join(SAMPLES, name, 'backup');
  await restore(settings, backup);
  const server = await startServer(settings, { now: () => now });
  onTestFinished(async () => {
    await Promise.all([server.close(), google.stop()]);
    await postgres?.drop();
    rmSync(settings.dataDir, { recursive: true });
  });

  // An upgrade keeps the epoch, so the device goes on from its old cursor. Google's stand-in has a new port.
  const meta = readFileSync(path.join(backup, 'tables/meta.jsonl'), 'utf8').trim().split('\n');
  const { value } = meta.map((line) => JSON.parse(line)).find((row) => row.key === 'epoch');
  await server.services.db.updateTable('meta').set({ value }).where('key', '=', 'epoch').execute();
  await server.services.db.updateTable('users').set({ issuer: google.issuer.url }).execute();
  return { url: server.url, idToken, now: () => now };
}

test('the latest migration has a sample, which `npm run save-samples` makes', () => {
  const covered = readdirSync(SAMPLES).map((name) => readManifest(path.join(SAMPLES, name, 'backup')).migration);
  expect(covered).toContain(Object.keys(MIGRATIONS).at(-1));
});

describe.each(readdirSync(SAMPLES))('the sample %s', (name) => {
  const sample = JSON.parse(readFileSync(path.join(SAMPLES, name, 'sample.json'), 'utf8'));
  const { person, expected } = sample;

  test.each(DATABASES)('opens whole on %s and on the device, whose unsent writes then arrive', async (database) => {
    const server = await upgradedServer(name, database, sample);
    const page = await clientFor(server.url, person.token).get('/sync');
    for (const [table, rows] of Object.entries(expected.onServer)) {
      expect(byId(page[table]), table).toMatchObject(byId(rows));
    }
    for (const [key, bytes] of Object.entries(expected.files)) {
      expect((await download(server, person, key)).bytes.toString('base64')).toBe(bytes);
    }

    const device = await openDevice(server, person);
    onTestFinished(device.kill);
    device.kill();
    Object.assign(device, {
      isOffline: true,
      saved: new Map(Object.entries(sample.device.saved)),
      files: new Map(Object.entries(sample.device.files).map(([file, text]) => [file, Buffer.from(text, 'base64')])),
      alarms: new Map(),
    });
    await device.restart();
    expect(expected.onDevice.queue.length).toBeGreaterThan(2);
    expect(device.state()).toMatchObject({ ...expected.onDevice, cursor: expect.any(String) });
    expect(device.alarms.size).toBeGreaterThan(0);

    device.isOffline = false;
    await expect.poll(() => device.sync().then(() => device.state().queue), { timeout: 10_000 }).toEqual([]);
    expect(device.state().refused).toEqual([]);
    const fresh = await openDevice(server, person);
    onTestFinished(fresh.kill);
    const { records } = fresh.state();
    const tables = Object.keys(expected.onDevice.records);
    expect(device.state().records).toEqual(records);
    expect(idsIn(records, tables)).toEqual(idsIn(expected.onDevice.records, tables));
    expect(records).toMatchObject({ pets: expected.onDevice.records.pets });
    expect(fresh.stock()).toBe(Object.values(expected.onDevice.records.medications)[0].stockDoses);

    // What it saved over the old format opens too.
    device.isOffline = true;
    await device.restart();
    expect(device.state().records).toEqual(records);
  });
});
