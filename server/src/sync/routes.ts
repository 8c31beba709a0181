import type { ServerResponse } from 'node:http';
import { LONGEST_WAIT_SECONDS, parseInput, type SyncPage } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Wakeups } from '../database/wakeups';
import { refusalForNow } from '../errors';
import type { RateLimit } from '../http/rate-limits';
import type { Services } from '../services';
import { readCursor, sealOf } from './cursor';
import { emptyPage, readPage } from './page';
import { standingOf, type Standing } from './standing';

const WAIT_MESSAGE = `Enter seconds from 0 to ${LONGEST_WAIT_SECONDS}.`;

export const syncQuery = z.object({
  since: z.string('Send one cursor.').default(''),
  wait: z.coerce.number(WAIT_MESSAGE).min(0, WAIT_MESSAGE).default(0),
});

interface Hold {
  /** Resolves at the next announcement, when the wait is over, or when the caller hangs up. */
  woken(): Promise<void>;
  isOver(): boolean;
  end(): void;
}

function hold(wakeups: Wakeups, userId: string, seconds: number, response: ServerResponse): Hold {
  let wake = (): void => undefined;
  let isOver = false;
  const finish = (): void => {
    isOver = true;
    wake();
  };
  const unsubscribe = wakeups.subscribe(userId, () => wake());
  const timer = setTimeout(finish, Math.min(seconds, LONGEST_WAIT_SECONDS) * 1000);
  response.once('close', finish);
  return {
    woken: () => new Promise((resolve) => (wake = resolve)),
    isOver: () => isOver,
    end() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

/** It signs the caller in for itself. An answer with nothing new costs no more than a refusal, and isn't counted. */
export function syncRoutes(app: FastifyInstance, services: Services, limitRequests: RateLimit): void {
  const { wakeups, settings, now } = services;

  app.get('/sync', async (request, reply): Promise<SyncPage> => {
    let standing = await standingOf(services, request);
    const { userId } = standing;
    const { since, wait } = parseInput(syncQuery, request.query);
    const isUpToDate = ({ epoch, counters }: Standing): boolean => since.endsWith(sealOf(epoch, counters, now()));

    if (wait > 0 && isUpToDate(standing)) {
      const { heldRequests } = settings.limits;
      if (wakeups.subscriptionsOf(userId) >= heldRequests) {
        const message = `One person can hold at most ${heldRequests} requests open. Ask with wait=0.`;
        throw refusalForNow(429, 'too_many_requests', message, LONGEST_WAIT_SECONDS);
      }
      const held = hold(wakeups, userId, wait, reply.raw);
      try {
        for (;;) {
          // Listening starts before each look, so that no change falls between the two.
          const woken = held.woken();
          const isLastLook = held.isOver();
          standing = await standingOf(services, request);
          if (isLastLook || !isUpToDate(standing) || app.isStopping()) break;
          await woken;
          if (app.isStopping() || reply.raw.destroyed) break;
        }
      } finally {
        held.end();
      }
    }

    if (isUpToDate(standing)) return emptyPage(since, standing.counters, now());
    await limitRequests(userId);
    return readPage(services, userId, since ? readCursor(since) : undefined);
  });
}
