// A kind's usual care, to tick and add together. Nothing is ticked until the person does it.
import {
  hasRhythm,
  plural,
  routinesFor,
  taskOfRoutine,
  type CareRoutine,
  type Pet,
  type Repeat,
  type Routine,
} from '@pet-care/core';
import { useState, type ReactNode } from 'react';
import { PetBadge } from '@/components/pets/pet-badge';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { useDevice } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow, Section } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Screen, goBack } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { size } from '@/theme';
import { RoutineRow } from './routine-row';
import { openTemplate } from './task-starters';
import { TASK_TYPE_LOOKS } from './task-types';

const GROUPS: { title: string; repeats: Repeat[] }[] = [
  { title: 'Every day', repeats: ['daily'] },
  { title: 'Every week', repeats: ['weekly'] },
  { title: 'At other times', repeats: ['custom', 'monthly'] },
];

const AddedRow = ({ title }: { title: string }): ReactNode => (
  <ListRow title={title} leading={<Badge name="check" size={24} tone="done" />}>
    <Caption colour="done">On the schedule</Caption>
  </ListRow>
);

export function RoutinePicker({ pet }: { pet: Pet }): ReactNode {
  const tasks = useDevice(({ records }) => records.tasks);
  const [ticked, setTicked] = useState<CareRoutine[]>([]);
  const { today } = useHouseholdDay(pet);
  const routines = routinesFor(pet);
  const titles = Object.values(tasks)
    .filter(({ petId, deletedAt, endDate }) => petId === pet.id && !deletedAt && (!endDate || endDate >= today))
    .map(({ title }) => title.toLowerCase());
  const isAdded = ({ title }: Routine): boolean => titles.includes(title.toLowerCase());
  const chosen = ticked.filter((routine) => !isAdded(routine));

  const tick = (some: CareRoutine[], isTicked: boolean): void =>
    setTicked((before) => [...before.filter((routine) => !some.includes(routine)), ...(isTicked ? some : [])]);

  function edit(routine: CareRoutine): void {
    // The form adds it, perhaps under another title, so it mustn't be added here as well.
    tick([routine], false);
    openTemplate(pet, routine);
  }

  async function add(): Promise<void> {
    for (const routine of chosen) {
      const id = engine.newId();
      await engine.submit({ name: 'createTask', id, body: { ...taskOfRoutine(routine, today), id, petId: pet.id } });
    }
    goBack();
  }

  function group({ title, repeats }: (typeof GROUPS)[number]): ReactNode {
    const members = routines.filter(hasRhythm).filter(({ rhythm }) => repeats.includes(rhythm.repeat));
    const open = members.filter((routine) => !isAdded(routine));
    const areAllChosen = open.every((routine) => chosen.includes(routine));
    const label = areAllChosen ? 'Clear' : 'Choose all';
    if (members.length === 0) return null;
    return (
      <Column key={title} gap="xs">
        <Row wrap style={{ justifyContent: 'space-between', minHeight: size.target }}>
          <Text look="heading">{title}</Text>
          {open.length > 1 && (
            <Button
              label={label}
              spokenAs={`${label}: ${title}`}
              look="link"
              compact
              onPress={() => tick(open, !areAllChosen)}
            />
          )}
        </Row>
        <ListCard>
          {members.map((routine) =>
            isAdded(routine) ? (
              <AddedRow key={routine.title} title={routine.title} />
            ) : (
              <RoutineRow
                key={routine.title}
                routine={routine}
                today={today}
                isChosen={chosen.includes(routine)}
                onToggle={() => tick([routine], !chosen.includes(routine))}
                onEdit={() => edit(routine)}
              />
            ),
          )}
        </ListCard>
      </Column>
    );
  }

  const footer = (
    <Button
      label={chosen.length > 0 ? `Add ${plural(chosen.length, 'task')}` : 'Close'}
      look={chosen.length > 0 ? 'main' : 'plain'}
      onPress={add}
    />
  );
  return (
    <Screen title={`A routine for ${pet.name}`} footer={footer}>
      <Row gap="md">
        <PetBadge pet={pet} size={48} />
        <Text colour="muted" style={{ flex: 1 }}>
          Tick what you do. These are common habits, not advice, and you can change each one.
        </Text>
      </Row>
      {GROUPS.map(group)}
      <Section title="Medicines and vet's plans">
        <Caption>You enter how much and how often, from the label or your vet.</Caption>
        <ListCard>
          {routines
            .filter((routine) => !hasRhythm(routine))
            .map((routine) => (
              <ListRow
                key={routine.title}
                title={routine.title}
                leading={<Badge name={TASK_TYPE_LOOKS[routine.type].icon} />}
                onPress={() => openTemplate(pet, routine)}
              >
                <Caption colour="done">{isAdded(routine) && 'On the schedule'}</Caption>
              </ListRow>
            ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
