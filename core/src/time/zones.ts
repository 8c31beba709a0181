// The only place that knows zone rules. It needs no Intl, so Node and Hermes give the same answers.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { DAY, MINUTE, dateOfDay, dayOfDate, minutesOfTime, timeOfMinutes } from './calendar';

export const ZONE_NAMES: readonly string[] = moment.tz.names();

const zoneNamesByLowerCase = new Map(ZONE_NAMES.map((name) => [name.toLowerCase(), name]));
const zones = new Map<string, moment.MomentZone>();

export const findZoneName = (name: string): string | undefined => zoneNamesByLowerCase.get(name.trim().toLowerCase());

function zoneNamed(name: string): moment.MomentZone {
  const zone = zones.get(name) ?? moment.tz.zone(name);
  if (!zone) throw new Error(`Unknown time zone: ${name}`);
  zones.set(name, zone);
  return zone;
}

const wallClock = (instant: number, zone: string): number => instant - zoneNamed(zone).utcOffset(instant) * MINUTE;

export const dayAt = (instant: number, zone: string): number => Math.floor(wallClock(instant, zone) / DAY);

export const dateAt = (instant: number, zone: string): string => dateOfDay(dayAt(instant, zone));

export const timeAt = (instant: number, zone: string): string =>
  timeOfMinutes(Math.floor((wallClock(instant, zone) % DAY) / MINUTE));

/** A skipped time moves forward by the jump. A repeated time is its first occurrence. */
export function instantOn(day: number, time: string, zone: string): number {
  const wall = day * DAY + minutesOfTime(time) * MINUTE;
  return wall + zoneNamed(zone).parse(wall) * MINUTE;
}

export const instantOf = (date: string, time: string, zone: string): number => instantOn(dayOfDate(date), time, zone);

export const formatDate = (date: string, pattern: string): string => moment.utc(date).format(pattern);
