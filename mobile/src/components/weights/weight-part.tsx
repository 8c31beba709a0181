import type { ChartRange, Pet, Weight, WeightUnit } from '@pet-care/core';
import { router } from 'expo-router';
import { useState } from 'react';
import type { PetPart } from '@/components/pets/pet-part';
import { useMay } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';
import { useWeights } from './use-weights';
import { WeightCard } from './weight-card';
import { WeightRow } from './weight-row';

export function useWeightPart(pet: Pet): PetPart<Weight> {
  const { weights, usualUnit } = useWeights(pet);
  const mayAdd = useMay(pet.householdId, 'record');
  const [unit = usualUnit, setUnit] = useState<WeightUnit>();
  const [range, setRange] = useState<ChartRange>('All');
  const add = mayAdd && (
    <Button
      label="Add weight"
      icon="plus"
      onPress={() => router.navigate(`/weight/new?petId=${pet.id}&unit=${unit}`)}
    />
  );

  if (weights.length === 0) {
    const message = mayAdd ? 'Add one now and then, and the chart shows the trend.' : 'The household adds them.';
    return {
      top: (
        <EmptyState icon="scale" title="No weights yet" message={message}>
          {add}
        </EmptyState>
      ),
    };
  }
  return {
    top: (
      <>
        <WeightCard weights={weights} unit={unit} range={range} onUnit={setUnit} onRange={setRange} />
        {add}
        <Text look="heading" style={{ paddingBottom: space.sm }}>
          All weights
        </Text>
      </>
    ),
    rows: weights,
    renderRow: (weight, index) => (
      <CardSlice isFirst={index === 0} isLast={index === weights.length - 1}>
        <WeightRow weight={weight} before={weights[index + 1]} unit={unit} />
      </CardSlice>
    ),
  };
}
