// A pet's profile in words, and what its kind says about its IDs, signs and weight.
import type { Pet } from '../records/pet';
import { capitalise, plural } from '../time/wording';
import { kindOf, type Animal } from './catalogue';
import { ID_LABELS, type IdField } from './kind';
import { COMMON_SIGNS, SIGNS, SIGN_TYPES, findSign, type Sign, type SignType } from './signs';

/** "Budgie", the owner's own word, or "" for an animal that nobody has named. */
export function kindLabel(pet: Animal & Pick<Pet, 'kindName'>): string {
  const { label, unnamed } = kindOf(pet);
  return unnamed === undefined ? label : (pet.kindName ?? unnamed);
}

/** "Fish · Tank of 12 · Guppy" */
export function describePet(pet: Pet): string {
  const group = pet.groupSize && `${capitalise(kindOf(pet).groupNoun ?? 'group')} of ${pet.groupSize}`;
  return [kindLabel(pet), group, pet.breed].filter(Boolean).join(' · ');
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
