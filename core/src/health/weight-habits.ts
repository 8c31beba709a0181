// What a kind of animal changes about weighing it: the unit, and which numbers look like slips of the finger.
import type { Pet } from '../records/pet';
import { kindOf, weighsInGrams } from '../species';
import { isStorableWeight } from './typed-weight';
import { GRAMS_IN, type WeightUnit } from './weight-units';

/** A weight within this ratio of the last one is no slip, even outside the kind's band. */
const FAMILIAR_RATIO = 1.25;
/** The wrong unit, or a decimal mark that is missing or misplaced. */
const SLIPS = [1000, 100, 10, GRAMS_IN.kg / GRAMS_IN.lb].flatMap((factor) => [1 / factor, factor]);

export const usualWeightUnit = (pet: Pet, latestGrams: number | undefined, preferred: WeightUnit): WeightUnit =>
  weighsInGrams(pet, latestGrams) ? 'g' : preferred;

const ratio = (a: number, b: number): number => Math.max(a / b, b / a);

/** Nothing for an ordinary number. For an odd one, the weight that was likely meant, if any is. */
export function doubtAboutWeight(pet: Pet, grams: number, latestGrams?: number): { likelyGrams?: number } | undefined {
  const band = kindOf(pet).weightBand;
  if (!band) return undefined;
  const [least, most] = band;
  const isInBand = (weight: number): boolean => weight >= least && weight <= most;
  if (isInBand(grams) || (latestGrams && ratio(grams, latestGrams) <= FAMILIAR_RATIO)) return undefined;

  // Bands reach down to newborns, so a grown animal is nearer the top.
  const expected = latestGrams ?? most / 3;
  const [likelyGrams] = SLIPS.map((factor) => Math.round(grams * factor))
    .filter((weight) => isInBand(weight) && isStorableWeight(weight))
    .sort((a, b) => ratio(a, expected) - ratio(b, expected));
  return { likelyGrams };
}
