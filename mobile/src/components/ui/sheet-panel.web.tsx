// A browser scrolls and animates by itself. The phone's sheet libraries would add 1.2 MB to the first load.
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { column, pace, sheetCorners, space } from '@/theme';
import { usePalette } from './palette';
import type * as Phone from './sheet-panel';

const stillness = matchMedia('(prefers-reduced-motion: reduce)');

export const SheetPanel: typeof Phone.SheetPanel = ({ onClose, children }) => {
  const { card } = usePalette();
  return (
    <View style={styles.place}>
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <ScrollView
        style={[column, sheetCorners, styles.panel, !stillness.matches && styles.rising, { backgroundColor: card }]}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  place: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl },
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  panel: { flexGrow: 0 },
  rising: {
    animationKeyframes: [{ from: { transform: 'translateY(48px)' } }],
    animationDuration: `${pace.gentle}ms`,
    animationTimingFunction: 'cubic-bezier(0.2, 0, 0, 1)',
  } as ViewStyle,
});
