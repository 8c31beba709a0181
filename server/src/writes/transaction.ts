// Every write to a household goes through here, one at a time.
import { may, toIso, type Records } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import { loadHousehold } from '../households/store';
import type { Services, Store } from '../services';
import { requireCover } from '../subscriptions/cover';
import { claimOf, earlierReply } from './receipts';

export interface Write extends Store {
  householdId: string;
  /** The household's counter for this write. */
  change: number;
  /** The household and its memberships. Empty while the household is being made. */
  records: Records;
  now: number;
}

export interface Place {
  householdId: string;
  /** The pet whose deletion should take the stored reply with it. */
  petId?: string;
}

/** Raising the counter locks the household until commit, so a cursor never skips a row. */
async function raiseCounter({ db }: Store, householdId: string, userId: string): Promise<number> {
  const raise = (): Promise<{ change: number } | undefined> =>
    db
      .updateTable('households')
      .set((row) => ({ change: row('change', '+', 1) }))
      .where('id', '=', householdId)
      .returning('change')
      .executeTakeFirst();
  const raised = await raise();
  if (raised) return raised.change;
  // A new household has no row to lock, so two tries at making it take turns on their author.
  await db
    .updateTable('users')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
  return (await raise())?.change ?? 1;
}

export async function writeToHousehold(
  services: Services,
  request: FastifyRequest,
  locate: () => Promise<Place>,
  perform: (write: Write, place: Place) => Promise<object>,
  { evenIfExpired = false } = {},
): Promise<object> {
  const claim = claimOf(request);
  const userId = request.user.id;
  // A retry may find its subject gone, because its first try deleted it.
  const located = await locate().catch(async (error: unknown) => {
    const reply = await earlierReply(services, claim);
    if (!reply) throw error;
    return { reply };
  });
  if ('reply' in located) return located.reply;
  const { householdId, petId } = located;

  return services.db.transaction().execute(async (db) => {
    const store = { db, cipher: services.cipher };
    const change = await raiseCounter(store, householdId, userId);
    const repeated = await earlierReply(store, claim);
    if (repeated) return repeated;

    const now = services.now();
    const records = await loadHousehold(store, householdId);
    // An outsider is left to the rule's own answer, which doesn't reveal that the household exists.
    if (!evenIfExpired && may(records, householdId, userId, 'care'))
      await requireCover(store, records.households[householdId]!, now);
    const reply = await perform({ ...store, householdId, change, records, now }, located);
    if (claim) {
      const survivingPet = db
        .selectFrom('pets')
        .select('id')
        .where('id', '=', petId ?? '');
      const receipt = { ...claim, householdId, petId: survivingPet, change, createdAt: toIso(now) };
      await db
        .insertInto('receipts')
        .values({ ...receipt, reply: store.cipher.seal(JSON.stringify(reply)) })
        .execute();
    }
    const members = Object.values(records.memberships).filter(({ leftAt }) => !leftAt);
    await services.wakeups.announce(db, [...new Set([userId, ...members.map((member) => member.userId)])]);
    return reply;
  });
}
