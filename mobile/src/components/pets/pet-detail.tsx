import { capitalise, formatDate, type Pet } from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MedicineList } from '@/components/medicines/medicine-list';
import { useMay } from '@/components/shell/use-device';
import { ScheduleList } from '@/components/tasks/schedule-list';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { ListCard, ListRow } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { Column, Row } from '@/components/ui/layout';
import { Screen, goBack } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { PetBadge, describePet } from './pet-badge';
import { removePet } from './remove-pet';

const PARTS = [
  ['schedule', 'Schedule'],
  ['medicines', 'Medicines'],
  ['profile', 'Profile'],
] as const;

function Profile({ pet, isOwner }: { pet: Pet; isOwner: boolean }): ReactNode {
  const facts = {
    'Birth date': pet.birthDate && formatDate(pet.birthDate, 'D MMMM YYYY'),
    Sex: pet.sex && capitalise(pet.sex),
    'Microchip ID': pet.microchipId,
    Allergies: pet.allergies.join(', '),
    Notes: pet.notes,
  };
  const remove = async (): Promise<void> => {
    if (await removePet(pet)) goBack();
  };
  return (
    <>
      <ListCard>
        {Object.entries(facts).map(([name, value]) => (
          <ListRow key={name} title={name} detail={value || 'Not set'} />
        ))}
      </ListCard>
      {isOwner && <Button label={`Delete ${pet.name}`} icon="trash" look="danger" onPress={remove} />}
    </>
  );
}

export function PetDetail({ pet }: { pet: Pet }): ReactNode {
  const [part, setPart] = useState<(typeof PARTS)[number][0]>('schedule');
  const isOwner = useMay(pet.householdId, 'manage');
  const edit = isOwner && (
    <IconButton icon="pencil" label="Edit pet" onPress={() => router.push(`/pet/${pet.id}/edit`)} />
  );
  return (
    <Screen title="" action={edit}>
      <Row gap="lg">
        <PetBadge pet={pet} size={80} />
        <Column gap="none" grow>
          <Text look="title">{pet.name}</Text>
          <Text colour="muted">{describePet(pet)}</Text>
        </Column>
      </Row>
      {pet.allergies.length > 0 && (
        <Banner tone="danger" icon="info" message={`Allergies: ${pet.allergies.join(', ')}`} />
      )}
      <Choice label="Section" options={PARTS} value={part} onChange={setPart} />
      {part === 'schedule' && <ScheduleList pet={pet} />}
      {part === 'medicines' && <MedicineList petId={pet.id} />}
      {part === 'profile' && <Profile pet={pet} isOwner={isOwner} />}
    </Screen>
  );
}
