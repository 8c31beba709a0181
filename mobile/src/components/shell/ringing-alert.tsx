// The in-app alert of the web build. It reads the records live, so it never shows a given dose as open.
import {
  NOT_BEING_SHARED,
  describeCaution,
  doseHeading,
  doseRow,
  findDose,
  isExpired,
  isOpen,
  wordsFor,
  type Alarm,
  type DoseRow,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenedAlert } from '@/components/alarms/use-opened-alert';
import { confirmDose, openSnoozeSheet } from '@/components/doses/dose-flows';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Badge, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { ringing, stopRinging } from '@/lib/ringing';
import { engine } from '@/state/current-engine';
import { column, lift, space } from '@/theme';
import { useView } from './use-device';

interface CardProps {
  icon: IconName;
  title: string;
  detail: string;
  alarms: Alarm[];
  children?: ReactNode;
}

const dismiss = (alarms: Alarm[]): void => stopRinging(alarms.map(({ id }) => id));

function open(alarms: Alarm[]): Promise<void> {
  dismiss(alarms);
  return engine.onAlarmEvent({ kind: 'opened', appointmentId: alarms[0]?.appointmentId });
}

function AlertCard({ icon, title, detail, alarms, children }: CardProps): ReactNode {
  return (
    <View style={styles.place}>
      <View style={[column, styles.margin]}>
        <Card role="alertdialog" aria-label="Reminder" style={lift.floating}>
          <Row>
            <Badge name={icon} tone="attention" size={32} />
            <Column gap="none" grow>
              <Text look="strong">{title}</Text>
              <Caption numberOfLines={4}>{detail}</Caption>
            </Column>
            <IconButton icon="x" label="Dismiss reminder" colour="muted" onPress={() => dismiss(alarms)} />
          </Row>
          {children}
        </Card>
      </View>
    </View>
  );
}

function DoseAlert({ rows, alarms }: { rows: DoseRow[]; alarms: Alarm[] }): ReactNode {
  const { records, now } = useView();
  const only = rows.length === 1 ? rows[0] : undefined;
  const headings = rows.map(({ dose }) => doseHeading(records, dose)).join(', ');
  const isUnshared = rows.some(({ dose }) => isExpired(records, dose.householdId));
  return (
    <AlertCard
      icon="bellRing"
      title={only ? headings : `${rows.length} care tasks are due`}
      detail={only ? (only.task.instructions ?? 'Due now') : headings}
      alarms={alarms}
    >
      <Caption colour="attention">{only?.caution && describeCaution(records, only.caution, now, now)}</Caption>
      <Caption colour="attention">{isUnshared && NOT_BEING_SHARED}</Caption>
      {only ? (
        <Row>
          <Button
            label={wordsFor(only.task).button}
            icon="check"
            look={only.caution ? 'soft' : 'main'}
            compact
            grow
            onPress={() => confirmDose(only.dose)}
          />
          <Button label="Snooze" look="plain" compact grow onPress={() => openSnoozeSheet(only.dose)} />
        </Row>
      ) : (
        <Button label="Open Today" compact onPress={() => open(alarms)} />
      )}
    </AlertCard>
  );
}

/** Doses come first. Other alerts wait their turn behind them. */
function FirstAlert({ alarms }: { alarms: Alarm[] }): ReactNode {
  const { records, now } = useView();
  const forDoses = alarms.filter(({ doseIds }) => doseIds.length > 0);
  const rows = [...new Set(forDoses.flatMap(({ doseIds }) => doseIds))].flatMap((id): DoseRow[] => {
    const dose = findDose(records, id, now);
    return dose && isOpen(dose) ? [doseRow(records, dose, now)] : [];
  });
  if (rows.length > 0) return <DoseAlert rows={rows} alarms={forDoses} />;

  const other = alarms.find(({ doseIds }) => doseIds.length === 0);
  if (!other) return null;
  return (
    <AlertCard
      icon={other.appointmentId ? 'calendar' : 'bellRing'}
      title={other.title}
      detail={other.body}
      alarms={[other]}
    >
      {other.appointmentId && <Button label="Open appointment" compact onPress={() => open([other])} />}
    </AlertCard>
  );
}

export function RingingAlert(): ReactNode {
  useOpenedAlert();
  const { alarms } = useStore(ringing);
  return alarms.length > 0 && <FirstAlert alarms={alarms} />;
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.md, left: 0, right: 0, pointerEvents: 'box-none' },
  margin: { paddingHorizontal: space.lg },
});
