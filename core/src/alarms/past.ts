// Which alarms still matter once their time has come.
import { findDose, isRunning } from '../doses/dose';
import type { AlarmChoices } from '../records/preferences';
import type { Records } from '../records/records';
import type { Alarm } from './alarm';
import { isComing, ringsBefore } from './appointments';
import { wantsAnswer } from './rings';
import { alarmSettingOf } from './settings';

type PastAlarm = Pick<Alarm, 'id' | 'at' | 'doseIds' | 'appointmentId'>;

interface Situation {
  records: Records;
  choices: AlarmChoices;
  now: number;
}

function isDoseAwaited({ records, choices, now }: Situation, doseId: string): boolean {
  const dose = findDose(records, doseId, now);
  const task = dose && records.tasks[dose.taskId];
  if (!task || !wantsAnswer(dose, now) || !isRunning(records, task, now)) return false;
  if (alarmSettingOf(choices, task).muted) return false;
  return dose.snoozeUntil ? Date.parse(dose.snoozeUntil) <= now : !dose.untracked;
}

/** The ids of the doses, or of the appointment, that the alarm is still right about. */
function subjectsOf(situation: Situation, { id, doseIds, appointmentId = '' }: PastAlarm): string[] {
  const { records, now } = situation;
  const appointment = records.appointments[appointmentId];
  if (!appointment) return doseIds.filter((doseId) => isDoseAwaited(situation, doseId));
  const stands = isComing(records, appointment, now) && ringsBefore(appointment).some((ring) => id.startsWith(ring.id));
  return stands ? [appointmentId] : [];
}

/**
 * Each dose and appointment that is still awaited keeps its newest alarm. `late` ones are yet to ring, because the
 * system is behind: removing one would lose the ring, but it must not ring for a dose that has been settled.
 */
export function stillWanted<Held extends PastAlarm>(situation: Situation, displayed: Held[], late: Held[]): Held[] {
  const whollyRight = late.filter((alarm) => subjectsOf(situation, alarm).length >= alarm.doseIds.length);
  const covered = new Set<string>();
  return [...displayed, ...whollyRight]
    .sort((a, b) => b.at - a.at)
    .filter((alarm) => {
      const uncovered = subjectsOf(situation, alarm).filter((id) => !covered.has(id));
      for (const id of uncovered) covered.add(id);
      return uncovered.length > 0;
    });
}
