// The real command in processes of its own, on one database and one data folder. Only Google is a stand-in.
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { afterAll, onTestFinished } from 'vitest';
import { run, withConnection } from '../src/backup/connection';
import { CLIENT_ID, clientFor, newPostgresDatabase, startGoogle } from './harness';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const KEY = 'a key for tests, which guards nothing';

// Bundled as in the package, since that starts several times faster than the sources.
mkdirSync(path.join(ROOT, '.cache'), { recursive: true });
const outdir = mkdtempSync(path.join(ROOT, '.cache/command-'));
afterAll(() => rmSync(outdir, { recursive: true }));
await build({
  entryPoints: [path.join(ROOT, 'server/src/cli.ts')],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8')).dependencies),
});
const COMMAND = path.join(outdir, 'cli.js');

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'pet-care-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const runCommand = (args, env = {}) =>
  new Promise((resolve) =>
    execFile(process.execPath, [COMMAND, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

/** Works where the harness's server does. `url` is the latest process's, and everything ends with the test. */
export async function newDeployment(database, environment = {}) {
  const { google, idToken } = await startGoogle();
  const postgres = database === 'PostgreSQL' ? await newPostgresDatabase() : undefined;
  const settings = { dataDir: scratchFolder(), databaseUrl: postgres?.url, encryptionKey: KEY };
  const env = {
    PORT: '0',
    DATA_DIR: settings.dataDir,
    DATABASE_URL: settings.databaseUrl,
    ENCRYPTION_KEY: KEY,
    GOOGLE_CLIENT_IDS: CLIENT_ID,
    OIDC_ISSUER: google.issuer.url,
    ...environment,
  };
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((server) => server.end('SIGKILL')));
    await google.stop();
    await postgres?.drop();
  });

  const deployment = {
    url: '',
    settings,
    idToken,
    now: Date.now,
    run: (args, changes = {}) => runCommand(args, { ...env, ...changes }),
    query: (statement) => withConnection(settings, ({ db }) => run(db, statement)),

    /** With `mostFileBytes`, the system refuses to let any of the process's files grow past that size. */
    async start({ mostFileBytes = undefined } = {}) {
      const limit = mostFileBytes ? `ulimit -f ${Math.ceil(mostFileBytes / 512)};` : '';
      const child = spawn('/bin/sh', ['-c', `${limit} exec "$0" "$1"`, process.execPath, COMMAND], { env });
      const exited = once(child, 'exit');
      let errors = '';
      child.stderr.on('data', (text) => (errors += text));
      const server = { url: '', end: (signal = 'SIGTERM') => (child.kill(signal), exited) };
      processes.push(server);
      const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
      server.url = deployment.url = /http:\S+/.exec(line)?.[0];
      if (!server.url) throw new Error(`The server did not start: ${line} ${errors}`);
      return server;
    },

    /** The person's calls go to the latest process. */
    as(person) {
      const verbs = ['request', 'get', 'post', 'patch', 'delete'].map((verb) => [
        verb,
        (...args) => clientFor(deployment.url, person.token)[verb](...args),
      ]);
      return { ...person, ...Object.fromEntries(verbs) };
    },

    async signIn(name, subject = randomUUID()) {
      const body = { idToken: await idToken(name, { sub: subject }) };
      const { token, user } = await clientFor(deployment.url).post('/auth/google', body);
      return deployment.as({ token, user, id: user.id, name, subject });
    },
  };
  return deployment;
}

export const today = () => new Date().toISOString().slice(0, 10);

/** All that a new device would be sent, by table. */
export async function everythingOf(person) {
  const tables = {};
  for (let page, since = ''; page?.hasMore !== false; since = page.cursor) {
    page = await person.get(`/sync${since && `?since=${since}`}`);
    for (const [table, rows] of Object.entries(page)) {
      if (!Array.isArray(rows)) continue;
      tables[table] ??= {};
      for (const row of rows) if (row.id) tables[table][row.id] = row;
    }
  }
  return tables;
}
