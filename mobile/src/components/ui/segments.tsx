// A few choices side by side on one track.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { corner, lift, pressedLook, size, space } from '@/theme';
import type { Option } from './chips';
import { usePalette } from './palette';
import { Text } from './text';

interface Props<Value> {
  label: string;
  /** Where the track is too narrow for all, each group takes a line of its own. */
  groups: readonly (readonly Option<Value>[])[];
  value: Value;
  onChange(value: Value): void;
  /** They switch between the parts of a screen. */
  areTabs?: boolean;
}

export function Segments<Value>({ label, groups, value, onChange, areTabs }: Props<Value>): ReactNode {
  const { mutedWash, card, outline } = usePalette();
  const segment = ([option, name]: Option<Value>): ReactNode => {
    const isChosen = option === value;
    return (
      <Pressable
        key={name}
        {...(areTabs ? { role: 'tab', 'aria-selected': isChosen } : { role: 'radio', 'aria-checked': isChosen })}
        onPress={() => onChange(option)}
        style={({ pressed }) => [styles.target, pressed && pressedLook]}
      >
        <View style={[styles.face, isChosen && { backgroundColor: card, borderColor: outline, ...lift.resting }]}>
          <Text look="label" colour={isChosen ? 'ink' : 'muted'}>
            {name}
          </Text>
        </View>
      </Pressable>
    );
  };
  return (
    <View
      role={areTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.line, styles.track, { backgroundColor: mutedWash }]}
    >
      {groups.map((options, index) => (
        <View key={index} style={[styles.line, styles.group]}>
          {options.map(segment)}
        </View>
      ))}
    </View>
  );
}

const RIM = 3;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { borderRadius: corner.field },
  group: { flexGrow: 1, maxWidth: '100%' },
  target: { flexGrow: 1, minWidth: size.target, minHeight: size.target, padding: RIM, borderRadius: corner.field },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: corner.field - RIM,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
