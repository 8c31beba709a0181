import { routinesFor } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useMay, useView } from '@/components/shell/use-device';
import { later } from '@/components/shell/later';
import { MissingScreen } from '@/components/ui/empty-state';

const TaskForm = later('TaskForm');

export default function NewTaskRoute(): ReactNode {
  const { petId, routine } = useLocalSearchParams<{ petId: string; routine?: string }>();
  const pet = useView().records.pets[petId];
  const isOwner = useMay(pet?.householdId, 'manage');
  if (!pet || !isOwner) return <MissingScreen subject="pet" />;
  return <TaskForm pet={pet} routine={routinesFor(pet).find(({ title }) => title === routine)} />;
}
