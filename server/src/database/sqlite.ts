// SQLite: one connection, statements kept for reuse, and one flush to disk for the writes that arrive together.
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type Kysely, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Transact } from '../services';
import { fieldNames, namedRows } from './columns';
import type { Tables } from './tables';

const STATEMENTS_KEPT = 500;
/** Longer ones list their rows or ids, and don't come again. */
const LONGEST_KEPT_SQL = 4000;
/** Readers wait for the whole group. */
const MOST_WRITES_TOGETHER = 100;

/** SQLite can roll back schema changes, though Kysely's adapter says otherwise. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function statementOf(database: Sqlite.Database, sql: string): SqliteStatement {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) return statement;
  const names = fieldNames(statement.raw().columns());
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => namedRows(names, statement.all(parameters)),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield* namedRows(names, [values]);
    },
  };
}

function keepingStatements(database: Sqlite.Database): (sql: string) => SqliteStatement {
  const kept = new LRUCache<string, SqliteStatement>({ max: STATEMENTS_KEPT });
  return (sql) => {
    let statement = kept.get(sql);
    if (statement) return statement;
    statement = statementOf(database, sql);
    // A kept statement remembers its columns, which a migration may change.
    if (/^\s*(alter|drop) /i.test(sql)) kept.clear();
    else if (sql.length <= LONGEST_KEPT_SQL) kept.set(sql, statement);
    return statement;
  };
}

interface Waiting {
  work(transaction: Kysely<Tables>): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** The group holds the one connection until it is on disk, so nobody reads or is told anything sooner. */
function groupingCommits(db: Kysely<Tables>, database: Sqlite.Database): Transact {
  const waiting: Waiting[] = [];
  const mark = database.prepare('savepoint write');
  const undo = database.prepare('rollback to write');
  const unmark = database.prepare('release write');

  /** Resolves to the function that tells the caller how it went. */
  async function attempt(transaction: Kysely<Tables>, { work, resolve, reject }: Waiting): Promise<() => void> {
    mark.run();
    try {
      const result = await work(transaction);
      unmark.run();
      return () => resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction, and with it the group's earlier writes.
      if (!database.inTransaction) throw error;
      undo.run();
      unmark.run();
      return () => reject(error);
    }
  }

  async function commitWaiting(): Promise<void> {
    while (waiting.length > 0) {
      await nextTurn();
      const group = waiting.slice(0, MOST_WRITES_TOGETHER);
      try {
        const answers: (() => void)[] = [];
        await db.transaction().execute(async (transaction) => {
          for (const write of group) answers.push(await attempt(transaction, write));
        });
        for (const answer of answers) answer();
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
      waiting.splice(0, group.length);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) void commitWaiting();
    });
}

export function openSqlite(file: string): { dialect: Dialect; transactOn(db: Kysely<Tables>): Transact } {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A savepoint's journal would otherwise spill into a file of its own.
  database.pragma('temp_store = MEMORY');
  // A busy page is copied from the log to the database once in 40 MB, not once in 4.
  database.pragma('wal_autocheckpoint = 10000');
  const dialect = new SqliteDialect({
    database: {
      prepare: keepingStatements(database),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
  return {
    dialect: Object.assign(dialect, { createAdapter: () => new AtomicSqliteAdapter() }),
    transactOn: (db) => groupingCommits(db, database),
  };
}
