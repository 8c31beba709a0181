import { kindOf, type Pet, type Records } from '@pet-care/core';
import type { ReactNode } from 'react';
import { StoredImage } from '@/components/media/stored-image';
import { Badge } from '@/components/ui/icon';

export const petsInOrder = (records: Pick<Records, 'pets'>): Pet[] =>
  Object.values(records.pets)
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.name.localeCompare(b.name));

/** The pet's photo, or its kind's icon while there is none to show. */
export function PetBadge({ pet, size = 40 }: { pet: Pet; size?: number }): ReactNode {
  const icon = <Badge name={kindOf(pet).icon} size={size} />;
  return pet.photoKey ? <StoredImage mediaKey={pet.photoKey} size={size} isRound fallback={icon} /> : icon;
}
