import { z } from 'zod';
import * as field from '../input/fields';
import { entryIds, entrySchema } from './entry';

export const LEAST_GRAMS = 10;
export const MOST_GRAMS = 150_000;

export const weightSchema = entrySchema.extend({
  grams: z.number(),
  measuredAt: z.string(),
  note: z.string().nullable(),
});
export type Weight = z.output<typeof weightSchema>;

export const weightFields = {
  grams: field.wholeNumber(LEAST_GRAMS, MOST_GRAMS),
  measuredAt: field.instant,
  note: field.orNone(field.text(1000)),
};

export const newWeightInput = z.object({ ...entryIds, ...weightFields, note: weightFields.note.default(null) });
export const weightEditInput = field.changesTo(weightFields);
