// Limits on requests in a minute, shared by all the server processes.
import { MINUTE, toIso } from '@pet-care/core';
import { refusalForNow } from '../errors';
import type { Services } from '../services';

/** A process adds to the shared count only this many times on the way to a limit, so ordinary use stores nothing. */
const STEPS = 20;

/** Counts one request, and rejects with 429 if it is over the limit. */
export type RateLimit = (who: string) => Promise<void>;

interface Tally {
  unshared: number;
  isSpent: boolean;
}

export function rateLimit({ db, now }: Services, kind: string, most: number): RateLimit {
  const step = Math.ceil(most / STEPS);
  let current = { start: 0, tallies: new Map<string, Tally>() };

  async function share(who: string, start: number): Promise<number> {
    const { requests } = await db
      .insertInto('requestCounts')
      .values({ caller: `${kind} ${who}`, minute: toIso(start), requests: step })
      .onConflict((conflict) =>
        conflict.columns(['minute', 'caller']).doUpdateSet((row) => ({
          requests: row('requestCounts.requests', '+', step),
        })),
      )
      .returning('requests')
      .executeTakeFirstOrThrow();
    return requests;
  }

  return async (who) => {
    const start = Math.floor(now() / MINUTE) * MINUTE;
    if (start !== current.start) current = { start, tallies: new Map() };
    let tally = current.tallies.get(who);
    if (!tally) current.tallies.set(who, (tally = { unshared: 0, isSpent: false }));

    if (!tally.isSpent) {
      if (++tally.unshared < step) return;
      tally.unshared = 0;
      const total = await share(who, start);
      tally.isSpent ||= total >= most;
      if (total - step < most) return;
    }
    const seconds = Math.max(1, Math.ceil((start + MINUTE - now()) / 1000));
    const message = `Over the limit of ${most} ${kind} a minute. Try again in ${seconds} s.`;
    throw refusalForNow(429, 'too_many_requests', message, seconds);
  };
}

export async function forgetOldRequestCounts({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('requestCounts')
    .where('minute', '<', toIso(now() - 2 * MINUTE))
    .execute();
}
