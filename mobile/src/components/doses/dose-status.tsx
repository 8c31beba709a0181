// A dose's state, as a round mark and in words.
import {
  describeDuration,
  describeOutcome,
  decidingAction,
  isExpired,
  isShared,
  secondReports,
  wasLate,
  MINUTE,
  type Dose,
  type Records,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/components/shell/use-device';
import { Icon, type IconName } from '@/components/ui/icon';
import { usePalette } from '@/components/ui/palette';
import { Caption } from '@/components/ui/text';
import { corner, type Tone } from '@/theme';

const isUnsent = (doseId: string, queue: { command: { id: string }; accepted?: boolean }[]): boolean =>
  queue.some(({ command, accepted }) => command.id === doseId && !accepted);

export const isDue = (dose: Dose, now: number): boolean =>
  dose.status === 'pending' && !dose.untracked && Date.parse(dose.scheduledAt) <= now;

function statusInWords(records: Records, dose: Dose, now: number, isChecking: boolean): [string | undefined, Tone] {
  const outcome = describeOutcome(records, dose, now);
  if (dose.status === 'taken') return [wasLate(dose) ? `${outcome} · late` : outcome, 'done'];
  if (outcome) return [outcome, dose.status === 'snoozed' ? 'sky' : 'muted'];
  if (dose.status === 'missed') return ['Missed', 'danger'];
  if (dose.untracked) return ['No reminder was set for this time', 'muted'];
  if (!isDue(dose, now)) return [undefined, 'muted'];
  if (isChecking && isShared(records, dose.householdId) && !isExpired(records, dose.householdId)) {
    return ['Checking whether someone has done it…', 'muted'];
  }
  const waited = now - Date.parse(dose.scheduledAt);
  return [waited < 5 * MINUTE ? 'Due now' : `Due ${describeDuration(waited)} ago`, 'attention'];
}

export function DoseStatus({ dose }: { dose: Dose }): ReactNode {
  const [words, tone] = useDevice(({ records, now, connection }) =>
    statusInWords(records, dose, now, connection === 'checking'),
  );
  const [connection, unsent] = useDevice(({ connection, queue }) => [connection, isUnsent(dose.id, queue)] as const);
  const reports = secondReports(dose.actions).filter(({ settled }) => settled?.verdict !== 'same_dose');
  const note = decidingAction(dose.actions)?.note;
  return (
    <>
      <Caption colour={tone} style={tone !== 'muted' && styles.strong}>
        {words}
      </Caption>
      <Caption>{note && `“${note}”`}</Caption>
      <Caption colour="danger">
        {reports.length > 0 && (reports.every(({ settled }) => settled) ? 'Given twice' : 'Recorded twice')}
      </Caption>
      <Caption colour={connection === 'offline' ? 'attention' : 'muted'}>
        {unsent && (connection === 'offline' ? "Not sent yet. The others can't see this." : 'Not sent yet')}
      </Caption>
    </>
  );
}

const MARKS: Record<Dose['status'], { icon?: IconName; tone: Tone }> = {
  pending: { tone: 'sky' },
  snoozed: { icon: 'alarmClock', tone: 'sky' },
  taken: { icon: 'check', tone: 'done' },
  skipped: { icon: 'minus', tone: 'muted' },
  missed: { icon: 'x', tone: 'danger' },
};

export function DoseMark({ status }: { status: Dose['status'] }): ReactNode {
  const palette = usePalette();
  const { icon, tone } = MARKS[status];
  const isFilled = status === 'taken';
  const backgroundColor = isFilled ? palette.done : icon && palette[`${tone}Wash`];
  return (
    <View style={[styles.mark, { backgroundColor, borderColor: backgroundColor ?? palette.glow }]}>
      {icon && <Icon name={icon} size={16} colour={isFilled ? 'onInk' : tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
  },
});
