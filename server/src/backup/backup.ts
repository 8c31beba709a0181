// Copies one instant of the database, and the files that it names, while the server runs. The key stays out.
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE } from 'kysely';
import { mediaFile, syncFolder } from '../media/disk';
import { SetupError, type StorageSettings } from '../settings';
import { requireDatabase, run, withConnection, type Connection } from './connection';
import {
  manifestIn,
  mediaIn,
  mediaListIn,
  tableIn,
  tablesIn,
  writeList,
  type Manifest,
  type SavedFile,
} from './format';

export interface BackupResult {
  households: number;
  files: number;
  /** The files that the database names and the media folder has lost. */
  lostFiles: string[];
}

const unlessMissing = (error: NodeJS.ErrnoException): undefined => {
  if (error.code !== 'ENOENT') throw error;
};

/** Files that an earlier try copied are moved over, so that another try is quick. */
async function copyMedia(
  connection: Connection,
  dataDir: string,
  draft: string,
): Promise<{ checksum: string; files: number; missing: string[] }> {
  const earlier = path.join(draft, 'earlier');
  renameSync(mediaIn(draft), earlier);
  mkdirSync(mediaIn(draft));
  const missing: string[] = [];
  let files = 0;

  async function* copies(): AsyncGenerator<SavedFile> {
    if (!(await connection.tables()).includes('media')) return;
    for await (const row of connection.rowsOf('media')) {
      // A row with no key is a file on its way in or out.
      if (row.key === null) continue;
      const name = String(row.file);
      const copied = path.join(earlier, name);
      const isCopied = existsSync(copied);
      const bytes = await readFile(isCopied ? copied : mediaFile(dataDir, name)).catch(unlessMissing);
      if (!bytes) {
        missing.push(name);
        continue;
      }
      if (isCopied) renameSync(copied, mediaIn(draft, name));
      else await writeFile(mediaIn(draft, name), bytes, { flush: true });
      files++;
      yield { name, sha256: hash('sha256', bytes) };
    }
  }
  const checksum = await writeList(mediaListIn(draft), copies());
  rmSync(earlier, { recursive: true });
  return { checksum, files, missing };
}

async function copyTables(connection: Connection, draft: string): Promise<Manifest['tables']> {
  const checksums: Manifest['tables'] = {};
  for (const table of await connection.tables()) {
    if (table === DEFAULT_MIGRATION_TABLE || table === DEFAULT_MIGRATION_LOCK_TABLE) continue;
    checksums[table] = await writeList(tableIn(draft, table), connection.rowsOf(table));
  }
  return checksums;
}

async function fillDraft(connection: Connection, dataDir: string, draft: string): Promise<BackupResult> {
  const { db } = connection;
  if (!(await connection.tables()).includes('meta')) throw new SetupError('The database is empty.');
  for (const folder of [mediaIn(draft), tablesIn(draft)]) mkdirSync(folder);

  // The server may delete a file between the snapshot and its copy. A later snapshot no longer names that file.
  for (let missedBefore = new Set<string>(); ; await run(db, 'rollback')) {
    await connection.beginReading();
    const madeAt = new Date().toISOString();
    const [state] = await run<{ keyId: string; migration: string; households: number | string }>(
      db,
      `select (select value from meta where key = 'keyId') as "keyId", (select count(*) from households) as households,
       (select max(name) from ${DEFAULT_MIGRATION_TABLE}) as migration`,
    );
    const { households, ...identity } = state!;
    const { checksum, files, missing } = await copyMedia(connection, dataDir, draft);
    if (missing.some((name) => !missedBefore.has(name))) {
      missedBefore = new Set(missing);
      continue;
    }

    const tables = await copyTables(connection, draft);
    const manifest: Manifest = { format: 1, madeAt, ...identity, tables, media: checksum };
    for (const folder of [mediaIn(draft), tablesIn(draft)]) await syncFolder(folder);
    writeFileSync(manifestIn(draft), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
    await syncFolder(draft);
    return { households: Number(households), files, lostFiles: missing };
  }
}

/** The folder gets its name only when the backup is whole. */
export async function backUp(settings: StorageSettings, folder: string): Promise<BackupResult> {
  const target = path.resolve(folder);
  if (existsSync(target)) throw new SetupError(`${target} exists already. Name a new folder for each backup.`);
  requireDatabase(settings);
  mkdirSync(path.dirname(target), { recursive: true });
  const draft = mkdtempSync(`${target}.unfinished-`);
  try {
    const result = await withConnection(settings, (connection) => fillDraft(connection, settings.dataDir, draft));
    renameSync(draft, target);
    await syncFolder(path.dirname(target));
    return result;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
