import { notFound, type Records } from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { loadForReading, locate } from '../pets/records';
import type { Services } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import { admitNew } from '../writes/creation';
import type { Place } from '../writes/transaction';

export function taskRoutes(app: FastifyInstance, services: Services): void {
  const reply = (records: Records, id: string): object => records.tasks[id]!;
  const existing = { locate: (id: string): Promise<Place> => locate(services, 'tasks', id), reply };

  serveCommand(app, services, 'createTask', {
    locate: (_id, { petId }) => locate(services, 'pets', petId),
    admit: admitNew('tasks'),
    reply,
  });
  serveCommand(app, services, 'editTask', existing);
  serveCommand(app, services, 'deleteTask', existing);

  app.get('/tasks/:id', async (request) => {
    const task = (await loadForReading(services, request, 'tasks', idOf(request))).tasks[idOf(request)]!;
    if (task.deletedAt) throw notFound('task');
    return task;
  });
}
