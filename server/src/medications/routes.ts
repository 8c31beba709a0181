import {
  MISSED_AFTER,
  notFound,
  supplyOf,
  tapTime,
  toIso,
  withRecords,
  type RecordLists,
  type Records,
} from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { readDoses } from '../doses/store';
import { loadForReading, locate } from '../pets/records';
import type { Services, Store } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import { admitNew } from '../writes/creation';
import type { Place, Write } from '../writes/transaction';
import { refilledSince } from './store';

function reply(records: Records, id: string, now: number): object {
  const { medication, dailyUsage, daysRemaining, isLow } = supplyOf(records, records.medications[id]!, now);
  return { ...medication, dailyUsage, daysRemaining, lowWarned: isLow };
}

/** The doses that can still bear on the medicine's stock: any not yet missed, and any acted on after `since`. */
async function recentDoses(store: Store, id: string, since: number): Promise<Pick<RecordLists, 'doseEvents'>> {
  const from = toIso(since - MISSED_AFTER);
  return {
    doseEvents: await readDoses(store, (where) =>
      where.and([where('medicationId', '=', id), where('activeAt', '>=', from)]),
    ),
  };
}

export function medicationRoutes(app: FastifyInstance, services: Services): void {
  const existing = {
    locate: (id: string): Promise<Place> => locate(services, 'medications', id),
    load: (write: Write, id: string): ReturnType<typeof recentDoses> => recentDoses(write, id, write.now),
    reply,
  };

  serveCommand(app, services, 'createMedication', {
    locate: (_id, { petId }) => locate(services, 'pets', petId),
    admit: admitNew('medications'),
    reply,
  });
  serveCommand(app, services, 'editMedication', {
    ...existing,
    async load(write, id, { editedAt }) {
      const countedAt = tapTime(editedAt, write.now);
      return {
        ...(await recentDoses(write, id, countedAt)),
        refilledSinceCount: await refilledSince(write, id, toIso(countedAt)),
      };
    },
  });
  serveCommand(app, services, 'refillMedication', existing);
  serveCommand(app, services, 'deleteMedication', existing);

  app.get('/medications/:id', async (request) => {
    const id = idOf(request);
    const records = await loadForReading(services, request, 'medications', id);
    if (records.medications[id]!.deletedAt) throw notFound('medicine');
    const now = services.now();
    return reply(withRecords(records, await recentDoses(services, id, now)), id, now);
  });
}
