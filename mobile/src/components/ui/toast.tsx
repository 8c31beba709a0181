import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, corner, lift, size, space } from '@/theme';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { usePalette } from './palette';
import { Caption, Text } from './text';
import { showToast, useToast } from './toast-store';

export const TOAST_LIFE = 10_000;

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { ink, attentionWash } = usePalette();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => showToast(undefined), TOAST_LIFE);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, detail, isWarning, undo } = toast;
  const colour = isWarning ? 'ink' : 'onInk';
  const undoAndClose = (): Promise<unknown> | undefined => {
    showToast(undefined);
    return undo?.();
  };
  return (
    <View style={[styles.place, { bottom: bottom + size.tabBar + space.xl }]}>
      <View style={[column, styles.margin]}>
        <Row
          role={isWarning ? 'alert' : 'status'}
          style={[styles.toast, { backgroundColor: isWarning ? attentionWash : ink }]}
        >
          {isWarning && <Icon name="triangleAlert" colour="attention" />}
          <Column gap="none" grow>
            <Text look="strong" colour={colour}>
              {message}
            </Text>
            <Caption colour={colour}>{detail}</Caption>
          </Column>
          {undo && <Button label="Undo" look="soft" compact onPress={undoAndClose} />}
          <IconButton icon="x" label="Dismiss" colour={colour} onPress={() => showToast(undefined)} />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  margin: { paddingHorizontal: space.lg },
  toast: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    ...lift.floating,
  },
});
