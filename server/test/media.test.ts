import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { DAY, MOST_MEDIA_BYTES } from '@pet-care/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sweepMedia } from '../src/media/sweep';
import { startServer } from '../src/server';
import { onEachDatabase } from './each-database';
import { invite, setUpHousehold } from './harness';
import { PNG, addDocument, download, filesOnDisk, pdfFile, upload } from './sample-files';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof disk>();
  return { ...real, writeFile: vi.fn(real.writeFile), rm: vi.fn(real.rm) };
});

onEachDatabase((server) => {
  async function setUp() {
    const home = await setUpHousehold(server);
    const { ann, household, pet } = home;
    await sweepMedia(server.services);
    const others = new Set(filesOnDisk(server));
    const send = (bytes = PNG, options = {}) => upload(server, ann, household.id, bytes, options);
    return {
      ...home,
      send,
      photo: async () => (await send()).body.key,
      files: () => filesOnDisk(server).filter((file) => !others.has(file)),
      rows: () => server.services.db.selectFrom('media').selectAll().where('householdId', '=', household.id).execute(),
      statusOf: async (key) => (await download(server, ann, key)).status,
      symptom: { petId: pet.id, type: 'vomiting', severity: 1, occurredAt: '2027-01-04T00:00:00Z' },
    };
  }

  test('a file of exactly 5 MB is stored encrypted, and comes back whole to members only', async () => {
    const { ben, send, files } = await setUp();
    const pdf = pdfFile({ bytes: MOST_MEDIA_BYTES });
    const { body } = await send(pdf);
    expect(body).toEqual({ key: expect.any(String), mimeType: 'application/pdf', sizeBytes: MOST_MEDIA_BYTES });
    expect(readFileSync(files()[0]).includes('Blood panel')).toBe(false);

    const { bytes, headers } = await download(server, ben, body.key.toUpperCase());
    expect(bytes.equals(pdf)).toBe(true);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    const outsider = await server.signIn('Olga');
    const unknown = await download(server, outsider, randomUUID());
    expect(await download(server, outsider, body.key)).toMatchObject({ status: 404, bytes: unknown.bytes });
  });

  test.each([
    ['one byte too many', 413, pdfFile({ bytes: MOST_MEDIA_BYTES + 1 }), /over 5 MB/],
    ['a little too many', 413, pdfFile({ bytes: MOST_MEDIA_BYTES + 2000 }), /over 5 MB/],
    ['6 MB', 413, pdfFile({ bytes: 6 * 1024 * 1024 }), /over 5 MB/],
    ['a web page', 415, Buffer.from('<html></html>'), /JPEG, PNG, HEIC or PDF/],
    ['no bytes', 415, Buffer.alloc(0), /empty/],
  ])('%s gets %i, and leaves no row or file', async (_name, status, bytes, message) => {
    const { send, files, rows } = await setUp();
    expect(await send(bytes)).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
    expect([files(), await rows()]).toEqual([[], []]);
  });

  test('a request without a whole file or a household is told which is missing', async () => {
    const { ann, household, files } = await setUp();
    const route = `/media?householdId=${household.id}`;
    const form = { 'content-type': 'multipart/form-data; boundary=b' };
    const part = (name) => `--b\r\ncontent-disposition: form-data; name="${name}"; filename="a"\r\n\r\n%PDF-1.4`;
    for (const [body, headers] of [[{}], [`${part('photo')}\r\n--b--`, form], [part('file'), form], ['--b--', form]]) {
      expect(await ann.request('POST', route, body, headers)).toMatchObject({ status: 400, body: { field: 'file' } });
    }
    expect((await ann.request('POST', '/media')).body.field).toBe('householdId');
    expect(files()).toEqual([]);
  });

  test('a form that is only partly read leaves its connection free for the next request', async () => {
    const { ann, household } = await setUp();
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const statusOfForm = async (...fields) => {
      const form = new FormData();
      for (const name of fields) form.append(name, new Blob([pdfFile({ bytes: 2_000_000 })]));
      const encoded = new Response(form);
      const headers = { authorization: `Bearer ${ann.token}`, 'content-type': encoded.headers.get('content-type') };
      const sending = request(`${server.url}/media?householdId=${household.id}`, { method: 'POST', agent, headers });
      const [response] = await once(sending.end(Buffer.from(await encoded.arrayBuffer())), 'response');
      return response.resume().statusCode;
    };
    expect([await statusOfForm('photo'), await statusOfForm('file', 'file'), await statusOfForm('file')]).toEqual([
      400, 200, 200,
    ]);
  });

  test('tries with one key store one file, and the key never takes other bytes', async () => {
    const { send, files } = await setUp();
    const key = randomUUID();
    const replies = await Promise.all([send(PNG, { key }), send(PNG, { key }), send(PNG, { key })]);
    expect(replies.map(({ body }) => body.key)).toEqual([key, key, key]);
    expect((await send(pdfFile(), { key })).status).toBe(409);
    const elsewhere = await setUpHousehold(server);
    expect((await upload(server, elsewhere.ann, elsewhere.household.id, PNG, { key })).status).toBe(409);
    expect(files()).toHaveLength(1);
  });

  test('an Idempotency-Key repeats the reply for the same file only', async () => {
    const { send, files } = await setUp();
    const options = { headers: { 'idempotency-key': 'once' } };
    expect(await send(PNG, options)).toEqual(await send(PNG, options));
    expect((await send(pdfFile(), options)).body.code).toBe('key_reused');
    expect(files()).toHaveLength(1);
  });

  test('a sitter may add a photo to a symptom, but no document', async () => {
    const { ann, household, pet, symptom } = await setUp();
    const sitter = await invite(ann, household, await server.signIn('Sam'), 'sitter');
    const photoKeys = [(await upload(server, sitter, household.id)).body.key];
    expect(await sitter.post('/symptoms', { ...symptom, photoKeys })).toMatchObject({ photoKeys });
    await expect(addDocument(server, sitter, pet)).rejects.toThrow('403');
  });

  test('an expired household reads its files, and uploads none', async () => {
    const { ann, pet, send, statusOf } = await setUp();
    const { storageKey } = await addDocument(server, ann, pet);
    await server.services.db.updateTable('users').set({ trialEndsAt: '2020' }).where('id', '=', ann.id).execute();
    expect([(await send()).status, await statusOf(storageKey)]).toEqual([402, 200]);
  });

  test("records name only their household's files, photos are images, and the file describes its document", async () => {
    const { ann, pet, symptom } = await setUp();
    const document = await addDocument(server, ann, pet, pdfFile(), { mimeType: 'image/png', sizeBytes: 1 });
    expect(document).toMatchObject({ mimeType: 'application/pdf', sizeBytes: pdfFile().length });
    expect(await ann.get(`/documents/${document.id}`)).toEqual(document);

    const elsewhere = await setUpHousehold(server);
    const foreign = (await upload(server, elsewhere.ann, elsewhere.household.id)).body.key;
    for (const key of [foreign, randomUUID(), document.storageKey]) {
      expect((await ann.request('PATCH', `/pets/${pet.id}`, { photoKey: key })).body.field).toBe('photoKey');
      expect((await ann.request('POST', '/symptoms', { ...symptom, photoKeys: [key] })).body.field).toBe('photoKeys');
    }
    const borrowed = { ...document, id: randomUUID(), storageKey: foreign };
    expect((await ann.request('POST', '/documents', borrowed)).body.field).toBe('storageKey');
  });

  test('a file goes with the last record that names it', async () => {
    const { ann, pet, symptom, photo, files, rows, statusOf } = await setUp();
    const [shared, removed, replaced] = [await photo(), await photo(), await photo()];
    const document = await addDocument(server, ann, pet);
    await addDocument(server, ann, pet);
    await ann.patch(`/pets/${pet.id}`, { photoKey: replaced });
    const { id } = await ann.post('/symptoms', { ...symptom, photoKeys: [shared, removed, shared] });

    await ann.patch(`/pets/${pet.id}`, { photoKey: shared });
    await ann.patch(`/symptoms/${id}`, { photoKeys: [shared] });
    await ann.delete(`/documents/${document.id}`);
    await ann.delete(`/symptoms/${id}`);
    const statuses = await Promise.all([shared, removed, replaced, document.storageKey].map(statusOf));
    expect([statuses, files().length]).toEqual([[200, 404, 404, 404], 2]);

    await ann.delete(`/pets/${pet.id}`);
    expect([files(), await rows()]).toEqual([[], []]);
  });

  test("a household's files go with it, used or not", async () => {
    const { ann, household, pet, photo, files } = await setUp();
    await addDocument(server, ann, pet);
    await photo();
    await server.services.db.deleteFrom('households').where('id', '=', household.id).execute();
    await sweepMedia(server.services);
    expect(files()).toEqual([]);
  });

  test('an upload that nothing names is kept for 90 days', async () => {
    const { ann, pet, photo, files } = await setUp();
    await addDocument(server, ann, pet);
    await photo();
    const start = server.now();
    for (const [days, left] of [
      [89, 2],
      [90, 1],
    ]) {
      await sweepMedia({ ...server.services, now: () => start + days * DAY });
      expect(files()).toHaveLength(left);
    }
  });

  test('a removal that was cut short is finished by the next start', async () => {
    const { ann, pet, files, statusOf } = await setUp();
    const { id, storageKey } = await addDocument(server, ann, pet);
    vi.mocked(disk.rm).mockRejectedValueOnce(new Error('Cut short on purpose'));
    await ann.delete(`/documents/${id}`);
    expect([await statusOf(storageKey), files().length]).toEqual([404, 1]);
    await (await startServer(server.settings, { now: server.now })).close();
    expect(files()).toEqual([]);
  });

  test('a sweep racing with new uses never takes a file that a record names', async () => {
    const { ann, symptom, photo, statusOf } = await setUp();
    for (let round = 0; round < 15; round++) {
      const body = { ...symptom, photoKeys: [await photo()] };
      const { id } = await ann.post('/symptoms', body);
      const [, second] = await Promise.all([
        ann.delete(`/symptoms/${id}`),
        new Promise((resolve) => setTimeout(resolve, round)).then(() => ann.request('POST', '/symptoms', body)),
        sweepMedia(server.services),
      ]);
      await sweepMedia(server.services);
      expect([
        [200, 200],
        [400, 404],
      ]).toContainEqual([second.status, await statusOf(body.photoKeys[0])]);
    }
  });

  test('a full disk gets 507 and leaves nothing, and the same upload works later', async () => {
    const { send, files, rows } = await setUp();
    const key = randomUUID();
    vi.mocked(disk.writeFile).mockImplementationOnce(async (file) => {
      writeFileSync(file as string, 'half');
      throw Object.assign(new Error('Full on purpose'), { code: 'ENOSPC' });
    });
    expect(await send(PNG, { key })).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect([files(), await rows()]).toEqual([[], []]);
    expect((await send(PNG, { key })).status).toBe(200);
  });

  test('a household stores 2 GB, and deleting makes room', async () => {
    const { ann, pet, send, files } = await setUp();
    const { id, storageKey } = await addDocument(server, ann, pet);
    const sizeBytes = 2 * 1024 ** 3 - PNG.length;
    await server.services.db.updateTable('media').set({ sizeBytes }).where('key', '=', storageKey).execute();
    expect((await send()).status).toBe(200);
    expect(await send()).toMatchObject({ status: 409, body: { message: expect.stringContaining('2 GB') } });
    expect(files()).toHaveLength(2);
    await ann.delete(`/documents/${id}`);
    expect((await send()).status).toBe(200);
  });

  test('a file that was changed on disk is never served', async () => {
    const { photo, files, statusOf } = await setUp();
    const key = await photo();
    const sealed = readFileSync(files()[0]);
    sealed[40] ^= 1;
    writeFileSync(files()[0], sealed);
    expect(await statusOf(key)).toBe(500);
  });
});
