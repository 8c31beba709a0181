// The pet form's values, and how they become the core's input.
import {
  CATALOGUE,
  FUTURE_BIRTH,
  ageOn,
  birthDateAtAge,
  capitalise,
  field,
  kindIdOf,
  petFields,
  type Age,
  type IdField,
  type KindId,
  type Pet,
} from '@pet-care/core';
import { z } from 'zod';

type TextField =
  | IdField
  | 'householdId'
  | 'name'
  | 'kindName'
  | 'groupSize'
  | 'breed'
  | 'birthDate'
  | 'age'
  | 'sex'
  | 'allergies'
  | 'notes';

export interface PetValues extends Record<TextField, string> {
  kind: KindId;
  photoKeys: string[];
  birthKnown: 'exactly' | 'roughly';
  ageUnit: Age['unit'];
  /** What a rough age counts back from. */
  today: string;
}

export function petValues(householdId: string, today: string, pet?: Pet): PetValues {
  const age = pet?.birthDateIsApproximate && pet.birthDate ? ageOn(pet.birthDate, today) : undefined;
  return {
    householdId,
    today,
    name: pet?.name ?? '',
    kind: pet ? kindIdOf(pet) : 'dog',
    kindName: pet?.kindName ?? '',
    groupSize: String(pet?.groupSize ?? ''),
    photoKeys: pet?.photoKey ? [pet.photoKey] : [],
    breed: pet?.breed ?? '',
    birthKnown: age ? 'roughly' : 'exactly',
    birthDate: age ? '' : (pet?.birthDate ?? ''),
    age: String(age?.count ?? ''),
    ageUnit: age?.unit ?? 'year',
    sex: pet?.sex ?? '',
    microchipId: pet?.microchipId ?? '',
    legBand: pet?.legBand ?? '',
    tattoo: pet?.tattoo ?? '',
    allergies: pet?.allergies.join(', ') ?? '',
    notes: pet?.notes ?? '',
  };
}

/** Empties the fields that the form is hiding, so that they are neither saved nor refused unseen. */
function visibleFields(values: PetValues): object {
  return {
    ...values,
    kindName: CATALOGUE[values.kind].unnamed === undefined ? '' : values.kindName,
    groupSize: values.groupSize.trim() === '1' ? '' : values.groupSize,
    ...(values.birthKnown === 'exactly' ? { age: '' } : { birthDate: '' }),
  };
}

const allergyList = z.string().transform((typed, context) => {
  const { data, error } = petFields.allergies.safeParse(typed.split(/[,;\n]/).filter((allergy) => allergy.trim()));
  if (error) context.addIssue(error.issues[0]!.message);
  return data ?? [];
});

const OLDEST_AGE = 120;

const shownFields = z
  .object(petFields)
  .omit({ species: true, birthDateIsApproximate: true, photoKey: true, archived: true })
  .extend({
    householdId: field.id,
    kind: z.custom<KindId>(),
    photoKeys: z.array(field.id),
    age: field.orNone(field.amountUpTo(OLDEST_AGE)),
    ageUnit: z.custom<Age['unit']>(),
    today: z.string(),
    allergies: allergyList,
  })
  .refine(({ birthDate, today }) => !birthDate || birthDate <= today, { path: ['birthDate'], error: FUTURE_BIRTH });

export const petFormSchema = z
  .custom<PetValues>()
  .transform(visibleFields)
  .pipe(shownFields as z.ZodType<z.output<typeof shownFields>, object>)
  .transform(({ kind, kindName, photoKeys, birthDate, age, ageUnit, today, ...pet }) => ({
    ...pet,
    species: CATALOGUE[kind].species,
    kind: kind === CATALOGUE[kind].species ? null : kind,
    kindName: kindName && capitalise(kindName),
    photoKey: photoKeys[0] ?? null,
    birthDate: age === null ? birthDate : birthDateAtAge({ count: age, unit: ageUnit }, today),
    birthDateIsApproximate: age !== null,
  }));
export type PetEntry = z.output<typeof petFormSchema>;
