import { z } from 'zod';
import * as field from '../input/fields';
import { KINDS, SPECIES } from '../species';

export const SEXES = ['female', 'male', 'unknown'] as const;

export const FUTURE_BIRTH = 'The birth date is in the future.';

export const petSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  name: z.string(),
  species: z.enum(SPECIES),
  kind: z.string().nullable(),
  /** What the owner calls an animal that no kind fits. */
  kindName: z.string().nullable().default(null),
  /** How many animals a tank or a flock has. */
  groupSize: z.number().nullable().default(null),
  breed: z.string().nullable(),
  birthDate: z.string().nullable(),
  birthDateIsApproximate: z.boolean().default(false),
  sex: z.enum(SEXES).nullable(),
  microchipId: z.string().nullable(),
  legBand: z.string().nullable().default(null),
  tattoo: z.string().nullable().default(null),
  photoKey: z.string().nullable().default(null),
  allergies: z.array(z.string()),
  notes: z.string().nullable(),
  archived: z.boolean(),
});
export type Pet = z.output<typeof petSchema>;

/** "Guinea pig" is `guinea_pig`. */
const underscored = (kind: unknown): unknown => (typeof kind === 'string' ? kind.trim().replace(/[\s-]+/g, '_') : kind);

export const petFields = {
  name: field.text(80, "Enter the pet's name."),
  species: field.oneOf(SPECIES),
  kind: field.orNone(z.preprocess(underscored, field.oneOf(KINDS))),
  kindName: field.orNone(field.text(40)),
  groupSize: field.orNone(field.wholeNumber(2, 9999)),
  breed: field.orNone(field.text(80)),
  birthDate: field.orNone(field.date),
  birthDateIsApproximate: field.flag,
  sex: field.orNone(field.oneOf(SEXES)),
  microchipId: field.orNone(field.text(40)),
  legBand: field.orNone(field.text(40)),
  tattoo: field.orNone(field.text(40)),
  photoKey: field.orNone(field.id),
  allergies: z.array(field.text(80), 'Must be a list.').max(50, 'List at most 50 allergies.'),
  notes: field.orNone(field.text(4000)),
  archived: field.flag,
};

export const newPetInput = z
  .object(petFields)
  .partial()
  .extend({ id: field.id, householdId: field.id, name: petFields.name });
export const petEditInput = field.changesTo(petFields);

export const PET_DEFAULTS = {
  species: 'other',
  kind: null,
  kindName: null,
  groupSize: null,
  breed: null,
  birthDate: null,
  birthDateIsApproximate: false,
  sex: null,
  microchipId: null,
  legBand: null,
  tattoo: null,
  photoKey: null,
  allergies: [],
  notes: null,
  archived: false,
} satisfies Partial<Pet>;
