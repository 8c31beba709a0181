// What the ＋ opens: record something that just happened, or add something new.
import { buildDay, may } from '@pet-care/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { openDoseSheet } from '@/components/doses/dose-sheet';
import { PetBadge, petsInOrder } from '@/components/pets/pet-badge';
import { ListCard, ListRow } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { useView } from './use-device';

const go = (href: Href) => (): void => {
  closeSheet();
  router.push(href);
};

function AddSheet(): ReactNode {
  const { records, now, userId } = useView();
  const isOwnerOf = (householdId: string): boolean => may(records, householdId, userId, 'manage');
  return (
    <ListCard>
      {buildDay(records, 0, now).asNeeded.map(({ dose, pet }) => (
        <ListRow
          key={dose.id}
          title={`Record ${dose.title}`}
          detail={`${pet.name} · as needed`}
          leading={<Badge name="pill" tone="done" />}
          onPress={() => openDoseSheet(dose)}
        />
      ))}
      {petsInOrder(records)
        .filter((pet) => isOwnerOf(pet.householdId))
        .map((pet) => (
          <ListRow
            key={pet.id}
            title={`Add a task for ${pet.name}`}
            leading={<PetBadge pet={pet} />}
            onPress={go(`/task/new?petId=${pet.id}`)}
          />
        ))}
      {Object.keys(records.households).some(isOwnerOf) && (
        <ListRow title="Add a pet" leading={<Badge name="plus" />} onPress={go('/pet/new')} />
      )}
      <ListRow title="Medicine stock" leading={<Badge name="package" />} onPress={go('/medicines')} />
    </ListCard>
  );
}

export const openAddSheet = (): void => openSheet({ title: 'Record or add', content: <AddSheet /> });
