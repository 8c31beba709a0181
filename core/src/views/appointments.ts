// Appointments as the lists and Today show them.
import type { Appointment } from '../records/appointment';
import { zoneOf, type Records } from '../records/records';
import { DAY, toIso } from '../time/calendar';
import { dayAt } from '../time/zones';

const soonestFirst = (a: Appointment, b: Appointment): number => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1);

export const isUpcoming = ({ startsAt }: Pick<Appointment, 'startsAt'>, now: number): boolean =>
  Date.parse(startsAt) > now;

/** A pet's appointments, those nearest to now first. */
export function appointmentsOf(
  records: Records,
  petId: string,
  now: number,
): Record<'upcoming' | 'past', Appointment[]> {
  const all = Object.values(records.appointments)
    .filter((appointment) => appointment.petId === petId)
    .sort(soonestFirst);
  return {
    upcoming: all.filter((appointment) => isUpcoming(appointment, now)),
    past: all.filter((appointment) => !isUpcoming(appointment, now)).reverse(),
  };
}

/** Calendar days in the household's zone: 0 for today, and negative for the past. */
export function daysUntil(records: Records, { startsAt, householdId }: Appointment, now: number): number {
  const zone = zoneOf(records, householdId);
  return dayAt(Date.parse(startsAt), zone) - dayAt(now, zone);
}

const DAYS_LOOKED_AHEAD = 30;

export interface DayAppointments {
  /** On the day itself. Today also has tomorrow's, which may need preparing for tonight. */
  near: Appointment[];
  later: Appointment[];
}

export function appointmentsForDay(records: Records, dayOffset: number, now: number): DayAppointments {
  const [lastNear, last] = dayOffset === 0 ? [1, DAYS_LOOKED_AHEAD] : [dayOffset, dayOffset];
  const found: DayAppointments = { near: [], later: [] };
  // This runs at every change to the records, so the years of past visits are passed over cheaply.
  const longAgo = toIso(now - 3 * DAY);
  for (const appointment of Object.values(records.appointments)) {
    if (appointment.startsAt < longAgo) continue;
    const days = daysUntil(records, appointment, now);
    if (days < dayOffset || days > last || records.pets[appointment.petId]?.archived) continue;
    (days <= lastNear ? found.near : found.later).push(appointment);
  }
  return { near: found.near.sort(soonestFirst), later: found.later.sort(soonestFirst) };
}
