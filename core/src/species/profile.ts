// A pet's profile in words, and what its kind says about its IDs, signs and weight.
import type { Pet } from '../records/pet';
import { dayInMonth, dayOfDate, monthDayOf, monthOf } from '../time/calendar';
import { capitalise, plural } from '../time/wording';
import { kindOf, type Animal } from './catalogue';
import { ID_LABELS, type IdField } from './kind';
import { COMMON_SIGNS, SIGNS, SIGN_TYPES, findSign, type Sign, type SignType } from './signs';

/** "Budgie", the owner's own word, or "" for an animal that nobody has named. */
export function kindLabel(pet: Animal & Pick<Pet, 'kindName'>): string {
  const { label, unnamed } = kindOf(pet);
  return unnamed === undefined ? label : (pet.kindName ?? unnamed);
}

function ageInWords(born: number, today: number): string {
  const calendarMonths = monthOf(today) - monthOf(born);
  const months = calendarMonths - (today < dayInMonth(monthOf(today), monthDayOf(born)) ? 1 : 0);
  if (months >= 24) return plural(Math.floor(months / 12), 'year');
  if (months >= 4) return plural(months, 'month');
  return today - born >= 14 ? plural(Math.floor((today - born) / 7), 'week') : plural(today - born, 'day');
}

/** "9 weeks", "14 months" or "About 3 years". Undefined with no birth date. */
export function describeAge(pet: Pick<Pet, 'birthDate' | 'birthDateIsApproximate'>, today: string): string | undefined {
  if (!pet.birthDate || pet.birthDate > today) return undefined;
  const age = ageInWords(dayOfDate(pet.birthDate), dayOfDate(today));
  return pet.birthDateIsApproximate ? `About ${age}` : age;
}

/** The IDs that fit the kind, and any other that the pet already has. */
export function idsFor(pet: Animal & Partial<Record<IdField, string | null>>): IdField[] {
  const filled = (Object.keys(ID_LABELS) as IdField[]).filter((id) => pet[id]);
  return [...new Set([...kindOf(pet).ids, ...filled])];
}

/** A remark on a chip number of no known format. It is never a reason to refuse one. */
export function microchipHint(typed: string): string | undefined {
  const chip = typed.replace(/[\s*.-]/g, '');
  if (chip === '' || /^(\d{15}|\d{9}|[a-z\d]{10})$/i.test(chip)) return undefined;
  const found = /^\d+$/.test(chip) ? `This has ${plural(chip.length, 'digit')}.` : "This isn't all digits.";
  return `${found} Most chips have 15 digits, and older ones 9 or 10 characters. It will be saved as typed.`;
}

export const signLabel = (pet: Animal, type: string): string =>
  findSign(type)
    ? (kindOf(pet).signLabels?.[type as SignType] ?? SIGNS[type as SignType].label)
    : capitalise(type.replaceAll('_', ' '));

/** The kind's own signs, its normal events, and every other sign with the common ones first. */
export function signsFor(pet: Animal): Record<'own' | 'events' | 'more', Sign[]> {
  const { signs, events } = kindOf(pet);
  const own: SignType[] = [...signs, 'other'];
  const more = [...new Set([...COMMON_SIGNS, ...SIGN_TYPES])].filter(
    (type) => !own.includes(type) && !events.includes(type),
  );
  const labelled = (types: readonly SignType[]): Sign[] =>
    types.map((type) => ({ ...SIGNS[type], label: signLabel(pet, type) }));
  return { own: labelled(own), events: labelled(events), more: labelled(more) };
}

const GRAMS_SHOWN_BELOW = { g: 5000, kg: 1000 };

/** Whether weights read best in grams: a kitten's do, and a giant rabbit's don't. */
export function weighsInGrams(pet: Animal, latestGrams?: number): boolean {
  const { weightUnit } = kindOf(pet);
  return latestGrams === undefined ? weightUnit === 'g' : latestGrams < GRAMS_SHOWN_BELOW[weightUnit];
}
