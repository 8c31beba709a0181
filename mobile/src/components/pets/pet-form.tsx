import { zodResolver } from '@hookform/resolvers/zod';
import {
  CATALOGUE,
  KINDS,
  SEXES,
  SPECIES,
  field,
  petFields,
  type Household,
  type Pet,
  type Species,
} from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/ui/card';
import { changedFields } from '@/components/ui/changed-fields';
import type { Option } from '@/components/ui/chips';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { goBack } from '@/components/ui/screen';
import { engine } from '@/state/current-engine';
import { kindInWords } from './pet-badge';

const allergyList = z.string().transform((typed, context) => {
  const { data, error } = petFields.allergies.safeParse(typed.split(/[,;\n]/).filter((allergy) => allergy.trim()));
  if (error) context.addIssue(error.issues[0]!.message);
  return data ?? [];
});

const petFormSchema = z
  .object({ ...petFields, householdId: field.id, allergies: allergyList })
  .omit({
    archived: true,
    kindName: true,
    groupSize: true,
    birthDateIsApproximate: true,
    legBand: true,
    tattoo: true,
    photoKey: true,
  })
  // A kind stays behind in the form when the species changes.
  .transform((pet) => ({
    ...pet,
    kind: pet.kind && CATALOGUE[pet.kind].species === pet.species ? pet.kind : null,
  }));
type Values = z.input<typeof petFormSchema>;
type Entry = z.output<typeof petFormSchema>;

const optionsOf = (values: readonly string[]): Option<string>[] => values.map((value) => [value, kindInWords(value)]);

function valuesOf(householdId: string, pet?: Pet): Values {
  return {
    householdId,
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    kind: pet?.kind ?? '',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? '',
    sex: pet?.sex ?? '',
    microchipId: pet?.microchipId ?? '',
    allergies: pet?.allergies.join(', ') ?? '',
    notes: pet?.notes ?? '',
  };
}

export function PetForm({ pet, households }: { pet?: Pet; households: Household[] }): ReactNode {
  const [id] = useState(() => pet?.id ?? engine.newId());
  const [initial] = useState(() => valuesOf(pet?.householdId ?? households[0]!.id, pet));
  const form = useForm<Values, unknown, Entry>({ resolver: zodResolver(petFormSchema), defaultValues: initial });
  const species = useWatch({ control: form.control, name: 'species' }) as Species;
  const kinds = KINDS.filter((kind) => kind !== species && CATALOGUE[kind].species === species);

  async function save(entry: Entry): Promise<() => void> {
    if (!pet) {
      await engine.submit({ name: 'createPet', id, body: { ...entry, id } });
      return () => router.replace(`/pet/${id}`);
    }
    const body = changedFields(petFormSchema.parse(initial), entry);
    if (body) await engine.submit({ name: 'editPet', id, body });
    return goBack;
  }

  return (
    <FormScreen title={pet ? `Edit ${pet.name}` : 'Add a pet'} form={form} save={save}>
      <Card>
        <FormText name="name" label="Name" autoCapitalize="words" />
        <FormChoice name="species" label="Species" options={optionsOf(SPECIES)} />
        {kinds.length > 0 && <FormChoice name="kind" label="Kind" options={optionsOf(kinds)} />}
        {!pet && households.length > 1 && (
          <FormChoice name="householdId" label="Household" options={households.map(({ id, name }) => [id, name])} />
        )}
      </Card>
      <Card>
        <FormText name="breed" label="Breed" hint="Everything from here on is optional." autoCapitalize="words" />
        <FormPicker name="birthDate" mode="date" label="Birth date" optional />
        <FormChoice name="sex" label="Sex" options={optionsOf(SEXES)} />
        <FormText name="microchipId" label="Microchip ID" autoCapitalize="characters" autoCorrect={false} />
        <FormText name="allergies" label="Allergies" hint="Separate them with commas." />
        <FormText name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}
