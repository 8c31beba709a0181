// Finds the dose that an action names. It is never swapped for a nearby one.
import type { z } from 'zod';
import { settlingAction } from '../doses/actions';
import { doseOfPlan, findDose, isAsNeededDose, newAsNeededDose } from '../doses/dose';
import { doseRecordSchema, splitDoseId, type DoseRecord, type skipInput } from '../records/dose';
import { zoneOf } from '../records/records';
import type { Task } from '../records/task';
import { badInput, notFound } from '../refusal';
import { authorise } from '../roles';
import { dosesOfRevision } from '../schedule/planned-doses';
import { DAY, dayOfDate } from '../time/calendar';
import { dayAt } from '../time/zones';
import type { Situation } from './decision';

const MOST_DAYS_AHEAD = 14;

type Shown = z.output<typeof skipInput>['shown'];

/** The dose as the schedule has it now or, failing that, as it once had it. */
function scheduledDose({ records, now }: Situation, task: Task, id: string, tappedAt: number): DoseRecord | undefined {
  const current = findDose(records, id, now);
  if (current) return current;
  const { date, slotId } = splitDoseId(id)!;
  if (isAsNeededDose({ id })) {
    const wasAsNeeded = task.revisions.some(({ schedule }) => schedule.repeat === 'as_needed');
    return wasAsNeeded ? { ...newAsNeededDose(task, slotId, tappedAt), id, date } : undefined;
  }
  const formerPlans = task.revisions.flatMap((revision) => dosesOfRevision(revision, dayOfDate(date)));
  const plan = formerPlans.reverse().find((planned) => planned.slotId === slotId);
  return plan && doseOfPlan(records, task, plan, now);
}

function checkShown(task: Task, date: string, { scheduledAt, medicationId }: NonNullable<Shown>): void {
  if (Math.abs(Date.parse(scheduledAt) - Date.parse(date)) > 2 * DAY) {
    throw badInput('shown.scheduledAt', "This isn't on the dose's date.");
  }
  if (medicationId && !task.revisions.some(({ schedule }) => schedule.medicationId === medicationId)) {
    throw badInput('shown.medicationId', 'The task has never used this medicine.');
  }
}

export function targetDose(situation: Situation, id: string, tappedAt: number, shown?: Shown): DoseRecord {
  const { records, actor, now } = situation;
  const parts = splitDoseId(id);
  const task = parts && records.tasks[parts.taskId];
  if (!task) throw notFound('dose');
  authorise(records, task.householdId, actor.id, 'care');
  if (dayOfDate(parts.date) > dayAt(now, zoneOf(records, task.householdId)) + MOST_DAYS_AHEAD) {
    throw badInput('id', `This dose is more than ${MOST_DAYS_AHEAD} days ahead.`);
  }

  const stored = records.doseEvents[id];
  if (stored && settlingAction(stored.actions)?.kind === 'taken') return stored;
  if (shown) {
    checkShown(task, parts.date, shown);
    return {
      id,
      householdId: task.householdId,
      taskId: task.id,
      date: parts.date,
      ...shown,
      actions: stored?.actions ?? [],
    };
  }
  const dose = scheduledDose(situation, task, id, tappedAt);
  if (!dose) throw notFound('dose');
  return doseRecordSchema.parse(dose);
}
