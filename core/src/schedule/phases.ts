// The days on which one schedule has doses. A taper has a phase for each step; other schedules have one.
import type { Schedule } from '../records/schedule';
import { remembered } from '../remembered';
import { dayInMonth, dayOfDate, monthOf, weekdayOf } from '../time/calendar';

const DAYS_IN_AVERAGE_MONTH = 365.25 / 12;

export interface Phase {
  index: number;
  firstDay: number;
  lastDay: number;
  times: string[];
  amount: number;
  /** The average number of days from one dosing day to the next. */
  daysApart: number;
  /** The first day from `day` on that fits the pattern, even if it is past `lastDay`. */
  nextFrom(day: number): number;
}

type Pattern = Pick<Phase, 'daysApart' | 'nextFrom'>;

function everyNDays(firstDay: number, daysApart: number): Pattern {
  return { daysApart, nextFrom: (day) => firstDay + Math.ceil((day - firstDay) / daysApart) * daysApart };
}

function onWeekdays(weekdays: number[]): Pattern {
  return {
    daysApart: 7 / weekdays.length,
    nextFrom: (day) => day + Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(day) + 7) % 7)),
  };
}

function monthly(firstDay: number, monthDay: number, monthsApart: number): Pattern {
  const firstMonth = monthOf(firstDay);
  return {
    daysApart: monthsApart * DAYS_IN_AVERAGE_MONTH,
    nextFrom(day) {
      const month = firstMonth + Math.ceil((monthOf(day) - firstMonth) / monthsApart) * monthsApart;
      const candidate = dayInMonth(month, monthDay);
      return candidate >= day ? candidate : dayInMonth(month + monthsApart, monthDay);
    },
  };
}

function buildPhases(schedule: Schedule): Phase[] {
  if (schedule.repeat === 'as_needed') return [];
  let firstDay = dayOfDate(schedule.startDate);
  const endDay = schedule.endDate ? dayOfDate(schedule.endDate) : Infinity;

  if (schedule.steps) {
    return schedule.steps.map((step, index) => {
      const stepStart = firstDay;
      firstDay += step.days;
      return {
        index,
        firstDay: stepStart,
        lastDay: Math.min(firstDay - 1, endDay),
        times: step.times,
        amount: step.dosesPerIntake,
        ...everyNDays(stepStart, step.everyNDays),
      };
    });
  }

  const pattern = schedule.monthDay
    ? monthly(firstDay, schedule.monthDay, schedule.everyNMonths ?? 1)
    : schedule.weekdays
      ? onWeekdays(schedule.weekdays)
      : everyNDays(firstDay, schedule.everyNDays ?? 1);
  return [{ index: 0, firstDay, lastDay: endDay, times: schedule.times, amount: schedule.dosesPerIntake, ...pattern }];
}

export const phasesOf = remembered(buildPhases);

/** The phase in force on a day or next to come. Undefined once the schedule has ended. */
export const phaseFrom = (schedule: Schedule, day: number): Phase | undefined =>
  phasesOf(schedule).find((phase) => phase.lastDay >= day);

const resumeDay = ({ active, resumeDate }: Schedule): number =>
  active ? -Infinity : resumeDate ? dayOfDate(resumeDate) : Infinity;

export const isPausedOn = (schedule: Schedule, day: number): boolean => day < resumeDay(schedule);

/** The first day from `fromDay` on that has doses, or Infinity. */
export function nextDosingDay(schedule: Schedule, fromDay: number): number {
  const earliest = Math.max(fromDay, resumeDay(schedule));
  if (earliest === Infinity) return Infinity;
  for (const phase of phasesOf(schedule)) {
    const day = phase.nextFrom(Math.max(earliest, phase.firstDay));
    if (day <= phase.lastDay) return day;
  }
  return Infinity;
}
