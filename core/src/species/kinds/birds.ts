import type { Kind } from '../kind';
import {
  FRESH_WATER,
  WEEKLY_WEIGHING,
  blank,
  chore,
  daily,
  everyMonths,
  meal,
  names,
  visits,
  weekly,
} from './shorthand';

const cageBird = {
  species: 'bird',
  family: 'Birds',
  icon: 'bird',
  groupNoun: 'flock',
  weightUnit: 'g',
  ids: ['legBand'],
  signs: [
    'fluffed_up',
    'appetite_loss',
    'lethargy',
    'tail_bobbing',
    'diarrhea',
    'droppings_colour',
    'vomiting',
    'open_mouth_breathing',
    'not_perching',
    'sleeping_more',
    'plucking',
    'drooping_wing',
    'limping',
    'eye_discharge',
    'nose_discharge',
    'voice_change',
    'drinking_more',
    'straining',
    'lump',
    'bleeding',
    'head_tilt',
    'seizure',
    'pain',
  ],
  events: ['moult', 'egg'],
  signLabels: {
    vomiting: 'Vomiting or regurgitation',
    diarrhea: 'Watery droppings',
    open_mouth_breathing: 'Open-beak breathing',
    nose_discharge: 'Wet nostrils',
  },
  routines: [
    meal('Fresh food', daily('08:00')),
    chore('Wash and refill dishes', daily('08:00')),
    chore('Change cage liner', daily('18:00')),
    chore('Time together', daily('18:00')),
    chore('Scrub cage', weekly()),
    chore('Rotate toys', weekly()),
    chore('Offer a bath', weekly(3)),
    WEEKLY_WEIGHING,
    chore('Check nails and toys', everyMonths(1)),
    chore('Disinfect cage', everyMonths(1)),
    blank('Supplement', 'vitamin'),
  ],
  appointments: visits({ vet: ['Avian check-up', 'Droppings test'], grooming: ['Beak trim', 'Nail trim'] }),
} satisfies Partial<Kind>;

export const bird: Kind = {
  ...cageBird,
  label: 'Other bird',
  unnamed: 'Bird',
  otherNames: ['dove', 'pigeon', 'duck', 'quail'],
  weightBand: [5, 7000],
  ids: ['legBand', 'microchipId'],
  breeds: [],
};

export const budgie: Kind = {
  ...cageBird,
  label: 'Budgie',
  icon: 'parrot',
  otherNames: ['budgerigar', 'parakeet'],
  weightBand: [15, 90],
  breeds: names('Australian, English, Crested, Lutino, Albino, Pied, Opaline, Spangle'),
};

export const cockatiel: Kind = {
  ...cageBird,
  label: 'Cockatiel',
  icon: 'parrot',
  ids: bird.ids,
  weightBand: [25, 180],
  breeds: names('Grey, Lutino, Pearl, Pied, Cinnamon, Whiteface'),
};

export const lovebird: Kind = {
  ...cageBird,
  label: 'Lovebird',
  icon: 'parrot',
  weightBand: [25, 180],
  breeds: names("Peach-faced, Fischer's, Masked, Black-cheeked"),
};

export const parrot: Kind = {
  ...cageBird,
  label: 'Parrot',
  icon: 'parrot',
  ids: bird.ids,
  weightBand: [40, 2500],
  breeds: names(`African Grey, Amazon, Cockatoo, Green-cheeked Conure, Macaw, Indian Ringneck, Caique, Eclectus, Galah,
    Lorikeet, Pionus, Quaker, Senegal, Sun Conure`),
};

export const canary: Kind = {
  ...cageBird,
  label: 'Canary',
  weightBand: [5, 50],
  breeds: names('Border, Fife, Gloster, Norwich, Red Factor, Roller, Yorkshire'),
};

export const finch: Kind = {
  ...cageBird,
  label: 'Finch',
  weightBand: [5, 50],
  breeds: names('Zebra, Gouldian, Bengalese, Java, Owl, Star'),
};

export const hen: Kind = {
  ...cageBird,
  label: 'Hen',
  icon: 'hen',
  otherNames: ['chicken', 'rooster', 'cockerel', 'poultry'],
  weightUnit: 'kg',
  weightBand: [20, 7000],
  signs: [
    'hunched',
    'hiding',
    'appetite_loss',
    'lethargy',
    'diarrhea',
    'colour_change',
    'soft_egg',
    'swollen_crop',
    'mites',
    'limping',
    'open_mouth_breathing',
    'vomiting',
    'seizure',
    'pain',
  ],
  events: ['egg', 'moult', 'broody', 'animal_added', 'animal_lost'],
  signLabels: { ...cageBird.signLabels, colour_change: 'Change in comb colour', hiding: 'Keeping apart' },
  routines: [
    chore('Open the coop and look over the flock', daily('07:30')),
    meal('Feed', daily('07:30')),
    FRESH_WATER,
    chore('Collect eggs', daily('12:00')),
    chore('Shut the coop', daily('18:00')),
    chore('Clean the coop', weekly()),
    chore('Mite check', weekly()),
    blank('Wormer'),
  ],
  appointments: visits({ vet: ['Check-up', 'Droppings test'] }),
  breeds: names(`Hybrid, Bantam, Rhode Island Red, Sussex, Orpington, Silkie, Araucana, Australorp, Brahma, Leghorn,
    Marans, Pekin, Plymouth Rock, Wyandotte`),
};
