import {
  badInput,
  dateRangeInput,
  dayOfDate,
  dosesBetween,
  findDose,
  parseInput,
  withRecords,
  type Records,
} from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import type { Filter } from '../database/queries';
import { loadForReading, locate } from '../pets/records';
import type { Services } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import type { Place } from '../writes/transaction';
import { loadDose, loadWithNeighbours, taskIdOf } from './surroundings';
import { readDoses } from './store';

const MOST_DAYS_LISTED = 400;

const onDates: Filter<'doses', { id: string; from: string; to: string }> = (where, { id, from, to }) =>
  where('taskId', '=', id).and(where.between('date', from, to));

export function doseRoutes(app: FastifyInstance, services: Services): void {
  const serving = {
    locate: async (id: string): Promise<Place> => locate(services, 'tasks', taskIdOf(id)),
    loadsOwn: true,
    reply: (records: Records, id: string, now: number): object => findDose(records, id, now)!,
  };
  for (const name of ['takeDose', 'reportDose'] as const) {
    serveCommand(app, services, name, { ...serving, load: loadWithNeighbours });
  }
  for (const name of ['skipDose', 'snoozeDose', 'undoDoseAction', 'settleReport'] as const) {
    serveCommand(app, services, name, { ...serving, load: loadDose });
  }

  app.get('/tasks/:id/dose-events', async (request) => {
    const { from, to } = parseInput(dateRangeInput, request.query);
    const [fromDay, toDay] = [dayOfDate(from), dayOfDate(to)];
    if (toDay < fromDay) throw badInput('to', 'This is before "from".');
    if (toDay - fromDay >= MOST_DAYS_LISTED) throw badInput('to', `Ask for at most ${MOST_DAYS_LISTED} days.`);

    const id = idOf(request);
    const records = await loadForReading(services, request, 'tasks', id);
    const doseEvents = await readDoses(services, onDates, { id, from, to });
    return {
      doseEvents: dosesBetween(
        withRecords(records, { doseEvents }),
        records.tasks[id]!,
        fromDay,
        toDay,
        services.now(),
      ),
    };
  });
}
