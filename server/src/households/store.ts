import {
  emptyRecords,
  membershipId,
  withRecords,
  type Entitlement,
  type Household,
  type Membership,
  type RecordLists,
  type Records,
} from '@pet-care/core';
import { prepared, preparedWhere } from '../database/prepared';
import { groupById, upsert, type Filter } from '../database/queries';
import type { Store } from '../services';
import type { Write } from '../writes/transaction';

type Households = Pick<RecordLists, 'households' | 'memberships'>;

const selectMembers = preparedWhere((db, filter: Filter<'households'>) =>
  db
    .selectFrom('households')
    .where(filter)
    .innerJoin('memberships', 'householdId', 'households.id')
    .innerJoin('users', 'users.id', 'userId')
    .select(['households.id', 'name', 'ownerId', 'timeZone', 'households.createdAt'])
    .select(['userId', 'role', 'joinedAt', 'leftAt', 'displayName'])
    .orderBy('joinedAt'),
);

async function readHouseholds<Values>(
  { db, cipher }: Store,
  filter: Filter<'households', Values>,
  values: Values,
): Promise<Households> {
  const rows = await selectMembers(db, filter, values);
  return {
    households: groupById(rows).map(([{ id, name, ownerId, timeZone, createdAt }]) => ({
      id,
      name: cipher.open(name),
      ownerId,
      timeZone,
      createdAt,
    })),
    memberships: rows.map(({ id, userId, role, joinedAt, leftAt, displayName }) => ({
      id: membershipId(id, userId),
      householdId: id,
      userId,
      role,
      joinedAt,
      leftAt,
      displayName: cipher.open(displayName),
    })),
  };
}

const withId: Filter<'households', { id: string }> = (where, { id }) => where('households.id', '=', id);

const withMember: Filter<'households', { userId: string }> = (where, { userId }) =>
  where(
    'households.id',
    'in',
    where.selectFrom('memberships').select('householdId').where('userId', '=', userId).where('leftAt', 'is', null),
  );

export const readHouseholdsOf = (store: Store, userId: string): Promise<Households> =>
  readHouseholds(store, withMember, { userId });

export async function loadHousehold(store: Store, id: string): Promise<Records> {
  return withRecords(emptyRecords(), await readHouseholds(store, withId, { id }));
}

export interface Counter extends Omit<Entitlement, 'status'> {
  id: string;
  change: number;
}

const selectCounters = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .innerJoin('users', 'users.id', 'households.ownerId')
    .select(['households.id', 'households.change', 'trialEndsAt', 'subscribedUntil as expiresAt'])
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt'),
);

/** The households that a user is in now, each with its change counter and the dates of its owner's entitlement. */
export const countersOf = ({ db }: Store, userId: string): Promise<Counter[]> => selectCounters(db, { userId });

export function saveHousehold({ db, cipher, change }: Write, household: Household): Promise<void> {
  return upsert(db, 'households', { ...household, name: cipher.seal(household.name), change });
}

export function saveMembership({ db }: Write, membership: Omit<Membership, 'id' | 'displayName'>): Promise<void> {
  const { householdId, userId, role, joinedAt, leftAt } = membership;
  return upsert(db, 'memberships', { householdId, userId, role, joinedAt, leftAt }, ['householdId', 'userId']);
}
