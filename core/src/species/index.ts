// The five species, and the finer kinds within them.

export const SPECIES = ['dog', 'cat', 'rabbit', 'bird', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const KINDS_OF_SPECIES: Record<Species, readonly string[]> = {
  dog: [],
  cat: [],
  rabbit: [],
  bird: ['budgie', 'cockatiel', 'lovebird', 'parrot', 'canary', 'finch', 'hen'],
  other: [
    'guinea_pig',
    'hamster',
    'rat',
    'mouse',
    'gerbil',
    'chinchilla',
    'degu',
    'ferret',
    'bearded_dragon',
    'leopard_gecko',
    'lizard',
    'snake',
    'tortoise',
    'turtle',
    'fish',
    'horse',
  ],
};

export const KINDS = [...SPECIES, ...Object.values(KINDS_OF_SPECIES).flat()];
