// The owner's entitlement covers the household.
import { entitlementAt, subscriptionNeeded, type Entitlement, type Household } from '@pet-care/core';
import type { Store } from '../services';

export async function entitlementOf({ db }: Store, userId: string, now: number): Promise<Entitlement> {
  const dates = await db
    .selectFrom('users')
    .select(['trialEndsAt', 'subscribedUntil as expiresAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return entitlementAt(dates, now);
}

export async function requireCover(store: Store, { ownerId }: Household, now: number): Promise<void> {
  if ((await entitlementOf(store, ownerId, now)).status === 'expired') throw subscriptionNeeded();
}
