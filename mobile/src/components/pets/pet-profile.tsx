import { petFacts, type Pet } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useMay } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow } from '@/components/ui/card';
import { goBack } from '@/components/ui/screen';
import { removePet } from './remove-pet';
import { useHouseholdDay } from './use-household-day';

export function PetProfile({ pet }: { pet: Pet }): ReactNode {
  const isOwner = useMay(pet.householdId, 'manage');
  const { today } = useHouseholdDay(pet);
  const { about, ids } = petFacts(pet, today);
  const facts = [...about, ...ids, ['Allergies', pet.allergies.join(', ')], ['Notes', pet.notes]] as const;
  const remove = async (): Promise<void> => {
    if (await removePet(pet)) goBack();
  };
  return (
    <>
      <ListCard>
        {facts.map(([name, value]) => (
          <ListRow key={name} title={name} detail={value || 'Not set'} />
        ))}
      </ListCard>
      {isOwner && <Button label={`Delete ${pet.name}`} icon="trash" look="danger" onPress={remove} />}
    </>
  );
}
