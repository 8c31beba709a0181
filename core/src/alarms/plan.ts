// The alarms that should exist on a device.
import type { AlarmChoices } from '../records/preferences';
import { TABLES, type Records, type Table } from '../records/records';
import { coverNotice, type Alarm } from './alarm';
import { appointmentAlarm, appointmentRings } from './appointments';
import { selectRings } from './budget';
import { ringingDoses } from './rings';
import { doseAlarm, type Knowledge } from './wording';

export interface AlarmRequest extends Knowledge {
  /** How many alarms the platform can hold. */
  budget: number;
  choices?: AlarmChoices;
}

/** Soonest first. */
export function planAlarms(request: AlarmRequest): Alarm[] {
  const { records, now, budget, deviceZone, choices = {} } = request;
  const selection = selectRings(
    ringingDoses(records, choices, now, budget),
    appointmentRings(records, now),
    now,
    budget - 1,
  );
  const notice = selection.uncoveredAt && coverNotice(selection.uncoveredAt, now);
  return [
    ...selection.slots.map((slot) => doseAlarm(request, slot, selection)),
    ...selection.appointments.map((ring) => appointmentAlarm(records, ring, deviceZone)),
    ...(notice ? [notice] : []),
  ].sort((a, b) => a.at - b.at);
}

const SILENT_TABLES: Table[] = ['weights', 'symptoms', 'documents'];
/** Every sync sends these anew, changed or not. */
const RESENT_TABLES: Table[] = ['households', 'memberships', 'entitlements'];

/** False when the change can't bear on any alarm or notice. */
export const affectsAlarms = (before: Records, after: Records): boolean =>
  TABLES.some(
    (table) =>
      before[table] !== after[table] &&
      !SILENT_TABLES.includes(table) &&
      !(RESENT_TABLES.includes(table) && JSON.stringify(before[table]) === JSON.stringify(after[table])),
  );
