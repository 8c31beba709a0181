import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { usePalette } from './palette';
import { Caption, Text } from './text';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  /** One small button beside the words. Children go below them. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, trailing, children }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}Wash`];
  const isUrgent = tone === 'attention' || tone === 'danger';
  return (
    <View role={isUrgent ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <Row gap="md" wrap={!!trailing} style={styles.line}>
        <Icon name={icon} colour={tone} />
        <Column gap="none" grow style={styles.words}>
          {title && (
            <Text look="strong" colour={tone}>
              {title}
            </Text>
          )}
          <Caption colour="ink">{message}</Caption>
        </Column>
        {trailing}
      </Row>
      {children && <Row wrap>{children}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: corner.field },
  line: { justifyContent: 'flex-end' },
  // With any less, the button moves below, so that long medicine names aren't broken.
  words: { minWidth: 165 },
});
