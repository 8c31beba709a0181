import {
  capitalise,
  dateAt,
  describeDay,
  describeWeight,
  describeWeightChange,
  type Weight,
  type WeightUnit,
} from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAuthorship } from '@/components/pets/use-authorship';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { ListRow } from '@/components/ui/card';
import { Caption } from '@/components/ui/text';

export function WeightRow({ weight, before, unit }: { weight: Weight; before?: Weight; unit: WeightUnit }): ReactNode {
  const { zone, today } = useHouseholdDay(weight);
  const { author, mayChange } = useAuthorship('weights', weight);
  const day = capitalise(describeDay(dateAt(Date.parse(weight.measuredAt), zone), today));
  const facts = [day, before && describeWeightChange(before.grams, weight.grams, unit), author];
  return (
    <ListRow
      title={describeWeight(weight.grams, unit)}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={mayChange ? () => router.navigate(`/weight/${weight.id}?unit=${unit}`) : undefined}
    >
      <Caption colour="ink">{weight.note}</Caption>
    </ListRow>
  );
}
