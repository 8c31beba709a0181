import { zodResolver } from '@hookform/resolvers/zod';
import {
  AGE_UNITS,
  CATALOGUE,
  ID_LABELS,
  SEXES,
  capitalise,
  idsFor,
  microchipHint,
  suggestBreeds,
  type Household,
  type KindId,
  type Pet,
} from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { PhotoField } from '@/components/media/photo-field';
import { Card } from '@/components/ui/card';
import { changedFields } from '@/components/ui/changed-fields';
import type { Option } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { goBack } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { AS_IF_TYPED, Suggestions } from '@/components/ui/suggestions';
import { Caption } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { KindField } from './kind-field';
import { petFormSchema, petValues, type PetEntry, type PetValues } from './pet-values';
import { useHouseholdDay } from './use-household-day';

const SEX_OPTIONS = SEXES.map((sex): Option<string> => [sex, capitalise(sex)]);
const AGE_OPTIONS = AGE_UNITS.map((unit): Option<PetValues['ageUnit']> => [unit, `${capitalise(unit)}s`]);
const BIRTH_OPTIONS: Option<PetValues['birthKnown']>[] = [
  ['exactly', 'Exact date'],
  ['roughly', 'Rough guess'],
];

const usePetValues = (): PetValues => useWatch() as PetValues;

function KindFields(): ReactNode {
  const { setValue, formState } = useFormContext<PetValues>();
  const { kind, breed, groupSize } = usePetValues();
  const { unnamed, groupNoun, breeds } = CATALOGUE[kind];
  function change(next: KindId, name?: string): void {
    // A listed breed belongs to the kind that listed it. One that was typed stays.
    if (next !== kind && breeds.includes(breed)) setValue('breed', '', AS_IF_TYPED);
    if (name) setValue('kindName', name, AS_IF_TYPED);
    setValue('kind', next, AS_IF_TYPED);
  }
  return (
    <>
      <KindField value={kind} onChange={change} />
      {unnamed !== undefined && <FormText name="kindName" label="What animal is it?" hint="Optional." />}
      {!!(groupNoun || groupSize || formState.defaultValues?.groupSize) && (
        <FormText
          name="groupSize"
          label="How many"
          hint={`Optional. A whole ${groupNoun ?? 'group'} can share one profile.`}
          inputMode="numeric"
        />
      )}
    </>
  );
}

function Photo(): ReactNode {
  const { setValue } = useFormContext<PetValues>();
  const { householdId, photoKeys } = usePetValues();
  return (
    <PhotoField
      householdId={householdId}
      value={photoKeys}
      onChange={(keys) => setValue('photoKeys', keys, AS_IF_TYPED)}
      most={1}
    />
  );
}

function BreedField(): ReactNode {
  const { setValue } = useFormContext<PetValues>();
  const { kind, breed } = usePetValues();
  // They stay once the field is left, because tapping one leaves it.
  const [wasEntered, setEntered] = useState(false);
  return (
    <>
      <FormText
        name="breed"
        label="Breed"
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setEntered(true)}
      />
      <Suggestions
        label="Suggested breeds"
        words={wasEntered ? suggestBreeds(kind, breed) : []}
        onPick={(picked) => setValue('breed', picked, AS_IF_TYPED)}
      />
    </>
  );
}

function AgeFields(): ReactNode {
  const { setValue, clearErrors } = useFormContext<PetValues>();
  const { birthKnown, ageUnit } = usePetValues();
  function switchTo(known: PetValues['birthKnown']): void {
    setValue('birthKnown', known, AS_IF_TYPED);
    clearErrors(['birthDate', 'age']);
  }
  return (
    <>
      <Field label="Age">
        <Segments label="What is known" groups={[BIRTH_OPTIONS]} value={birthKnown} onChange={switchTo} />
      </Field>
      {birthKnown === 'exactly' ? (
        <FormPicker name="birthDate" mode="date" label="Birth date" optional />
      ) : (
        <>
          <FormText name="age" label="About how old" inputMode="decimal" />
          <Segments
            label="Counted in"
            groups={[AGE_OPTIONS]}
            value={ageUnit}
            onChange={(unit) => setValue('ageUnit', unit, AS_IF_TYPED)}
          />
        </>
      )}
    </>
  );
}

function IdFields({ saved }: { saved?: Pet }): ReactNode {
  const values = usePetValues();
  const animal = { species: CATALOGUE[values.kind].species, kind: values.kind };
  // An ID that the pet has keeps its field while it is being cleared.
  const ids = new Set([...idsFor({ ...saved, ...animal }), ...idsFor({ ...values, ...animal })]);
  return [...ids].map((id) => (
    <FormText
      key={id}
      name={id}
      label={ID_LABELS[id]}
      hint={id === 'microchipId' ? microchipHint(values.microchipId) : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  ));
}

export function PetForm({ pet, households }: { pet?: Pet; households: Household[] }): ReactNode {
  const [id] = useState(() => pet?.id ?? engine.newId());
  const householdId = pet?.householdId ?? households[0]!.id;
  const { today } = useHouseholdDay({ householdId });
  const [initial] = useState(() => petValues(householdId, today, pet));
  const form = useForm<PetValues, unknown, PetEntry>({ resolver: zodResolver(petFormSchema), defaultValues: initial });

  async function save(entry: PetEntry): Promise<() => void> {
    if (!pet) {
      await engine.submit({ name: 'createPet', id, body: { ...entry, id } });
      return () => router.replace(`/pet/${id}`);
    }
    // A stored value may be one that the form would refuse, such as an age past its limit.
    const body = changedFields<Partial<PetEntry>>(petFormSchema.safeParse(initial).data ?? {}, entry);
    if (body) await engine.submit({ name: 'editPet', id, body });
    return goBack;
  }

  return (
    <FormScreen title={pet ? `Edit ${pet.name}` : 'Add a pet'} form={form} save={save}>
      <Card>
        <FormText name="name" label="Name" autoCapitalize="words" />
        <KindFields />
        {!pet && households.length > 1 && (
          <FormChoice name="householdId" label="Household" options={households.map(({ id, name }) => [id, name])} />
        )}
      </Card>
      <Caption>Everything from here on is optional.</Caption>
      <Card>
        <Photo />
        <BreedField />
        <AgeFields />
        <FormChoice name="sex" label="Sex" options={SEX_OPTIONS} />
      </Card>
      <Card>
        <IdFields saved={pet} />
        <FormText name="allergies" label="Allergies" hint="Separate them with commas." />
        <FormText name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}
