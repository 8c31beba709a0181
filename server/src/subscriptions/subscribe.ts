import { DAY, toIso, type Entitlement } from '@pet-care/core';
import { touchHouseholds } from '../households/touch';
import type { Services } from '../services';
import { entitlementOf } from './cover';

export const SUBSCRIPTION_DAYS = 365;

/** Makes a person's subscription end this many days from now, and tells everyone whom it covers. */
export function subscribe(services: Services, userId: string, days: number): Promise<Entitlement> {
  return services.db.transaction().execute(async (db) => {
    const [store, now] = [{ db, cipher: services.cipher }, services.now()];
    await db
      .updateTable('users')
      .set({ subscribedUntil: toIso(now + days * DAY) })
      .where('id', '=', userId)
      .execute();
    const owned = await db.selectFrom('households').select('id').where('ownerId', '=', userId).execute();
    await touchHouseholds(
      store,
      services.wakeups,
      owned.map(({ id }) => id),
    );
    return entitlementOf(store, userId, now);
  });
}
