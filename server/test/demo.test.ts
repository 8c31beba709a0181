import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';

test('the demo runs only when it is allowed and nothing points at real use, with its data apart', () => {
  expect(readSettings({ DATA_DIR: 'data' }, true)).toMatchObject({
    signIn: 'demo',
    host: '127.0.0.1',
    dataDir: path.join('data', 'demo'),
  });
  expect(readSettings({ GOOGLE_CLIENT_IDS: ' web, ios ' }, true).signIn).toEqual({
    issuer: 'https://accounts.google.com',
    clientIds: ['web', 'ios'],
  });
  expect(() => readSettings({}, false)).toThrow('Set GOOGLE_CLIENT_IDS');
});

test.each([
  [{ DATABASE_URL: 'postgres://db/pets' }, 'Set GOOGLE_CLIENT_IDS'],
  [{ OIDC_ISSUER: 'https://example.com' }, 'Set GOOGLE_CLIENT_IDS'],
  [{ GOOGLE_CLIENT_IDS: 'web', OIDC_ISSUER: 'http://example.com' }, 'OIDC_ISSUER must use HTTPS'],
  [{ HOST: '0.0.0.0' }, 'loopback only'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
  [{ TRUST_PROXY: '10.0.0.1, 0.0.0.0/0' }, 'TRUST_PROXY must list addresses'],
  [{ HELD_REQUESTS: '0' }, 'HELD_REQUESTS must be a number from 1'],
  [{ ENCRYPTION_KEY: 'short' }, 'ENCRYPTION_KEY must be at least 32'],
])('the settings %j stop the server', (environment, message) => {
  expect(() => readSettings(environment, true)).toThrow(message);
});

async function startDemo() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'pet-care-'));
  const webRoot = path.join(dataDir, 'web');
  mkdirSync(webRoot);
  writeFileSync(path.join(webRoot, 'index.html'), '<p>The app</p>');
  const demo = await startServer(readSettings({ DATA_DIR: dataDir, PORT: '0' }, true), { webRoot });
  onTestFinished(() => demo.close().then(() => rmSync(dataDir, { recursive: true })));
  return demo;
}

test('the demo refuses forwarded requests and other hosts', async () => {
  const demo = await startDemo();
  const statusWith = async (headers) => (await demo.app.inject({ url: '/health', headers })).statusCode;
  expect([
    await statusWith({}),
    await statusWith({ host: 'example.com' }),
    await statusWith({ 'x-forwarded-proto': 'https' }),
  ]).toEqual([200, 403, 403]);
});

test("the demo's sign-in and the web app's pages answer any address without a 500", async () => {
  const { app } = await startDemo();
  const pieces = ['http://localhost', '/', '..', '%', '%00', '%0d%0a', '%ED%A0%80', '#', '@', '[', 'constructor', 'a'];
  const text = fc.array(fc.constantFrom(...pieces), { maxLength: 4 }).map((chosen) => chosen.join(''));
  const signIn = fc
    .tuple(text, text, text)
    .map(
      ([to, state, who]) =>
        `demo-issuer/authorize?nonce=n&state=${state}&login_hint=${who}&redirect_uri=http://localhost${to}`,
    );
  const statuses = new Set();
  const property = fc.asyncProperty(fc.oneof(text, signIn), async (address) => {
    const { statusCode } = await app.inject({ url: `http://localhost/${address}`, headers: { accept: 'text/html' } });
    statuses.add(statusCode);
    expect(statusCode).toBeLessThan(500);
  });
  await fc.assert(property, { numRuns: 400, seed: 1 });
  expect([...statuses]).toEqual(expect.arrayContaining([200, 302, 400]));
});
