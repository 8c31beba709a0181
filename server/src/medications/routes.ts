import { notFound, supplyOf, tapTime, toIso, type Records } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { loadForReading, locate } from '../pets/records';
import type { Services } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import { admitNew } from '../writes/creation';
import type { Place } from '../writes/transaction';
import { stockMovedSince } from './store';

function reply(records: Records, id: string, now: number): object {
  const { medication, dailyUsage, daysRemaining, isLow } = supplyOf(records, records.medications[id]!, now);
  return { ...medication, dailyUsage, daysRemaining, lowWarned: isLow };
}

export function medicationRoutes(app: FastifyInstance, services: Services): void {
  const existing = { locate: (id: string): Promise<Place> => locate(services, 'medications', id), reply };

  serveCommand(app, services, 'createMedication', {
    locate: (_id, { petId }) => locate(services, 'pets', petId),
    admit: admitNew('medications'),
    reply,
  });
  serveCommand(app, services, 'editMedication', {
    ...existing,
    load: async (write, id, { editedAt }) => ({
      movedSinceCount: await stockMovedSince(write, id, toIso(tapTime(editedAt, write.now))),
    }),
  });
  serveCommand(app, services, 'refillMedication', existing);
  serveCommand(app, services, 'deleteMedication', existing);

  app.get('/medications/:id', async (request) => {
    const id = idOf(request);
    const records = await loadForReading(services, request, 'medications', id);
    if (records.medications[id]!.deletedAt) throw notFound('medicine');
    return reply(records, id, services.now());
  });
}
