import { randomInt } from 'node:crypto';
import {
  DAY,
  INVITE_CODE_LENGTH,
  MINUTE,
  Refusal,
  authorise,
  currentMembers,
  inviteInput,
  joinInput,
  may,
  nameOf,
  parseInput,
  toIso,
  type Invitation,
  type Invite,
} from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import type { Tables } from '../database/tables';
import type { Services, Store } from '../services';
import { requireCover } from '../subscriptions/cover';
import { idOf } from '../writes/commands';
import { limitReached } from '../writes/creation';
import { writeToHousehold } from '../writes/transaction';
import { checkRoomForHousehold, locateHousehold } from './routes';
import { loadHousehold, saveMembership } from './store';

/** No 0, O, 1, I or L, which are misread. */
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_LIFE = 7 * DAY;
const MOST_MEMBERS = 100;
const MOST_GUESSES = 10;
const GUESS_WINDOW = 15 * MINUTE;

const inviteOf = ({ code, expiresAt, role }: Tables['invites']): Invite => ({
  inviteCode: code,
  inviteExpiresAt: expiresAt,
  role,
});

function liveInvite(
  { db }: Store,
  by: 'code' | 'householdId',
  value: string,
  now: number,
): Promise<Tables['invites'] | undefined> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where(by, '=', value)
    .where('expiresAt', '>', toIso(now))
    .executeTakeFirst();
}

const unknownCode = (): Refusal =>
  new Refusal(404, 'unknown_invite', 'This invite code is wrong or has expired. Ask the owner for a new one.');

/** A guess is counted before it is tried, so that guesses sent together can't outrun the limit. */
async function guessInvite(services: Services, userId: string, code: string): Promise<Tables['invites']> {
  const now = services.now();
  const user = services.db.updateTable('users').where('id', '=', userId);
  const count = (step: number): Promise<{ inviteGuesses: number }> =>
    user
      .set((row) => ({ inviteGuesses: row('inviteGuesses', '+', step) }))
      .returning('inviteGuesses')
      .executeTakeFirstOrThrow();

  await user
    .set({ inviteGuesses: 0, inviteGuessesSince: toIso(now) })
    .where('inviteGuessesSince', '<', toIso(now - GUESS_WINDOW))
    .execute();
  if ((await count(1)).inviteGuesses > MOST_GUESSES) {
    throw new Refusal(429, 'too_many_guesses', 'Too many wrong codes. Try again in 15 minutes.');
  }
  const invite = await liveInvite(services, 'code', code, now);
  if (!invite) throw unknownCode();
  await count(-1);
  return invite;
}

export function inviteRoutes(app: FastifyInstance, services: Services): void {
  app.get('/households/:id/invite', async (request) => {
    const householdId = idOf(request);
    authorise(await loadHousehold(services, householdId), householdId, request.user.id, 'manage');
    const invite = await liveInvite(services, 'householdId', householdId, services.now());
    return { invite: invite ? inviteOf(invite) : null };
  });

  app.post('/households/:id/invite', (request) => {
    const { role } = parseInput(inviteInput, request.body ?? {});
    return writeToHousehold(
      services,
      request,
      () => locateHousehold(idOf(request)),
      async ({ db, records, householdId, now }) => {
        authorise(records, householdId, request.user.id, 'manage');
        await db.deleteFrom('invites').where('householdId', '=', householdId).execute();
        for (;;) {
          const code = Array.from(
            { length: INVITE_CODE_LENGTH },
            () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
          ).join('');
          const invite = await db
            .insertInto('invites')
            .values({ householdId, code, role, expiresAt: toIso(now + INVITE_LIFE) })
            .onConflict((conflict) => conflict.column('code').doNothing())
            .returningAll()
            .executeTakeFirst();
          if (invite) return inviteOf(invite);
        }
      },
    );
  });

  app.post('/households/join/preview', async (request): Promise<Invitation> => {
    const { inviteCode } = parseInput(joinInput, request.body ?? {});
    const { householdId, role } = await guessInvite(services, request.user.id, inviteCode);
    const records = await loadHousehold(services, householdId);
    const household = records.households[householdId];
    if (!household) throw unknownCode();
    return {
      householdName: household.name,
      ownerName: nameOf(records, householdId, household.ownerId),
      role,
      isMember: may(records, householdId, request.user.id, 'care'),
    };
  });

  app.post('/households/join', (request) => {
    const { inviteCode } = parseInput(joinInput, request.body ?? {});
    const userId = request.user.id;
    return writeToHousehold(
      services,
      request,
      () => guessInvite(services, userId, inviteCode),
      async (write) => {
        const { records, householdId, now } = write;
        // The code may have been replaced while this waited for the lock.
        const invite = await liveInvite(write, 'householdId', householdId, now);
        if (invite?.code !== inviteCode) throw unknownCode();
        if (!may(records, householdId, userId, 'care')) {
          await requireCover(write, records.households[householdId]!, now);
          if (currentMembers(records, householdId).length >= MOST_MEMBERS) {
            throw limitReached(`A household holds at most ${MOST_MEMBERS} people.`);
          }
          await checkRoomForHousehold(write, userId);
          await saveMembership(write, { householdId, userId, role: invite.role, joinedAt: toIso(now), leftAt: null });
        }
        return records.households[householdId]!;
      },
    );
  });
}
