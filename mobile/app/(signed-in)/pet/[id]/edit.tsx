import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useMay, useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const PetForm = later('PetForm');

export default function EditPetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = useView().records.pets[id];
  const isOwner = useMay(pet?.householdId, 'manage');
  return pet && isOwner ? <PetForm pet={pet} households={[]} /> : <MissingScreen subject="pet" />;
}
