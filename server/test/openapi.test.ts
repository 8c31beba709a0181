import { readFileSync } from 'node:fs';
import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import manifest from '../../package.json';
import { OPERATIONS } from '../src/openapi/operations';
import { TODAY } from './each-database';
import { DATABASES, startTestServer } from './harness';
import { DOCUMENT, bodySchemaOf, describedAs, replySchemaOf, sampleRequest, send } from './sample-requests';

test('docs/openapi.json is valid, and is what `npm run openapi` writes', async () => {
  const written = JSON.parse(readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8'));
  expect(written).toEqual({ ...DOCUMENT, info: { ...DOCUMENT.info, version: manifest.version } });
  expect(await new Validator().validate(written)).toEqual({ valid: true });
});

test('it has every route that the server registers, and no other', async () => {
  const registered = [];
  const server = await startTestServer({
    onRoute: ({ method, url }) => void registered.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`),
  });
  onTestFinished(server.stop);
  const documented = Object.entries(DOCUMENT.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(documented.sort()).toEqual(registered.filter((route) => !route.startsWith('HEAD')).sort());
});

describe.each(DATABASES)('on %s', (database) => {
  let server;
  beforeAll(async () => (server = await startTestServer({ database, freePurchases: true })).setClock(TODAY));
  afterAll(() => server.stop());

  test.each(Object.keys(OPERATIONS))('%s takes and answers what the document says', async (name) => {
    const { ann, request } = await sampleRequest(server, name);
    const [{ security }, bodySchema] = [describedAs(name), bodySchemaOf(name)];
    if (bodySchema) expect(z.fromJSONSchema(bodySchema).safeParse(request.body).error).toBeUndefined();

    expect((await send(server, { token: 'none' }, name, request)).status).toBe(security ? 200 : 401);
    const reply = await send(server, ann, name, request);
    expect(reply).toMatchObject({ status: 200 });
    expect(replySchemaOf(name, 200).safeParse(reply.body).error).toBeUndefined();
  });
});
