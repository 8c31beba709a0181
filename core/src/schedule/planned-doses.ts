// The doses that a task's revisions call for.
import type { Revision, Task } from '../records/task';
import { remembered } from '../remembered';
import { DAY, HOUR } from '../time/calendar';
import { dayAt, instantOn } from '../time/zones';
import { nextDosingDay, phaseFrom } from './phases';

export const MISSED_AFTER = 12 * HOUR;

/** An everyday time that passes midnight by up to this much is still the same night's dose. */
const SAME_NIGHT = 6 * HOUR;

export interface PlannedDose {
  slotId: string;
  day: number;
  at: number;
  amount: number;
  medicationId: string | null;
  /** Its time had passed when the task was made: it can be confirmed, but never rings or counts as missed. */
  untracked: boolean;
  /** It was due and could still be open when an edit, a pause or a deletion called it off. */
  withdrawn: boolean;
  /** Its instant before an edit moved it across midnight, and so to the other end of its date. */
  crossedFrom?: number;
}

const effectiveAt = remembered((revision: Revision): number => Date.parse(revision.effectiveAt));

/** The last revision that was in force before the day began anywhere on Earth. It hides all earlier ones. */
function baseRevisionIndex({ revisions }: Task, day: number): number {
  let index = revisions.length - 1;
  while (index > 0 && effectiveAt(revisions[index]!) > (day - 1) * DAY) index--;
  return index;
}

export function dosesOfRevision({ schedule, timeZone, slotIds }: Revision, day: number): PlannedDose[] {
  const phase = nextDosingDay(schedule, day) === day && phaseFrom(schedule, day);
  if (!phase) return [];
  return phase.times.map((time) => ({
    slotId: slotIds[phase.index]![time]!,
    day,
    at: instantOn(day, time, timeZone),
    amount: phase.amount,
    medicationId: schedule.medicationId,
    untracked: false,
    withdrawn: false,
  }));
}

/** What a revision does to one day's doses. A dose that was already due keeps its time and amount. */
function applyRevision(before: PlannedDose[], revision: Revision, day: number): PlannedDose[] {
  const cutoff = effectiveAt(revision);
  const dayIsOver = day < dayAt(cutoff, revision.timeZone);
  const fixed = before.filter((dose) => dose.at <= cutoff && (!dose.untracked || dayIsOver));
  const calledFor = dosesOfRevision(revision, day);
  for (const dose of fixed) {
    if (cutoff < dose.at + MISSED_AFTER) dose.withdrawn = !calledFor.some(({ slotId }) => slotId === dose.slotId);
  }
  const revised = calledFor.flatMap((dose) => {
    const old = before.find(({ slotId }) => slotId === dose.slotId);
    if (old && fixed.includes(old)) return [];
    if (!old) return dose.at > cutoff ? [dose] : [];
    if (old.untracked) return [{ ...dose, untracked: dose.at <= cutoff }];
    // An open dose is not moved into the past, where it would never ring.
    const at = dose.at > cutoff ? dose.at : old.at;
    const hasCrossed = Math.abs(at - old.at) >= DAY - SAME_NIGHT && phaseFrom(revision.schedule, day)?.daysApart === 1;
    return [{ ...dose, at, crossedFrom: hasCrossed ? old.at : old.crossedFrom }];
  });
  return [...fixed, ...revised];
}

function revisedDoses(task: Task, day: number): PlannedDose[] {
  // From a day further back, because a time moved across midnight needs its old instant on the day after the edit.
  const base = baseRevisionIndex(task, day - 1);
  const createdAt = effectiveAt(task.revisions[0]!);
  let doses = dosesOfRevision(task.revisions[base]!, day);
  for (const dose of doses) dose.untracked = dose.at < createdAt;
  for (let index = base + 1; index < task.revisions.length; index++) {
    const revision = task.revisions[index]!;
    if (effectiveAt(revision) > (day + 2) * DAY) break;
    doses = applyRevision(doses, revision, day);
  }
  return doses;
}

/** Read by date alone, a time moved across midnight would give one night two doses, or none. */
function oneDoseANight(task: Task, dose: PlannedDose): PlannedDose[] {
  const { crossedFrom, slotId, day, at } = dose;
  if (!crossedFrom) return [dose];
  const previous = revisedDoses(task, day - 1).find((other) => other.slotId === slotId);
  if (!previous || previous.untracked || previous.withdrawn) return [dose];
  if (at - previous.at <= SAME_NIGHT) return [];
  if (at - previous.at < 2 * DAY - SAME_NIGHT) return [dose];
  // The earlier one keeps the id, since it may have been given already.
  return [
    { ...dose, at: crossedFrom },
    { ...dose, slotId: `${slotId}-night` },
  ];
}

const workOutDay = (task: Task, day: number): PlannedDose[] =>
  revisedDoses(task, day)
    .flatMap((dose) => oneDoseANight(task, dose))
    .sort((a, b) => a.at - b.at);

const REMEMBERED_DAYS = 32;
const daysOf = remembered((_task: Task) => new Map<number, readonly PlannedDose[]>());

/** Today and the alarm plan ask for the same few days after every tap. */
export function plannedDosesOn(task: Task, day: number): readonly PlannedDose[] {
  const days = daysOf(task);
  if (!days.has(day)) {
    if (days.size >= REMEMBERED_DAYS) days.clear();
    days.set(day, workOutDay(task, day));
  }
  return days.get(day)!;
}

/** The first day from `fromDay` on for which some revision near it in time has doses. */
function nextCandidateDay(task: Task, fromDay: number): number {
  let earliest = Infinity;
  for (let index = baseRevisionIndex(task, fromDay); index < task.revisions.length; index++) {
    const revision = task.revisions[index]!;
    const reachesBackTo = index === 0 ? fromDay : Math.max(fromDay, Math.floor(effectiveAt(revision) / DAY) - 1);
    if (reachesBackTo >= earliest) break;
    const day = nextDosingDay(revision.schedule, reachesBackTo);
    const successor = task.revisions[index + 1];
    if (!successor || effectiveAt(successor) > (day - 1) * DAY) earliest = Math.min(earliest, day);
  }
  return earliest;
}

/** In time order, and endless for a task with no end. Days without doses cost nothing. */
export function* plannedDosesFrom(task: Task, fromDay: number, toDay = Infinity): Generator<PlannedDose> {
  let day = nextCandidateDay(task, fromDay);
  while (day <= toDay && day !== Infinity) {
    yield* plannedDosesOn(task, day);
    day = nextCandidateDay(task, day + 1);
  }
}
