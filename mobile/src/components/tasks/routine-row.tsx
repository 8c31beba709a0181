import { describeSchedule, taskOfRoutine, tidySchedule, type CareRoutine } from '@pet-care/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { Caption, Text } from '@/components/ui/text';
import { pressedLook, space } from '@/theme';

interface Props {
  routine: CareRoutine;
  today: string;
  isChosen: boolean;
  onToggle(): void;
  onEdit(): void;
}

export function RoutineRow({ routine, today, isChosen, onToggle, onEdit }: Props): ReactNode {
  const { sky, outline, card } = usePalette();
  return (
    <Row gap="none" style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isChosen}
        onPress={onToggle}
        style={({ pressed }) => [styles.choice, pressed && pressedLook]}
      >
        <View style={[styles.box, { backgroundColor: isChosen ? sky : card, borderColor: isChosen ? sky : outline }]}>
          {isChosen && <Icon name="check" size={16} colour="card" />}
        </View>
        <Column gap="none" grow>
          <Text look="strong">{routine.title}</Text>
          <Caption>{describeSchedule(tidySchedule(taskOfRoutine(routine, today)), today)}</Caption>
        </Column>
      </Pressable>
      <IconButton icon="pencil" colour="muted" label={`Change and add ${routine.title}`} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.sm },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  box: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 7, borderWidth: 1.5 },
});
