// The Health timeline: newest first, a card for each day.
import {
  capitalise,
  countSigns,
  dateAt,
  describeDay,
  signLabel,
  symptomsOf,
  type Pet,
  type Symptom,
} from '@pet-care/core';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PetPart } from '@/components/pets/pet-part';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { useDevice } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SidewaysChoice } from '@/components/ui/sideways-choice';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';
import { SymptomRow } from './symptom-row';

const ALL = '';

export function useHealthPart(pet: Pet): PetPart<Symptom> {
  // In an object, because a bare list would be compared entry by entry at every change of state.
  const { symptoms } = useDevice(({ records }) => ({ symptoms: symptomsOf(records, pet.id) }));
  const { zone, today } = useHouseholdDay(pet);
  const [chosen, setChosen] = useState(ALL);
  const counts = useMemo(() => countSigns(symptoms), [symptoms]);
  // The last entry of the chosen sign may have been deleted.
  const filter = counts.some(([type]) => type === chosen) ? chosen : ALL;
  const rows = useMemo(() => symptoms.filter(({ type }) => filter === ALL || type === filter), [symptoms, filter]);
  const add = (
    <Button label="Log a symptom" icon="plus" onPress={() => router.navigate(`/symptom/new?petId=${pet.id}`)} />
  );

  if (symptoms.length === 0) {
    return {
      top: (
        <EmptyState
          icon="heartPulse"
          title="Nothing logged"
          message="What you notice goes here, ready to show your vet."
        >
          {add}
        </EmptyState>
      ),
    };
  }
  const options = [
    [ALL, 'All'] as const,
    ...counts.map(([type, count]) => [type, `${signLabel(pet, type)} · ${count}`] as const),
  ];
  const dateOf = (row?: Symptom): string | undefined => row && dateAt(Date.parse(row.occurredAt), zone);
  return {
    top: (
      <>
        {add}
        <SidewaysChoice label="Show" options={options} value={filter} onChange={setChosen} />
      </>
    ),
    rows,
    renderRow(symptom, index) {
      const date = dateOf(symptom)!;
      const isFirst = date !== dateOf(rows[index - 1]);
      return (
        <>
          {isFirst && (
            <Text role="heading" look="label" colour="muted" style={{ paddingTop: space.lg, paddingBottom: space.xs }}>
              {capitalise(describeDay(date, today))}
            </Text>
          )}
          <CardSlice isFirst={isFirst} isLast={date !== dateOf(rows[index + 1])}>
            <SymptomRow pet={pet} symptom={symptom} zone={zone} />
          </CardSlice>
        </>
      );
    },
  };
}
