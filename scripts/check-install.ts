// Installs the package outside the checkout, and tries its command: `npm run check-install -- [tarball] [git]`.
// The git install takes the last commit. Each may compile SQLite and build the web app, so allow several minutes.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { DIST } from './package';
import { ROOT, step } from './step.js';

const NAME = 'pet-care-reminder';

const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: ROOT, encoding: 'utf8' }).trim();
const gitUrl = `git+${pathToFileURL(path.resolve(ROOT)).href}#${commit}`;

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(path.join(folder, name)).isFile())
    .sort();

/** The log level is named, so that a failure shows even under `npm run --silent`. */
const npm = (...args: string[]): string[] => ['npm', '--loglevel', 'error', ...args];

/** Each installs into an empty folder, and returns the command's path. */
const INSTALLS: Record<string, (folder: string) => Promise<string>> = {
  async tarball(folder) {
    await step('Packing', npm('pack', '--pack-destination', folder));
    const tarball = path.join(folder, readdirSync(folder)[0]!);
    await step('Installing the tarball', npm('install', '--global', '--prefix', folder, tarball), { cwd: folder });
    const installed = filesUnder(path.join(folder, 'lib/node_modules', NAME, 'dist'));
    assert.deepEqual(installed, filesUnder(DIST), 'The tarball holds every built file');
    return path.join(folder, 'bin', NAME);
  },
  async git(folder) {
    writeFileSync(path.join(folder, 'package.json'), '{}');
    await step(`Installing ${gitUrl}`, npm('install', gitUrl), { cwd: folder });
    return path.join(folder, 'node_modules/.bin', NAME);
  },
};

async function fetchOk(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  assert.ok(response.status < 400, `${url} answered ${response.status}`);
  return response;
}

async function checkWebApp(url: string): Promise<void> {
  const page = await (await fetchOk(`${url}/sign-in`, { headers: { accept: 'text/html' } })).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => source!);
  assert.ok(scripts.length > 0, 'The page names its scripts');
  for (const source of scripts) {
    assert.match((await fetchOk(new URL(source, url).href)).headers.get('content-type') ?? '', /javascript/);
  }
}

async function checkApi(url: string): Promise<void> {
  await fetchOk(`${url}/health`);
  const query = new URLSearchParams({ redirect_uri: url, state: 's', nonce: 'n', login_hint: 'owner' });
  const redirect = await fetchOk(`${url}/demo-issuer/authorize?${query}`, { redirect: 'manual' });
  const idToken = new URLSearchParams(new URL(redirect.headers.get('location')!).hash.slice(1)).get('id_token');
  const signIn = await fetchOk(`${url}/auth/google`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ idToken }),
  });
  const { token } = (await signIn.json()) as { token: string };
  const sync = await fetchOk(`${url}/sync`, { headers: { authorization: `Bearer ${token}` } });
  assert.ok(((await sync.json()) as { pets: object[] }).pets.length > 0, 'The sample household has pets');
}

async function checkCommand(command: string, folder: string): Promise<void> {
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: path.join(folder, 'data') } };
  const run = (...args: string[]): string => execFileSync(command, args, { ...options, encoding: 'utf8' });
  assert.match(run('--help'), /^Usage: pet-care-reminder/);

  const server = spawn(command, ['--demo'], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exited]);
    const url = /http:\S+/.exec(String(line))?.[0];
    assert.ok(url, 'The demo starts and prints its address');
    await checkApi(url);
    await checkWebApp(url);
    assert.match(run('backup', '--demo', 'backup'), /^Backed up/);
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exited, [0, null], 'The demo stops cleanly');
}

const asked = process.argv.slice(2);
const ways = asked.length > 0 ? asked : Object.keys(INSTALLS);
if (ways.some((way) => !Object.hasOwn(INSTALLS, way))) {
  throw new Error(`Usage: npm run check-install -- [${Object.keys(INSTALLS).join('] [')}]`);
}

const scratch = mkdtempSync(path.join(tmpdir(), 'pet-care-install-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
for (const way of ways) {
  const folder = path.join(scratch, way);
  mkdirSync(folder);
  await checkCommand(await INSTALLS[way]!(folder), folder);
  console.log(`✓ ${way}: --help, the demo's API and web app, and a backup all work.`);
}
