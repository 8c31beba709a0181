import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { busyHousehold } from './busy-household';
import { newDeployment } from './deployment';
import { DATABASES } from './harness';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test.each(DATABASES)(
  `kill -9 among writes and uploads, ${ROUNDS} times on %s, loses nothing acknowledged and leaves nothing half-written`,
  async (database) => {
    const deployment = await newDeployment(database);
    let server = await deployment.start();
    const home = await busyHousehold(deployment);

    for (let round = 0; round < ROUNDS; round++) {
      const writing = await home.startWriting();
      await pause(Math.random() * 150);
      await server.end('SIGKILL');
      const failures = (await writing.stop()).flatMap(({ reason }) => reason?.message ?? []);
      expect(failures.length).toBeGreaterThan(0);
      expect(failures.filter((message) => !/^(fetch failed|terminated)$/.test(message))).toEqual([]);

      server = await deployment.start();
      await home.checkNothingLost();
      await home.checkNothingHalfWritten();
      await home.retryUnanswered();
    }
    await home.checkNothingLost();
    await home.checkNothingHalfWritten();
  },
  ROUNDS * 30_000,
);
