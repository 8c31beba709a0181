// Opens SQLite or PostgreSQL, and brings it up to date.
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Services } from '../services';
import { SetupError, type StorageSettings } from '../settings';
import type { Cipher, Sealed } from './cipher';
import { SnakeCaseQueries } from './columns';
import { loadCipher } from './key';
import { settleMeta } from './meta';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Tables } from './tables';
import { wakeupsInProcess, wakeupsThroughPostgres } from './wakeups';

const NAMES_KEPT = 10_000;
const LONGEST_SEALED_NAME = 160;

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'pet-care.sqlite');

/** The names in a household are opened by a write, and again by each member's sync that follows it. */
function keepingNames(cipher: Cipher): Cipher {
  const names = new LRUCache<Sealed, string>({ max: NAMES_KEPT, memoMethod: (sealed) => cipher.open(sealed) });
  const open = (sealed: Sealed | null): string | null =>
    sealed && sealed.length <= LONGEST_SEALED_NAME ? names.memo(sealed) : cipher.open(sealed);
  return { ...cipher, open } as Cipher;
}

async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new SetupError(`The database could not be opened and brought up to date: ${String(error)}`);
}

export async function openDatabase(
  settings: StorageSettings,
): Promise<Omit<Services, 'now' | 'settings'> & { close(): Promise<void> }> {
  const { dataDir, databaseUrl } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const { dialect, transactOn } = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(dataDir));
  const db = new Kysely<Tables>({ dialect, plugins: [new SnakeCaseQueries()] });
  try {
    await migrate(db);
    const cipher = keepingNames(await loadCipher(db, settings));
    await settleMeta(db, 'epoch', randomUUID());
    const wakeups = databaseUrl ? await wakeupsThroughPostgres(db, databaseUrl) : wakeupsInProcess();
    const close = async (): Promise<void> => {
      await wakeups.close();
      await db.destroy();
    };
    return { db, cipher, transact: transactOn(db), wakeups, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
