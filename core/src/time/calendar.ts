// Calendar arithmetic with no time zone. A day is counted from 1970-01-01.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

// Date's own formatting is slow, and a plan formats the same few days thousands of times.
const datesByDay = new Map<number, string>();

export function dateOfDay(day: number): string {
  const date = datesByDay.get(day) ?? new Date(day * DAY).toISOString().slice(0, 10);
  datesByDay.set(day, date);
  return date;
}

const digits = (value: number, length: number): string => String(Math.floor(value)).padStart(length, '0');

export function toIso(instant: number): string {
  const day = Math.floor(instant / DAY);
  const rest = instant - day * DAY;
  return `${dateOfDay(day)}T${timeOfMinutes(rest / MINUTE)}:${digits((rest / 1000) % 60, 2)}.${digits(rest % 1000, 3)}Z`;
}

export const addDays = (date: string, days: number): string => dateOfDay(dayOfDate(date) + days);

/** Monday is 1 and Sunday 7. */
export const weekdayOf = (day: number): number => new Date(day * DAY).getUTCDay() || 7;

export const monthDayOf = (day: number): number => new Date(day * DAY).getUTCDate();

/** Months since year 0. */
export function monthOf(day: number): number {
  const date = new Date(day * DAY);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** A day that the month lacks falls on its last day. */
export function dayInMonth(month: number, monthDay: number): number {
  const year = Math.floor(month / 12);
  return Math.min(Date.UTC(year, month % 12, monthDay), Date.UTC(year, (month % 12) + 1, 0)) / DAY;
}

export const minutesOfTime = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOfMinutes = (minutes: number): string =>
  `${digits((minutes / 60) % 24, 2)}:${digits(minutes % 60, 2)}`;
