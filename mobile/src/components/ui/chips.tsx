import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { pressedLook, size, space } from '@/theme';
import { Row } from './layout';
import { usePalette } from './palette';
import { Text } from './text';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isChosen, onPress, role = 'radio' }: ChipProps): ReactNode {
  const { skyWash, card, sky, line } = usePalette();
  return (
    <Pressable
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: isChosen ? skyWash : card, borderColor: isChosen ? sky : line },
        pressed && pressedLook,
      ]}
    >
      <Text look="label" colour={isChosen ? 'sky' : 'ink'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export type Option<Value> = readonly [value: Value, label: string];

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** In one line, for a parent that scrolls sideways. */
  inLine?: boolean;
}

export function Choice<Value>({ label, options, value, onChange, inLine }: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap={!inLine} role="radiogroup" aria-label={label}>
      {options.map(([option, name]) => (
        <Chip key={String(option)} label={name} isChosen={option === value} onPress={() => onChange(option)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: 280,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.xs,
    borderRadius: size.target / 2,
    borderWidth: 1,
  },
  label: { fontSize: 14 },
});
