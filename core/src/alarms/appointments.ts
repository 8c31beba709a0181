// The two alerts before each appointment.
import { APPOINTMENT_ALERT_HOURS, type Appointment } from '../records/appointment';
import { zoneOf, type Records } from '../records/records';
import { HOUR } from '../time/calendar';
import { capitalise, describeDay, timeInBothZones } from '../time/wording';
import { dateAt, formatDate } from '../time/zones';
import { plainAlarm, type Alarm } from './alarm';
import { excerpt } from './wording';

export interface AppointmentRing {
  id: string;
  at: number;
  appointment: Appointment;
}

/** Past ones included. A moved appointment's alerts get new ids. */
export const ringsBefore = (appointment: Appointment): AppointmentRing[] =>
  APPOINTMENT_ALERT_HOURS.map((hours) => {
    const at = Date.parse(appointment.startsAt) - hours * HOUR;
    return { id: `appointment:${at}:${hours}:${appointment.id}`, at, appointment };
  });

export const isComing = (records: Records, { petId, startsAt }: Appointment, now: number): boolean =>
  records.pets[petId]?.archived === false && Date.parse(startsAt) > now;

/** For each appointment that has alerts to come, those alerts. The soonest appointment is first. */
export function appointmentRings(records: Records, now: number): AppointmentRing[][] {
  return Object.values(records.appointments)
    .filter((appointment) => isComing(records, appointment, now))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt) || (a.id < b.id ? -1 : 1))
    .map((appointment) => ringsBefore(appointment).filter(({ at }) => at > now))
    .filter((rings) => rings.length > 0);
}

export function appointmentAlarm(
  records: Records,
  { id, at, appointment }: AppointmentRing,
  deviceZone: string,
): Alarm {
  const { householdId, petId, title, clinic, notes } = appointment;
  const zone = zoneOf(records, householdId);
  const startsAt = Date.parse(appointment.startsAt);
  const date = dateAt(startsAt, zone);
  // The alert may be read a day later, when "tomorrow" alone would mislead.
  const day = new Set([capitalise(describeDay(date, dateAt(at, zone))), formatDate(date, 'ddd D MMM')]);
  const when = `${[...day].join(', ')} at ${timeInBothZones(startsAt, zone, deviceZone)}`;
  return plainAlarm({
    id,
    kind: 'appointment',
    at,
    appointmentId: appointment.id,
    title: `${records.pets[petId]!.name}: ${title}`,
    body: [when, clinic, excerpt(notes)].filter(Boolean).join('\n'),
  });
}
