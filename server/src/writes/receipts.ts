// The replies to writes that carried an Idempotency-Key, so that a retry gets the same answer and does nothing.
import { hash } from 'node:crypto';
import { DAY, Refusal, badInput, toIso } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Services, Store } from '../services';
import type { Write } from './transaction';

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

const selectReceipt = prepared((db, { userId, key }: Claim) =>
  db.selectFrom('receipts').select(['fingerprint', 'reply']).where('userId', '=', userId).where('key', '=', key),
);

const insertReceipt = prepared((db, receipt: Tables['receipts']) => {
  const { userId, key, fingerprint, householdId, change, reply, createdAt } = receipt;
  const survivingPet = db.selectFrom('pets').select('id').where('id', '=', receipt.petId);
  return db
    .insertInto('receipts')
    .values({ userId, key, fingerprint, householdId, petId: survivingPet, change, reply, createdAt });
});

export async function keepReply(write: Write, claim: Claim, petId: string | undefined, reply: object): Promise<void> {
  const { db, cipher, householdId, change, now } = write;
  const sealed = cipher.seal(JSON.stringify(reply));
  await insertReceipt(db, {
    ...claim,
    householdId,
    petId: petId ?? null,
    change,
    reply: sealed,
    createdAt: toIso(now),
  });
}

export async function earlierReply({ db, cipher }: Store, claim: Claim | undefined): Promise<object | undefined> {
  if (!claim) return undefined;
  const [receipt] = await selectReceipt(db, claim);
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
