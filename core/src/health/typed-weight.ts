// Weights as people type them: "4,2", " 4.2 kg ", "35g", "9 lb 4 oz".
import { readAmount } from '../input/amount';
import { LEAST_GRAMS, MOST_GRAMS } from '../records/weight';
import { GRAMS_IN, type WeightUnit } from './weight-units';

type TypedUnit = keyof typeof GRAMS_IN;
export type WeightReading = { grams: number } | { problem: string };

const UNIT_WORDS: [TypedUnit, RegExp][] = [
  ['kg', /^(kg|kilo|kilogram|kilogramme)s?$/],
  ['g', /^(g|gr|gm|gram|gramme)s?$/],
  ['lb', /^(lb|pound)s?$/],
  ['oz', /^(oz|ounces?)$/],
];
const SMALLER: Partial<Record<TypedUnit, TypedUnit>> = { kg: 'g', lb: 'oz' };
const LONGEST = 40;
const ONE_OR_TWO_PARTS = /^([^a-z]+)(?:([a-z]+)\.?(?:,?([^a-z]+)([a-z]+)\.?)?)?$/;

const NOT_A_WEIGHT = { problem: 'Enter a weight such as 4.2, 35 g or 9 lb 4 oz.' };
const RANGE = 'Enter a weight from 0.01 to 150 kg (10 g to 330 lb).';

const unitNamed = (word: string): TypedUnit | undefined => UNIT_WORDS.find(([, words]) => words.test(word))?.[0];

export const isStorableWeight = (grams: number): boolean => grams >= LEAST_GRAMS && grams <= MOST_GRAMS;

/** Every number that the text can mean. A mark before three digits is a decimal mark, or groups thousands. */
function meaningsOf(typed: string): number[] {
  const [, whole, mark, rest] = /^([1-9]\d{0,2})([.,\s])(\d{3})$/.exec(typed.trim()) ?? [];
  if (mark) return [...(mark.trim() ? [Number(`${whole}.${rest}`)] : []), Number(`${whole}${rest}`)];
  if (/^\d+[.,]\d{4,}$/.test(typed.trim())) return [Number(typed.replace(',', '.'))];
  const reading = readAmount(typed);
  return 'value' in reading ? [reading.value] : [];
}

/** A unit in the text beats `chosenUnit`. */
export function readWeight(typed: string, chosenUnit: WeightUnit): WeightReading {
  const text = typed.trim().toLowerCase();
  if (text === '') return { problem: 'Enter a weight.' };
  const [, number, word, extraNumber, extraWord] = (text.length <= LONGEST && ONE_OR_TWO_PARTS.exec(text)) || [];
  const unit = word ? unitNamed(word) : chosenUnit;
  if (!number || !unit) return NOT_A_WEIGHT;

  let extraGrams = 0;
  if (extraNumber && extraWord) {
    const [smaller, [extra]] = [SMALLER[unit], meaningsOf(extraNumber)];
    if (!smaller || smaller !== unitNamed(extraWord) || extra === undefined) return NOT_A_WEIGHT;
    extraGrams = extra * GRAMS_IN[smaller];
  }

  const gramsOf = (value: number): number => Math.round(value * GRAMS_IN[unit] + extraGrams);
  const meanings = meaningsOf(number);
  if (meanings.length === 0) return NOT_A_WEIGHT;
  const [value, other] = meanings.filter((meaning) => isStorableWeight(gramsOf(meaning)));
  // A rabbit's form opens in grams, where 2.1 is refused though 2.1 kg is fine.
  if (value === undefined) return { problem: word ? RANGE : `That is ${number.trim()} ${unit}. ${RANGE}` };
  if (other === undefined) return { grams: gramsOf(value) };
  return { problem: `"${number.trim()}" could mean ${value} or ${other} ${unit}. Type the one you mean.` };
}
