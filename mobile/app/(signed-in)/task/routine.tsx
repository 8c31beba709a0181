import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useMay, useView } from '@/components/shell/use-device';
import { later } from '@/components/shell/later';
import { MissingScreen } from '@/components/ui/empty-state';

const RoutinePicker = later('RoutinePicker');

export default function RoutineRoute(): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const pet = useView().records.pets[petId];
  const isOwner = useMay(pet?.householdId, 'manage');
  return pet && isOwner ? <RoutinePicker pet={pet} /> : <MissingScreen subject="pet" />;
}
