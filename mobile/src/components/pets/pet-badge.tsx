import { capitalise, type Pet, type Records } from '@pet-care/core';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/icon';

export const petsInOrder = (records: Records): Pet[] =>
  Object.values(records.pets)
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.name.localeCompare(b.name));

export const kindInWords = (kind: string): string => capitalise(kind.replaceAll('_', ' '));

export const describePet = ({ species, kind, breed }: Pet): string =>
  [kind ? kindInWords(kind) : species === 'other' ? null : kindInWords(species), breed].filter(Boolean).join(' · ');

export function PetBadge({ pet: { species }, size }: { pet: Pet; size?: number }): ReactNode {
  return <Badge name={species === 'other' ? 'pawPrint' : species} size={size} />;
}
