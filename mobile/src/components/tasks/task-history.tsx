import { capitalise, dateAt, describeDay, doseAmountInWords, timeAt, zoneOf, type Task } from '@pet-care/core';
import type { ReactElement, ReactNode } from 'react';
import { openDoseSheet } from '@/components/doses/dose-sheet';
import { DoseMark, DoseStatus } from '@/components/doses/dose-status';
import { useMay, useView } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, ListCard, ListRow } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/empty-state';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { space } from '@/theme';
import { TaskControls } from './task-controls';
import { summariseTask } from './task-summary';
import { TASK_TYPE_LOOKS } from './task-types';
import { useHistory, type History } from './use-history';
import { waitingDoses } from './waiting-doses';

function Earlier({ history: { earlier, loadEarlier } }: { history: History }): ReactNode {
  if (earlier === 'loading') return <Skeleton heights={[64]} />;
  if (earlier === 'available') return <Button label="Show earlier" look="plain" onPress={loadEarlier} />;
  const retry = <Button label="Try again" look="plain" compact onPress={loadEarlier} />;
  return (
    earlier === 'failed' && (
      <Banner tone="attention" icon="cloudOff" message="Earlier days need a connection." trailing={retry} />
    )
  );
}

export function TaskHistory({ task }: { task: Task }): ReactNode {
  const view = useView();
  const { records, now } = view;
  const history = useHistory(task);
  const isOwner = useMay(task.householdId, 'manage');
  const zone = zoneOf(records, task.householdId);
  const { rule, state, status, tone } = summariseTask(view, task, waitingDoses(view));

  const header = (
    <Column gap="lg">
      <Card>
        <Row gap="md">
          <Badge name={TASK_TYPE_LOOKS[task.type].icon} size={48} tone={tone} />
          <Column gap="none" grow>
            <Text look="strong">{rule}</Text>
            <Caption colour={tone}>{status}</Caption>
          </Column>
        </Row>
        {task.instructions && <Text colour="muted">{task.instructions}</Text>}
        {isOwner && !task.deletedAt && <TaskControls task={task} isPaused={state === 'paused'} />}
      </Card>
      <Text look="heading">History</Text>
      {history.days.length === 0 && history.earlier === 'none' && (
        <Text colour="muted">Doses show here from the day that they are due.</Text>
      )}
    </Column>
  );

  const renderDay = ({ item: { date, doses } }: { item: History['days'][number] }): ReactElement => (
    <Column gap="xs" role="group" aria-label={date} style={{ paddingTop: space.md }}>
      <Text look="label" colour="muted">
        {capitalise(describeDay(date, dateAt(now, zone)))}
      </Text>
      <ListCard>
        {doses.map((dose) => {
          const facts = [
            timeAt(Date.parse(dose.scheduledAt), zone),
            dose.title !== task.title && dose.title,
            doseAmountInWords(records, dose),
          ];
          return (
            <ListRow
              key={dose.id}
              title={facts.filter(Boolean).join(' · ')}
              leading={<DoseMark status={dose.status} />}
              onPress={() => openDoseSheet(dose, false)}
            >
              <DoseStatus dose={dose} />
            </ListRow>
          );
        })}
      </ListCard>
    </Column>
  );

  return (
    <Screen title={`${records.pets[task.petId]?.name}: ${task.title}`} isList>
      <LongList
        data={history.days}
        renderItem={renderDay}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={header}
        ListFooterComponent={<Earlier history={history} />}
        ListFooterComponentStyle={{ paddingTop: space.lg }}
      />
    </Screen>
  );
}
