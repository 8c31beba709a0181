import { execFileSync } from 'node:child_process';
import { appendFileSync, existsSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { withConnection } from '../src/backup/connection';
import { busyHousehold } from './busy-household';
import { KEY, everythingOf, newDeployment, scratchFolder } from './deployment';
import { DATABASES, setUpHousehold } from './harness';
import { addDocument, download, filesOnDisk, pdfFile } from './sample-files';

const refusal = (message) => ({ code: 1, stdout: '', stderr: expect.stringContaining(message) });
const success = (message) => ({ code: 0, stdout: expect.stringContaining(message), stderr: '' });

/** Every row of every table, in a form that is the same on both engines. */
const rowsIn = ({ settings }) =>
  withConnection(settings, async (connection) => {
    await connection.beginReading();
    const rows = [];
    for (const table of (await connection.tables()).filter((name) => !name.startsWith('kysely'))) {
      for await (const row of connection.rowsOf(table)) rows.push(`${table}: ${Object.values(row).map(String)}`);
    }
    return rows.filter((row) => !row.startsWith('meta: epoch')).sort();
  });

async function homeWithDocument(database) {
  const live = await newDeployment(database);
  const server = await live.start();
  const home = await setUpHousehold(live, { title: 'Secret title' });
  const document = await addDocument(live, home.ann, home.pet);
  return { ...home, live, server, document, folder: path.join(scratchFolder(), 'backup') };
}

describe.each(DATABASES)('on %s', (database) => {
  test('a backup made among writes and uploads is one whole instant, and loads on every engine', async () => {
    const live = await newDeployment(database);
    await live.start();
    const home = await busyHousehold(live, { fileBytes: 20_000 });
    const folder = path.join(scratchFolder(), 'backup');
    const writing = await home.startWriting();
    const before = structuredClone(home.acknowledged);
    expect(await live.run(['backup', folder])).toEqual(success('Backed up 1 household'));
    expect((await writing.stop()).filter(({ reason }) => reason)).toEqual([]);
    expect(home.acknowledged.doseEvents.length).toBeGreaterThan(before.doseEvents.length);

    for (const engine of DATABASES) {
      const restored = await newDeployment(engine);
      expect(await restored.run(['restore', folder])).toEqual(success('Restored'));
      await restored.start();
      await home.checkNothingLost(restored, before);
      await home.checkNothingHalfWritten(restored);
    }
  }, 90_000);

  test('a restore brings back every row and file, and overwrites only when it is asked and alone', async () => {
    const { live, server, ann, pet, document, folder } = await homeWithDocument(database);
    await live.run(['backup', folder]);
    const [rows, files, records] = [await rowsIn(live), filesOnDisk(live), await everythingOf(ann)];
    await addDocument(live, ann, pet);
    await ann.delete(`/documents/${document.id}`);

    expect(await live.run(['restore', folder, '--replace'])).toEqual(refusal('Stop every server'));
    await server.end();
    const later = await rowsIn(live);
    expect(await live.run(['restore', folder])).toEqual(refusal('Add --replace'));
    const otherKey = { ENCRYPTION_KEY: 'x'.repeat(32) };
    expect(await live.run(['restore', folder, '--replace'], otherKey)).toEqual(refusal('another encryption key'));
    expect(await rowsIn(live)).toEqual(later);

    expect(await live.run(['restore', folder, '--replace'])).toEqual(success('Restored'));
    expect([await rowsIn(live), filesOnDisk(live)]).toEqual([rows, files]);
    await live.start();
    expect(await everythingOf(ann)).toEqual(records);
    expect((await download(live, ann, document.storageKey)).bytes).toEqual(pdfFile());
    // The references between tables hold again: a pet takes its tasks with it.
    await ann.delete(`/pets/${pet.id}`);
    expect(await live.query('select id from tasks')).toEqual([]);
  }, 90_000);

  test('a damaged backup is refused, and the data that was there stays', async () => {
    const { live, server, ann, pet, folder } = await homeWithDocument(database);
    await live.run(['backup', folder]);
    await ann.patch(`/pets/${pet.id}`, { name: 'Renamed' });
    await server.end();
    const rows = await rowsIn(live);

    appendFileSync(path.join(folder, 'media', readdirSync(path.join(folder, 'media'))[0]), 'x');
    expect(await live.run(['restore', folder, '--replace'])).toEqual(refusal(path.join(folder, 'media')));
    writeFileSync(path.join(folder, 'tables/users.jsonl'), '');
    expect(await live.run(['restore', folder, '--replace'])).toEqual(refusal('users.jsonl is missing or has changed'));
    expect(await rowsIn(live)).toEqual(rows);
  }, 90_000);

  test('an unfinished backup never looks whole, and a file deleted meanwhile leaves no gap in it', async () => {
    const { live, ann, pet, folder } = await homeWithDocument(database);
    const [firstFile] = filesOnDisk(live);
    const bytes = readFileSync(firstFile);
    const second = await addDocument(live, ann, pet);
    // A pipe in the first file's place holds the backup there, with its snapshot taken.
    rmSync(firstFile);
    execFileSync('mkfifo', [firstFile]);
    const backup = live.run(['backup', folder]);
    const pipe = await open(firstFile, 'w');

    expect(existsSync(folder)).toBe(false);
    const draft = path.join(folder, '..', readdirSync(path.dirname(folder))[0]);
    expect(await live.run(['restore', draft])).toEqual(refusal('not a finished backup'));
    await ann.delete(`/documents/${second.id}`);
    await pipe.writeFile(bytes).then(() => pipe.close());

    expect(await backup).toEqual(success('and 1 file'));
    expect(readdirSync(path.dirname(folder))).toEqual(['backup']);
    expect(readFileSync(path.join(folder, 'tables/documents.jsonl'), 'utf8')).not.toContain(second.id);
  }, 90_000);
});

test('a backup holds neither the key nor any free text, and is never overwritten', async () => {
  const { live, folder } = await homeWithDocument('SQLite');
  writeFileSync(path.join(live.settings.dataDir, 'encryption.key'), KEY);
  expect(await live.run(['backup', folder], { ENCRYPTION_KEY: '', GOOGLE_CLIENT_IDS: '' })).toEqual(success('1 file'));
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const text = files.map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'latin1')).join('');
  expect(text).toContain('"nag_minutes":10');
  expect([KEY, 'Secret title', 'Blood panel'].filter((secret) => text.includes(secret))).toEqual([]);

  expect(await live.run(['backup', folder])).toEqual(refusal('exists already'));
  const elsewhere = { DATA_DIR: scratchFolder(), ENCRYPTION_KEY: '' };
  expect(await live.run(['restore', folder], elsewhere)).toEqual(refusal('A backup holds no encryption key'));
  expect(await live.run(['backup', `${folder}-2`], elsewhere)).toEqual(refusal('There is no database in'));
}, 90_000);

test('a file that the media folder has lost fails the command, and the rest is still saved', async () => {
  const { live, folder } = await homeWithDocument('SQLite');
  rmSync(filesOnDisk(live)[0]);
  expect(await live.run(['backup', folder])).toMatchObject({ code: 1, stderr: expect.stringContaining('lost 1 file') });
  expect(await live.run(['restore', folder], { DATA_DIR: scratchFolder() })).toEqual(success('Restored'));
}, 90_000);
