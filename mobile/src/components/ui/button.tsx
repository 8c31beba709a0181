import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { corner, pressedLook, size, space, type Colour } from '@/theme';
import { Icon, type IconName } from './icon';
import { usePalette } from './palette';
import { Text } from './text';
import { showFailure } from './toast-store';

const LOOKS = {
  main: { text: 'onInk', ground: 'ink', edge: 'ink' },
  soft: { text: 'sky', ground: 'skyWash', edge: 'skyWash' },
  plain: { text: 'ink', ground: 'card', edge: 'line' },
  danger: { text: 'danger', ground: 'card', edge: 'line' },
  link: { text: 'sky' },
} satisfies Record<string, { text: Colour; ground?: Colour; edge?: Colour }>;

const BUSY_LOOK = { text: 'muted', ground: 'mutedWash', edge: 'mutedWash' } as const;

export type Action = () => unknown;

/** Runs an action once at a time, and shows its failure. */
export function usePress(action: Action): { press(): void; isBusy: boolean } {
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);
  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      const result = action();
      if (result instanceof Promise) setBusy(true);
      await result;
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { press: () => void run(), isBusy };
}

interface Props {
  label: string;
  onPress: Action;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For screen readers, where the label alone doesn't say what it acts on. */
  spokenAs?: string;
  compact?: boolean;
  grow?: boolean;
}

export function Button({ label, onPress, look = 'main', icon, spokenAs, compact, grow }: Props): ReactNode {
  const palette = usePalette();
  const { press, isBusy } = usePress(onPress);
  const { text, ground, edge }: { text: Colour; ground?: Colour; edge?: Colour } = isBusy ? BUSY_LOOK : LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={spokenAs}
      aria-busy={isBusy}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: ground && palette[ground], borderColor: edge ? palette[edge] : 'transparent' },
        pressed && pressedLook,
      ]}
    >
      {icon && <Icon name={icon} size={18} colour={text} />}
      <Text look="strong" colour={text} style={[styles.label, compact && styles.compactLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
}: {
  icon: IconName;
  label: string;
  onPress: Action;
  colour?: Colour;
}): ReactNode {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.round, pressed && pressedLook]}
    >
      <Icon name={icon} size={22} colour={colour} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    borderWidth: 1,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, gap: space.xs },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 15 },
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
