import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { size } from '@/theme';
import { Column, Row } from './layout';
import { usePalette } from './palette';
import { Caption, Text } from './text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const { sky, outline, card } = usePalette();
  // Left alone, the web's thumb turns teal.
  const webThumb = { activeThumbColor: card };
  return (
    <Row style={{ minHeight: size.target }}>
      <Column gap="none" grow>
        <Text look="strong">{label}</Text>
        <Caption>{hint}</Caption>
      </Column>
      <Switch
        {...webThumb}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: sky, false: outline }}
      />
    </Row>
  );
}
