import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useMay, useView } from '@/components/shell/use-device';
import { RoutinePicker } from '@/components/tasks/routine-picker';
import { MissingScreen } from '@/components/ui/empty-state';

export default function RoutineRoute(): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const pet = useView().records.pets[petId];
  const isOwner = useMay(pet?.householdId, 'manage');
  return pet && isOwner ? <RoutinePicker pet={pet} /> : <MissingScreen subject="pet" />;
}
