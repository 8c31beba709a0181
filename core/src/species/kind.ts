// What the catalogue knows about one kind of animal. None of it is advice.
import type { AppointmentType } from '../records/appointment';
import type { Routine } from './routines';
import type { SignType } from './signs';

export const SPECIES = ['dog', 'cat', 'rabbit', 'bird', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const ID_LABELS = { microchipId: 'Microchip ID', legBand: 'Leg band', tattoo: 'Tattoo' } as const;
export type IdField = keyof typeof ID_LABELS;

export type KindIcon =
  | 'dog'
  | 'cat'
  | 'rabbit'
  | 'bird'
  | 'parrot'
  | 'hen'
  | 'guineaPig'
  | 'hamster'
  | 'rat'
  | 'squirrel'
  | 'ferret'
  | 'lizard'
  | 'snake'
  | 'turtle'
  | 'fish'
  | 'horse'
  | 'pawPrint';

/** A name for a visit. It has no interval, since those vary by product and by law. */
export interface AppointmentSuggestion {
  type: AppointmentType;
  title: string;
}

export interface Kind {
  label: string;
  species: Species;
  /** The heading that it is listed under. */
  family: string;
  icon: KindIcon;
  /** Other words that people search for it by. */
  otherNames?: readonly string[];
  /** Set where the row covers many animals, so that the owner can say which: the word to use if they don't. */
  unnamed?: string;
  /** Set where several animals often share one profile: what they are called together. */
  groupNoun?: string;
  weightUnit: 'g' | 'kg';
  /** In grams. Outside it a weight is probably a typing slip; it says nothing about health. */
  weightBand: readonly [least: number, most: number] | null;
  /** Set where weight is seldom worth showing. */
  seldomWeighed?: true;
  ids: readonly IdField[];
  signs: readonly SignType[];
  events: readonly SignType[];
  /** What a sign is called in this animal, where that differs. */
  signLabels?: Partial<Record<SignType, string>>;
  routines: readonly Routine[];
  appointments: readonly AppointmentSuggestion[];
  breeds: readonly string[];
}
