import type { Records } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import { admitNew } from '../writes/creation';
import type { Place } from '../writes/transaction';
import { loadForReading, locate } from './records';

export function petRoutes(app: FastifyInstance, services: Services): void {
  const reply = (records: Records, id: string): object => records.pets[id] ?? { id };
  const existing = { locate: (id: string): Promise<Place> => locate(services, 'pets', id), reply };

  serveCommand(app, services, 'createPet', {
    locate: async (petId, { householdId }) => ({ householdId, petId }),
    admit: admitNew('pets'),
    reply,
  });
  serveCommand(app, services, 'editPet', existing);
  serveCommand(app, services, 'deletePet', existing);

  app.get('/pets/:id', async (request) =>
    reply(await loadForReading(services, request, 'pets', idOf(request)), idOf(request)),
  );
}
