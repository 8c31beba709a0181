// Tells a user's held requests that something of theirs changed.
import { EventEmitter } from 'node:events';
import { sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CHANNEL = 'pet_care_changes';
const RECONNECT_DELAY = 1000;

export interface Wakeups {
  /** Returns the function that unsubscribes. */
  subscribe(userId: string, wake: () => void): () => void;
  /** Called inside the write's transaction. Whoever wakes reads after it commits. */
  announce(transaction: Kysely<Tables>, userIds: string[]): Promise<void>;
  close(): Promise<void>;
}

function subscribeOn(emitter: EventEmitter): Wakeups['subscribe'] {
  emitter.setMaxListeners(0);
  return (userId, wake) => {
    emitter.on(userId, wake);
    return () => emitter.off(userId, wake);
  };
}

/** SQLite has one connection, so a woken reader queues behind the writer's commit. */
export function wakeupsInProcess(): Wakeups {
  const emitter = new EventEmitter();
  return {
    subscribe: subscribeOn(emitter),
    announce: async (_transaction, userIds) => userIds.forEach((userId) => emitter.emit(userId)),
    close: async () => undefined,
  };
}

/** PostgreSQL delivers a NOTIFY to every server process, at commit. */
export async function wakeupsThroughPostgres(connectionString: string): Promise<Wakeups> {
  const emitter = new EventEmitter();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('notification', ({ payload = '' }) => payload.split(',').forEach((userId) => emitter.emit(userId)));
    client.on('error', listenAgain).on('end', listenAgain);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Changes may have gone by unheard.
    for (const userId of emitter.eventNames()) emitter.emit(userId);
  }

  function listenAgain(): void {
    clearTimeout(retry);
    if (!closed) retry = setTimeout(() => void listen().catch(listenAgain), RECONNECT_DELAY).unref();
  }

  await listen();
  return {
    subscribe: subscribeOn(emitter),
    async announce(transaction, userIds) {
      await sql`select pg_notify(${CHANNEL}, ${userIds.join(',')})`.execute(transaction);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
