// Between the symptom form's fields and the record.
import {
  LONGEST_SYMPTOM_SECONDS,
  SIGNS,
  SIGN_TYPES,
  dateAt,
  field,
  instantOf,
  pastTimeProblem,
  symptomFields,
  timeAt,
  toIso,
  type CommandBody,
  type Symptom,
} from '@pet-care/core';
import { z } from 'zod';

const typedFields = z.object({
  type: z.string().pipe(z.enum(SIGN_TYPES, 'Choose what you noticed.')),
  severity: z.string(),
  minutes: z.string(),
  seconds: z.string(),
  date: field.date,
  time: field.timeOfDay,
  note: symptomFields.note,
  photoKeys: symptomFields.photoKeys,
});
export type SymptomValues = z.input<typeof typedFields>;
export type SymptomEntry = Omit<CommandBody<'createSymptom'>, 'id' | 'petId'>;

/** What a form opens with. */
export type Opening = Omit<Symptom, 'id' | 'petId' | 'householdId' | 'createdBy'>;

export function valuesOf(
  { type, severity, durationSeconds, occurredAt, note, photoKeys }: Opening,
  zone: string,
): SymptomValues {
  const [at, length] = [Date.parse(occurredAt), durationSeconds ?? 0];
  return {
    type,
    severity: String(severity ?? 1),
    minutes: String(Math.floor(length / 60) || ''),
    seconds: String(length % 60 || ''),
    date: dateAt(at, zone),
    time: timeAt(at, zone),
    note: note ?? '',
    photoKeys,
  };
}

const lengthPart = field.orNone(field.wholeNumber(0, LONGEST_SYMPTOM_SECONDS));

export const symptomFormSchema = (
  opening: Opening,
  zone: string,
  now: () => number,
): z.ZodType<SymptomEntry, SymptomValues> =>
  typedFields.transform(({ type, severity, minutes, seconds, date, time, note, photoKeys }, context) => {
    const refuse = (name: string, message: string): never => {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    };
    const { isEvent, takesDuration } = SIGNS[type];
    let length = 0;
    for (const [name, typed, size] of takesDuration
      ? ([
          ['minutes', minutes, 60],
          ['seconds', seconds, 1],
        ] as const)
      : []) {
      const part = lengthPart.safeParse(typed);
      if (!part.success) return refuse(name, `Enter whole ${name}.`);
      length += (part.data ?? 0) * size;
    }
    if (length > LONGEST_SYMPTOM_SECONDS) return refuse('minutes', 'Enter 24 hours or less.');

    // An untouched time keeps its seconds, and its place in an hour that the clocks repeat.
    const opened = valuesOf(opening, zone);
    const at = date === opened.date && time === opened.time ? undefined : instantOf(date, time, zone);
    const problem = at !== undefined && pastTimeProblem(at, now());
    if (problem) return refuse(date === dateAt(now(), zone) ? 'time' : 'date', problem);
    return {
      type,
      severity: isEvent ? null : Number(severity),
      durationSeconds: length || null,
      occurredAt: at === undefined ? opening.occurredAt : toIso(at),
      note,
      photoKeys,
    };
  });
