import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { PetDetail } from '@/components/pets/pet-detail';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

export default function PetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = useView().records.pets[id];
  return pet ? <PetDetail pet={pet} /> : <MissingScreen subject="pet" />;
}
