import { z } from 'zod';
import * as field from '../input/fields';
import { SIGN_TYPES, findSign } from '../species';
import { entryIds, entrySchema } from './entry';

export const MOST_SYMPTOM_PHOTOS = 4;
export const LONGEST_SYMPTOM_SECONDS = 86_400;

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
  type: field.oneOf(SIGN_TYPES),
  severity: field.orNone(field.wholeNumber(1, 3)),
  durationSeconds: field.orNone(field.wholeNumber(1, LONGEST_SYMPTOM_SECONDS)),
  occurredAt: field.instant,
  note: field.orNone(field.text(2000)),
  photoKeys: z
    .array(field.id, 'Must be a list.')
    .max(MOST_SYMPTOM_PHOTOS, `Add at most ${MOST_SYMPTOM_PHOTOS} photos.`),
};

/** What a sign must have and can't have. Any sign may be logged for any pet. */
export function symptomProblem({
  type,
  severity,
  durationSeconds,
}: Symptom): { field: string; cause: string } | undefined {
  const sign = findSign(type);
  // A newer version of the app stored it.
  if (!sign) return undefined;
  const { isEvent, takesDuration } = sign;
  if (isEvent && severity !== null) return { field: 'severity', cause: 'A normal event has no severity.' };
  if (!isEvent && severity === null) return { field: 'severity', cause: 'Choose a severity from 1 to 3.' };
  if (!takesDuration && durationSeconds !== null)
    return { field: 'durationSeconds', cause: 'This sign takes no duration.' };
}

export const newSymptomInput = z.object({
  ...entryIds,
  ...symptomFields,
  severity: symptomFields.severity.default(null),
  durationSeconds: symptomFields.durationSeconds.default(null),
  note: symptomFields.note.default(null),
  photoKeys: symptomFields.photoKeys.default([]),
});
export const symptomEditInput = field.changesTo(symptomFields);
