import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { ownedHouseholds } from '@/components/pets/pet-list';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const PetForm = later('PetForm');

export default function NewPetRoute(): ReactNode {
  const { householdId } = useLocalSearchParams<{ householdId?: string }>();
  const households = ownedHouseholds(useView()).filter(({ id }) => !householdId || id === householdId);
  return households.length > 0 ? <PetForm households={households} /> : <MissingScreen subject="household" />;
}
