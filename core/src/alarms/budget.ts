// Phones hold few alarms. This picks the rings that matter most, and packs them into notifications.
import { DAY } from '../time/calendar';
import { MOST_NAGS, type RingingDose } from './rings';

/** Past this many doses in 24 h, first alerts on the same minute share a notification, as nags always do. */
const MOST_SEPARATE_ALERTS = 20;

export interface Slot {
  id: string;
  at: number;
  isNag: boolean;
  doses: RingingDose[];
}

export interface Selection {
  slots: Slot[];
  /** The time of each dose's last nag that found a place. */
  lastNagAt: Map<RingingDose, number>;
  /** The soonest dose that lacks its alert or its first nag. */
  firstUncovered?: RingingDose;
}

export function selectRings(doses: RingingDose[], now: number, budget: number): Selection {
  const dueSoon = doses.filter(({ dueAt }) => dueAt <= now + DAY);
  const later = doses.slice(dueSoon.length).filter(({ isPastPlan }) => !isPastPlan);
  const nextDueAt = doses.find(({ dueAt }) => dueAt > now)?.dueAt ?? now;
  const sharesAlerts = dueSoon.filter(({ dueAt }) => dueAt > now).length > MOST_SEPARATE_ALERTS;

  const slots = new Map<string | number, Slot>();
  const alerted = new Set<RingingDose>();
  const nagged = new Set<RingingDose>();
  const lastNagAt = new Map<RingingDose, number>();

  function place(key: string | number, at: number, isNag: boolean, dose: RingingDose): boolean {
    if (!slots.has(key) && slots.size < budget)
      slots.set(key, { id: isNag ? `nag:${at}` : `${key}`, at, isNag, doses: [] });
    const slot = slots.get(key);
    if (slot && !slot.doses.includes(dose)) slot.doses.push(dose);
    return !!slot;
  }

  function alert(dose: RingingDose): void {
    const at = dose.alertAt;
    if (at && place(`alert:${at}${sharesAlerts ? '' : `:${dose.dose.id}`}`, at, false, dose)) alerted.add(dose);
  }

  function nag(dose: RingingDose, index: number): void {
    const at = dose.nagsAt[index];
    if (!at || !place(at, at, true, dose)) return;
    if (index === 0) nagged.add(dose);
    lastNagAt.set(dose, Math.max(at, lastNagAt.get(dose) ?? 0));
  }

  function nagInTurn(group: RingingDose[], count: number): void {
    for (let index = 0; index < count; index++) for (const dose of group) nag(dose, index);
  }

  dueSoon.forEach(alert);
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
    alert(dose);
    nag(dose, 0);
  }
  for (const dose of [...dueSoon, ...later]) nagInTurn([dose], MOST_NAGS);

  const firstUncovered = doses.find(
    (dose) => dose.alertAt && (!alerted.has(dose) || (dose.nagsAt.length > 0 && !nagged.has(dose))),
  );
  return { slots: [...slots.values()], lastNagAt, firstUncovered };
}
