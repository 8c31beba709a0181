// Spoils one part of a good request at a time, for every route. FUZZ_RUNS and FUZZ_SEED make it search further.
import { randomUUID } from 'node:crypto';
import { buildDay, emptyRecords, noticesFor, syncPageSchema, withRecords } from '@pet-care/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { OPERATIONS } from '../src/openapi/operations';
import { TODAY } from './each-database';
import { DATABASES, startTestServer } from './harness';
import { bodySchemaOf, describedAs, replySchemaOf, sampleRequest, send } from './sample-requests';

const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const NAMES = Object.keys(OPERATIONS);

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udfff', '\u202e', '🐕', 'İ', "' or 1=1 --", '%', '..', 'x'.repeat(5000)],
  ...['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty'],
  ...['0', '-1', '1e309', 'NaN', '1/0', '½', '1,000', '0.001', '9'.repeat(30), '24:00', '00:00', 'Pacific/Kiritimati'],
  ...['1900-01-01', '2199-12-31', '0000-00-00', '2027-02-30', '1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
];
const AWKWARD_NUMBERS = [0, -0, -1, 0.0004, 1, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, 999_999.999];
const base64 = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Real ids of the wrong kind, dose ids that are nearly right, and noise. */
const textWith = (ids) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
    fc.constantFrom(...ids),
    fc
      .tuple(fc.constantFrom(...ids), fc.constantFrom(TODAY, '1900-01-01', '2027-02-30', '2199-12-31'), fc.uuid())
      .map((parts) => parts.join('_')),
    fc.constantFrom(...ids).map((id) => id.replace(/_[^_]+$/, '_constructor')),
    fc.string({ unit: 'binary' }),
  );

/** Values that the document allows, so that they get past the schema and reach the rules. */
function allowedBy({ enum: choices, anyOf = [], minimum, maximum, maxLength, format, items }) {
  const edges = [minimum, maximum, maxLength && '犬'.repeat(maxLength)].filter((edge) => edge !== undefined);
  const dates = { date: ['1900-01-01', '2199-12-31', '2027-01-05'], 'date-time': AWKWARD_TEXT.slice(-2) }[format];
  const lists = items ? allowedBy(items).map((item) => [item, item]) : [];
  return [...(choices ?? []).slice(0, 8), ...edges, ...(dates ?? []), ...lists, ...anyOf.flatMap(allowedBy), null];
}

const edgesOf = (name) =>
  Object.entries(bodySchemaOf(name)?.properties ?? {}).flatMap(([key, schema]) =>
    allowedBy(schema).map((value) => [['body', key], value]),
  );

const pathsIn = (value) =>
  Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const withValue = (target, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(target) ? [...target] : { ...target }, {
        [key]: withValue(target?.[key], rest, value),
      });

/** Each change is a place in the request and what to put there. */
function changesTo(name, request, ids) {
  const [{ parameters }, fields] = [describedAs(name), bodySchemaOf(name)?.properties];
  const text = textWith(ids);
  const anyValue = fc.oneof(text, text, fc.constantFrom(...AWKWARD_NUMBERS, undefined), fc.jsonValue(), fc.array(text));
  const at = (paths, values) => fc.tuple(fc.constantFrom(...paths), values);
  const changes = [
    ...['idempotency-key', 'authorization'].map((header) => at([['headers', header]], fc.string())),
    at([['headers', 'content-type']], fc.constantFrom('text/plain', 'multipart/form-data', 'a', 'constructor')),
    at(
      [['body']],
      fc.oneof(
        fc.json(),
        fc.string(),
        fc.constantFrom('{"__proto__":{"name":1}}', '{"constructor":{"prototype":1}}'),
        fc.constantFrom('', '"x":', '"name":', '"times":').map((key) => {
          const nested = '['.repeat(20_000) + ']'.repeat(20_000);
          return key ? `${JSON.stringify(fields ? request.body : { a: 1 }).slice(0, -1)},${key}${nested}}` : nested;
        }),
      ),
    ),
  ];
  for (const { in: place, name: key } of parameters) {
    if (place === 'path') changes.push(at([['params', key]], text));
    if (place === 'query') changes.push(at([['query', key]], fc.oneof(text, fc.array(text))));
  }
  if (name === 'sync') {
    const cursor = JSON.parse(Buffer.from(request.query.since.split('.')[0], 'base64url').toString());
    const spoiled = at(pathsIn(cursor), anyValue).map(([path, value]) => base64(withValue(cursor, path, value)));
    changes.push({ weight: 6, arbitrary: at([['query', 'since']], spoiled) });
  }
  if (Buffer.isBuffer(request.body)) {
    const place = fc.nat(request.body.length);
    const cut = fc.tuple(place, fc.uint8Array(), place);
    const spliced = cut.map(([to, noise, from]) =>
      Buffer.concat([request.body.subarray(0, to), noise, request.body.subarray(from)]),
    );
    changes.push({ weight: 6, arbitrary: at([['body']], spliced) });
  }
  if (fields) {
    const paths = [...Object.keys(fields).map((key) => [key]), ...pathsIn(request.body)];
    const inBody = paths.map((path) => ['body', ...path]);
    changes.push({ weight: 8, arbitrary: at(inBody, anyValue) });
    changes.push({ weight: 8, arbitrary: fc.constantFrom(...edgesOf(name)) });
  }
  return fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 });
}

describe.each(DATABASES)('on %s', (database) => {
  let server;
  beforeAll(async () => (server = await startTestServer({ database })).setClock(TODAY));
  afterAll(() => server.stop());

  /** Whatever got in, another member's device can still read it and draw Today. */
  async function checkStillReadable({ ben }) {
    const records = withRecords(emptyRecords(), syncPageSchema.parse(await ben.get('/sync')));
    buildDay(records, 0, server.now());
    noticesFor(records, ben.id, server.now());
  }

  test.each(NAMES)('%s answers any request as documented, and never with a 500', { timeout: 600_000 }, async (name) => {
    let sample = await sampleRequest(server, name);
    const [success, refusal] = [replySchemaOf(name, 200), replySchemaOf(name, 400)];
    const property = fc.asyncProperty(changesTo(name, sample.request, sample.ids), async (changes) => {
      const keyed = withValue(sample.request, ['headers', 'idempotency-key'], randomUUID());
      const spoiled = changes.reduce((before, [path, value]) => withValue(before, path, value), keyed);
      // A wait with nothing new is meant to be slow.
      if (Number(spoiled.query.wait) > 0) spoiled.query = { wait: spoiled.query.wait };
      const { status, body } = await send(server, sample.ann, name, spoiled);
      expect(status, JSON.stringify(body)).toBeLessThan(500);
      expect((status === 200 ? success : refusal).safeParse(body).error).toBeUndefined();
      // A settled dose would turn every later request away at the door.
      if (status === 200 && OPERATIONS[name].reply === 'DoseEvent') {
        await checkStillReadable(sample);
        sample = await sampleRequest(server, name);
      }
    });
    const examples = edgesOf(name).map((edge) => [[edge]]);
    const seed = SEED * NAMES.length + NAMES.indexOf(name);
    await fc.assert(property, { examples, numRuns: examples.length + RUNS, seed });
    await checkStillReadable(sample);
  });
});
