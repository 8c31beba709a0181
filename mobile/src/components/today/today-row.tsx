import {
  MINUTE,
  dateAt,
  describeCaution,
  describeDay,
  describeLastGiven,
  doseAmountInWords,
  doseHeading,
  isAsNeededDose,
  isSettled,
  timeAt,
  wordsFor,
  zoneOf,
  type DoseRow,
} from '@pet-care/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { confirmDose, openSnoozeSheet, skipDose } from '@/components/doses/dose-flows';
import { openDoseSheet } from '@/components/doses/dose-sheet';
import { DoseMark, DoseStatus, isDue } from '@/components/doses/dose-status';
import { useView } from '@/components/shell/use-device';
import { Button, usePress } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { Caption, Text } from '@/components/ui/text';
import { pressedLook, size, space } from '@/theme';

/** Any earlier, the shortest snooze would end before the dose is due. */
const SNOOZE_OFFERED_BEFORE = 10 * MINUTE;
const TIME_WIDTH = 44;

interface Props {
  row: DoseRow;
  /** On other days a dose is recorded from its sheet, where the time is asked. */
  isToday: boolean;
  deviceZone: string;
}

export function TodayRow({ row: { dose, task, pet, lastGiven, caution }, isToday, deviceZone }: Props): ReactNode {
  const { records, now } = useView();
  const { attentionWash } = usePalette();
  const zone = zoneOf(records, dose.householdId);
  const dueAt = Date.parse(dose.scheduledAt);
  const isOffer = isAsNeededDose(dose) && dose.actions.length === 0;
  const [time, timeHere] = isOffer ? ['Any', 'Any'] : [timeAt(dueAt, zone), timeAt(dueAt, deviceZone)];
  const today = dateAt(now, zone);
  const details = [
    pet.name,
    doseAmountInWords(records, dose),
    isToday && dose.date !== today && `due ${describeDay(dose.date, today)}`,
    timeHere !== time && `${timeHere} here`,
  ];
  const subject = `${doseHeading(records, dose)}${isOffer ? '' : `, ${time}`}`;
  const { button, past } = wordsFor(task);
  const isWaiting = isToday && !isSettled(dose);
  const canSnooze = dose.status !== 'missed' && !isOffer && dueAt - now <= SNOOZE_OFFERED_BEFORE;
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
          <Caption>{details.filter(Boolean).join(' · ')}</Caption>
          <Caption colour="ink">{!isSettled(dose) && task.instructions}</Caption>
          {!isOffer && <DoseStatus dose={dose} />}
          <Caption>{isWaiting && !caution && lastGiven && describeLastGiven(records, lastGiven, now)}</Caption>
        </Pressable>
      </Row>
      {isWaiting && caution && (
        <Row style={[styles.caution, { backgroundColor: attentionWash }]}>
          <Icon name="triangleAlert" size={16} colour="attention" />
          <Caption colour="attention" style={styles.cautionWords}>
            {describeCaution(records, caution, now, now)}
          </Caption>
        </Row>
      )}
      {isWaiting && (
        <Row wrap>
          <Button
            label={button}
            spokenAs={`${button}: ${subject}`}
            icon="check"
            look={isDue(dose, now) && !caution ? 'main' : 'soft'}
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

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { alignItems: 'flex-start' },
  time: { minWidth: TIME_WIDTH, paddingTop: 13, fontVariant: ['tabular-nums'] },
  mark: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, minHeight: size.target, paddingLeft: space.sm, paddingTop: 2, gap: 1 },
  caution: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: space.md },
  cautionWords: { flex: 1, fontWeight: '600' },
});
