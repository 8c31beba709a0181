import { z } from 'zod';
import * as field from '../input/fields';
import { KINDS, SPECIES } from './species';

export const SEXES = ['female', 'male', 'unknown'] as const;

export const petSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  name: z.string(),
  species: z.enum(SPECIES),
  kind: z.string().nullable(),
  breed: z.string().nullable(),
  birthDate: z.string().nullable(),
  sex: z.enum(SEXES).nullable(),
  microchipId: z.string().nullable(),
  allergies: z.array(z.string()),
  notes: z.string().nullable(),
  archived: z.boolean(),
});
export type Pet = z.output<typeof petSchema>;

export const petFields = {
  name: field.text(80, "Enter the pet's name."),
  species: field.oneOf(SPECIES),
  kind: field.orNone(field.oneOf(KINDS)),
  breed: field.orNone(field.text(80)),
  birthDate: field.orNone(field.date),
  sex: field.orNone(field.oneOf(SEXES)),
  microchipId: field.orNone(field.text(40)),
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
  breed: null,
  birthDate: null,
  sex: null,
  microchipId: null,
  allergies: [],
  notes: null,
  archived: false,
} satisfies Partial<Pet>;
