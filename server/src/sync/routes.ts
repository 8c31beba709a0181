import { LONGEST_WAIT_SECONDS, parseInput } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { authenticate } from '../accounts/sessions';
import type { Services } from '../services';
import { readCursor } from './cursor';
import { readPage } from './page';

const WAIT_MESSAGE = `Enter seconds from 0 to ${LONGEST_WAIT_SECONDS}.`;

const syncQuery = z.object({
  since: z.string('Send one cursor.').optional(),
  wait: z.coerce.number(WAIT_MESSAGE).min(0, WAIT_MESSAGE).default(0),
});

export function syncRoutes(app: FastifyInstance, services: Services): void {
  app.get('/sync', async (request, reply) => {
    const { since, wait } = parseInput(syncQuery, request.query);
    const cursor = since ? readCursor(since) : undefined;

    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    // Subscribed before the first read, so that no change falls between the two.
    const unsubscribe = services.wakeups.subscribe(request.user.id, release);
    const timer = setTimeout(release, Math.min(wait, LONGEST_WAIT_SECONDS) * 1000);
    reply.raw.once('close', release);
    try {
      const page = await readPage(services, request.user.id, cursor);
      if (wait === 0 || page.cursor !== since) return page;
      await released;
      if (reply.raw.destroyed) return page;
      await authenticate(services, request);
      return await readPage(services, request.user.id, cursor);
    } finally {
      unsubscribe();
      clearTimeout(timer);
    }
  });
}
