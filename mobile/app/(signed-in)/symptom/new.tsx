import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice, useMay } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';
import { later } from '@/components/shell/later';

const SymptomForm = later('SymptomForm');

export default function NewSymptomRoute(): ReactNode {
  const { petId, type } = useLocalSearchParams<{ petId: string; type?: string }>();
  const pet = useDevice(({ records }) => records.pets[petId]);
  const mayAdd = useMay(pet?.householdId, 'care');
  return pet && mayAdd ? <SymptomForm pet={pet} type={type} /> : <MissingScreen subject="pet" />;
}
