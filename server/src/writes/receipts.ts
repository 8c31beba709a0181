// The replies to writes that carried an Idempotency-Key, so that a retry gets the same answer and does nothing.
import { hash } from 'node:crypto';
import { DAY, Refusal, badInput, toIso } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import type { Services, Store } from '../services';

const RECEIPT_LIFE = 90 * DAY;

export interface Claim {
  userId: string;
  key: string;
  fingerprint: string;
}

export function claimOf(request: FastifyRequest): Claim | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return undefined;
  if (typeof key !== 'string' || !/^[ -~]{1,200}$/.test(key)) {
    throw badInput('Idempotency-Key', 'Use 1 to 200 printable ASCII characters.');
  }
  const fingerprint = hash('sha256', JSON.stringify([key, request.method, request.url, request.body ?? {}]));
  return { userId: request.user.id, key, fingerprint };
}

export async function earlierReply({ db, cipher }: Store, claim: Claim | undefined): Promise<object | undefined> {
  if (!claim) return undefined;
  const receipt = await db
    .selectFrom('receipts')
    .select(['fingerprint', 'reply'])
    .where('userId', '=', claim.userId)
    .where('key', '=', claim.key)
    .executeTakeFirst();
  if (receipt && receipt.fingerprint !== claim.fingerprint) {
    throw new Refusal(409, 'key_reused', 'This Idempotency-Key was already used for a different request.');
  }
  return receipt && (JSON.parse(cipher.open(receipt.reply)) as object);
}

export async function forgetOldReceipts({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('receipts')
    .where('createdAt', '<', toIso(now() - RECEIPT_LIFE))
    .execute();
}
