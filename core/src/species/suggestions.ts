// Finding a kind, a breed or any other name from the letters typed so far.
import { CATALOGUE, KINDS, type KindId } from './catalogue';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s_,.-]+/)
    .filter(Boolean);

const OTHER_SPELLINGS = new Map(
  Object.entries({ colour: 'color', diarrhea: 'diarrhoea', grey: 'gray', moult: 'molt' }),
);

const isPluralOf = (word: string, typed: string): boolean =>
  [`${word}s`, `${word}es`, word.replace(/y$/, 'ies')].includes(typed);

/** Each typed word begins a word of the name, or is its plural, in any order. */
export function matchesTyped(name: string, typed: string): boolean {
  const words = wordsOf(name).flatMap((word) => [word, OTHER_SPELLINGS.get(word) ?? word]);
  return wordsOf(typed).every((start) => words.some((word) => word.startsWith(start) || isPluralOf(word, start)));
}

/** Kinds called that come first, then kinds with a breed called that. */
export function searchKinds(typed: string): KindId[] {
  const named = KINDS.filter((id) => {
    const { label, family, otherNames = [] } = CATALOGUE[id];
    return [label, family, ...otherNames].some((name) => matchesTyped(name, typed));
  });
  const byBreed = KINDS.filter((id) => CATALOGUE[id].breeds.some((breed) => matchesTyped(breed, typed)));
  return [...new Set([...named, ...byBreed])];
}

const MOST_BREEDS_SUGGESTED = 4;

/** Nothing once a breed is typed in full. */
export function suggestBreeds(kind: KindId, typed: string): string[] {
  const { breeds } = CATALOGUE[kind];
  if (breeds.includes(typed.trim())) return [];
  return breeds.filter((breed) => matchesTyped(breed, typed)).slice(0, MOST_BREEDS_SUGGESTED);
}
