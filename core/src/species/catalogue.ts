// Every kind of animal, in the order that people choose from. Adding a kind is adding a row here.
import type { Kind } from './kind';
import { bird, budgie, canary, cockatiel, finch, hen, lovebird, parrot } from './kinds/birds';
import { cat } from './kinds/cat';
import { dog } from './kinds/dog';
import { fish, horse, other } from './kinds/others';
import { rabbit } from './kinds/rabbit';
import { beardedDragon, gecko, leopardGecko, lizard, snake, tortoise, turtle } from './kinds/reptiles';
import { chinchilla, degu, ferret, gerbil, guineaPig, hamster, mouse, rat } from './kinds/small-mammals';

export const CATALOGUE = {
  dog,
  cat,
  rabbit,
  budgie,
  cockatiel,
  lovebird,
  parrot,
  canary,
  finch,
  hen,
  bird,
  guinea_pig: guineaPig,
  hamster,
  rat,
  mouse,
  gerbil,
  chinchilla,
  degu,
  ferret,
  bearded_dragon: beardedDragon,
  leopard_gecko: leopardGecko,
  gecko,
  lizard,
  snake,
  tortoise,
  turtle,
  fish,
  horse,
  other,
} satisfies Record<string, Kind>;

export type KindId = keyof typeof CATALOGUE;

export const KINDS = Object.keys(CATALOGUE) as KindId[];

/** The part of a pet that says what animal it is. */
export interface Animal {
  species: Kind['species'];
  kind: string | null;
}

/** "Other" says nothing, so as a species it fits any kind, and as a kind any species. */
export function kindFits({ species, kind }: Animal): boolean {
  if (kind === null || kind === 'other') return true;
  return Object.hasOwn(CATALOGUE, kind) && (species === 'other' || CATALOGUE[kind as KindId].species === species);
}

/** Each species is a kind too, which stands in where the pet has no finer one. */
export const kindIdOf = (pet: Animal): KindId =>
  pet.kind && pet.kind !== 'other' && kindFits(pet) ? (pet.kind as KindId) : pet.species;

export const kindOf = (pet: Animal): Kind => CATALOGUE[kindIdOf(pet)];
