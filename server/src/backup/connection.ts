// One plain connection to the database as it stands, with what a backup or a restore must do differently on each engine.
import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, sql } from 'kysely';
import pg from 'pg';
import { sqliteFile } from '../database/open';
import { SetupError, type StorageSettings } from '../settings';

const ROWS_PER_FETCH = 5000;

export type Row = Record<string, string | number | null>;
export type AnyTables = Kysely<Record<string, Row>>;

export interface Connection {
  db: AnyTables;
  /** Begins a transaction that sees one instant and holds up no writer. */
  beginReading(): Promise<void>;
  /** Begins a transaction, unless a server is using the database. */
  beginAlone(): Promise<void>;
  tables(): Promise<string[]>;
  rowsOf(table: string): AsyncIterable<Row>;
  dropTables(tables: string[]): Promise<void>;
  /** Lets `fill` take the tables in any order, and checks their references afterwards. */
  checkingReferencesAfter(fill: () => Promise<void>): Promise<void>;
}

const inUse = (): SetupError => new SetupError('The database is in use. Stop every server, then restore.');

export const run = async <Result = Row>(db: AnyTables, statement: string): Promise<Result[]> =>
  (await sql.raw<Result>(statement).execute(db)).rows;

const namesFrom = async (db: AnyTables, query: string): Promise<string[]> =>
  (await run<{ name: string }>(db, `${query} order by name`)).map(({ name }) => name);

const onSqlite = (db: AnyTables): Connection => ({
  db,
  beginReading: async () => void (await run(db, 'begin')),
  async beginAlone() {
    // A running server keeps a shared lock on the file, even while it is idle.
    const steps = ['busy_timeout = 0', 'locking_mode = exclusive', 'synchronous = full', 'foreign_keys = off'];
    try {
      for (const step of steps) await run(db, `pragma ${step}`);
      await run(db, 'begin exclusive');
    } catch (error) {
      throw (error as { code?: string }).code === 'SQLITE_BUSY' ? inUse() : error;
    }
  },
  tables: () => namesFrom(db, "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'"),
  rowsOf: (table) => db.selectFrom(table).selectAll().stream(),
  async dropTables(tables) {
    for (const table of tables) await db.schema.dropTable(table).execute();
  },
  async checkingReferencesAfter(fill) {
    await fill();
    const [broken] = await run(db, 'select "table" from pragma_foreign_key_check limit 1');
    if (broken) throw new Error(`A row of ${broken.table} refers to one that is missing.`);
  },
});

const onPostgres = (db: AnyTables): Connection => ({
  db,
  beginReading: async () => void (await run(db, 'begin isolation level repeatable read, read only')),
  async beginAlone() {
    const others = await run(
      db,
      `select from pg_stat_activity where datname = current_database() and usename = current_user
       and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    if (others.length > 0) throw inUse();
    await run(db, 'begin');
  },
  tables: () => namesFrom(db, 'select tablename as name from pg_tables where schemaname = current_schema()'),
  async *rowsOf(table) {
    await sql`declare each_row cursor for select * from ${sql.id(table)}`.execute(db);
    for (let rows; (rows = await run(db, `fetch ${ROWS_PER_FETCH} from each_row`)).length > 0;) yield* rows;
    await run(db, 'close each_row');
  },
  async dropTables(tables) {
    for (const table of tables) await db.schema.dropTable(table).cascade().execute();
  },
  async checkingReferencesAfter(fill) {
    const references = await run<{ drop: string; add: string }>(
      db,
      `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
       from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
    );
    for (const { drop } of references) await run(db, drop);
    await fill();
    for (const { add } of references) await run(db, add);
  },
});

/** Opening SQLite makes a database where there is none, which would hide a wrong setting. */
export function requireDatabase(settings: StorageSettings): void {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw new SetupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server, or add --demo.`,
    );
  }
}

/** A transaction that `use` leaves open is rolled back. */
export async function withConnection<Result>(
  { dataDir, databaseUrl }: StorageSettings,
  use: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const pool = (): pg.Pool =>
    new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
      // A connection that breaks fails its query. Unheard, the event would end the process.
      .on('connect', (client) => client.on('error', () => undefined));
  const dialect = databaseUrl
    ? new PostgresDialect({ pool: pool() })
    : new SqliteDialect({ database: new Sqlite(sqliteFile(dataDir)) });
  const db: AnyTables = new Kysely({ dialect });
  try {
    return await db.connection().execute((one) => use((databaseUrl ? onPostgres : onSqlite)(one)));
  } finally {
    await db.destroy();
  }
}
