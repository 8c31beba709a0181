// "Anything new?" is most of all requests, so one query checks the session and finds where its households stand.
import type { FastifyRequest } from 'fastify';
import { requireLiveSession, tokenHashOf } from '../accounts/sessions';
import { sharedLookup } from '../database/lookups';
import type { Counter } from '../households/store';
import type { Services } from '../services';

export interface Standing {
  userId: string;
  epoch: string;
  counters: Counter[];
}

const selectStanding = sharedLookup((db, tokenHashes) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'sessions.userId').on('leftAt', 'is', null),
    )
    .leftJoin('households', 'households.id', 'memberships.householdId')
    .leftJoin('users', 'users.id', 'households.ownerId')
    .select(['tokenHash as key', 'sessions.userId', 'sessions.expiresAt as sessionEndsAt'])
    .select(['households.id', 'households.change', 'trialEndsAt', 'subscribedUntil as expiresAt'])
    .select((row) => row.selectFrom('meta').select('value').where('meta.key', '=', 'epoch').as('epoch'))
    .where('tokenHash', 'in', tokenHashes),
);

export async function standingOf(services: Services, request: FastifyRequest): Promise<Standing> {
  const tokenHash = tokenHashOf(request);
  const rows = await selectStanding(services.db, tokenHash);
  const { userId, epoch } = await requireLiveSession(services, tokenHash, rows[0]);
  return { userId, epoch: epoch!, counters: rows.filter(({ id }) => id !== null) as Counter[] };
}
