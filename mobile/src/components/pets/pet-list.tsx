import {
  byScheduledTime,
  dateAt,
  describeAge,
  describeMoment,
  describePet,
  isRunning,
  may,
  upcomingDoses,
  zoneOf,
  type Dose,
  type Household,
  type Pet,
} from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useView, type View } from '@/components/shell/use-device';
import { describeWait, waitingDoses } from '@/components/tasks/waiting-doses';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { PetBadge, petsInOrder } from './pet-badge';
import { deletePetForGood, restorePet } from './remove-pet';

export const ownedHouseholds = ({ records, userId }: View): Household[] =>
  Object.values(records.households).filter(({ id }) => may(records, id, userId, 'manage'));

const addPet = (): void => router.navigate('/pet/new');

export function NoPets(): ReactNode {
  const canAdd = ownedHouseholds(useView()).length > 0;
  const message = canAdd
    ? 'Add your first pet, then its meals and medicines.'
    : "Pets show here once the household's owner adds them.";
  return (
    <EmptyState icon="pawPrint" title="No pets yet" message={message}>
      {canAdd && <Button label="Add pet" icon="plus" onPress={addPet} />}
    </EmptyState>
  );
}

function NextCare({ pet, waiting }: { pet: Pet; waiting: Dose[] }): ReactNode {
  const view = useView();
  const { records, now } = view;
  const due = waiting.find(({ taskId }) => records.tasks[taskId]?.petId === pet.id);
  if (due) return <Caption colour="attention">{`${due.title}: ${describeWait(view, due)}`}</Caption>;
  const [next] = Object.values(records.tasks)
    .filter((task) => task.petId === pet.id && isRunning(records, task, now))
    .flatMap((task) => upcomingDoses(records, task, now).next().value ?? [])
    .sort(byScheduledTime);
  if (!next) return null;
  const when = describeMoment(next.scheduledAt, zoneOf(records, pet.householdId), now);
  return <Caption colour="sky">{`Next: ${next.title} ${when}`}</Caption>;
}

export function PetList(): ReactNode {
  const view = useView();
  const { records, now } = view;
  const pets = petsInOrder(records);
  const waiting = waitingDoses(view);
  const owned = ownedHouseholds(view).map(({ id }) => id);
  const removed = Object.values(records.pets).filter((pet) => pet.archived && owned.includes(pet.householdId));
  const hasSeveralHouseholds = Object.keys(records.households).length > 1;

  return (
    <>
      <Row style={{ justifyContent: 'space-between' }}>
        <Text look="title">Pets</Text>
        {pets.length > 0 && owned.length > 0 && (
          <Button label="Add pet" icon="plus" look="soft" compact onPress={addPet} />
        )}
      </Row>
      {pets.length === 0 && <NoPets />}
      {pets.map((pet) => (
        <ListCard key={pet.id}>
          <ListRow
            title={pet.name}
            detail={[describePet(pet), describeAge(pet, dateAt(now, zoneOf(records, pet.householdId)))]
              .filter(Boolean)
              .join(' · ')}
            leading={<PetBadge pet={pet} size={64} />}
            onPress={() => router.navigate(`/pet/${pet.id}`)}
          >
            <Caption>{hasSeveralHouseholds && records.households[pet.householdId]?.name}</Caption>
            <NextCare pet={pet} waiting={waiting} />
          </ListRow>
        </ListCard>
      ))}
      {removed.length > 0 && (
        <Section title="Removed">
          <ListCard>
            {removed.map((pet) => (
              <ListRow
                key={pet.id}
                title={pet.name}
                trailing={
                  <Row>
                    <Button label="Restore" look="plain" compact onPress={() => restorePet(pet)} />
                    <Button label="Delete" look="danger" compact onPress={() => deletePetForGood(pet)} />
                  </Row>
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
