// The in-app alert of the web build. It reads the records live, so it never shows a given dose as open.
import { describeCaution, doseHeading, doseRow, findDose, isOpen, wordsFor, type DoseRow } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { confirmDose, openSnoozeSheet } from '@/components/doses/dose-flows';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { ringing, stopRinging } from '@/lib/ringing';
import { column, lift, space } from '@/theme';
import { useView } from './use-device';

export function RingingAlert(): ReactNode {
  const { alarms } = useStore(ringing);
  const { records, now } = useView();
  const rows = [...new Set(alarms.flatMap(({ doseIds }) => doseIds))].flatMap((id): DoseRow[] => {
    const dose = findDose(records, id, now);
    return dose && isOpen(dose) ? [doseRow(records, dose, now)] : [];
  });
  if (rows.length === 0) return null;

  const only = rows.length === 1 ? rows[0] : undefined;
  const headings = rows.map(({ dose }) => doseHeading(records, dose)).join(', ');
  const dismiss = (): void => stopRinging(alarms.map(({ id }) => id));
  const openToday = (): void => {
    dismiss();
    router.navigate('/');
  };
  return (
    <View style={styles.place}>
      <View style={[column, styles.margin]}>
        <Card role="alertdialog" aria-label="Reminder" style={lift.floating}>
          <Row>
            <Badge name="bellRing" tone="attention" size={32} />
            <Column gap="none" grow>
              <Text look="strong">{only ? headings : `${rows.length} care tasks are due`}</Text>
              <Caption numberOfLines={3}>{only ? (only.task.instructions ?? 'Due now') : headings}</Caption>
            </Column>
            <IconButton icon="x" label="Dismiss reminder" colour="muted" onPress={dismiss} />
          </Row>
          <Caption colour="attention">{only?.caution && describeCaution(records, only.caution, now, now)}</Caption>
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
            <Button label="Open Today" compact onPress={openToday} />
          )}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.md, left: 0, right: 0, pointerEvents: 'box-none' },
  margin: { paddingHorizontal: space.lg },
});
