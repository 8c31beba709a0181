// One bottom sheet for the whole app. Opening another replaces it.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { column, corner, pace, space } from '@/theme';
import { IconButton } from './button';
import { InSheet } from './field';
import { Row } from './layout';
import { usePalette } from './palette';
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

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.4}
    accessible={false}
    accessibilityRole={null}
  />
);

/** The library sizes this to reach below the screen, so no gap opens while the sheet is dragged or resized. */
function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  const { card } = usePalette();
  return (
    <View style={[style, { pointerEvents }]}>
      <View style={[column, styles.fill, styles.sheet, { backgroundColor: card }]} />
    </View>
  );
}

/** Also hosts the toast, which must show above an open sheet. */
export function SheetHost(): ReactNode {
  const { sheet, count } = useSheet();
  const { line } = usePalette();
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
      <GestureHandlerRootView style={styles.fill}>
        {/* Takes the first focus. Given to the sheet while it is still off screen, a browser scrolls it out of place. */}
        <View tabIndex={-1} />
        <BottomSheet
          key={count}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + space.xl}
          animationConfigs={{ duration: pace.gentle }}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={null}
          onClose={closeSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={[column, styles.sheet]}>
            <View style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}>
              <View style={[styles.handle, { backgroundColor: line }]} />
              <Row>
                <Text look="heading" style={styles.fill}>
                  {sheet.title}
                </Text>
                <IconButton icon="x" label="Close" colour="muted" onPress={closeSheet} />
              </Row>
              <InSheet value>{sheet.content}</InSheet>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: corner.summary, borderTopRightRadius: corner.summary },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, marginBottom: -space.sm, borderRadius: corner.pill },
});
