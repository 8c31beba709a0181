// The owner's entitlement covers the household.
import { entitlementAt, subscriptionNeeded, type Entitlement, type Household } from '@pet-care/core';
import { prepared } from '../database/prepared';
import type { Store } from '../services';

const selectDates = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('users').select(['trialEndsAt', 'subscribedUntil as expiresAt']).where('id', '=', userId),
);

export async function entitlementOf({ db }: Store, userId: string, now: number): Promise<Entitlement> {
  return entitlementAt((await selectDates(db, { userId }))[0]!, now);
}

export async function requireCover(store: Store, { ownerId }: Household, now: number): Promise<void> {
  if ((await entitlementOf(store, ownerId, now)).status === 'expired') throw subscriptionNeeded();
}
