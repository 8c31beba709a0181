import { DAY, toIso, type Entitlement } from '@pet-care/core';
import { touchHouseholds } from '../households/touch';
import type { Services } from '../services';
import { entitlementOf } from './cover';

export const SUBSCRIPTION_DAYS = 365;

/** Makes a person's subscription end this many days from now, and tells everyone whom it covers. */
export async function subscribe(
  services: Omit<Services, 'settings'>,
  userId: string,
  days: number,
): Promise<Entitlement> {
  const now = services.now();
  const covered = await services.transact(async (db) => {
    await db
      .updateTable('users')
      .set({ subscribedUntil: toIso(now + days * DAY) })
      .where('id', '=', userId)
      .execute();
    const owned = await db.selectFrom('households').select('id').where('ownerId', '=', userId).execute();
    return touchHouseholds(
      { db, cipher: services.cipher },
      owned.map(({ id }) => id),
    );
  });
  await services.wakeups.announce(covered);
  return entitlementOf(services, userId, now);
}
