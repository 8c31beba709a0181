import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice, useMay } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';
import { later } from '@/components/shell/later';

const WeightForm = later('WeightForm');

export default function NewWeightRoute(): ReactNode {
  const { petId, unit } = useLocalSearchParams<{ petId: string; unit?: string }>();
  const pet = useDevice(({ records }) => records.pets[petId]);
  const mayAdd = useMay(pet?.householdId, 'record');
  return pet && mayAdd ? <WeightForm pet={pet} unit={unit} /> : <MissingScreen subject="pet" />;
}
