import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

const GAPS = { ...space, none: 0 };

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View style={[{ gap: GAPS[gap] }, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
