// Templates for a kind's usual care. They are offered, never added unasked.
import type { Schedule } from '../records/schedule';
import type { Task, TaskType } from '../records/task';
import { dayOfDate, monthDayOf } from '../time/calendar';
import { kindOf, type Animal } from './catalogue';

type CareType = Extract<TaskType, 'meal' | 'walk' | 'other'>;
type Rhythm = Pick<Schedule, 'repeat' | 'times'> & Partial<Pick<Schedule, 'weekdays' | 'everyNDays' | 'everyNMonths'>>;

/** Everyday care, with a common rhythm to start from. */
export interface CareRoutine {
  title: string;
  type: CareType;
  rhythm: Rhythm;
}

/** A medicine, a supplement or part of a vet's plan: only a name. How much and how often come from the label or the vet. */
export interface BlankRoutine {
  title: string;
  type: TaskType;
  rhythm: null;
}

export type Routine = CareRoutine | BlankRoutine;

/** Offered to every kind, for whatever the vet has prescribed. */
export const ANY_MEDICINE: BlankRoutine = { title: 'Medicine', type: 'medication', rhythm: null };

export const routinesFor = (pet: Animal): Routine[] => [...kindOf(pet).routines, ANY_MEDICINE];

export const hasRhythm = (routine: Routine): routine is CareRoutine => routine.rhythm !== null;

export type RoutineTask = Rhythm & Pick<Task, 'type' | 'title' | 'startDate' | 'monthDay' | 'persistent'>;

/** The task that a template makes if nothing is changed. Only meals nag, since a chore can wait. */
export const taskOfRoutine = ({ type, title, rhythm }: CareRoutine, today: string): RoutineTask => ({
  ...rhythm,
  type,
  title,
  startDate: today,
  monthDay: rhythm.repeat === 'monthly' ? monthDayOf(dayOfDate(today)) : null,
  persistent: type === 'meal',
});
