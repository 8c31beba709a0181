// Doses are computed from schedules. A record exists only once somebody has acted on one.
import { z } from 'zod';
import * as field from '../input/fields';
import { doseAmount } from './schedule';
import { taskTitle } from './task';

export const VERDICTS = ['same_dose', 'both_given'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const doseActionSchema = z.object({
  id: z.string(),
  kind: z.enum(['taken', 'skip', 'snooze']),
  userId: z.string(),
  actedAt: z.string(),
  givenAt: z.string().optional(),
  snoozeUntil: z.string().optional(),
  note: z.string().optional(),
  /** What this giving took from stock, which is what an undo returns. */
  stockTaken: z.number().optional(),
  /** A giving of the same medicine that this one came too near, unknown to its author. */
  closeTo: z.object({ doseId: z.string(), actionId: z.string(), userId: z.string(), givenAt: z.string() }).optional(),
  undone: z.object({ userId: z.string(), at: z.string() }).optional(),
  settled: z.object({ userId: z.string(), at: z.string(), verdict: z.enum(VERDICTS) }).optional(),
});
export type DoseAction = z.output<typeof doseActionSchema>;

export const doseRecordSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  taskId: z.string(),
  date: z.string(),
  scheduledAt: z.string(),
  title: z.string(),
  amount: z.number(),
  medicationId: z.string().nullable(),
  /** In the order that they reached the server. */
  actions: z.array(doseActionSchema),
});
export type DoseRecord = z.output<typeof doseRecordSchema>;

export const doseId = (taskId: string, date: string, slotId: string): string => `${taskId}_${date}_${slotId}`;

export function splitDoseId(id: string): { taskId: string; date: string; slotId: string } | undefined {
  const [, taskId, date, slotId] = /^([0-9a-f-]{36})_([\d-]{10})_([0-9a-z-]{4,36})$/.exec(id) ?? [];
  return taskId && date && slotId && field.date.safeParse(date).success ? { taskId, date, slotId } : undefined;
}

export const doseNote = field.orNone(field.text(500));

const actionInput = z.object({
  actionId: field.id,
  actedAt: field.instant.optional(),
  note: doseNote.optional(),
  /** The dose as the device showed it, since the schedule may change before the action arrives. */
  shown: z
    .object({
      scheduledAt: field.instant,
      title: taskTitle,
      amount: doseAmount,
      medicationId: field.id.nullable(),
    })
    .optional(),
});

export const takenInput = actionInput.extend({
  givenAt: field.instant.optional(),
  /** The earlier givings that the author was warned about. */
  warnedOf: z.array(field.id).max(50).optional(),
});
export const skipInput = actionInput;
export const snoozeInput = actionInput.extend({ minutes: field.wholeNumber(1, 240) });
export const undoInput = z.object({ actionId: field.id.optional(), actedAt: field.instant.optional() });
export const settleInput = undoInput.extend({ actionId: field.id, verdict: field.oneOf(VERDICTS) });

export const dateRangeInput = z.object({ from: field.date, to: field.date });
