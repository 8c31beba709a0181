// What the Today screen shows, for today or a day near it.
import {
  byScheduledTime,
  doseOfPlan,
  doseOfRecord,
  findDose,
  isOpen,
  isRunning,
  isSettled,
  newAsNeededDose,
  type Dose,
} from '../doses/dose';
import { cautionFor, indexGivings, lastGiven, type Caution, type Giving } from '../doses/givings';
import { settlingAction } from '../doses/actions';
import type { DoseRecord } from '../records/dose';
import type { Pet } from '../records/pet';
import { doseList, zoneOf, type Records } from '../records/records';
import { isMedicine, type Task } from '../records/task';
import { phasesOf } from '../schedule/phases';
import { MISSED_AFTER, plannedDosesFrom, plannedDosesOn } from '../schedule/planned-doses';
import { dateOfDay, toIso } from '../time/calendar';
import { dayAt, instantOn } from '../time/zones';

export interface DoseRow {
  dose: Dose;
  task: Task;
  pet: Pet;
  lastGiven?: Giving;
  caution?: Caution;
}

export interface DayView {
  /** Missed doses of rare tasks, until they are settled or due again. */
  overdue: DoseRow[];
  /** From before this day: still open past midnight, or settled today. */
  carriedOver: DoseRow[];
  scheduled: DoseRow[];
  /** One row for each as-needed task, for a dose given now. */
  asNeeded: DoseRow[];
}

/** Stands in for the id that an as-needed dose gets when it is recorded. */
const UNRECORDED_SLOT = '00000000-0000-0000-0000-000000000000';

export function doseRow(records: Records, dose: Dose, now: number): DoseRow {
  const task = records.tasks[dose.taskId]!;
  const row = { dose, task, pet: records.pets[task.petId]! };
  if (dose.status === 'taken') return row;
  return { ...row, lastGiven: lastGiven(records, task, dose), caution: cautionFor(records, task, dose, now) };
}

function overdueDoses(records: Records, task: Task, today: number, now: number): Dose[] {
  const daysApart = Math.max(0, ...phasesOf(task).map((phase) => phase.daysApart));
  const isRare = daysApart >= 7 || (task.repeat === 'weekly' && daysApart > 1);
  if (!isRare) return [];
  const due = [...plannedDosesFrom(task, today - Math.ceil(daysApart) - 7, today)].filter((plan) => plan.at <= now);
  return due
    .filter((plan) => plan.day === due.at(-1)?.day)
    .map((plan) => doseOfPlan(records, task, plan, now))
    .filter((dose) => dose.status === 'missed');
}

function offersAsNeeded({ repeat, startDate, endDate }: Task, today: number): boolean {
  return repeat === 'as_needed' && startDate <= dateOfDay(today) && (!endDate || endDate >= dateOfDay(today));
}

/** Settled doses on the day's date, which include those that no plan lists, such as as-needed ones. */
function settledOnDay(records: Records, dayOffset: number, now: number): DoseRecord[] {
  return Object.values(records.households).flatMap(({ id, timeZone }) => {
    const date = dateOfDay(dayAt(now, timeZone) + dayOffset);
    return doseList(records.doseEvents).filter(
      (dose) => dose.date === date && dose.householdId === id && settlingAction(dose.actions),
    );
  });
}

/** A task's doses from earlier dates that were given today. */
function givenLate(records: Records, task: Task, today: number, zone: string): DoseRecord[] {
  const startsAt = toIso(instantOn(today, '00:00', zone));
  const found: DoseRecord[] = [];
  for (const { dose, givenAt } of indexGivings(records).byTask.get(task.id) ?? []) {
    if (givenAt < startsAt) break;
    if (dose.date < dateOfDay(today)) found.push(dose);
  }
  return found;
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** At each time the medicines come first, so that chores can't bury them, and then each pet's care together. */
const inRoundOrder = (a: DoseRow, b: DoseRow): number =>
  byScheduledTime(a.dose, b.dose) ||
  Number(isMedicine(b.task)) - Number(isMedicine(a.task)) ||
  compare(a.pet.name, b.pet.name) ||
  compare(a.dose.title, b.dose.title) ||
  compare(a.dose.id, b.dose.id);

export function buildDay(records: Records, dayOffset: number, now: number): DayView {
  const doses = new Map<string, Dose>();
  const overdue: Dose[] = [];
  const asNeeded: Dose[] = [];

  for (const task of Object.values(records.tasks)) {
    const zone = zoneOf(records, task.householdId);
    const today = dayAt(now, zone);
    const running = isRunning(records, task, now);
    for (const plan of plannedDosesOn(task, today + dayOffset)) {
      const dose = doseOfPlan(records, task, plan, now);
      const isExpected = (running || dayOffset !== 0) && !plan.withdrawn && !(plan.untracked && dayOffset < 0);
      if (isExpected || isSettled(dose)) doses.set(dose.id, dose);
    }
    if (dayOffset !== 0) continue;
    for (const { id } of givenLate(records, task, today, zone)) doses.set(id, findDose(records, id, now)!);
    if (!running) continue;

    for (const plan of plannedDosesOn(task, today - 1)) {
      const dose = now - plan.at < MISSED_AFTER && doseOfPlan(records, task, plan, now);
      if (dose && isOpen(dose) && !dose.untracked) doses.set(dose.id, dose);
    }
    for (const dose of overdueDoses(records, task, today, now)) {
      doses.delete(dose.id);
      overdue.push(dose);
    }
    if (offersAsNeeded(task, today)) asNeeded.push(newAsNeededDose(task, UNRECORDED_SLOT, now));
  }
  for (const record of settledOnDay(records, dayOffset, now)) {
    if (!doses.has(record.id)) doses.set(record.id, doseOfRecord(record, now));
  }

  const rowsOf = (list: Dose[]): DoseRow[] =>
    list
      .map((dose) => doseRow(records, dose, now))
      .filter(({ pet }) => !pet.archived)
      .sort(inRoundOrder);
  const view: DayView = { overdue: rowsOf(overdue), carriedOver: [], scheduled: [], asNeeded: rowsOf(asNeeded) };
  for (const row of rowsOf([...doses.values()])) {
    const date = dateOfDay(dayAt(now, zoneOf(records, row.dose.householdId)) + dayOffset);
    (row.dose.date < date ? view.carriedOver : view.scheduled).push(row);
  }
  return view;
}
