import type { Pet } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMay, useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Badge } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { TaskStarters, openRoutines } from './task-starters';
import { summariseTask } from './task-summary';
import { TASK_TYPE_LOOKS } from './task-types';
import { waitingDoses } from './waiting-doses';

export function ScheduleList({ pet }: { pet: Pet }): ReactNode {
  const view = useView();
  const isOwner = useMay(pet.householdId, 'manage');
  const waiting = waitingDoses(view);
  const tasks = Object.values(view.records.tasks)
    .filter(({ petId }) => petId === pet.id)
    .sort((a, b) => a.title.localeCompare(b.title))
    .map((task) => ({ task, ...summariseTask(view, task, waiting) }));
  const current = tasks.filter(({ state }) => state !== 'ended');
  const ended = tasks.filter(({ state }) => state === 'ended');

  const list = (rows: typeof tasks): ReactNode => (
    <ListCard>
      {rows.map(({ task, rule, status, tone }) => (
        <ListRow
          key={task.id}
          title={task.title}
          detail={rule}
          leading={<Badge name={TASK_TYPE_LOOKS[task.type].icon} tone={tone} />}
          onPress={() => router.navigate(`/task/${task.id}`)}
        >
          <Caption colour={tone}>{status}</Caption>
        </ListRow>
      ))}
    </ListCard>
  );

  return (
    <>
      {current.length > 0 ? (
        list(current)
      ) : (
        <EmptyState
          icon="clock"
          title="No care tasks"
          message={
            isOwner ? `Pick from the usual care for ${pet.name}, or add your own.` : "The household's owner adds them."
          }
        >
          {isOwner && <TaskStarters pet={pet} />}
        </EmptyState>
      )}
      {isOwner && (
        <Row wrap>
          <Button
            label="Add care task"
            icon="plus"
            look={current.length > 0 ? 'main' : 'plain'}
            grow
            onPress={() => router.navigate(`/task/new?petId=${pet.id}`)}
          />
          {current.length > 0 && (
            <Button label="Templates" icon="listChecks" look="soft" grow onPress={() => openRoutines(pet)} />
          )}
        </Row>
      )}
      {ended.length > 0 && <Section title="Ended">{list(ended)}</Section>}
    </>
  );
}
