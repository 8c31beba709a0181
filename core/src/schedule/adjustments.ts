// Help with entering and changing schedules.
import { upcomingDoses, type Dose } from '../doses/dose';
import { givingsOf } from '../doses/givings';
import type { Records } from '../records/records';
import type { Task, TaskEdit } from '../records/task';
import {
  dateOfDay,
  dayInMonth,
  dayOfDate,
  minutesOfTime,
  monthDayOf,
  monthOf,
  timeOfMinutes,
  weekdayOf,
} from '../time/calendar';
import { dayAt } from '../time/zones';
import { phaseFrom } from './phases';
import { plannedDosesFrom } from './planned-doses';
import { latestRevision } from './revisions';

/** The intervals that divide a day evenly, so that the same times serve every day. */
export const HOURS_APART = [2, 3, 4, 6, 8, 12] as const;

export function timesEvery(hours: number, firstTime: string): string[] {
  const first = minutesOfTime(firstTime);
  return Array.from({ length: 24 / hours }, (_, index) => timeOfMinutes(first + index * hours * 60)).sort();
}

function restartFrom(task: Task, day: number): (TaskEdit & { startDate: string }) | undefined {
  if (task.monthDay) {
    const monthDay = monthDayOf(day);
    return { monthDay, startDate: dateOfDay(dayInMonth(monthOf(day) + (task.everyNMonths ?? 1), monthDay)) };
  }
  if (task.weekdays?.length === 1) return { weekdays: [weekdayOf(day)], startDate: dateOfDay(day + 7) };
  if (task.everyNDays && task.everyNDays > 1) return { startDate: dateOfDay(day + task.everyNDays) };
  return undefined;
}

/** After a late dose, the edit that counts the next one from the day it was really given. */
export function countFromGiving(task: Task, dose: Dose): (TaskEdit & { startDate: string }) | undefined {
  if (!dose.givenAt) return undefined;
  const givenDay = dayAt(Date.parse(dose.givenAt), latestRevision(task).timeZone);
  const [following] = plannedDosesFrom(task, dayOfDate(dose.date) + 1);
  if (givenDay <= dayOfDate(dose.date) || !following || following.day <= givenDay) return undefined;
  const edit = restartFrom(task, givenDay);
  if (!edit || edit.startDate === dateOfDay(following.day)) return undefined;
  return task.endDate && task.endDate < edit.startDate ? undefined : edit;
}

export interface UnusualGap {
  nextAt: number;
  spacing: number;
  usualSpacing: number;
}

/** A gap this many times the longest usual one means that the edit has left a dose out. */
const LONG_GAP = 1.5;

const gapsBetween = (instants: number[]): number[] => instants.slice(1).map((at, index) => at - instants[index]!);

/** Set when an edit puts one of the next doses nearer to the one before it than usual, or much further from it. */
export function unusualGapAfterEdit(records: Records, task: Task, edited: Task, now: number): UnusualGap | undefined {
  const today = dayAt(now, latestRevision(task).timeZone);
  const reach = Math.ceil(phaseFrom(task, today)?.daysApart ?? 1) + 7;
  const around = [...plannedDosesFrom(task, today - reach, today + 2 * reach)];
  const usualGaps = gapsBetween(around.map(({ at }) => at));
  const [next] = upcomingDoses(records, edited, now);
  if (!next || usualGaps.length === 0) return undefined;

  const usualSpacing = Math.min(...usualGaps);
  const recorded = Object.values(records.doseEvents).filter((dose) => dose.taskId === task.id);
  const previousAt = Math.max(
    ...around.filter((dose) => dose.at <= now && !dose.untracked).map((dose) => dose.at),
    ...recorded.flatMap(givingsOf).map((giving) => Date.parse(giving.givenAt)),
  );
  const [formerNext] = upcomingDoses(records, task, now);
  const nextAt = Date.parse(next.scheduledAt);
  const isSooner = !formerNext || next.scheduledAt < formerNext.scheduledAt;
  if (isSooner && nextAt - previousAt < usualSpacing) return { nextAt, spacing: nextAt - previousAt, usualSpacing };
  if (String(edited.times) === String(task.times)) return undefined;

  // A time moved to the far end of its day can leave one gap that neither the old times nor the new ones have.
  const steady = [...plannedDosesFrom(edited, today + 1, today + 2 * reach)].map(({ at }) => at);
  const normalGaps = [...usualGaps, ...gapsBetween(steady)];
  const changeover = [...plannedDosesFrom(edited, today, today + 1)].map(({ at }) => at).filter((at) => at > now);
  const lastDueAt = around.filter(({ at }) => at <= now).at(-1)?.at;
  const instants = lastDueAt ? [lastDueAt, ...changeover] : changeover;
  const gaps = gapsBetween(instants);
  const odd = gaps.findIndex((gap) => gap < Math.min(...normalGaps) || gap > Math.max(...normalGaps) * LONG_GAP);
  return odd < 0 ? undefined : { nextAt: instants[odd + 1]!, spacing: gaps[odd]!, usualSpacing };
}
