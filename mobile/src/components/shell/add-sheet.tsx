// What the ＋ opens: record something that just happened, or add something new. It shows one pet at a time.
import { buildDay, kindOf, may, signsFor, type Permission, type Pet } from '@pet-care/core';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { openDoseSheet } from '@/components/doses/dose-sheet';
import { petsInOrder } from '@/components/pets/pet-badge';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Badge, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { SidewaysChoice } from '@/components/ui/sideways-choice';
import { useView } from './use-device';

const SIGNS_OFFERED = 3;

const go = (href: Href) => (): void => {
  closeSheet();
  router.navigate(href);
};

function ForPet({ pet }: { pet: Pet }): ReactNode {
  const { records, now, userId } = useView();
  const asNeeded = buildDay(records, 0, now).asNeeded.filter((row) => row.pet.id === pet.id);
  const additions: { title: string; icon: IconName; subject: string; needs: Permission }[] = [
    { title: 'Add a weight', icon: 'scale', subject: 'weight', needs: 'record' },
    { title: 'Add an appointment', icon: 'calendarPlus', subject: 'appointment', needs: 'record' },
    { title: `Add a task for ${pet.name}`, icon: 'clock', subject: 'task', needs: 'manage' },
  ];
  const allowed = additions
    .filter(({ needs }) => may(records, pet.householdId, userId, needs))
    .filter(({ subject }) => subject !== 'weight' || !kindOf(pet).seldomWeighed);
  const symptomForm = `/symptom/new?petId=${pet.id}`;
  return (
    <>
      <Field label={`Log a symptom for ${pet.name}`}>
        <Row wrap>
          {signsFor(pet)
            .own.slice(0, SIGNS_OFFERED)
            .map(({ type, label }) => (
              <Button key={type} label={label} look="soft" compact grow onPress={go(`${symptomForm}&type=${type}`)} />
            ))}
          <Button label="Another sign" look="plain" compact grow onPress={go(symptomForm)} />
        </Row>
      </Field>
      {asNeeded.length + allowed.length > 0 && (
        <ListCard>
          {asNeeded.map(({ dose }) => (
            <ListRow
              key={dose.id}
              title={`Record ${dose.title}`}
              detail={`${pet.name} · as needed`}
              leading={<Badge name="pill" tone="done" size={36} />}
              onPress={() => openDoseSheet(dose)}
            />
          ))}
          {allowed.map(({ title, icon, subject }) => (
            <ListRow
              key={subject}
              title={title}
              leading={<Badge name={icon} size={36} />}
              onPress={go(`/${subject}/new?petId=${pet.id}`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

function AddSheet(): ReactNode {
  const { records, userId } = useView();
  const pets = petsInOrder(records);
  const [chosenId, setChosenId] = useState<string>();
  const pet = pets.find(({ id }) => id === chosenId) ?? pets[0];
  const isAnOwner = Object.keys(records.households).some((id) => may(records, id, userId, 'manage'));
  return (
    <>
      {pets.length > 1 && (
        <SidewaysChoice
          label="Pet"
          options={pets.map(({ id, name }) => [id, name])}
          value={pet?.id}
          onChange={setChosenId}
        />
      )}
      {pet && <ForPet pet={pet} />}
      <Row wrap>
        {isAnOwner && <Button label="Add a pet" look="plain" compact grow onPress={go('/pet/new')} />}
        <Button label="Medicine stock" look="plain" compact grow onPress={go('/medicines')} />
      </Row>
    </>
  );
}

export const openAddSheet = (): void => openSheet({ title: 'Record or add', content: <AddSheet /> });
