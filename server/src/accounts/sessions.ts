// Opaque bearer tokens. Only their hashes are stored.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY, Refusal, toIso, type User } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import { sharedLookup } from '../database/lookups';
import type { Services } from '../services';
import type { Identity } from './identity';

/** Counted from the last day of use, so that a phone in daily use stays signed in. */
const SESSION_LIFE = 90 * DAY;

declare module 'fastify' {
  interface FastifyRequest {
    user: Pick<User, 'id' | 'displayName'>;
  }
}

export const tokenHashOf = (request: FastifyRequest): string =>
  hash('sha256', /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');

export async function openSession(
  { db, cipher, settings, now }: Services,
  identity: Identity,
): Promise<{ token: string; user: User }> {
  const { issuer, subject, email, displayName } = identity;
  const profile = { email: cipher.seal(email), displayName: cipher.seal(displayName) };
  const { id, createdAt } = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      issuer,
      subject,
      createdAt: toIso(now()),
      trialEndsAt: toIso(now() + settings.trialDays * DAY),
      ...profile,
    })
    .onConflict((conflict) => conflict.columns(['issuer', 'subject']).doUpdateSet(profile))
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  const expiresAt = toIso(now() + SESSION_LIFE);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hash('sha256', token), userId: id, expiresAt })
    .execute();
  return { token, user: { id, email, displayName, createdAt } };
}

const selectSession = sharedLookup((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash as key', 'users.id', 'displayName', 'expiresAt as sessionEndsAt'])
    .where('tokenHash', 'in', tokenHashes),
);

/** Refuses a session that wasn't found or has ended, and lengthens one that is in use. */
export async function requireLiveSession<Session extends { sessionEndsAt: string }>(
  { db, now }: Services,
  tokenHash: string,
  session: Session | undefined,
): Promise<Session> {
  const lifeLeft = session ? Date.parse(session.sessionEndsAt) - now() : 0;
  if (!session || lifeLeft <= 0) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (lifeLeft < SESSION_LIFE - DAY) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: toIso(now() + SESSION_LIFE) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // A full disk must not stop people from reading. The next request tries again.
      .catch(() => undefined);
  }
  return session;
}

export async function authenticate(services: Services, request: FastifyRequest): Promise<FastifyRequest['user']> {
  const tokenHash = tokenHashOf(request);
  const [session] = await selectSession(services.db, tokenHash);
  const { id, displayName } = await requireLiveSession(services, tokenHash, session);
  return { id, displayName: services.cipher.open(displayName) };
}

export async function revokeSession({ db, wakeups }: Services, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHashOf(request)).execute();
  await wakeups.announce([request.user.id]);
}

export async function revokeAllSessions({ db, wakeups }: Services, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await wakeups.announce([userId]);
}

export async function forgetExpiredSessions({ db, now }: Services): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', toIso(now())).execute();
}
