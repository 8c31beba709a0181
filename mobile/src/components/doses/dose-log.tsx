// Everything that people did to one dose, undone actions included.
import { capitalise, mayUndo, secondReports, whoAndWhen, wordsFor, type Dose, type DoseAction } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { ListCard, ListRow } from '@/components/ui/card';
import { Caption } from '@/components/ui/text';
import { engine } from '@/state/current-engine';

const VERDICT_WORDS = { same_dose: 'Settled as the same dose', both_given: 'Settled as both given' };

export function DoseLog({ dose }: { dose: Dose }): ReactNode {
  const { records, now, userId } = useView();
  if (dose.actions.length === 0) return null;
  const by = (who: string, at: string): string => whoAndWhen(records, dose.householdId, who, at, now);
  const { past } = wordsFor(records.tasks[dose.taskId]!);
  const reports = secondReports(dose.actions);
  const verb = (action: DoseAction): string =>
    ({ taken: reports.includes(action) ? `Also ${past}` : capitalise(past), skip: 'Skipped', snooze: 'Snoozed' })[
      action.kind
    ];
  // An old dose that was fetched for the history isn't in this device's copy, so it can't be changed here.
  const canUndo = (action: DoseAction): boolean =>
    !action.undone && dose.id in records.doseEvents && mayUndo(records, dose.householdId, userId, action.userId);

  return (
    <ListCard>
      {dose.actions.map((action) => {
        const { id, givenAt, actedAt, note, undone, settled } = action;
        const undo = (): Promise<void> => engine.doses.undo({ doseId: dose.id, actionId: id });
        return (
          <ListRow
            key={id}
            title={`${verb(action)} ${by(action.userId, givenAt ?? actedAt)}`}
            detail={note && `“${note}”`}
            trailing={canUndo(action) && <Button label="Undo" icon="undo" look="plain" compact onPress={undo} />}
          >
            <Caption>{givenAt && givenAt !== actedAt && `Recorded ${by(action.userId, actedAt)}`}</Caption>
            <Caption>{settled && `${VERDICT_WORDS[settled.verdict]} ${by(settled.userId, settled.at)}`}</Caption>
            <Caption colour="attention">{undone && `Undone ${by(undone.userId, undone.at)}`}</Caption>
          </ListRow>
        );
      })}
    </ListCard>
  );
}
