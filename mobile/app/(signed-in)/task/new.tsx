import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useMay, useView } from '@/components/shell/use-device';
import { TaskForm } from '@/components/tasks/task-form';
import { STARTERS } from '@/components/tasks/task-starters';
import { MissingScreen } from '@/components/ui/empty-state';

export default function NewTaskRoute(): ReactNode {
  const { petId, starter = '' } = useLocalSearchParams<{ petId: string; starter?: string }>();
  const pet = useView().records.pets[petId];
  const isOwner = useMay(pet?.householdId, 'manage');
  return pet && isOwner ? <TaskForm pet={pet} starter={STARTERS[starter]} /> : <MissingScreen subject="pet" />;
}
