// The server as its operator runs it, looked at from outside: what it prints, and what it leaves on the disk.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { TODAY, onEachDatabase } from './each-database';
import { CLIENT_ID, clientFor, setUpHousehold } from './harness';
import { addDocument, filesOnDisk, pdfFile } from './sample-files';

/** A second server on the same data, in a process of its own. `stop` resolves to all that it printed. */
async function runCommand({ settings: { dataDir, databaseUrl = '', signIn } }) {
  const env = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    OIDC_ISSUER: signIn.issuer,
    GOOGLE_CLIENT_IDS: CLIENT_ID,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, '../src/cli.ts')], { env });
  onTestFinished(() => void child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 60_000 }).toContain('is running at');
  const stop = async () => (child.kill(), await once(child, 'close'), output);
  return { url: /http:\S+/.exec(output)[0], stop };
}

onEachDatabase((server) => {
  test('the log holds no token and no record, even when a write fails', { timeout: 90_000 }, async () => {
    server.setClock(undefined);
    const { ann, household } = await setUpHousehold(server);
    const { url, stop } = await runCommand(server);
    const idToken = await server.idToken('Secret', { sub: ann.subject });
    const { token } = await clientFor(url).post('/auth/google', { idToken });
    const client = clientFor(url, token);
    const { inviteCode } = await client.post(`/households/${household.id}/invite`, { role: 'member' });
    const pet = { householdId: household.id, name: 'Secret name', birthDate: '2019-08-17' };
    await client.post('/pets', pet);

    // PostgreSQL's error for this quotes the values that clashed.
    await sql`create unique index fault on pets (birth_date)`.execute(server.services.db);
    const replies = [
      await client.request('POST', '/pets', pet),
      await client.request('POST', '/pets', '{"name": "Secret'),
      await clientFor(url).request('POST', '/auth/google', { idToken: `${idToken}x` }),
    ];
    await sql`drop index fault`.execute(server.services.db);
    expect(replies.map(({ status }) => status)).toEqual([500, 400, 401]);

    const log = await stop();
    expect(log).toMatch(/unique constraint/i);
    for (const secret of [token, idToken, inviteCode, 'Secret', pet.birthDate]) expect(log).not.toContain(secret);
  });

  test("no user's text, file or token is in the clear in the data folder or the tables", async () => {
    const { ann, pet, dosesOn } = await setUpHousehold(server, { title: 'Secret task', instructions: 'Secret steps' });
    const at = `${TODAY}T00:00:00Z`;
    const write = (route, body) => ann.post(route, { petId: pet.id, ...body }, { 'idempotency-key': route });
    await ann.patch(`/pets/${pet.id}`, {
      name: 'Secret pet',
      legBand: 'Secret band',
      tattoo: 'Secret mark',
      notes: 'Secret notes',
    });
    await write('/weights', { grams: 4200, measuredAt: at, note: 'Secret weight' });
    await write('/symptoms', { type: 'pain', severity: 1, occurredAt: at, note: 'Secret symptom' });
    await write('/appointments', {
      type: 'vet',
      startsAt: at,
      title: 'Secret visit',
      clinic: 'Secret clinic',
      notes: 'Secret plan',
    });
    await write(`/dose-events/${(await dosesOn(TODAY))[0].id}/skip`, { note: 'Secret reason' });
    await addDocument(server, ann, pet, pdfFile({ pages: ['Secret result'] }), { title: 'Secret document' });
    await (await server.signIn('Secret person')).post('/households', { name: 'Secret home', timeZone: 'UTC' });

    const { db } = server.services;
    const files = readdirSync(server.settings.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
    const stored = files.map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'latin1'));
    for (const { name } of await db.introspection.getTables()) {
      stored.push(JSON.stringify(await db.selectFrom(name).selectAll().execute()));
    }
    expect(filesOnDisk(server)).toHaveLength(1);
    expect(stored.some((text) => text.includes(pet.id))).toBe(true);
    const clear = new RegExp(`Secret \\w+|@example\\.com|%PDF-|${ann.token}`);
    expect(stored.flatMap((text) => clear.exec(text)?.[0] ?? [])).toEqual([]);
  });
});
