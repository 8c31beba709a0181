// The panel that slides up, follows a drag and makes room for the keyboard.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, corner, pace, sheetCorners, space } from '@/theme';
import { usePalette } from './palette';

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
      <View style={[column, styles.fill, sheetCorners, { backgroundColor: card }]} />
    </View>
  );
}

export function SheetPanel({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const { line } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={top + space.xl}
        animationConfigs={{ duration: pace.gentle }}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={null}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={[column, sheetCorners]}>
          <View style={[styles.handle, { backgroundColor: line }]} />
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    marginBottom: -space.sm,
    borderRadius: corner.pill,
  },
});
