import { z } from 'zod';
import * as field from '../input/fields';
import { entryIds, entrySchema } from './entry';

export const MOST_SYMPTOM_PHOTOS = 4;

export const symptomSchema = entrySchema.extend({
  type: z.string(),
  /** A normal event, such as a moult, has none. */
  severity: z.number().nullable(),
  durationSeconds: z.number().nullable(),
  occurredAt: z.string(),
  note: z.string().nullable(),
  photoKeys: z.array(z.string()),
});
export type Symptom = z.output<typeof symptomSchema>;

export const symptomFields = {
  type: field.text(40, 'Choose what you noticed.').toLowerCase(),
  severity: field.orNone(field.wholeNumber(1, 3)),
  durationSeconds: field.orNone(field.wholeNumber(1, 86_400)),
  occurredAt: field.instant,
  note: field.orNone(field.text(2000)),
  photoKeys: z
    .array(field.id, 'Must be a list.')
    .max(MOST_SYMPTOM_PHOTOS, `Add at most ${MOST_SYMPTOM_PHOTOS} photos.`),
};

export const newSymptomInput = z.object({
  ...entryIds,
  ...symptomFields,
  severity: symptomFields.severity.default(null),
  durationSeconds: symptomFields.durationSeconds.default(null),
  note: symptomFields.note.default(null),
  photoKeys: symptomFields.photoKeys.default([]),
});
export const symptomEditInput = field.changesTo(symptomFields);
