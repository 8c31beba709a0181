// "Last given" and "too soon", across all the tasks of one medicine.
import type { DoseRecord } from '../records/dose';
import type { Records } from '../records/records';
import { isMedicine, type Task } from '../records/task';
import { DAY, MINUTE, toIso } from '../time/calendar';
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

/** Givings by task id and by medication id. */
export type GivingIndex = Map<string, Giving[]>;

export function indexGivings(records: Records): GivingIndex {
  const index: GivingIndex = new Map();
  const add = (key: string, giving: Giving): unknown => index.get(key)?.push(giving) ?? index.set(key, [giving]);
  for (const dose of Object.values(records.doseEvents)) {
    for (const giving of givingsOf(dose)) {
      add(dose.taskId, giving);
      if (dose.medicationId) add(dose.medicationId, giving);
    }
  }
  return index;
}

function otherGivings(index: GivingIndex, task: Task, dose: DoseRecord): Giving[] {
  if (!isMedicine(task)) return [];
  const ofTask = (index.get(task.id) ?? []).filter((giving) => giving.dose.id !== dose.id);
  const ofMedication = (dose.medicationId && index.get(dose.medicationId)) || [];
  return ofTask.concat(ofMedication.filter((giving) => giving.dose.taskId !== task.id));
}

export function lastGiven(index: GivingIndex, task: Task, dose: DoseRecord): Giving | undefined {
  let last: Giving | undefined;
  for (const giving of otherGivings(index, task, dose)) if (!last || giving.givenAt > last.givenAt) last = giving;
  return last;
}

function minimumGap(records: Records, task: Task, dose: DoseRecord, other: DoseRecord): number {
  const interval = Math.abs(Date.parse(dose.scheduledAt) - Date.parse(other.scheduledAt));
  const isUnscheduled = isAsNeededDose(dose) || isAsNeededDose(other);
  // Two tasks due together, such as the left eye and the right, are one round of the medicine.
  if (interval === 0 && !isUnscheduled && other.taskId !== task.id) return 0;
  const ownersFigure = task.minGapMinutes ?? records.tasks[other.taskId]?.minGapMinutes;
  if (ownersFigure) return ownersFigure * MINUTE;
  return isAsNeededDose(dose) ? AS_NEEDED_FALLBACK_GAP : interval / 2;
}

/** Each task's nearest giving on either side, so that one task's giving can't hide another's. */
function neighbours(givings: Giving[], at: string): Giving[] {
  const before = new Map<string, Giving>();
  const after = new Map<string, Giving>();
  for (const giving of givings) {
    const isBefore = giving.givenAt <= at;
    const side = isBefore ? before : after;
    const nearest = side.get(giving.dose.taskId);
    if (!nearest || giving.givenAt > nearest.givenAt === isBefore) side.set(giving.dose.taskId, giving);
  }
  return [...before.values(), ...after.values()];
}

/** Why giving this dose at `at` deserves a second look. It never blocks. */
export function cautionFor(
  records: Records,
  index: GivingIndex,
  task: Task,
  dose: DoseRecord,
  at: number,
): Caution | undefined {
  const givings = otherGivings(index, task, dose);
  if (givings.length === 0) return undefined;
  const distance = (giving: Giving): number => Math.abs(at - Date.parse(giving.givenAt));
  const caution = (reason: Caution['reason'], causes: Giving[]): Caution | undefined => {
    const [nearest, ...others] = causes.sort((a, b) => distance(a) - distance(b));
    return nearest && { reason, givings: [nearest, ...others] };
  };

  if (task.maxPerDay) {
    const inLastDay = givings.filter((giving) => Date.parse(giving.givenAt) <= at && distance(giving) < DAY);
    if (inLastDay.length >= task.maxPerDay) return caution('daily_maximum', inLastDay);
  }
  const tooNear = neighbours(givings, toIso(at)).filter(
    (giving) => distance(giving) < minimumGap(records, task, dose, giving.dose),
  );
  return caution('too_soon', tooNear);
}
