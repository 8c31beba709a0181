// How a pet's or a task's alarms behave on this device.
import type { AlarmChoices, AlarmSetting, Sound } from '../records/preferences';
import { isExpired, isShared, type Records } from '../records/records';
import type { Task } from '../records/task';
import { plannedDosesFrom } from '../schedule/planned-doses';
import { DAY } from '../time/calendar';

/** A pet, or a task with what it inherits from. */
export type AlarmSubject = { id: string } & Partial<Pick<Task, 'petId' | 'persistent'>>;

function inheritedSetting(choices: AlarmChoices, { petId = '', persistent = true }: AlarmSubject): AlarmSetting {
  return { muted: false, nag: persistent, sound: 'default', ...choices[petId] };
}

export const alarmSettingOf = (choices: AlarmChoices, subject: AlarmSubject): AlarmSetting => ({
  ...inheritedSetting(choices, subject),
  ...choices[subject.id],
});

/** A change back to what would be inherited anyway is forgotten, so the task follows its pet again. */
export function withAlarmChoice(
  choices: AlarmChoices,
  subject: AlarmSubject,
  change: Partial<AlarmSetting>,
): AlarmChoices {
  const inherited = inheritedSetting(choices, subject);
  const { [subject.id]: before, ...others } = choices;
  const own = { ...before, ...change };
  for (const name of Object.keys(change) as (keyof AlarmSetting)[]) if (own[name] === inherited[name]) delete own[name];
  return Object.keys(own).length > 0 ? { ...others, [subject.id]: own } : others;
}

export const soundsInUse = (choices: AlarmChoices): Sound[] => [
  ...new Set<Sound>(['default', ...Object.values(choices).flatMap(({ sound }) => sound ?? [])]),
];

/** Whether staying connected can bring anybody else's confirmations. */
export const mayHearFromOthers = (records: Records): boolean =>
  Object.keys(records.households).some((id) => isShared(records, id) && !isExpired(records, id));

/** Whether there is anything to mute: it has doses from yesterday on, or will once it is resumed. */
export const hasAlarms = (task: Task, now: number): boolean =>
  !task.deletedAt && (!task.active || !plannedDosesFrom(task, Math.floor(now / DAY) - 1).next().done);
