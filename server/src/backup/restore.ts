// Loads a backup into either engine, in one transaction: a restore that fails leaves the database as it was.
import { hash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { CamelCasePlugin, Migrator, sql } from 'kysely';
import { createCipher } from '../database/cipher';
import { findKey, keyFile } from '../database/key';
import { MIGRATIONS } from '../database/migrations';
import { mediaFile, mediaFolder, syncFolder } from '../media/disk';
import { SetupError, type StorageSettings } from '../settings';
import { run, withConnection, type AnyTables, type Row } from './connection';
import {
  damaged,
  mediaIn,
  mediaListIn,
  readList,
  readManifest,
  savedFileSchema,
  tableIn,
  type Manifest,
} from './format';

/** With the widest table, this stays under SQLite's 32,766 values in one statement. */
const ROWS_PER_INSERT = 500;

function checkKey(settings: StorageSettings, { keyId }: Manifest): void {
  const key = findKey(settings);
  if (key && createCipher(key).keyId === keyId) return;
  const problem = key ? 'The backup was made with another encryption key.' : 'A backup holds no encryption key.';
  throw new SetupError(`${problem} Put its key in ENCRYPTION_KEY, or in ${keyFile(settings)}.`);
}

/** Makes the tables as they were at the backup. The server's next start brings them up to date. */
async function makeTables(db: AnyTables, { migration }: Manifest): Promise<void> {
  const { error } = await new Migrator({
    db: db.withPlugin(new CamelCasePlugin()),
    provider: { getMigrations: async () => MIGRATIONS },
    disableTransactions: true,
  }).migrateTo(migration);
  if (error) throw error;
}

async function fillTable(db: AnyTables, table: string, rows: AsyncIterable<Row>): Promise<void> {
  await db.deleteFrom(table).execute();
  const batch: Row[] = [];
  const insert = (): Promise<unknown> => db.insertInto(table).values(batch.splice(0)).execute();
  for await (const row of rows) if (batch.push(row) === ROWS_PER_INSERT) await insert();
  if (batch.length > 0) await insert();
}

/** Only what the server made: a volume's own entries, such as lost+found, are left alone. */
function filesIn(dataDir: string): string[] {
  const names = existsSync(mediaFolder(dataDir)) ? readdirSync(mediaFolder(dataDir)) : [];
  return names.filter((name) => /^[\da-f-]{36}(\.part)?$/.test(name));
}

/** A name always means the same bytes, so adding the backup's files does no harm to the data that is there. */
async function addMedia(folder: string, { media }: Manifest, dataDir: string): Promise<Set<string>> {
  const names = new Set<string>();
  mkdirSync(mediaFolder(dataDir), { recursive: true, mode: 0o700 });
  for await (const line of readList(mediaListIn(folder), media)) {
    const { name, sha256 } = savedFileSchema.parse(line);
    const source = mediaIn(folder, name);
    const bytes = existsSync(source) && readFileSync(source);
    if (!bytes || hash('sha256', bytes) !== sha256) throw damaged(source);
    const file = mediaFile(dataDir, name);
    writeFileSync(`${file}.part`, bytes, { mode: 0o600, flush: true });
    renameSync(`${file}.part`, file);
    names.add(name);
  }
  await Promise.all([mediaFolder(dataDir), dataDir].map(syncFolder));
  return names;
}

export async function restore(settings: StorageSettings, folder: string, { replace = false } = {}): Promise<Manifest> {
  const manifest = readManifest(folder);
  if (!Object.hasOwn(MIGRATIONS, manifest.migration)) {
    throw new SetupError('The backup comes from a later version. Restore it with that version or a newer one.');
  }
  checkKey(settings, manifest);
  const { dataDir } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  await withConnection(settings, async (connection) => {
    const { db } = connection;
    await connection.beginAlone();
    const existing = await connection.tables();
    const oldFiles = filesIn(dataDir);
    if (existing.length + oldFiles.length > 0 && !replace) {
      throw new SetupError('The database or the media folder is not empty. Add --replace to overwrite all of both.');
    }
    await connection.dropTables(existing);
    await makeTables(db, manifest);
    await connection.checkingReferencesAfter(async () => {
      for (const [table, checksum] of Object.entries(manifest.tables)) {
        await fillTable(db, table, readList(tableIn(folder, table), checksum));
      }
    });
    const restoredFiles = await addMedia(folder, manifest, dataDir);
    // Devices may have seen changes that the backup lacks. A new epoch makes each sync afresh.
    await sql`update meta set value = ${randomUUID()} where key = 'epoch'`.execute(db);
    await run(db, 'commit');
    for (const name of oldFiles) if (!restoredFiles.has(name)) rmSync(mediaFile(dataDir, name), { force: true });
  });
  return manifest;
}
