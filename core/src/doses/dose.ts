// A dose as people see it: the schedule's plan joined with what was recorded, read against the clock.
import { doseId, type DoseRecord } from '../records/dose';
import type { Records } from '../records/records';
import type { Task } from '../records/task';
import { isPausedOn } from '../schedule/phases';
import { MISSED_AFTER, plannedDosesFrom, plannedDosesOn, type PlannedDose } from '../schedule/planned-doses';
import { latestRevision } from '../schedule/revisions';
import { HOUR, dateOfDay, dayOfDate, toIso } from '../time/calendar';
import { dateAt, dayAt } from '../time/zones';
import { decidingAction, settlingAction } from './actions';

const LATE_AFTER = HOUR;
/** A task's UUID, a date, and a UUID in place of the shorter slot id. */
const AS_NEEDED_ID_LENGTH = 36 + 1 + 10 + 1 + 36;

export type DoseStatus = 'pending' | 'snoozed' | 'taken' | 'skipped' | 'missed';

export interface Dose extends DoseRecord {
  status: DoseStatus;
  actedBy: string | null;
  actedAt: string | null;
  givenAt: string | null;
  snoozeUntil: string | null;
  /** Nothing expects this dose: it never rings and never counts as missed. */
  untracked: boolean;
}

const STATUS_OF_ACTION = { taken: 'taken', skip: 'skipped', snooze: 'snoozed' } as const;

function readDose(record: DoseRecord, untracked: boolean, now: number): Dose {
  const isMissed = !untracked && now >= Date.parse(record.scheduledAt) + MISSED_AFTER;
  const action = record.actions.length ? (isMissed ? settlingAction : decidingAction)(record.actions) : undefined;
  return {
    id: record.id,
    householdId: record.householdId,
    taskId: record.taskId,
    date: record.date,
    scheduledAt: record.scheduledAt,
    title: record.title,
    amount: record.amount,
    medicationId: record.medicationId,
    actions: record.actions,
    status: action ? STATUS_OF_ACTION[action.kind] : isMissed ? 'missed' : 'pending',
    actedBy: action?.userId ?? null,
    actedAt: action?.actedAt ?? null,
    givenAt: action?.givenAt ?? null,
    snoozeUntil: action?.snoozeUntil ?? null,
    untracked,
  };
}

/** Plans are remembered for each version of a task, so one plan never meets two titles. */
const blankRecords = new WeakMap<PlannedDose, DoseRecord>();

function blankRecord(task: Task, plan: PlannedDose): DoseRecord {
  const date = dateOfDay(plan.day);
  const record = {
    id: doseId(task.id, date, plan.slotId),
    householdId: task.householdId,
    taskId: task.id,
    date,
    scheduledAt: toIso(plan.at),
    title: task.title,
    amount: plan.amount,
    medicationId: plan.medicationId,
    actions: [],
  };
  blankRecords.set(plan, record);
  return record;
}

/** A settled dose keeps its own title, amount and time. An open one follows the schedule. */
export function doseOfPlan(records: Records, task: Task, plan: PlannedDose, now: number): Dose {
  const blank = blankRecords.get(plan) ?? blankRecord(task, plan);
  const record = records.doseEvents[blank.id];
  const untracked = plan.untracked || plan.withdrawn;
  if (!record) return readDose(blank, untracked, now);
  return readDose(settlingAction(record.actions) ? record : { ...blank, actions: record.actions }, untracked, now);
}

/** For a record that no plan matches: an as-needed dose, or one whose time an edit has removed. */
export const doseOfRecord = (record: DoseRecord, now: number): Dose => readDose(record, true, now);

export function findDose(records: Records, id: string, now: number): Dose | undefined {
  const [taskId = '', date = '', slotId] = id.split('_');
  const task = records.tasks[taskId];
  const plan = task && plannedDosesOn(task, dayOfDate(date)).find((planned) => planned.slotId === slotId);
  const record = records.doseEvents[id];
  return plan ? doseOfPlan(records, task, plan, now) : record && doseOfRecord(record, now);
}

/** Planned and recorded doses on the household's dates from `fromDay` to `toDay`, in time order. */
export function dosesBetween(records: Records, task: Task, fromDay: number, toDay: number, now: number): Dose[] {
  const doses = [...plannedDosesFrom(task, fromDay, toDay)].map((plan) => doseOfPlan(records, task, plan, now));
  const plannedIds = new Set(doses.map((dose) => dose.id));
  const [from, to] = [dateOfDay(fromDay), dateOfDay(toDay)];
  const unplanned = Object.values(records.doseEvents).filter(
    ({ id, taskId, date }) => taskId === task.id && date >= from && date <= to && !plannedIds.has(id),
  );
  return [...doses, ...unplanned.map((record) => doseOfRecord(record, now))].sort(byScheduledTime);
}

/** Open doses that are still to come. */
export function* upcomingDoses(records: Records, task: Task, now: number): Generator<Dose> {
  for (const plan of plannedDosesFrom(task, dayAt(now, latestRevision(task).timeZone) - 1)) {
    const dose = plan.at > now && doseOfPlan(records, task, plan, now);
    if (dose && isOpen(dose)) yield dose;
  }
}

export function newAsNeededDose(task: Task, slotId: string, givenAt: number): Dose {
  const date = dateAt(givenAt, latestRevision(task).timeZone);
  return doseOfRecord(
    {
      id: doseId(task.id, date, slotId),
      householdId: task.householdId,
      taskId: task.id,
      date,
      scheduledAt: toIso(givenAt),
      title: task.title,
      amount: task.dosesPerIntake,
      medicationId: task.medicationId,
      actions: [],
    },
    givenAt,
  );
}

export const isAsNeededDose = (dose: Pick<DoseRecord, 'id'>): boolean => dose.id.length === AS_NEEDED_ID_LENGTH;

export const isOpen = (dose: Dose): boolean => dose.status === 'pending' || dose.status === 'snoozed';

export const isSettled = (dose: Dose): boolean => dose.status === 'taken' || dose.status === 'skipped';

export const wasLate = (dose: Dose): boolean =>
  !!dose.givenAt && !dose.untracked && Date.parse(dose.givenAt) - Date.parse(dose.scheduledAt) > LATE_AFTER;

export const byScheduledTime = (a: DoseRecord, b: DoseRecord): number =>
  a.scheduledAt < b.scheduledAt ? -1 : a.scheduledAt > b.scheduledAt ? 1 : 0;

/** Not paused or deleted, and its pet not removed. */
export function isRunning(records: Records, task: Task, now: number): boolean {
  const pet = records.pets[task.petId];
  return !!pet && !pet.archived && !isPausedOn(task, dayAt(now, latestRevision(task).timeZone));
}
