// Deleting an account. Its row stays, emptied, because other households' histories point at it.
import { Refusal, toIso } from '@pet-care/core';
import { touchHouseholds } from '../households/touch';
import type { Services, Store } from '../services';

export const ERASED_NAME = 'Former member';

/** No token names this issuer, so nobody can sign in to an account that has it. */
export const ERASED_ISSUER = '';

/** Locks the account until commit, so that it can't gain a household while it is being deleted. */
export async function holdAccount({ db }: Store, userId: string): Promise<void> {
  const held = await db
    .updateTable('users')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', userId)
    .where('issuer', '!=', ERASED_ISSUER)
    .returning('id')
    .executeTakeFirst();
  if (!held) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { cipher, wakeups } = services;
  const affected = await services.transact(async (db) => {
    const now = toIso(services.now());
    await holdAccount({ db, cipher }, userId);
    // Those that the person has left are included: they still show the name.
    const known = await db.selectFrom('memberships').select('householdId').where('userId', '=', userId).execute();
    const members = await touchHouseholds(
      { db, cipher },
      known.map(({ householdId }) => householdId),
    );

    await db.deleteFrom('households').where('ownerId', '=', userId).execute();
    await db
      .updateTable('memberships')
      .set({ leftAt: now })
      .where('userId', '=', userId)
      .where('leftAt', 'is', null)
      .execute();
    await db.deleteFrom('receipts').where('userId', '=', userId).execute();
    await db
      .updateTable('users')
      .set({
        issuer: ERASED_ISSUER,
        subject: userId,
        email: cipher.seal(''),
        displayName: cipher.seal(ERASED_NAME),
        subscribedUntil: null,
      })
      .where('id', '=', userId)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    return members;
  });
  await wakeups.announce([userId, ...affected]);
}
