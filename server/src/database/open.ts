// Opens SQLite or PostgreSQL, and brings it up to date.
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Services } from '../services';
import { SetupError, type Settings } from '../settings';
import { loadCipher } from './key';
import { settleMeta } from './meta';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';
import { wakeupsInProcess, wakeupsThroughPostgres } from './wakeups';

/** SQLite can roll back schema changes, though Kysely's adapter says otherwise. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteDialect(dataDir: string): Dialect {
  const database = new Sqlite(path.join(dataDir, 'pet-care.sqlite'));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), { createAdapter: () => new AtomicSqliteAdapter() });
}

function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A connection that breaks fails its query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new SetupError(`The database could not be opened and brought up to date: ${String(error)}`);
}

export async function openDatabase(
  settings: Settings,
): Promise<Omit<Services, 'now' | 'settings'> & { close(): Promise<void> }> {
  const { dataDir, databaseUrl } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
    const cipher = await loadCipher(db, settings);
    const epoch = await settleMeta(db, 'epoch', randomUUID());
    const wakeups = databaseUrl ? await wakeupsThroughPostgres(databaseUrl) : wakeupsInProcess();
    const close = async (): Promise<void> => {
      await wakeups.close();
      await db.destroy();
    };
    return { db, cipher, epoch, wakeups, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
