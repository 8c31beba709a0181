import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { lettering, type Colour } from '@/theme';
import { usePalette } from './palette';
import { followingTextSize } from './text-size';

interface Props extends TextProps {
  look?: keyof typeof lettering;
  colour?: Colour;
}

export function Text({ look = 'body', colour = 'ink', style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const role = look === 'title' || look === 'heading' ? 'heading' : undefined;
  const own = StyleSheet.flatten([lettering[look], { color: palette[colour] }, style]);
  return <NativeText role={role} style={followingTextSize(own, props.maxFontSizeMultiplier)} {...props} />;
}

/** Small muted text. It draws nothing when it has nothing to say. */
export function Caption({ colour = 'muted', ...props }: Omit<Props, 'look'>): ReactNode {
  return props.children ? <Text look="small" colour={colour} {...props} /> : null;
}

export function ErrorText({ children }: { children?: string }): ReactNode {
  return (
    <Caption colour="danger" role="alert">
      {children}
    </Caption>
  );
}
