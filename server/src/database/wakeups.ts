// Tells a user's held requests that something of theirs may have changed.
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CHANNEL = 'pet_care_changes';
const RECONNECT_DELAY = 1000;
/** A notification holds under 8,000 bytes. */
const IDS_PER_NOTIFICATION = 200;

export interface Wakeups {
  /** Returns the function that unsubscribes. */
  subscribe(userId: string, wake: () => void): () => void;
  subscriptionsOf(userId: string): number;
  /** Wakes every request that this process holds. */
  wakeAll(): void;
  /** Called after the commit. It never fails: a request that misses it looks for itself when its wait ends. */
  announce(userIds: string[]): Promise<void>;
  close(): Promise<void>;
}

export function wakeupsInProcess(): Wakeups {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    subscribe(userId, wake) {
      emitter.on(userId, wake);
      return () => emitter.off(userId, wake);
    },
    subscriptionsOf: (userId) => emitter.listenerCount(userId),
    wakeAll: () => emitter.eventNames().forEach((userId) => emitter.emit(userId)),
    announce: async (userIds) => userIds.forEach((userId) => emitter.emit(userId)),
    close: async () => undefined,
  };
}

/** A NOTIFY inside a write would make all commits take turns, so those of one moment go out together afterwards. */
function notifying(db: Kysely<Tables>): Wakeups['announce'] {
  const pending = new Set<string>();
  let sent = Promise.resolve();

  async function send(): Promise<void> {
    await nextTurn();
    const userIds = [...pending];
    pending.clear();
    while (userIds.length > 0) {
      await sql`select pg_notify(${CHANNEL}, ${userIds.splice(0, IDS_PER_NOTIFICATION).join(',')})`.execute(db);
    }
  }

  return (userIds) => {
    if (pending.size === 0) sent = sent.then(send).catch(() => undefined);
    for (const userId of userIds) pending.add(userId);
    return sent;
  };
}

/** PostgreSQL delivers a notification to every server process. */
export async function wakeupsThroughPostgres(db: Kysely<Tables>, connectionString: string): Promise<Wakeups> {
  const local = wakeupsInProcess();
  const announce = notifying(db);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('notification', ({ payload = '' }) => void local.announce(payload.split(',')));
    client.on('error', listenAgain).on('end', listenAgain);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Changes may have gone by unheard.
    local.wakeAll();
  }

  function listenAgain(): void {
    clearTimeout(retry);
    if (!closed) retry = setTimeout(() => void listen().catch(listenAgain), RECONNECT_DELAY).unref();
  }

  await listen();
  return {
    ...local,
    announce,
    async close() {
      closed = true;
      clearTimeout(retry);
      await announce([]);
      await client.end();
    },
  };
}
