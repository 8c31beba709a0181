// Two server processes on one PostgreSQL and one media folder.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { run, withConnection } from '../src/backup/connection';
import { busyHousehold } from './busy-household';
import { newDeployment, today } from './deployment';
import { DATABASES, clientFor, setUpHousehold } from './harness';
import { PNG, download, filesOnDisk, upload } from './sample-files';

async function twoProcesses(environment = {}) {
  const deployment = await newDeployment('PostgreSQL', environment);
  // Started together, so they also race to make the tables.
  const servers = await Promise.all([deployment.start(), deployment.start()]);
  return { deployment, servers, onBoth: ({ token }) => servers.map(({ url }) => clientFor(url, token)) };
}

describe.runIf(DATABASES.includes('PostgreSQL'))('two processes', { timeout: 90_000 }, () => {
  test('one Taken wins each race, and stock falls once', async () => {
    const { deployment, onBoth } = await twoProcesses();
    const times = Array.from({ length: 20 }, (_, hour) => `${hour}:00`);
    const { ann, ben, dosesOn, stock } = await setUpHousehold(deployment, { times, stockDoses: 100 });
    const racers = [...onBoth(ann), ...onBoth(ben)];
    for (const { id } of await dosesOn(today())) {
      const replies = await Promise.all(racers.map((racer) => racer.request('POST', `/dose-events/${id}/taken`)));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
      expect(new Set(replies.map(({ body }) => body.actedBy)).size).toBe(1);
    }
    expect(await stock()).toBe(80);
  });

  test('a write on one answers a request held by the other, and a sign-out holds on both', async () => {
    const { deployment, onBoth } = await twoProcesses();
    const { ann, ben, pet } = await setUpHousehold(deployment);
    for (const index of [0, 1]) {
      const [writer, listener] = [onBoth(ann)[index], onBoth(ben)[1 - index]];
      const { cursor } = await listener.get('/sync');
      const held = listener.get(`/sync?since=${cursor}&wait=25`);
      await pause(300);
      const name = randomUUID();
      await writer.patch(`/pets/${pet.id}`, { name });
      const answer = await Promise.race([held, pause(15_000, 'still held', { ref: false })]);
      expect(answer).toMatchObject({ pets: [{ name }] });
    }
    const [first, second] = onBoth(ben);
    await first.delete('/auth/session');
    expect((await second.request('GET', '/sync')).status).toBe(401);
  });

  test('a write or an upload sent to both at once happens once', async () => {
    const { deployment, servers, onBoth } = await twoProcesses();
    const { ann, household, medication, stock } = await setUpHousehold(deployment);
    for (let round = 0; round < 10; round++) {
      const headers = { 'idempotency-key': `refill ${round}` };
      const refill = (client) => client.post(`/medications/${medication.id}/refill`, { doses: 1 }, headers);
      const [first, second] = await Promise.all(onBoth(ann).map(refill));
      expect(second).toEqual(first);
    }
    expect(await stock()).toBe(20);

    const key = randomUUID();
    const uploads = await Promise.all(servers.map((server) => upload(server, ann, household.id, PNG, { key })));
    expect(uploads.map(({ status }) => status)).toEqual([200, 200]);
    expect(filesOnDisk(deployment)).toHaveLength(1);
    for (const server of servers) expect((await download(server, ann, key)).bytes).toEqual(PNG);
  });

  test('the limits on requests and on wrong invite codes count across both', async () => {
    const { deployment, onBoth } = await twoProcesses({ REQUESTS_PER_MINUTE: '40' });
    async function allowedBeforeRefusal(person, send) {
      for (let count = 0; count < 200; count++)
        if ((await send(onBoth(person)[count % 2])).status === 429) return count;
    }
    const guess = (client) => client.request('POST', '/households/join', { inviteCode: 'AAAAAA' });
    expect(await allowedBeforeRefusal(await deployment.signIn('Guesser'), guess)).toBe(10);

    // The count starts again with each minute on the clock.
    const read = (client) => client.request('GET', '/pets/none');
    let allowed;
    for (let minute; minute !== new Date().getMinutes();) {
      minute = new Date().getMinutes();
      allowed = await allowedBeforeRefusal(await deployment.signIn('Reader'), read);
    }
    expect(allowed).toBeGreaterThanOrEqual(40);
    expect(allowed).toBeLessThanOrEqual(44);
  });

  test('one that freezes in the middle of a write holds its household for seconds, and then recovers', async () => {
    const { deployment, servers, onBoth } = await twoProcesses();
    const { ann, medication, stock } = await setUpHousehold(deployment);
    const refill = (client) => client.request('POST', `/medications/${medication.id}/refill`, { doses: 1 });
    const [first, second] = onBoth(ann);
    const waitsForLock = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

    // A lock of the test's own stops the first process's write after it has begun.
    const { stalled } = await withConnection(deployment.settings, async ({ db }) => {
      await run(db, 'begin');
      await run(db, 'lock table stock_changes');
      const stalled = refill(first);
      await expect.poll(() => deployment.query(waitsForLock), { timeout: 10_000 }).toHaveLength(1);
      void servers[0].end('SIGSTOP');
      return { stalled };
    });
    expect((await refill(second)).status).toBe(200);

    void servers[0].end('SIGCONT');
    expect((await stalled).status).toBe(503);
    expect((await refill(first)).status).toBe(200);
    expect(await stock()).toBe(12);
  });

  test('killing one loses nothing, and the other takes over its retries', async () => {
    const { deployment, servers } = await twoProcesses();
    deployment.url = servers[0].url;
    const home = await busyHousehold(deployment);
    const writing = await home.startWriting();
    await pause(100);
    await servers[0].end('SIGKILL');
    await writing.stop();
    expect(home.unanswered.size).toBeGreaterThan(0);

    deployment.url = servers[1].url;
    await home.retryUnanswered();
    await home.checkNothingLost();
    await home.checkNothingHalfWritten();
  });
});
