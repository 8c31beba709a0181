// When each open dose should ring.
import { snoozesInOrder } from '../doses/actions';
import { doseOfPlan, isOpen, type Dose } from '../doses/dose';
import type { AlarmChoices, AlarmSetting } from '../records/preferences';
import { zoneOf, type Records } from '../records/records';
import type { Task } from '../records/task';
import { MISSED_AFTER, plannedDosesFrom } from '../schedule/planned-doses';
import { DAY, HOUR, MINUTE } from '../time/calendar';
import { dayAt } from '../time/zones';
import { alarmSettingOf } from './settings';

export const MOST_NAGS = 12;
const ALARM_HORIZON = 14 * DAY;

export interface RingingDose {
  dose: Dose;
  task: Task;
  setting: AlarmSetting;
  dueAt: number;
  /** The first alert, or the end of a snooze. Undefined once it has passed. */
  alertAt?: number;
  /** The nags still to come. */
  nagsAt: number[];
  /** Gets no alarm. It marks where the task's cover ends. */
  isPastPlan?: boolean;
}

function ringsOf(dose: Dose, task: Task, setting: AlarmSetting, nextDoseAt: number, now: number): RingingDose {
  const dueAt = Date.parse(dose.scheduledAt);
  const interval = task.nagMinutes * MINUTE;
  let alertAt = dueAt;
  let nagsLeft = setting.nag && !dose.untracked ? MOST_NAGS : 0;
  for (const snooze of snoozesInOrder(dose.actions)) {
    nagsLeft -= Math.max(0, Math.floor((Date.parse(snooze.actedAt) - alertAt) / interval));
    alertAt = Math.max(dueAt, Date.parse(snooze.snoozeUntil!));
  }

  // Whole minutes, so that nags of different doses can share a notification.
  const nagAfter = (start: number, count: number): number => Math.ceil(start / MINUTE) * MINUTE + count * interval;
  const nags: number[] = [];
  for (let count = 1; count <= nagsLeft; count++) nags.push(nagAfter(alertAt, count));
  // An undo reopens the dose, so it rings once more even if its nags have run out.
  const undoneAt = Math.max(...dose.actions.map(({ undone }) => (undone ? Date.parse(undone.at) : 0)));
  if (undoneAt >= (nags.at(-1) ?? alertAt)) nags.push(nagAfter(undoneAt, 1));

  const endsAt = Math.min(nextDoseAt, dueAt + MISSED_AFTER);
  const nagsAt = nags.filter((at) => at > now && at < endsAt);
  return { dose, task, setting, dueAt, alertAt: alertAt > now ? alertAt : undefined, nagsAt };
}

/** A snooze is a promise to ring, so it holds for a while even if the dose has since become missed. */
export function wantsAnswer(dose: Dose, now: number): boolean {
  if (dose.status !== 'missed') return isOpen(dose);
  const snoozeUntil = snoozesInOrder(dose.actions).at(-1)?.snoozeUntil;
  return !!snoozeUntil && now < Date.parse(snoozeUntil) + HOUR;
}

/** A task's open doses up to the horizon, and the first two beyond it. */
function ringingDosesOf(records: Records, task: Task, setting: AlarmSetting, now: number): RingingDose[] {
  if (setting.muted) return [];
  const ringing: RingingDose[] = [];
  const plans = plannedDosesFrom(task, dayAt(now, zoneOf(records, task.householdId)) - 1);
  for (let current = plans.next(); !current.done;) {
    const plan = current.value;
    const dose = doseOfPlan(records, task, plan, now);
    current = plans.next();
    if (!wantsAnswer(dose, now) || plan.withdrawn || (plan.untracked && dose.status !== 'snoozed')) continue;
    const isPastPlan = (ringing.at(-1)?.dueAt ?? now) > now + ALARM_HORIZON;
    ringing.push({ ...ringsOf(dose, task, setting, current.done ? Infinity : current.value.at, now), isPastPlan });
    if (isPastPlan) break;
  }
  return ringing;
}

/** Soonest first. */
export function ringingDoses(records: Records, choices: AlarmChoices, now: number): RingingDose[] {
  return Object.values(records.tasks)
    .filter((task) => records.pets[task.petId]?.archived === false)
    .flatMap((task) => ringingDosesOf(records, task, alarmSettingOf(choices, task), now))
    .sort((a, b) => a.dueAt - b.dueAt || (a.dose.id < b.dose.id ? -1 : 1));
}
