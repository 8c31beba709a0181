// For changes to a person, which reach several households at once.
import type { Store } from '../services';

/** Locks the households and raises their counters, so that every member's next sync differs. Returns whom to wake. */
export async function touchHouseholds({ db }: Store, ids: string[]): Promise<string[]> {
  const userIds: string[] = [];
  // Always in one order, so that two such changes can't each wait for the other.
  for (const id of [...ids].sort()) {
    await db
      .updateTable('households')
      .set((row) => ({ change: row('change', '+', 1) }))
      .where('id', '=', id)
      .execute();
    const members = await db
      .selectFrom('memberships')
      .select('userId')
      .where('householdId', '=', id)
      .where('leftAt', 'is', null)
      .execute();
    userIds.push(...members.map(({ userId }) => userId));
  }
  return userIds;
}
