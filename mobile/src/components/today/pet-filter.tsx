import { memo, type ReactNode } from 'react';
import type { Pet } from '@pet-care/core';
import { SidewaysChoice } from '@/components/ui/sideways-choice';

interface Props {
  pets: readonly Pet[];
  petId: string | undefined;
  onChange(petId: string | undefined): void;
}

function PetChips({ pets, petId, onChange }: Props): ReactNode {
  if (pets.length < 2) return null;
  const options = pets.map(({ id, name }) => [id, name] as const);
  return (
    <SidewaysChoice label="Pet" options={[[undefined, 'All pets'], ...options]} value={petId} onChange={onChange} />
  );
}

/** A chip for each pet. Confirming a dose doesn't draw them again. */
export const PetFilter = memo(PetChips);
