import { Refusal, authorise, membershipId, notFound, toIso, type Records } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { holdAccount } from '../accounts/deletion';
import type { Services, Store } from '../services';
import { readTasks } from '../tasks/store';
import { idOf, serveCommand } from '../writes/commands';
import { idInUse, isRepeat, limitReached } from '../writes/creation';
import { writeToHousehold, type Place } from '../writes/transaction';
import { countersOf, saveMembership } from './store';

const MOST_HOUSEHOLDS = 50;

export const locateHousehold = async (householdId: string): Promise<Place> => ({ householdId });

export async function checkRoomForHousehold(store: Store, userId: string): Promise<void> {
  await holdAccount(store, userId);
  if ((await countersOf(store, userId)).length >= MOST_HOUSEHOLDS) {
    throw limitReached(`One person can be in at most ${MOST_HOUSEHOLDS} households.`);
  }
}

export function householdRoutes(app: FastifyInstance, services: Services): void {
  const reply = (records: Records, id: string): object => records.households[id]!;

  serveCommand(app, services, 'createHousehold', {
    locate: locateHousehold,
    evenIfExpired: true,
    async admit(write, changes, id) {
      const [stored, made] = [write.records.households[id], changes.households![0]!];
      if (isRepeat(stored, made)) return false;
      if (stored) throw idInUse();
      await checkRoomForHousehold(write, made.ownerId);
      return true;
    },
    reply,
  });

  serveCommand(app, services, 'editHousehold', {
    locate: locateHousehold,
    load: async (write, id) => ({ tasks: await readTasks(write, (where) => where('householdId', '=', id)) }),
    reply,
  });

  app.delete<{ Params: { userId: string } }>('/households/:id/members/:userId', (request) =>
    writeToHousehold(
      services,
      request,
      () => locateHousehold(idOf(request)),
      async (write) => {
        const { db, records, householdId, now } = write;
        const userId = request.params.userId.toLowerCase();
        const isLeaving = userId === request.user.id;
        authorise(records, householdId, request.user.id, isLeaving ? 'care' : 'manage');
        const membership = records.memberships[membershipId(householdId, userId)];
        if (!membership || membership.leftAt) throw notFound('member');
        if (membership.role === 'owner') throw new Refusal(409, 'owner_stays', "The owner can't leave the household.");

        // A reply is kept for retries, where a name would outlive its account.
        const { displayName: _name, ...ended } = { ...membership, leftAt: toIso(now) };
        await saveMembership(write, ended);
        // Otherwise a revoked member could walk back in with the code they came by.
        if (!isLeaving) await db.deleteFrom('invites').where('householdId', '=', householdId).execute();
        return ended;
      },
      { evenIfExpired: true },
    ),
  );
}
