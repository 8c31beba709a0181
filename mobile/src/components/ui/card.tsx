import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { corner, lift, pressedLook, size, space } from '@/theme';
import { usePress, type Action } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { usePalette } from './palette';
import { Caption, Text } from './text';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { card, line } = usePalette();
  return <View style={[styles.card, { backgroundColor: card, borderColor: line }, style]} {...props} />;
}

/** Rows in one card, with a hairline between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const { line } = usePalette();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key: string }).key}>
          {index > 0 && <View style={{ height: 1, backgroundColor: line }} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a card that a long list draws row by row. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const { card, line } = usePalette();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.top,
        isLast && styles.bottom,
        { backgroundColor: card, borderColor: line },
      ]}
    >
      {children}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: Action;
  children?: ReactNode;
}

export function ListRow({ title, detail, leading, trailing, onPress, children }: RowProps): ReactNode {
  const { press } = usePress(() => onPress?.());
  const content = (
    <>
      {leading}
      <Column gap="none" grow>
        <Text look="strong">{title}</Text>
        <Caption>{detail}</Caption>
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevronRight" size={18} colour="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable role="button" onPress={press} style={({ pressed }) => [styles.row, pressed && pressedLook]}>
      {content}
    </Pressable>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text look="heading">{title}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: corner.card, borderWidth: 1, ...lift.resting },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
  slice: { borderWidth: 1, borderBottomWidth: 0 },
  top: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  row: {
    minHeight: size.target + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
