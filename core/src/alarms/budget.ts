// Phones hold few alarms. This picks the rings that matter most, and packs them into notifications.
import { DAY, MINUTE } from '../time/calendar';
import type { AppointmentRing } from './appointments';
import { MOST_NAGS, type RingingDose } from './rings';

/** Past this many doses in 24 h, first alerts on the same minute share a notification, as nags always do. */
const MOST_SEPARATE_ALERTS = 20;
/** The alerts of this many appointments come before every dose. */
const FIRST_APPOINTMENTS = 5;

export interface Slot {
  id: string;
  at: number;
  isNag: boolean;
  doses: RingingDose[];
}

export interface Selection {
  slots: Slot[];
  appointments: AppointmentRing[];
  /** The time of each dose's last nag that found a place. */
  lastNagAt: Map<RingingDose, number>;
  /** The soonest alert that has no place, or whose first nag has none. */
  uncoveredAt?: number;
}

export function selectRings(
  doses: RingingDose[],
  appointments: AppointmentRing[][],
  now: number,
  budget: number,
): Selection {
  const dueSoon = doses.filter(({ dueAt }) => dueAt <= now + DAY);
  const later = doses.slice(dueSoon.length).filter(({ isPastPlan }) => !isPastPlan);
  const nextDueAt = doses.find(({ dueAt }) => dueAt > now)?.dueAt ?? now;
  const sharesAlerts = dueSoon.filter(({ dueAt }) => dueAt > now).length > MOST_SEPARATE_ALERTS;

  const slots = new Map<string | number, Slot>();
  const alerted = new Set<RingingDose>();
  /** A bit for each of a dose's nags that has a place. */
  const nagBits = new Map<RingingDose, number>();
  const lastNagAt = new Map<RingingDose, number>();

  const placedAppointments: AppointmentRing[] = [];
  const waitingAppointments = appointments
    .slice(FIRST_APPOINTMENTS)
    .flat()
    .sort((a, b) => a.at - b.at);
  const hasRoom = (): boolean => slots.size + placedAppointments.length < budget;

  function appointmentsUntil(instant: number): void {
    while (hasRoom() && waitingAppointments[0] && waitingAppointments[0].at <= instant) {
      placedAppointments.push(waitingAppointments.shift()!);
    }
  }

  function place(key: string | number, at: number, isNag: boolean, dose: RingingDose): boolean {
    const slot = slots.get(key);
    if (slot) slot.doses.push(dose);
    else if (hasRoom()) slots.set(key, { id: isNag ? `nag:${at}` : `${key}`, at, isNag, doses: [dose] });
    else return false;
    return true;
  }

  function alert(dose: RingingDose): void {
    const at = dose.alertAt;
    if (!at || alerted.has(dose)) return;
    if (place(`alert:${at}${sharesAlerts ? '' : `:${dose.dose.id}`}`, at, false, dose)) alerted.add(dose);
  }

  function nag(dose: RingingDose, index: number): void {
    const at = dose.nagsAt[index];
    const bits = nagBits.get(dose) ?? 0;
    // Keyed by the minute, as a small integer is much quicker to look up than an instant.
    if (!at || bits & (1 << index) || !place(at / MINUTE, at, true, dose)) return;
    nagBits.set(dose, bits | (1 << index));
    if (1 << index > bits) lastNagAt.set(dose, at);
  }

  function nagInTurn(group: RingingDose[], count: number): void {
    for (let index = 0; index < count; index++) for (const dose of group) nag(dose, index);
  }

  placedAppointments.push(...appointments.slice(0, FIRST_APPOINTMENTS).flat());
  dueSoon.forEach(alert);
  appointmentsUntil(now + DAY);
  nagInTurn(dueSoon, 2);
  nagInTurn(
    doses.filter(({ dueAt }) => dueAt <= nextDueAt),
    MOST_NAGS,
  );
  const tasksSeen = new Set<string>();
  for (const dose of doses) {
    if (!dose.alertAt || tasksSeen.has(dose.task.id)) continue;
    tasksSeen.add(dose.task.id);
    alert(dose);
  }
  for (const dose of later) {
    appointmentsUntil(dose.dueAt);
    alert(dose);
    nag(dose, 0);
  }
  appointmentsUntil(Infinity);
  for (const dose of [...dueSoon, ...later]) nagInTurn([dose], MOST_NAGS);

  const uncoveredDose = doses.find(
    (dose) => dose.alertAt && (!alerted.has(dose) || (dose.nagsAt.length > 0 && !((nagBits.get(dose) ?? 0) & 1))),
  );
  const gaps = [uncoveredDose?.alertAt, waitingAppointments[0]?.at].filter((at) => at !== undefined);
  const uncoveredAt = gaps.length > 0 ? Math.min(...gaps) : undefined;
  return { slots: [...slots.values()], appointments: placedAppointments, lastNagAt, uncoveredAt };
}
