import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/theme';
import { Card } from './card';
import { Badge, type IconName } from './icon';
import { Column, Row } from './layout';
import { usePalette } from './palette';
import { Screen } from './screen';
import { Text } from './text';

export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: space.xxl }}>
      <Badge name={icon} size={56} />
      <Text look="heading" style={{ textAlign: 'center' }}>
        {title}
      </Text>
      <Text colour="muted" style={{ textAlign: 'center' }}>
        {message}
      </Text>
      {children && (
        <Row wrap style={{ justifyContent: 'center' }}>
          {children}
        </Row>
      )}
    </Card>
  );
}

/** For an address whose record is gone, or was never this user's to open. */
export function MissingScreen({ subject }: { subject: string }): ReactNode {
  return (
    <Screen title="">
      <EmptyState
        icon="info"
        title={`This ${subject} isn't here`}
        message="It may have been removed, or it isn't open to you."
      />
    </Screen>
  );
}

export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { mutedWash } = usePalette();
  return (
    <Column gap="lg" role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: corner.card, backgroundColor: mutedWash }} />
      ))}
    </Column>
  );
}
