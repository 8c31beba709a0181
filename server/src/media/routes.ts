import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MOST_MEDIA_BYTES, authorise, badInput, field, fileTooLarge, may, notFound, parseInput } from '@pet-care/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { loadHousehold } from '../households/store';
import type { Services } from '../services';
import { requireCover } from '../subscriptions/cover';
import { readMediaFile } from './disk';
import { sweepMedia } from './sweep';
import { storeUpload } from './upload';

/** Room for a form's boundaries and headers around the largest file. */
const MOST_FORM_BYTES = MOST_MEDIA_BYTES + 64 * 1024;

export const uploadQuery = z.object({ householdId: field.id, key: field.id.optional() });

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MOST_FORM_BYTES) throw fileTooLarge();
  const noFile = (): Error => badInput('file', 'Send one whole file as multipart form data, in the field "file".');
  try {
    const part = await request.file().catch(() => undefined);
    if (part?.fieldname !== 'file') throw noFile();
    return await part.toBuffer().catch(() => Promise.reject(part.file.truncated ? fileTooLarge() : noFile()));
  } finally {
    // The parser waits for each part to be read, and the connection's next request would wait behind it.
    request.raw.unpipe().resume();
  }
}

export function mediaRoutes(app: FastifyInstance, services: Services): void {
  // Any edit or deletion may leave a file unnamed. If this sweep fails, the next one makes up for it.
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode !== 200 || !['PATCH', 'DELETE'].includes(request.method)) return;
    await sweepMedia(services).catch((error: unknown) => request.log.error(error));
  });

  // A scope of its own, so that no other route accepts a form.
  app.register(async (uploads) => {
    // One byte over the limit is let in, for the core's rule to refuse.
    await uploads.register(multipart, { limits: { fileSize: MOST_MEDIA_BYTES + 1, fieldSize: 1024, parts: 20 } });
    uploads.post('/media', async (request) => {
      const { householdId, key = randomUUID() } = parseInput(uploadQuery, request.query);
      const records = await loadHousehold(services, householdId);
      authorise(records, householdId, request.user.id, 'care');
      await requireCover(services, records.households[householdId]!, services.now());
      return storeUpload(services, request, { householdId, key, bytes: await readUploadedFile(request) });
    });
  });

  app.get<{ Params: { key: string } }>('/media/:key', async (request, reply) => {
    const key = field.id.safeParse(request.params.key).data ?? '';
    const stored = await services.db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
    const householdId = stored?.householdId ?? '';
    if (!stored || !may(await loadHousehold(services, householdId), householdId, request.user.id, 'care')) {
      throw notFound('file');
    }
    const bytes = await readMediaFile(services, stored.file);
    return reply
      .type(stored.mimeType)
      .header('content-disposition', 'attachment')
      .header('content-security-policy', "default-src 'none'; sandbox")
      .send(bytes);
  });
}
