import { alarmSettingOf, isSettled } from '@pet-care/core';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { confirmDose, openSnoozeSheet, skipDose } from '@/components/doses/dose-flows';
import { openDoseSheet } from '@/components/doses/dose-sheet';
import { DoseMark, DoseStatus } from '@/components/doses/dose-status';
import { useDevice } from '@/components/shell/use-device';
import { Button, usePress } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { Caption, Text } from '@/components/ui/text';
import { pressedLook, size, space } from '@/theme';
import type { RowContent } from './row-content';

const TIME_WIDTH = 44;

function MutedMark({ taskId }: { taskId: string }): ReactNode {
  const isMuted = useDevice(({ records, preferences }) => {
    const task = records.tasks[taskId];
    return !!task && alarmSettingOf(preferences.alarms, task).muted;
  });
  if (!isMuted) return null;
  return (
    <Row gap="xs">
      <Icon name="bellOff" size={14} colour="muted" />
      <Caption style={{ flexShrink: 1 }}>Muted on this device</Caption>
    </Row>
  );
}

function DoseLine(content: RowContent): ReactNode {
  const { dose, time, subject, caution, button, past, isToday, isOffer, isWaiting, isUrgent, canSnooze } = content;
  const { attentionWash } = usePalette();
  const mark = usePress(() => (isToday ? confirmDose(dose) : openDoseSheet(dose)));

  return (
    <View role="group" aria-label={subject} style={styles.row}>
      <Row gap="none" style={styles.top}>
        <Text look="label" colour="muted" style={styles.time}>
          {time}
        </Text>
        <Pressable
          role="button"
          aria-label={`Mark as ${past}: ${subject}`}
          onPress={mark.press}
          style={({ pressed }) => [styles.mark, pressed && pressedLook]}
        >
          <DoseMark status={dose.status} />
        </Pressable>
        <Pressable
          role="button"
          onPress={() => openDoseSheet(dose)}
          style={({ pressed }) => [styles.words, pressed && pressedLook]}
        >
          <Text look="strong">{dose.title}</Text>
          <Caption>{content.details}</Caption>
          <Caption colour="ink">{content.instructions}</Caption>
          {!isOffer && <DoseStatus dose={dose} />}
          <Caption>{content.lastGiven}</Caption>
          {!isOffer && !isSettled(dose) && <MutedMark taskId={dose.taskId} />}
        </Pressable>
      </Row>
      {caution && (
        <Row style={[styles.caution, { backgroundColor: attentionWash }]}>
          <Icon name="triangleAlert" size={16} colour="attention" />
          <Caption colour="attention" style={styles.cautionWords}>
            {caution}
          </Caption>
        </Row>
      )}
      {isWaiting && (
        <Row wrap>
          <Button
            label={button}
            spokenAs={`${button}: ${subject}`}
            icon="check"
            look={isUrgent ? 'main' : 'soft'}
            compact
            grow
            onPress={mark.press}
          />
          {canSnooze && (
            <Button
              label="Snooze"
              spokenAs={`Snooze: ${subject}`}
              look="plain"
              compact
              onPress={() => openSnoozeSheet(dose)}
            />
          )}
          {!isOffer && (
            <Button label="Skip" spokenAs={`Skip: ${subject}`} look="plain" compact onPress={() => skipDose(dose)} />
          )}
        </Row>
      )}
    </View>
  );
}

/** Every change to the records works out all the rows anew, but only those that read differently are drawn again. */
export const TodayRow = memo(DoseLine, (before, after) => JSON.stringify(before) === JSON.stringify(after));

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { alignItems: 'flex-start' },
  time: { minWidth: TIME_WIDTH, paddingTop: 13, fontVariant: ['tabular-nums'] },
  mark: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, minHeight: size.target, paddingLeft: space.sm, paddingTop: 2, gap: 1 },
  caution: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: space.md },
  cautionWords: { flex: 1, fontWeight: '600' },
});
