// One dose in full. It stays live, so a confirmation from someone else shows while it is open.
import {
  describeLastGiven,
  describeMoment,
  doseAmountInWords,
  doseHeading,
  doseRow,
  findDose,
  isAsNeededDose,
  wordsFor,
  zoneOf,
  type Dose,
} from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { currentView, useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Caption, Text } from '@/components/ui/text';
import { recordGiving, recountOffer } from './dose-flows';
import { DoseLog } from './dose-log';
import { RecordForm } from './record-form';

function DoseSheet({ opened, offersHistory }: { opened: Dose; offersHistory: boolean }): ReactNode {
  const view = useView();
  const { records, now, userId } = view;
  if (!records.tasks[opened.taskId]) return <Text colour="muted">This task has been removed.</Text>;
  const isOnlyOnServer = opened.actions.length > 0 && !records.doseEvents[opened.id];
  const dose = (!isOnlyOnServer && findDose(records, opened.id, now)) || opened;
  const { task, lastGiven } = doseRow(records, dose, now);
  const isAsNeeded = isAsNeededDose(dose);
  const due = isAsNeeded
    ? 'As needed'
    : `Due ${describeMoment(dose.scheduledAt, zoneOf(records, dose.householdId), now)}`;
  const recount = recountOffer(view, dose);
  const hasGivenIt = dose.actions.some(
    (action) => action.userId === userId && action.kind === 'taken' && !action.undone,
  );
  const openHistory = (): void => {
    closeSheet();
    router.navigate(`/task/${task.id}`);
  };

  return (
    <>
      <Column gap="xs">
        <Text colour="muted">{[due, doseAmountInWords(records, dose)].filter(Boolean).join(' · ')}</Text>
        {task.instructions && <Text>{task.instructions}</Text>}
        <Caption>{lastGiven && describeLastGiven(records, lastGiven, now)}</Caption>
      </Column>
      <DoseLog dose={dose} />
      {dose.status !== 'taken' && !(isAsNeeded && dose.actions.length > 0) && <RecordForm dose={dose} />}
      {dose.status === 'taken' && !hasGivenIt && !isAsNeeded && !isOnlyOnServer && (
        <Button
          label={wordsFor(task).past === 'given' ? 'I gave it too' : 'I did it too'}
          look="plain"
          onPress={() => recordGiving({ ...dose, actions: [] }, {})}
        />
      )}
      {recount && (
        <Button label={`Count from ${recount.from}: next dose ${recount.next}`} look="soft" onPress={recount.apply} />
      )}
      {offersHistory && <Button label="History and schedule" look="link" compact onPress={openHistory} />}
    </>
  );
}

export function openDoseSheet(dose: Dose, offersHistory = true): void {
  openSheet({
    title: doseHeading(currentView().records, dose),
    content: <DoseSheet opened={dose} offersHistory={offersHistory} />,
  });
}
