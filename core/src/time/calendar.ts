// Calendar arithmetic with no time zone. A day is counted from 1970-01-01.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: number): string => new Date(instant).toISOString();

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

export const dateOfDay = (day: number): string => toIso(day * DAY).slice(0, 10);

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

export function timeOfMinutes(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}
