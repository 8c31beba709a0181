// The task form's text values, and how they become the core's input. Errors land on the field of the same name.
import {
  ANY_MEDICINE,
  dayOfDate,
  field,
  hasRhythm,
  isMedicine,
  taskOfRoutine,
  type Routine,
  medicationFields,
  monthDayOf,
  newTaskInput,
  weekdayOf,
  type Repeat,
  type Task,
  type TaskType,
} from '@pet-care/core';
import { z } from 'zod';

/** The stock choice that makes a new medicine with the task. */
export const NEW_MEDICINE = 'new';

export interface StepValues {
  days: string;
  times: string[];
  dosesPerIntake: string;
  everyNDays: string;
}

export interface TaskValues {
  task: {
    id: string;
    petId: string;
    type: TaskType;
    title: string;
    instructions: string;
    /** Empty until it is chosen, in a template that suggests no interval. */
    repeat: Repeat | '';
    times: string[];
    weekdays: number[];
    monthDay: string;
    everyNMonths: string;
    everyNDays: string;
    steps: StepValues[];
    startDate: string;
    endDate: string;
    medicationId: string;
    dosesPerIntake: string;
    persistent: boolean;
    nagMinutes: string;
    maxPerDay: string;
  };
  intervalUnit: 'days' | 'weeks';
  minGapHours: string;
  stock: { id: string; unit: string; stockDoses: string };
}

type Start = Pick<Task, 'id' | 'petId' | 'startDate'>;

export function initialValues(task: Partial<Task> & Start, medicationId: string): TaskValues {
  const startDay = dayOfDate(task.startDate);
  const isInWeeks = !!task.everyNDays && task.everyNDays % 7 === 0;
  const times = task.times?.length ? task.times : ['08:00'];
  return {
    task: {
      id: task.id,
      petId: task.petId,
      type: task.type ?? 'medication',
      title: task.title ?? '',
      instructions: task.instructions ?? '',
      repeat: task.weekdays ? 'weekly' : (task.repeat ?? 'daily'),
      times,
      weekdays: task.weekdays ?? [weekdayOf(startDay)],
      monthDay: String(task.monthDay ?? monthDayOf(startDay)),
      everyNMonths: String(task.everyNMonths ?? 1),
      everyNDays: task.everyNDays ? String(task.everyNDays / (isInWeeks ? 7 : 1)) : '',
      steps: task.steps?.map((step) => ({
        times: step.times,
        days: String(step.days),
        dosesPerIntake: String(step.dosesPerIntake),
        everyNDays: String(step.everyNDays),
      })) ?? [{ days: '', times, dosesPerIntake: '', everyNDays: '1' }],
      startDate: task.startDate,
      endDate: task.endDate ?? '',
      medicationId: task.medicationId ?? '',
      dosesPerIntake: String(task.dosesPerIntake ?? 1),
      persistent: task.persistent ?? true,
      nagMinutes: String(task.nagMinutes ?? 10),
      maxPerDay: String(task.maxPerDay ?? ''),
    },
    intervalUnit: isInWeeks ? 'weeks' : 'days',
    minGapHours: task.minGapMinutes ? String(Math.round((task.minGapMinutes / 60) * 100) / 100) : '',
    stock: { id: medicationId, unit: 'dose', stockDoses: '' },
  };
}

/** A template with no rhythm leaves how much, how often and when empty, so that each has to be entered. */
export function routineValues(routine: Routine, start: Start, medicationId: string): TaskValues {
  if (hasRhythm(routine)) return initialValues({ ...start, ...taskOfRoutine(routine, start.startDate) }, medicationId);
  const title = routine === ANY_MEDICINE ? '' : routine.title;
  const values = initialValues({ ...start, type: routine.type, title, times: [''] }, medicationId);
  return { ...values, task: { ...values.task, repeat: '', dosesPerIntake: '' } };
}

/** Meals, walks and chores have no amount to enter. */
export const takesAmount = ({ type, medicationId }: TaskValues['task']): boolean =>
  isMedicine({ type, medicationId: medicationId || null });

/** Leaves out the fields that the form is hiding, so that they can't fail unseen. */
function visibleFields({ task, intervalUnit, minGapHours, stock }: TaskValues): object {
  const { repeat, everyNDays } = task;
  const when = <Value>(isShown: boolean, value: Value): Value | null => (isShown ? value : null);
  const isNewMedicine = task.medicationId === NEW_MEDICINE;
  const isInWeeks = intervalUnit === 'weeks' && /^\s*\d+\s*$/.test(everyNDays);
  const isNagging = task.persistent && repeat !== 'as_needed';
  return {
    task: {
      ...task,
      times: repeat === 'taper' || repeat === 'as_needed' ? [] : task.times,
      weekdays: when(repeat === 'weekly', task.weekdays),
      monthDay: when(repeat === 'monthly', task.monthDay),
      everyNMonths: when(repeat === 'monthly', task.everyNMonths),
      everyNDays: when(repeat === 'custom', isInWeeks ? Number(everyNDays) * 7 : everyNDays),
      steps: when(repeat === 'taper', task.steps),
      maxPerDay: when(repeat === 'as_needed', task.maxPerDay),
      dosesPerIntake: repeat === 'taper' || (!takesAmount(task) && !task.dosesPerIntake) ? 1 : task.dosesPerIntake,
      nagMinutes: isNagging ? task.nagMinutes : undefined,
      medicationId: isNewMedicine ? stock.id : task.medicationId,
    },
    minGapHours,
    stock: when(isNewMedicine, stock),
  };
}

export const taskFormSchema = z
  .custom<TaskValues>()
  .refine(({ task }) => task.repeat !== '', { path: ['task', 'repeat'], error: 'Choose how often it repeats.' })
  .transform(visibleFields)
  .pipe(
    z.object({
      task: newTaskInput,
      minGapHours: field.orNone(field.positiveAmountUpTo(8760)),
      stock: z
        .object({ id: field.id, unit: medicationFields.unit, stockDoses: medicationFields.stockDoses })
        .nullable(),
    }) as z.ZodType<Parsed, object>,
  )
  .transform(({ task, minGapHours, stock }) => ({
    task: { ...task, minGapMinutes: minGapHours && Math.max(1, Math.round(minGapHours * 60)) },
    medication: stock && { ...stock, petId: task.petId, name: task.title },
  }));
export type TaskEntry = z.output<typeof taskFormSchema>;

interface Parsed {
  task: z.output<typeof newTaskInput>;
  minGapHours: number | null;
  stock: { id: string; unit: string; stockDoses: number } | null;
}
