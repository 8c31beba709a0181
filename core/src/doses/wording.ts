// Sentences about doses, shared by the screens and the alerts.
import { describeAmount } from '../input/amount';
import type { DoseRecord } from '../records/dose';
import { nameOf, zoneOf, type Records } from '../records/records';
import { wordsFor } from '../records/task';
import { capitalise, describeDuration, describeBareMoment, describeMoment, plural } from '../time/wording';
import type { Dose } from './dose';
import type { Caution, Giving } from './givings';

/** "by Sam at 08:02" */
export function whoAndWhen(records: Records, householdId: string, userId: string, at: string, now: number): string {
  return `by ${nameOf(records, householdId, userId)} ${describeMoment(at, zoneOf(records, householdId), now)}`;
}

/** "Biscuit: Insulin" */
export function doseHeading(records: Records, dose: DoseRecord): string {
  const pet = records.pets[records.tasks[dose.taskId]?.petId ?? ''];
  return pet ? `${pet.name}: ${dose.title}` : dose.title;
}

/** Undefined where the amount says nothing, as for one walk. */
export function doseAmountInWords(records: Records, { amount, medicationId }: DoseRecord): string | undefined {
  const unit = medicationId && records.medications[medicationId]?.unit;
  return unit || amount !== 1 ? describeAmount(amount, unit || 'dose') : undefined;
}

/** "Given by Sam at 08:02", or undefined while nobody has acted. */
export function describeOutcome(records: Records, dose: Dose, now: number): string | undefined {
  const { householdId, actedBy, actedAt, givenAt, snoozeUntil } = dose;
  if (!actedBy || !actedAt) return undefined;
  if (snoozeUntil) {
    const until = describeBareMoment(snoozeUntil, zoneOf(records, householdId), now);
    return `Snoozed by ${nameOf(records, householdId, actedBy)} until ${until}`;
  }
  const verb = givenAt ? capitalise(wordsFor(records.tasks[dose.taskId]!).past) : 'Skipped';
  return `${verb} ${whoAndWhen(records, householdId, actedBy, givenAt ?? actedAt, now)}`;
}

export const describeLastGiven = (records: Records, { dose, userId, givenAt }: Giving, now: number): string =>
  `Last given ${whoAndWhen(records, dose.householdId, userId, givenAt, now)}`;

/** `at` is when the dose would be given, which for a late recording is before `now`. */
export function describeCaution(records: Records, { reason, givings }: Caution, at: number, now: number): string {
  const [nearest] = givings;
  if (reason === 'daily_maximum') {
    const count = plural(givings.length, 'dose');
    return `Daily maximum reached: ${count} in 24 h. ${describeLastGiven(records, nearest, now)}.`;
  }
  const sinceThen = at - Date.parse(nearest.givenAt);
  const given = whoAndWhen(records, nearest.dose.householdId, nearest.userId, nearest.givenAt, now);
  const distance = describeDuration(Math.abs(sinceThen));
  return at === now && sinceThen >= 0
    ? `Too soon: last given ${given}, ${distance} ago.`
    : `Too soon: also given ${given}, ${distance} apart.`;
}
