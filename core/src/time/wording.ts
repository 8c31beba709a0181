// Days, moments and lengths of time in words.
import { DAY, HOUR, MINUTE, dateOfDay, dayOfDate } from './calendar';
import { dateAt, dayAt, formatDate, timeAt } from './zones';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export const capitalise = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

export const plural = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function listInWords(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "today", "Wed 6 Jan" or "Wed 6 Jan 2028". */
export function describeDay(date: string, today: string): string {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[dayOfDate(date) - dayOfDate(today)] ?? formatDate(date, sameYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** "at 08:00", "yesterday at 08:00" or "on Wed 6 Jan at 08:00", as seen from `now`. */
export function describeMoment(instant: number | string, zone: string, now: number): string {
  const moment = new Date(instant).getTime();
  const [day, today] = [dayAt(moment, zone), dayAt(now, zone)];
  const time = `at ${timeAt(moment, zone)}`;
  if (day === today) return time;
  return `${NEAR_DAYS[day - today] ?? `on ${describeDay(dateOfDay(day), dateOfDay(today))}`} ${time}`;
}

/** The same with no leading "at" or "on", to follow "since" or "until". */
export const describeBareMoment = (instant: number | string, zone: string, now: number): string =>
  describeMoment(instant, zone, now).replace(/^(at|on) /, '');

/** On a device away from home: "14:00 here", or "Fri 23:30 here" if the day differs too. */
export function timeHere(instant: number, homeZone: string, deviceZone: string): string | undefined {
  const [time, date] = [timeAt(instant, deviceZone), dateAt(instant, deviceZone)];
  if (date !== dateAt(instant, homeZone)) return `${formatDate(date, 'ddd')} ${time} here`;
  return time === timeAt(instant, homeZone) ? undefined : `${time} here`;
}

/** "08:00", or "08:00 (14:00 here)". */
export function timeInBothZones(instant: number, homeZone: string, deviceZone: string): string {
  const here = timeHere(instant, homeZone, deviceZone);
  return timeAt(instant, homeZone) + (here ? ` (${here})` : '');
}

export function describeDuration(length: number): string {
  if (length >= 2 * DAY) return plural(Math.floor(length / DAY), 'day');
  if (length < MINUTE) return 'under a minute';
  const hours = Math.floor(length / HOUR);
  const minutes = Math.floor((length % HOUR) / MINUTE);
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
