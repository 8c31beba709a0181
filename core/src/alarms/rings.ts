// When each open dose should ring.
import { snoozesInOrder } from '../doses/actions';
import { doseOfPlan, isOpen, type Dose } from '../doses/dose';
import type { AlarmChoices, AlarmSetting } from '../records/preferences';
import { zoneOf, type Records } from '../records/records';
import type { Task } from '../records/task';
import { MISSED_AFTER, plannedDosesFrom, plannedDosesOn } from '../schedule/planned-doses';
import { DAY, HOUR, MINUTE } from '../time/calendar';
import { dayAt } from '../time/zones';
import { alarmSettingOf } from './settings';

export const MOST_NAGS = 12;
const HORIZON_DAYS = { least: 2, most: 14 };
/** Alarms can be shared, but planning many more doses than there is room for would be wasted work. */
const DOSES_PER_ALARM = 2;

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
  isPastPlan: boolean;
}

function ringsOf(
  dose: Dose,
  task: Task,
  setting: AlarmSetting,
  dueAt: number,
  nextDoseAt: number,
  now: number,
): RingingDose {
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
  const undoneAt = dose.actions.reduce((last, { undone }) => Math.max(last, undone ? Date.parse(undone.at) : 0), 0);
  if (undoneAt >= (nags.at(-1) ?? alertAt)) nags.push(nagAfter(undoneAt, 1));

  const endsAt = Math.min(nextDoseAt, dueAt + MISSED_AFTER);
  const nagsAt = nags.filter((at) => at > now && at < endsAt);
  return { dose, task, setting, dueAt, alertAt: alertAt > now ? alertAt : undefined, nagsAt, isPastPlan: false };
}

/** A snooze is a promise to ring, so it holds for a while even if the dose has since become missed. */
export function wantsAnswer(dose: Dose, now: number): boolean {
  if (dose.status !== 'missed') return isOpen(dose);
  const snoozeUntil = snoozesInOrder(dose.actions).at(-1)?.snoozeUntil;
  return !!snoozeUntil && now < Date.parse(snoozeUntil) + HOUR;
}

/** A task's open doses up to `until` and at least to its next alert, and then one that marks where its cover ends. */
function ringingDosesOf(
  records: Records,
  task: Task,
  setting: AlarmSetting,
  now: number,
  until: number,
): RingingDose[] {
  const ringing: RingingDose[] = [];
  const plans = plannedDosesFrom(task, dayAt(now, zoneOf(records, task.householdId)) - 1);
  for (let current = plans.next(); !current.done;) {
    const plan = current.value;
    const dose = doseOfPlan(records, task, plan, now);
    current = plans.next();
    if (!wantsAnswer(dose, now) || plan.withdrawn || (plan.untracked && dose.status !== 'snoozed')) continue;
    const rings = ringsOf(dose, task, setting, plan.at, current.done ? Infinity : current.value.at, now);
    rings.isPastPlan = plan.at > until && (ringing.at(-1)?.dueAt ?? now) > now;
    ringing.push(rings);
    if (rings.isPastPlan) break;
  }
  return ringing;
}

/** Soonest first. */
export function ringingDoses(records: Records, choices: AlarmChoices, now: number, budget: number): RingingDose[] {
  const tasks = Object.values(records.tasks).filter(
    (task) => records.pets[task.petId]?.archived === false && !alarmSettingOf(choices, task).muted,
  );
  const tomorrow = Math.floor(now / DAY) + 1;
  const dosesADay = tasks.reduce((count, task) => count + plannedDosesOn(task, tomorrow).length, 0);
  const days = Math.min(HORIZON_DAYS.most, Math.max(HORIZON_DAYS.least, (DOSES_PER_ALARM * budget) / dosesADay));
  return tasks
    .flatMap((task) => ringingDosesOf(records, task, alarmSettingOf(choices, task), now, now + days * DAY))
    .sort((a, b) => a.dueAt - b.dueAt || (a.dose.id < b.dose.id ? -1 : 1));
}
