// The rules for single fields, shared by the forms and the server. Each accepts its own output.
import { z } from 'zod';
import { timeOfMinutes, toIso } from '../time/calendar';
import { findZoneName } from '../time/zones';
import { readAmount } from './amount';

const trimmed = (value: unknown): unknown => (typeof value === 'string' ? value.trim() : value);

export const id = z.guid('Must be a UUID.').toLowerCase();

export const flag = z.boolean('Must be true or false.');

/** A NUL, or half of an emoji that was cut in two. Neither can be stored or shown. */
const withoutBrokenCharacters = (value: string): string => value.replace(/[\0\ud800-\udfff]/gu, '');

export const text = (limit: number, whenMissing = 'Must be text.'): z.ZodString =>
  z
    .string(whenMissing)
    .overwrite(withoutBrokenCharacters)
    .trim()
    .min(1, whenMissing)
    .max(limit, `Keep it to ${limit} characters.`);

/** A blank field means "none". */
export const orNone = <Field extends z.ZodType>(
  field: Field,
): z.ZodType<z.output<Field> | null, z.input<Field> | '' | null> =>
  z.preprocess((value) => (trimmed(value) === '' ? null : value), field.nullable()) as never;

export const oneOf = <const Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice, string> =>
  z
    .string(`Choose one of: ${choices.join(', ')}.`)
    .trim()
    .toLowerCase()
    .pipe(z.enum(choices, `Choose one of: ${choices.join(', ')}.`));

export function wholeNumber(least: number, most: number): z.ZodType<number, number | string> {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z
    .union([z.number(), z.string().trim().regex(/^\d+$/, message)], message)
    .transform(Number)
    .pipe(z.int(message).min(least, message).max(most, message));
}

export const amountUpTo = (most: number): z.ZodType<number, number | string> =>
  z
    .union([z.number(), z.string().max(30, 'Enter a shorter number.')], 'Enter an amount.')
    .transform((typed, context) => {
      const reading = readAmount(typed);
      if ('value' in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(z.number().max(most, `Enter ${most} or less.`));

export const positiveAmountUpTo = (most: number): z.ZodType<number, number | string> =>
  amountUpTo(most).refine((amount) => amount > 0, 'Enter more than 0.');

const TIME_MESSAGE = 'Enter a time such as 08:00.';

export const timeOfDay = z.string(TIME_MESSAGE).transform((typed, context) => {
  const [, hours, minutes, half] = /^(\d{1,2})(?:[:.](\d\d))?\s*(am|pm)?$/.exec(typed.trim().toLowerCase()) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes ?? 0)];
  const isTime = minute < 60 && (half ? hour >= 1 && hour <= 12 : hour < 24 && minutes !== undefined);
  if (isTime) return timeOfMinutes((half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour) * 60 + minute);
  context.addIssue(TIME_MESSAGE);
  return z.NEVER;
});

const DATE_MESSAGE = 'Enter a real date, as YYYY-MM-DD.';

export const date = z
  .string(DATE_MESSAGE)
  .trim()
  .pipe(z.iso.date(DATE_MESSAGE))
  .refine((value) => value >= '1900' && value < '2200', 'Enter a year from 1900 to 2199.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 instant, such as 2027-01-06T08:00:00Z.' })
  .transform((value) => toIso(Date.parse(value)))
  .refine((value) => value >= '1970' && value < '2200', 'Must be in a year from 1970 to 2199.');

const ZONE_MESSAGE = 'Enter an IANA time zone, such as Europe/London.';

export const timeZone = z.string(ZONE_MESSAGE).transform(findZoneName).pipe(z.string(ZONE_MESSAGE));

/** An edit: any of the fields, but at least one, and when it was made on the device. */
export function changesTo<Shape extends z.ZodRawShape>(fields: Shape): z.ZodType<Edit<Shape>> {
  const names = Object.keys(fields);
  return z
    .object(fields)
    .partial()
    .extend({ editedAt: instant.optional() })
    .refine((changes) => names.some((name) => name in changes), `Send at least one of: ${names.join(', ')}.`) as never;
}

type Edit<Shape extends z.ZodRawShape> = Partial<z.output<z.ZodObject<Shape>>> & { editedAt?: string };
