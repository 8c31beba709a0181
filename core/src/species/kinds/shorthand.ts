// Short ways to write the catalogue's rows.
import type { AppointmentType } from '../../records/appointment';
import type { TaskType } from '../../records/task';
import type { AppointmentSuggestion } from '../kind';
import type { BlankRoutine, CareRoutine } from '../routines';

type Rhythm = CareRoutine['rhythm'];

const CHORE_TIMES = ['10:00'];
const SATURDAY = 6;

export const daily = (...times: string[]): Rhythm => ({ repeat: 'daily', times });
export const weekly = (...weekdays: number[]): Rhythm => ({
  repeat: 'weekly',
  weekdays: weekdays.length > 0 ? weekdays : [SATURDAY],
  times: CHORE_TIMES,
});
export const everyDays = (everyNDays: number, time?: string): Rhythm => ({
  repeat: 'custom',
  everyNDays,
  times: time ? [time] : CHORE_TIMES,
});
export const everyMonths = (everyNMonths: number): Rhythm => ({ repeat: 'monthly', everyNMonths, times: CHORE_TIMES });

export const meal = (title: string, rhythm: Rhythm): CareRoutine => ({ title, type: 'meal', rhythm });
export const walk = (title: string, rhythm: Rhythm): CareRoutine => ({ title, type: 'walk', rhythm });
export const chore = (title: string, rhythm: Rhythm): CareRoutine => ({ title, type: 'other', rhythm });
export const blank = (title: string, type: TaskType = 'medication'): BlankRoutine => ({ title, type, rhythm: null });

export const visits = (titles: Partial<Record<AppointmentType, string[]>>): AppointmentSuggestion[] =>
  Object.entries(titles).flatMap(([type, list]) => list.map((title) => ({ type: type as AppointmentType, title })));

/** A comma-separated list, which may run over several lines. */
export const names = (list: string): string[] => list.split(',').map((name) => name.trim());

export const FRESH_WATER = chore('Fresh water', daily('08:00'));
export const WEEKLY_WEIGHING = chore('Weigh', weekly(7));
export const ASSISTED_FEED = blank("Assisted feed (vet's plan)", 'meal');
export const WOUND_CHECK = blank("Wound check (vet's plan)", 'other');
