// "Last given" and "too soon", across all the tasks of one medicine.
import type { DoseRecord } from '../records/dose';
import { doseList, type Records } from '../records/records';
import { isMedicine, type Task } from '../records/task';
import { remembered } from '../remembered';
import { phaseFrom } from '../schedule/phases';
import { DAY, MINUTE, dayOfDate, toIso } from '../time/calendar';
import { isAsNeededDose } from './dose';

/** With no schedule and no figure from the label, this still catches two people giving one dose. */
const AS_NEEDED_FALLBACK_GAP = 30 * MINUTE;

export interface Giving {
  dose: DoseRecord;
  actionId: string;
  userId: string;
  givenAt: string;
}

export interface Caution {
  reason: 'too_soon' | 'daily_maximum';
  /** The givings behind the caution, nearest first. */
  givings: [Giving, ...Giving[]];
}

/** The owning Taken, and each second report not found to be the same dose. */
export function givingsOf(dose: DoseRecord): Giving[] {
  const givings: Giving[] = [];
  for (const { id, givenAt, userId, undone, settled } of dose.actions) {
    if (!givenAt || undone || (givings.length > 0 && settled?.verdict === 'same_dose')) continue;
    givings.push({ dose, actionId: id, userId, givenAt });
  }
  return givings;
}

interface GivingIndex {
  /** Newest first. */
  byTask: Map<string, Giving[]>;
  tasksOfMedication: Map<string, Set<string>>;
}

export const indexGivings = (records: Records): GivingIndex => indexOfTable(records.doseEvents);

const indexOfTable = remembered((doses: Records['doseEvents']): GivingIndex => {
  const index: GivingIndex = { byTask: new Map(), tasksOfMedication: new Map() };
  for (const dose of doseList(doses)) {
    const { taskId, medicationId } = dose;
    let givings = index.byTask.get(taskId);
    if (!givings) index.byTask.set(taskId, (givings = []));
    const isLinkKnown = givings.at(-1)?.dose.medicationId === medicationId;
    for (const giving of givingsOf(dose)) givings.push(giving);
    if (!medicationId || isLinkKnown) continue;
    const tasks = index.tasksOfMedication.get(medicationId);
    if (tasks) tasks.add(taskId);
    else index.tasksOfMedication.set(medicationId, new Set([taskId]));
  }
  for (const givings of index.byTask.values()) givings.sort(newestFirst);
  return index;
});

const newestFirst = (a: Giving, b: Giving): number => (a.givenAt < b.givenAt ? 1 : -1);

/** For each task of the dose's medicine, its other givings after `since`, and the last one before that. */
function otherGivings(records: Records, task: Task, dose: DoseRecord, since: string): Giving[][] {
  if (!isMedicine(task)) return [];
  const index = indexGivings(records);
  const taskIds = new Set(index.tasksOfMedication.get(dose.medicationId ?? '')).add(task.id);
  return [...taskIds].map((taskId) => {
    const found: Giving[] = [];
    for (const giving of index.byTask.get(taskId) ?? []) {
      const isOfMedicine = taskId === task.id || giving.dose.medicationId === dose.medicationId;
      if (!isOfMedicine || giving.dose.id === dose.id) continue;
      found.push(giving);
      if (giving.givenAt <= since) break;
    }
    return found;
  });
}

const END_OF_TIME = '9999';

export function lastGiven(records: Records, task: Task, dose: DoseRecord): Giving | undefined {
  return otherGivings(records, task, dose, END_OF_TIME).flat().sort(newestFirst)[0];
}

function minimumGap(records: Records, task: Task, dose: DoseRecord, other: DoseRecord): number {
  const interval = Math.abs(Date.parse(dose.scheduledAt) - Date.parse(other.scheduledAt));
  const isUnscheduled = isAsNeededDose(dose) || isAsNeededDose(other);
  // Two tasks due together, such as the left eye and the right, are one round of the medicine.
  if (interval === 0 && !isUnscheduled && other.taskId !== task.id) return 0;
  const ownersFigure = task.minGapMinutes ?? records.tasks[other.taskId]?.minGapMinutes;
  if (ownersFigure) return ownersFigure * MINUTE;
  if (!isUnscheduled) return interval / 2;
  const phase = !isAsNeededDose(dose) && phaseFrom(task, dayOfDate(dose.date));
  return phase ? (phase.daysApart * DAY) / phase.times.length / 2 : AS_NEEDED_FALLBACK_GAP;
}

const distance = (giving: Giving, at: number): number => Math.abs(at - Date.parse(giving.givenAt));

function caution(reason: Caution['reason'], causes: Giving[], at: number): Caution | undefined {
  const [nearest, ...others] = causes.sort((a, b) => distance(a, at) - distance(b, at));
  return nearest && { reason, givings: [nearest, ...others] };
}

/** Why giving this dose at `at` deserves a second look. It never blocks. */
export function cautionFor(records: Records, task: Task, dose: DoseRecord, at: number): Caution | undefined {
  if (task.maxPerDay) {
    const inLastDay = otherGivings(records, task, dose, toIso(at - DAY))
      .flat()
      .filter((giving) => Date.parse(giving.givenAt) <= at && distance(giving, at) < DAY);
    if (inLastDay.length >= task.maxPerDay) return caution('daily_maximum', inLastDay, at);
  }
  // Each task's nearest giving on either side, so that one task's giving can't hide another's.
  const moment = toIso(at);
  const tooNear = otherGivings(records, task, dose, moment)
    .flatMap((givings) => givings.slice(givings.at(-1) && givings.at(-1)!.givenAt <= moment ? -2 : -1))
    .filter((giving) => distance(giving, at) < minimumGap(records, task, dose, giving.dose));
  return caution('too_soon', tooNear, at);
}
