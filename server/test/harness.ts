// The real server on a real database. Only Google and the clock are stand-ins.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OAuth2Server } from 'oauth2-mock-server';
import pg from 'pg';
import { startServer } from '../src/server';

export const CLIENT_ID = 'test-client';
export const DATABASES = process.env.TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function startGoogle() {
  const google = new OAuth2Server();
  await google.issuer.keys.generate('RS256');
  await google.start(0, '127.0.0.1');
  google.issuer.url = `http://127.0.0.1:${google.address().port}`;
  const idToken = (name, claims = {}) =>
    google.issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(
          payload,
          { sub: name, name, email: `${name}@example.com`, email_verified: true, aud: CLIENT_ID },
          claims,
        ),
    });
  return { google, idToken };
}

/** A client for one token. `request` gives the status and body; the verbs give the body, or throw unless it is a 200. */
export function clientFor(url, token) {
  async function request(method, route, body, headers = {}) {
    const response = await fetch(url + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }
  const verb = (method) => async (route, body, headers) => {
    const reply = await request(method, route, body, headers);
    if (reply.status !== 200) throw new Error(`${method} ${route}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return { token, request, get: verb('GET'), post: verb('POST'), patch: verb('PATCH'), delete: verb('DELETE') };
}

/** The clock is the real one until `setClock` stops it at an instant. */
export async function startTestServer({
  database = 'SQLite',
  webRoot = undefined,
  trialDays = 36_500,
  limits = {},
  onRoute = undefined,
  ...otherSettings
} = {}) {
  const { google, idToken } = await startGoogle();
  const postgres = database === 'PostgreSQL' ? await newPostgresDatabase() : undefined;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'pet-care-'));
  const signIn = { issuer: google.issuer.url, clientIds: [CLIENT_ID] };
  const settings = {
    port: 0,
    host: '127.0.0.1',
    dataDir,
    databaseUrl: postgres?.url,
    signIn,
    trialDays,
    trustProxy: 'loopback',
    limits: { requestsPerMinute: 1e9, signInsPerMinute: 1e9, heldRequests: 1e9, ...limits },
    ...otherSettings,
  };
  let stoppedAt;
  const now = () => stoppedAt ?? Date.now();
  const running = await startServer(settings, { now, webRoot, onRoute });

  return {
    ...running,
    settings,
    google,
    idToken,
    now,
    setClock: (instant) => void (stoppedAt = instant === undefined ? undefined : new Date(instant).getTime()),

    /** Signs in a new person with this display name. `subject` signs the same one in again. */
    async signIn(name, subject = randomUUID()) {
      const { token, user } = await clientFor(running.url).post('/auth/google', {
        idToken: await idToken(name, { sub: subject }),
      });
      return { ...clientFor(running.url, token), user, id: user.id, name, subject };
    },

    async stop() {
      await running.close();
      await google.stop();
      await postgres?.drop();
      rmSync(dataDir, { recursive: true });
    },
  };
}

export async function invite(owner, household, person, role = 'member') {
  await person.post('/households/join', await owner.post(`/households/${household.id}/invite`, { role }));
  return person;
}

/** Ann owns it and Ben is a member. Biscuit takes one tablet at 08:00 each day, from a stock of 10. */
export async function setUpHousehold(server, { timeZone = 'UTC', stockDoses = 10, ...taskFields } = {}) {
  const ann = await server.signIn('Ann');
  const household = await ann.post('/households', { name: 'Home', timeZone });
  const ben = await invite(ann, household, await server.signIn('Ben'));
  const pet = await ann.post('/pets', { householdId: household.id, name: 'Biscuit', species: 'dog' });
  const medication = await ann.post('/medications', { petId: pet.id, name: 'Tablets', stockDoses });
  const startDate = new Date(server.now()).toISOString().slice(0, 10);
  const addTask = (fields) =>
    ann.post('/tasks', {
      petId: pet.id,
      medicationId: medication.id,
      type: 'medication',
      title: 'Tablet',
      repeat: 'daily',
      times: ['08:00'],
      startDate,
      ...fields,
    });
  const task = await addTask(taskFields);
  const dosesOn = async (from, to = from, { id } = task) =>
    (await ann.get(`/tasks/${id}/dose-events?from=${from}&to=${to}`)).doseEvents;
  const stock = async () => (await ann.get(`/medications/${medication.id}`)).stockDoses;
  return { ann, ben, household, pet, medication, task, addTask, dosesOn, stock };
}
