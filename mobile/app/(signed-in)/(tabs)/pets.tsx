import type { ReactNode } from 'react';
import { PetList } from '@/components/pets/pet-list';
import { Screen } from '@/components/ui/screen';

export default function PetsRoute(): ReactNode {
  return (
    <Screen>
      <PetList />
    </Screen>
  );
}
