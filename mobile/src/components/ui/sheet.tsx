// One bottom sheet for the whole app. Opening another replaces it.
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { space } from '@/theme';
import { IconButton } from './button';
import { InSheet } from './field';
import { Row } from './layout';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';
import { ToastHost } from './toast';
import { showToast } from './toast-store';

interface Sheet {
  title: string;
  content: ReactNode;
  onClose?(): void;
}

const useSheet = create<{ sheet?: Sheet; count: number }>(() => ({ count: 0 }));

export function closeSheet(): void {
  const { sheet } = useSheet.getState();
  useSheet.setState({ sheet: undefined });
  sheet?.onClose?.();
}

export function openSheet(sheet: Sheet): void {
  closeSheet();
  showToast(undefined);
  useSheet.setState(({ count }) => ({ sheet, count: count + 1 }));
}

/** Also hosts the toast, which must show above an open sheet. */
export function SheetHost(): ReactNode {
  const { sheet, count } = useSheet();
  const insets = useSafeAreaInsets();
  useEffect(() => closeSheet, []);
  if (!sheet) return <ToastHost />;

  // The modal keeps focus inside the sheet, and closes it on Escape or Android's Back.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeSheet}
      aria-label={sheet.title}
    >
      <SheetPanel key={count} onClose={closeSheet}>
        <View style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}>
          <Row>
            <Text look="heading" style={styles.fill}>
              {sheet.title}
            </Text>
            <IconButton icon="x" label="Close" colour="muted" onPress={closeSheet} />
          </Row>
          <InSheet value>{sheet.content}</InSheet>
        </View>
      </SheetPanel>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
});
