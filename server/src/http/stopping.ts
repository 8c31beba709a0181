// A stopping server takes no new request, and finishes those that it has.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Wakeups } from '../database/wakeups';
import { refusalForNow } from '../errors';

/** Within the ten seconds that container runtimes allow. An upload that is cut off is sent again. */
const LONGEST_FINISH = 8000;

declare module 'fastify' {
  interface FastifyInstance {
    isStopping(): boolean;
  }
}

export function finishBeforeStopping(app: FastifyInstance, wakeups: Wakeups): void {
  let isStopping = false;
  let unanswered = 0;
  const answered = (): void => void unanswered--;
  app.decorate('isStopping', () => isStopping);

  app.addHook('onRequest', (_request, reply, done) => {
    if (isStopping)
      return done(refusalForNow(503, 'stopping', 'The server is stopping. Try again shortly.', 1) as never);
    unanswered++;
    reply.raw.on('close', answered);
    done();
  });

  app.addHook('preClose', async () => {
    isStopping = true;
    wakeups.wakeAll();
    const deadline = performance.now() + LONGEST_FINISH;
    while (unanswered > 0 && performance.now() < deadline) await sleep(10);
  });
}
