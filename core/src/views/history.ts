// A task's past, day by day.
import { dosesBetween, isSettled, type Dose } from '../doses/dose';
import type { Records } from '../records/records';
import type { Task } from '../records/task';
import { latestRevision } from '../schedule/revisions';
import { dayOfDate } from '../time/calendar';
import { dayAt } from '../time/zones';

/** The first day on which the task can have had a dose. */
export const firstDayOf = (task: Task): number =>
  Math.min(...task.revisions.map(({ schedule }) => dayOfDate(schedule.startDate)));

/** Newest first. It ends with today, and with any later dose that was settled ahead of its day. */
export function buildHistory(
  records: Records,
  task: Task,
  fromDay: number,
  now: number,
): { date: string; doses: Dose[] }[] {
  const today = dayAt(now, latestRevision(task).timeZone);
  const days = new Map<string, Dose[]>();
  for (const dose of dosesBetween(records, task, fromDay, today + 14, now).reverse()) {
    if (dayOfDate(dose.date) <= today || isSettled(dose)) days.set(dose.date, [...(days.get(dose.date) ?? []), dose]);
  }
  return [...days].map(([date, doses]) => ({ date, doses }));
}
