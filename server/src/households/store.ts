import {
  emptyRecords,
  membershipId,
  withRecords,
  type Entitlement,
  type Household,
  type Membership,
  type Records,
} from '@pet-care/core';
import { upsert } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

export async function readHouseholds({ db, cipher }: Store, ids: string[]): Promise<Household[]> {
  const rows = await db
    .selectFrom('households')
    .select(['id', 'name', 'ownerId', 'timeZone', 'createdAt'])
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => ({ ...row, name: cipher.open(row.name) }));
}

export async function readMemberships({ db, cipher }: Store, householdIds: string[]): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.displayName')
    .where('householdId', 'in', householdIds)
    .orderBy('joinedAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    id: membershipId(row.householdId, row.userId),
    displayName: cipher.open(row.displayName),
  }));
}

export async function loadHousehold(store: Store, id: string): Promise<Records> {
  return withRecords(emptyRecords(), {
    households: await readHouseholds(store, [id]),
    memberships: await readMemberships(store, [id]),
  });
}

export interface Counter extends Omit<Entitlement, 'status'> {
  id: string;
  change: number;
}

/** The households that a user is in now, each with its change counter and the dates of its owner's entitlement. */
export function countersOf({ db }: Store, userId: string): Promise<Counter[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .innerJoin('users', 'users.id', 'households.ownerId')
    .select(['households.id', 'households.change', 'trialEndsAt', 'subscribedUntil as expiresAt'])
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt')
    .execute();
}

export function saveHousehold({ db, cipher, change }: Write, household: Household): Promise<void> {
  return upsert(db, 'households', { ...household, name: cipher.seal(household.name), change });
}

export async function saveMembership({ db }: Write, membership: Omit<Membership, 'id' | 'displayName'>): Promise<void> {
  const { householdId, userId, role, joinedAt, leftAt } = membership;
  await db
    .insertInto('memberships')
    .values({ householdId, userId, role, joinedAt, leftAt })
    .onConflict((conflict) => conflict.columns(['householdId', 'userId']).doUpdateSet({ role, joinedAt, leftAt }))
    .execute();
}
