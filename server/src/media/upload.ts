// Stores one uploaded file: its row, then its bytes, then its key.
import { hash, randomUUID } from 'node:crypto';
import { DAY, Refusal, authorise, judgeFile, toIso, type StoredFile } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { idInUse, limitReached } from '../writes/creation';
import { writeToHousehold, type Write } from '../writes/transaction';
import { readMediaFile, writeMediaFile } from './disk';
import { discardFile } from './sweep';

export const HOUSEHOLD_STORAGE = { gigabytes: 2, files: 10_000 };

/** As long as a session lasts, since a device may go offline between the upload and the record that names it. */
export const UNUSED_FILE_LIFE = 90 * DAY;
const UNFINISHED_FILE_LIFE = DAY;

const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL'];

async function checkRoom({ db, householdId }: Write, sizeBytes: number): Promise<void> {
  const used = await db
    .selectFrom('media')
    .select((row) => [row.fn.sum('sizeBytes').as('bytes'), row.fn.countAll().as('files')])
    .where('householdId', '=', householdId)
    .where('key', 'is not', null)
    .executeTakeFirstOrThrow();
  const { gigabytes, files } = HOUSEHOLD_STORAGE;
  if (Number(used.bytes) + sizeBytes > gigabytes * 1024 ** 3 || Number(used.files) >= files) {
    throw limitReached(`A household stores at most ${gigabytes} GB, in ${files} files. Delete some to make room.`);
  }
}

interface Upload {
  householdId: string;
  key: string;
  bytes: Buffer;
}

/** Gives the written file its key, unless an earlier try has stored the same bytes under it. */
async function claimKey(services: Services, write: Write, file: string, { key, bytes }: Upload): Promise<void> {
  const { db, householdId, now } = write;
  const holder = await db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
  if (holder) {
    if (holder.householdId === householdId && bytes.equals(await readMediaFile(services, holder.file))) return;
    throw idInUse();
  }
  await checkRoom(write, bytes.length);
  await db
    .updateTable('media')
    .set({ key, keepUntil: toIso(now + UNUSED_FILE_LIFE) })
    .where('file', '=', file)
    .where('householdId', '=', householdId)
    .returning('file')
    .executeTakeFirstOrThrow();
}

/** The row is asked, because a commit that seemed to fail may have gone through. */
async function discardUnclaimed(services: Services, file: string): Promise<void> {
  const claimed = await services.db
    .selectFrom('media')
    .select('key')
    .where('file', '=', file)
    .where('key', 'is not', null)
    .executeTakeFirst();
  if (!claimed) await discardFile(services, file);
}

export async function storeUpload(services: Services, request: FastifyRequest, upload: Upload): Promise<object> {
  const { householdId, key, bytes } = upload;
  const facts = { mimeType: judgeFile(bytes), sizeBytes: bytes.length };
  const file = randomUUID();
  // An Idempotency-Key is matched by the request's body.
  request.body = { sha256: hash('sha256', bytes) };
  try {
    const keepUntil = toIso(services.now() + UNFINISHED_FILE_LIFE);
    await services.db
      .insertInto('media')
      .values({ file, householdId, keepUntil, ...facts })
      .execute();
    await writeMediaFile(services, file, bytes);
    return await writeToHousehold(
      services,
      request,
      async () => ({ householdId }),
      async (write): Promise<StoredFile> => {
        authorise(write.records, householdId, request.user.id, 'care');
        await claimKey(services, write, file, upload);
        return { key, ...facts };
      },
    );
  } catch (error) {
    if (!FULL_DISK_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    request.log.error(error);
    throw new Refusal(507, 'storage_full', "The server's disk is full, so the file wasn't stored. Try again later.");
  } finally {
    // What this misses, the sweep takes.
    await discardUnclaimed(services, file).catch((error: unknown) => request.log.error(error));
  }
}
