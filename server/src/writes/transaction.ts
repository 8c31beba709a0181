// Every write to a household goes through here, one at a time.
import { currentMembers, may, type Records } from '@pet-care/core';
import type { FastifyRequest } from 'fastify';
import { prepared } from '../database/prepared';
import { loadHousehold } from '../households/store';
import type { Services, Store } from '../services';
import { requireCover } from '../subscriptions/cover';
import { claimOf, earlierReply, keepReply } from './receipts';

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

const raise = prepared((db, { householdId }: Place) =>
  db
    .updateTable('households')
    .set((row) => ({ change: row('change', '+', 1) }))
    .where('id', '=', householdId)
    .returning('change'),
);

/** Raising the counter locks the household until commit, so a cursor never skips a row. */
async function raiseCounter({ db }: Store, place: Place, userId: string): Promise<number> {
  const [raised] = await raise(db, place);
  if (raised) return raised.change;
  // A new household has no row to lock, so two tries at making it take turns on their author.
  await db
    .updateTable('users')
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
  return (await raise(db, place))[0]?.change ?? 1;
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

  const { reply, members } = await services.transact(async (db) => {
    const store = { db, cipher: services.cipher };
    const change = await raiseCounter(store, located, userId);
    const records = await loadHousehold(store, householdId);
    const members = currentMembers(records, householdId).map((member) => member.userId);
    const repeated = await earlierReply(store, claim);
    if (repeated) return { reply: repeated, members };

    const write = { db, cipher: services.cipher, householdId, change, records, now: services.now() };
    // An outsider is left to the rule's own answer, which doesn't reveal that the household exists.
    if (!evenIfExpired && may(records, householdId, userId, 'care')) {
      await requireCover(store, records.households[householdId]!, write.now);
    }
    const reply = await perform(write, located);
    if (claim) await keepReply(write, claim, petId, reply);
    return { reply, members };
  });
  void services.wakeups.announce([...new Set([userId, ...members])]);
  return reply;
}
