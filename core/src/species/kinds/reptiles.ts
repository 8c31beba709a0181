import type { Kind } from '../kind';
import {
  FRESH_WATER,
  WEEKLY_WEIGHING,
  blank,
  chore,
  daily,
  everyDays,
  everyMonths,
  meal,
  names,
  visits,
  weekly,
} from './shorthand';

const LAMPS = [chore('Lights on', daily('08:00')), chore('Lights off', daily('20:00'))];
const TEMPERATURES = chore('Check temperatures', daily('12:00'));
const NEW_LAMP = chore('Replace UVB lamp', everyMonths(6));
const DEEP_CLEAN = chore('Deep clean', everyMonths(1));
const SUPPLEMENTS = [blank('Calcium', 'vitamin'), blank('Multivitamin', 'vitamin')];

export const lizard: Kind = {
  label: 'Lizard',
  species: 'other',
  family: 'Reptiles',
  icon: 'lizard',
  weightUnit: 'g',
  weightBand: null,
  ids: ['microchipId'],
  signs: [
    'appetite_loss',
    'lethargy',
    'not_basking',
    'stuck_shed',
    'no_droppings',
    'diarrhea',
    'vomiting',
    'open_mouth_breathing',
    'eye_change',
    'nose_discharge',
    'colour_change',
    'lump',
    'soft_jaw',
    'seizure',
    'pain',
  ],
  events: ['shed', 'stool', 'egg', 'dormancy_start', 'dormancy_end'],
  signLabels: {
    vomiting: 'Regurgitation',
    seizure: 'Tremor or seizure',
    no_droppings: 'No stool',
    dormancy_start: 'Brumation began',
    dormancy_end: 'Brumation ended',
  },
  routines: [
    ...LAMPS,
    meal('Greens', daily('10:00')),
    FRESH_WATER,
    TEMPERATURES,
    chore('Spot clean', daily('18:00')),
    meal('Insects', weekly(2, 6)),
    WEEKLY_WEIGHING,
    DEEP_CLEAN,
    NEW_LAMP,
    ...SUPPLEMENTS,
  ],
  appointments: visits({ vet: ['Check-up', 'Stool test'], grooming: ['Nail trim'] }),
  breeds: names('Blue-tongued skink, Chameleon, Iguana, Anole, Monitor, Tegu, Uromastyx, Water dragon'),
};

export const beardedDragon: Kind = {
  ...lizard,
  label: 'Bearded dragon',
  otherNames: ['beardie', 'pogona', 'lizard'],
  weightBand: [2, 1000],
  signs: ['dark_beard', ...lizard.signs],
  breeds: names("Central, Rankin's, Leatherback, Hypo, Citrus"),
};

export const gecko: Kind = {
  ...lizard,
  label: 'Gecko',
  otherNames: ['lizard'],
  weightBand: [1, 500],
  ids: [],
  routines: [
    ...LAMPS,
    FRESH_WATER,
    TEMPERATURES,
    chore('Spot clean', daily('18:00')),
    meal('Feed', everyDays(3, '19:00')),
    WEEKLY_WEIGHING,
    DEEP_CLEAN,
    ...SUPPLEMENTS,
  ],
  appointments: visits({ vet: ['Check-up', 'Stool test'] }),
  breeds: names('Crested, Gargoyle, African fat-tailed, Day, Tokay, Mourning'),
};

export const leopardGecko: Kind = { ...gecko, label: 'Leopard gecko', weightBand: [1, 180], breeds: [] };

export const snake: Kind = {
  ...lizard,
  label: 'Snake',
  icon: 'snake',
  weightBand: [3, 100_000],
  signs: [
    'appetite_loss',
    'vomiting',
    'stuck_shed',
    'lethargy',
    'noisy_breathing',
    'mouth_bubbles',
    'mites',
    'sores',
    'lump',
    'odd_posture',
    'straining',
    'diarrhea',
    'seizure',
    'pain',
  ],
  events: ['ate', 'shed', 'stool'],
  signLabels: { ...lizard.signLabels, appetite_loss: 'Refused meal', stuck_shed: 'Poor shed or stuck eye caps' },
  routines: [
    FRESH_WATER,
    chore('Check heat and humidity', daily('08:00')),
    chore('Look-over', daily('19:00')),
    meal('Feed', everyDays(7, '19:00')),
    chore('Mouth and skin check', weekly()),
    chore('Weigh', everyMonths(1)),
    DEEP_CLEAN,
  ],
  appointments: gecko.appointments,
  breeds: names('Corn snake, Ball python, Kingsnake, Milk snake, Hognose, Boa, Carpet python, Garter snake, Rat snake'),
};

export const tortoise: Kind = {
  ...lizard,
  label: 'Tortoise',
  icon: 'turtle',
  weightBand: [5, 120_000],
  signs: [
    'appetite_loss',
    'lethargy',
    'nose_discharge',
    'eye_change',
    'shell_change',
    'open_mouth_breathing',
    'diarrhea',
    'vomiting',
    'seizure',
    'pain',
  ],
  events: ['dormancy_start', 'dormancy_end', 'egg', 'stool'],
  signLabels: { ...lizard.signLabels, dormancy_start: 'Hibernation began', dormancy_end: 'Hibernation ended' },
  routines: [
    ...LAMPS,
    meal('Greens', daily('10:00')),
    FRESH_WATER,
    TEMPERATURES,
    chore('Soak', weekly()),
    WEEKLY_WEIGHING,
    NEW_LAMP,
    ...SUPPLEMENTS,
  ],
  appointments: visits({
    vet: ['Check-up', 'Check before hibernation', 'Stool test'],
    grooming: ['Beak trim', 'Nail trim'],
  }),
  breeds: names("Hermann's, Horsfield's, Spur-thighed, Marginated, Leopard, Red-footed, Sulcata"),
};

export const turtle: Kind = {
  ...tortoise,
  label: 'Turtle',
  otherNames: ['terrapin'],
  routines: [
    ...LAMPS,
    meal('Feed', daily('10:00')),
    TEMPERATURES,
    chore('Part water change', weekly()),
    NEW_LAMP,
    ...SUPPLEMENTS,
  ],
  breeds: names('Red-eared slider, Yellow-bellied slider, Musk, Map, Painted, Box'),
};
