// What a schedule holds, and what makes one nonsense.
import { z } from 'zod';
import * as field from '../input/fields';

export const REPEATS = ['daily', 'weekly', 'monthly', 'custom', 'taper', 'as_needed'] as const;
export type Repeat = (typeof REPEATS)[number];

const stepSchema = z.object({
  days: z.number(),
  times: z.array(z.string()),
  dosesPerIntake: z.number(),
  everyNDays: z.number(),
});

export const scheduleSchema = z.object({
  repeat: z.enum(REPEATS),
  times: z.array(z.string()),
  weekdays: z.array(z.number()).nullable(),
  monthDay: z.number().nullable(),
  everyNMonths: z.number().nullable(),
  everyNDays: z.number().nullable(),
  steps: z.array(stepSchema).nullable(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  medicationId: z.string().nullable(),
  dosesPerIntake: z.number(),
  active: z.boolean(),
  resumeDate: z.string().nullable(),
});
export type Schedule = z.output<typeof scheduleSchema>;

const NO_TIMES = 'Add at least one time of day.';

const times = z
  .array(field.timeOfDay, 'Must be a list of times.')
  .max(24, 'Use at most 24 times a day.')
  .superRefine((list, context) => {
    const repeated = list.find((time, index) => list.indexOf(time) !== index);
    if (repeated) context.addIssue(`${repeated} is listed twice.`);
  })
  .transform((list) => [...list].sort());

export const doseAmount = field.positiveAmountUpTo(10_000);

const step = z.object({
  days: field.wholeNumber(1, 365),
  times: times.refine((list) => list.length > 0, NO_TIMES),
  dosesPerIntake: doseAmount,
  everyNDays: field.wholeNumber(1, 365).default(1),
});

export const scheduleFields = {
  repeat: field.oneOf(REPEATS),
  times,
  weekdays: z
    .array(field.wholeNumber(1, 7), 'Must be a list, with Monday as 1 and Sunday as 7.')
    .transform((list) => [...new Set(list)].sort())
    .nullable(),
  monthDay: field.orNone(field.wholeNumber(1, 31)),
  everyNMonths: field.orNone(field.wholeNumber(1, 36)),
  everyNDays: field.orNone(field.wholeNumber(1, 365)),
  steps: z.array(step, 'Must be a list of steps.').max(30, 'Use at most 30 steps.').nullable(),
  startDate: field.date,
  endDate: field.orNone(field.date),
  medicationId: field.orNone(field.id),
  dosesPerIntake: doseAmount,
  active: field.flag,
  resumeDate: field.orNone(field.date),
};

/** Fills in the defaults, and drops what the repeat rule doesn't use. */
export function tidySchedule(given: Partial<Schedule> & Pick<Schedule, 'repeat' | 'startDate'>): Schedule {
  const { repeat, startDate, active = true } = given;
  const byWeekday = repeat === 'weekly' || repeat === 'custom';
  return {
    repeat,
    times: repeat === 'taper' || repeat === 'as_needed' ? [] : (given.times ?? []),
    weekdays: byWeekday && given.weekdays?.length ? given.weekdays : null,
    monthDay: repeat === 'monthly' ? (given.monthDay ?? null) : null,
    everyNMonths: repeat === 'monthly' ? (given.everyNMonths ?? 1) : null,
    everyNDays: repeat === 'custom' ? (given.everyNDays ?? null) : null,
    steps: repeat === 'taper' && given.steps?.length ? given.steps : null,
    startDate,
    endDate: given.endDate ?? null,
    medicationId: given.medicationId ?? null,
    dosesPerIntake: given.dosesPerIntake ?? 1,
    active,
    resumeDate: active ? null : (given.resumeDate ?? null),
  };
}

export function scheduleProblems(schedule: Schedule): { field: keyof Schedule; cause: string }[] {
  const { repeat, weekdays, everyNDays, endDate } = schedule;
  const checks: [boolean, keyof Schedule, string][] = [
    [repeat !== 'taper' && repeat !== 'as_needed' && schedule.times.length === 0, 'times', NO_TIMES],
    [repeat === 'weekly' && !weekdays, 'weekdays', 'Choose at least one day of the week.'],
    [repeat === 'monthly' && !schedule.monthDay, 'monthDay', 'Enter the day of the month.'],
    [repeat === 'custom' && !weekdays && !everyNDays, 'everyNDays', 'Say how many days apart the doses are.'],
    [!!weekdays && !!everyNDays, 'everyNDays', 'Use either everyNDays or weekdays, not both.'],
    [repeat === 'taper' && !schedule.steps, 'steps', 'Add at least one step.'],
    [!!endDate && endDate < schedule.startDate, 'endDate', 'The end date is before the start date.'],
  ];
  return checks.filter(([failed]) => failed).map(([, name, cause]) => ({ field: name, cause }));
}
