import {
  DAY,
  badInput,
  dateRangeInput,
  dayOfDate,
  dosesBetween,
  findDose,
  notFound,
  parseInput,
  splitDoseId,
  tapTime,
  toIso,
  withRecords,
  type CommandBody,
  type RecordLists,
  type Records,
} from '@pet-care/core';
import type { FastifyInstance } from 'fastify';
import { loadForReading, locate } from '../pets/records';
import type { Services } from '../services';
import { idOf, serveCommand } from '../writes/commands';
import type { Place, Write } from '../writes/transaction';
import { readDoses } from './store';

const MOST_DAYS_LISTED = 400;

type Doses = Pick<RecordLists, 'doseEvents'>;

function taskIdOf(doseId: string): string {
  const parts = splitDoseId(doseId);
  if (!parts) throw notFound('dose');
  return parts.taskId;
}

async function loadDose(write: Write, id: string): Promise<Doses> {
  return { doseEvents: await readDoses(write, (where) => where('id', '=', id)) };
}

/** The dose, and for each task of its medicine the givings within a day of this one and the nearest beyond. */
async function loadWithNeighbours(write: Write, id: string, body: CommandBody<'takeDose'>): Promise<Doses> {
  const { db, records, now } = write;
  const task = records.tasks[taskIdOf(id)];
  const medicationId = body.shown?.medicationId ?? task?.medicationId;
  const at = tapTime(body.givenAt ?? body.actedAt, now);
  const [from, to] = [toIso(at - DAY), toIso(at + DAY)];
  const related = Object.values(records.tasks).filter(
    (other) =>
      other === task || other.revisions.some(({ schedule }) => medicationId && schedule.medicationId === medicationId),
  );

  const doseIds = [id];
  for (const { id: taskId } of related) {
    const given = db.selectFrom('doses').select('id').where('taskId', '=', taskId);
    const before = given.where('givenAt', '<', from).orderBy('givenAt', 'desc').limit(1);
    const after = given.where('givenAt', '>', to).orderBy('givenAt').limit(1);
    const rows = await given
      .where((where) => where.between('givenAt', from, to))
      .unionAll(db.selectFrom(before.as('earlier')).select('id'))
      .unionAll(db.selectFrom(after.as('later')).select('id'))
      .execute();
    doseIds.push(...rows.map((row) => row.id));
  }
  return { doseEvents: await readDoses(write, (where) => where('id', 'in', doseIds)) };
}

export function doseRoutes(app: FastifyInstance, services: Services): void {
  const serving = {
    locate: async (id: string): Promise<Place> => locate(services, 'tasks', taskIdOf(id)),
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
    const doseEvents = await readDoses(services, (where) =>
      where.and([where('taskId', '=', id), where.between('date', from, to)]),
    );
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
