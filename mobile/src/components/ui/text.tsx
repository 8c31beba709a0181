import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { lettering, type Colour } from '@/theme';
import { usePalette } from './palette';
import { followingTextSize } from './text-size';

interface Props extends TextProps {
  look?: keyof typeof lettering;
  colour?: Colour;
}

const LOOKS = StyleSheet.create(
  Object.fromEntries(Object.entries(lettering).map(([look, style]) => [look, followingTextSize(style)])),
);

export function Text({ look = 'body', colour = 'ink', style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const role = look === 'title' || look === 'heading' ? 'heading' : undefined;
  const { maxFontSizeMultiplier: mostTimes } = props;
  const isUsualSize = !mostTimes && !StyleSheet.flatten(style)?.fontSize;
  const looks = isUsualSize
    ? [LOOKS[look], style]
    : followingTextSize(StyleSheet.flatten([lettering[look], style]), mostTimes);
  return <NativeText role={role} style={[{ color: palette[colour] }, looks]} {...props} />;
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
