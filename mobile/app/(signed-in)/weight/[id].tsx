import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditableEntry } from '@/components/pets/use-authorship';
import { MissingScreen } from '@/components/ui/empty-state';
import { later } from '@/components/shell/later';

const WeightForm = later('WeightForm');

export default function EditWeightRoute(): ReactNode {
  const { id, unit } = useLocalSearchParams<{ id: string; unit?: string }>();
  const found = useEditableEntry('weights', id);
  return found ? <WeightForm pet={found.pet} weight={found.entry} unit={unit} /> : <MissingScreen subject="weight" />;
}
