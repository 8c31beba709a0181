// What a person can notice and log. Each is an observation, never a diagnosis.

const SIGN_LABELS = {
  vomiting: 'Vomiting',
  diarrhea: 'Diarrhea',
  lethargy: 'Lethargy',
  seizure: 'Seizure',
  appetite_loss: 'Appetite loss',
  coughing: 'Coughing',
  pain: 'Pain',
  other: 'Something else',
  // Eating and drinking
  drinking_more: 'Drinking more',
  drinking_less: 'Drinking less',
  drooling: 'Drooling or wet chin',
  pawing_at_mouth: 'Pawing at the mouth',
  tooth_grinding: 'Loud tooth grinding',
  long_teeth: 'Long or uneven teeth',
  hairball: 'Hairball',
  full_cheek_pouch: 'Cheek pouch stays full',
  swollen_crop: 'Swollen crop',
  swollen_belly: 'Swollen belly',
  gut_noise: 'Change in gut noise',
  // Droppings and urine
  no_droppings: 'No droppings',
  fewer_droppings: 'Few or small droppings',
  droppings_colour: 'Change in droppings colour',
  constipation: 'Constipation',
  straining: 'Straining',
  urinating_more: 'Urinating more',
  urinating_less: 'Urinating less',
  blood_in_urine: 'Blood in urine',
  accident: 'Toilet accident',
  dirty_rear: 'Wet or dirty rear',
  fly_eggs: 'Fly eggs in the fur',
  // Breathing
  sneezing: 'Sneezing',
  noisy_breathing: 'Wheezing or noisy breathing',
  fast_breathing: 'Fast or hard breathing',
  open_mouth_breathing: 'Open-mouth breathing',
  panting: 'Panting',
  tail_bobbing: 'Tail bobbing',
  gasping: 'Gasping at the surface',
  mouth_bubbles: 'Bubbles at the mouth',
  voice_change: 'Change in voice',
  // Moving and behaving
  limping: 'Limping',
  stiffness: 'Stiffness',
  wobbliness: 'Wobbliness',
  weakness: 'Weakness',
  tremor: 'Tremor or shivering',
  collapse: 'Collapse',
  dazed: 'Dazed look',
  head_tilt: 'Head tilt',
  hunched: 'Sitting hunched',
  hiding: 'Hiding or keeping apart',
  sleeping_more: 'Sleeping more',
  fluffed_up: 'Fluffed up',
  not_perching: 'Not perching',
  drooping_wing: 'Drooping wing',
  not_basking: 'Not basking',
  odd_posture: 'Odd posture',
  odd_swimming: 'Floating, sinking or tilting',
  rubbing: 'Rubbing on things',
  rolling: 'Rolling or watching the flank',
  // Skin, coat, eyes and ears
  itching: 'Itching or scratching',
  hair_loss: 'Hair loss',
  plucking: 'Plucking feathers',
  lump: 'Lump or swelling',
  sores: 'Sores, scabs or blisters',
  wound_change: 'Change in a wound',
  bleeding: 'Bleeding',
  mites: 'Mites seen',
  eye_discharge: 'Runny or crusty eyes',
  eye_change: 'Swollen, sunken or cloudy eyes',
  nose_discharge: 'Runny nose',
  ear_discharge: 'Ear discharge',
  red_staining: 'Red stains at eyes or nose',
  ear_temperature: 'Hot or cold ears',
  sore_feet: 'Sore feet',
  hot_feet: 'Hot feet',
  colour_change: 'Change in colour',
  dark_beard: 'Dark beard',
  stuck_shed: 'Stuck shed',
  soft_jaw: 'Soft jaw',
  shell_change: 'Soft or damaged shell',
  fin_change: 'Clamped or ragged fins',
  spots: 'Spots',
  soft_egg: 'Soft-shelled egg',
};

/** Normal events, which have no severity. */
const EVENT_LABELS = {
  heat: 'In heat',
  moult: 'Moult',
  egg: 'Egg laid',
  broody: 'Broody',
  coat_change: 'Coat change',
  shed: 'Shed',
  stool: 'Stool passed',
  ate: 'Ate a meal',
  dormancy_start: 'Dormancy began',
  dormancy_end: 'Dormancy ended',
  water_test: 'Water test',
  animal_added: 'Animal added',
  animal_lost: 'Animal lost',
};

export type SignType = keyof typeof SIGN_LABELS | keyof typeof EVENT_LABELS;

export interface Sign {
  type: SignType;
  label: string;
  /** A normal event, such as a moult. It has no severity. */
  isEvent: boolean;
  takesDuration: boolean;
}

/** Every kind can reach these, at the head of "More" if not among its own. */
export const COMMON_SIGNS = [
  'vomiting',
  'diarrhea',
  'lethargy',
  'seizure',
  'appetite_loss',
  'coughing',
  'pain',
] as const satisfies SignType[];

const TIMED: readonly string[] = ['seizure', 'tremor', 'collapse'] satisfies SignType[];

export const SIGNS = Object.fromEntries(
  Object.entries({ ...SIGN_LABELS, ...EVENT_LABELS }).map(([type, label]) => [
    type,
    { type, label, isEvent: type in EVENT_LABELS, takesDuration: TIMED.includes(type) },
  ]),
) as Record<SignType, Sign>;

export const SIGN_TYPES = Object.keys(SIGNS) as SignType[];

/** For a stored type, which a newer version may have written. */
export const findSign = (type: string): Sign | undefined =>
  Object.hasOwn(SIGNS, type) ? SIGNS[type as SignType] : undefined;
