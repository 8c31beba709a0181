import { z } from 'zod';
import * as field from '../input/fields';
import { scheduleFields, scheduleProblems, scheduleSchema, tidySchedule } from './schedule';

export const TASK_TYPES = ['medication', 'injection', 'drops', 'chewable', 'vitamin', 'meal', 'walk', 'other'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const revisionSchema = z.object({
  effectiveAt: z.string(),
  timeZone: z.string(),
  schedule: scheduleSchema,
  /** For each phase of the schedule, the slot id of each time of day. */
  slotIds: z.array(z.record(z.string(), z.string())),
});
export type Revision = z.output<typeof revisionSchema>;

/** The schedule fields on a task repeat those of its latest revision. */
export const taskSchema = scheduleSchema.extend({
  id: z.string(),
  householdId: z.string(),
  petId: z.string(),
  type: z.enum(TASK_TYPES),
  title: z.string(),
  instructions: z.string().nullable(),
  persistent: z.boolean(),
  nagMinutes: z.number(),
  minGapMinutes: z.number().nullable(),
  maxPerDay: z.number().nullable(),
  deletedAt: z.string().nullable(),
  revisions: z.array(revisionSchema).min(1),
});
export type Task = z.output<typeof taskSchema>;

export const taskTitle = field.text(120, 'Give the task a title.');

const taskFields = {
  ...scheduleFields,
  type: field.oneOf(TASK_TYPES),
  title: taskTitle,
  instructions: field.orNone(field.text(2000)),
  persistent: field.flag,
  nagMinutes: field.wholeNumber(5, 60),
  minGapMinutes: field.orNone(field.wholeNumber(1, 525_600)),
  maxPerDay: field.orNone(field.wholeNumber(1, 48)),
};

export const newTaskInput = z
  .object(taskFields)
  .partial()
  .extend({
    id: field.id,
    petId: field.id,
    type: taskFields.type,
    title: taskFields.title,
    repeat: taskFields.repeat,
    startDate: taskFields.startDate,
    editedAt: field.instant.optional(),
  })
  .superRefine((input, context) => {
    for (const problem of scheduleProblems(tidySchedule(input))) {
      context.addIssue({ code: 'custom', path: [problem.field], message: problem.cause });
    }
  });
export type NewTask = z.output<typeof newTaskInput>;

export const taskEditInput = field.changesTo(taskFields);
export type TaskEdit = z.output<typeof taskEditInput>;

export const TASK_DEFAULTS = {
  instructions: null,
  persistent: true,
  nagMinutes: 10,
  minGapMinutes: null,
  maxPerDay: null,
  deletedAt: null,
} satisfies Partial<Task>;

export const isMedicine = ({ type, medicationId }: Pick<Task, 'type' | 'medicationId'>): boolean =>
  medicationId !== null || !['meal', 'walk', 'other'].includes(type);

/** Chores are done. Everything else, meals and walks included, is taken and given. */
export const wordsFor = ({ type }: Pick<Task, 'type'>): { button: string; past: string } =>
  type === 'other' ? { button: 'Done', past: 'done' } : { button: 'Taken', past: 'given' };
