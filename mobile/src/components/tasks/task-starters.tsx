// Ways into a first task. They add nothing by themselves.
import { ANY_MEDICINE, type Pet, type Routine } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';

export const openRoutines = (pet: Pet): void => router.navigate(`/task/routine?petId=${pet.id}`);

export const openTemplate = (pet: Pet, { title }: Routine): void =>
  router.navigate({ pathname: '/task/new', params: { petId: pet.id, routine: title } });

export function TaskStarters({ pet }: { pet: Pet }): ReactNode {
  return (
    <Column gap="sm">
      <Button label="Set up a routine" icon="listChecks" onPress={() => openRoutines(pet)} />
      <Button label="Add a medicine" icon="pill" look="soft" onPress={() => openTemplate(pet, ANY_MEDICINE)} />
    </Column>
  );
}
