import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { usePalette } from '@/components/ui/palette';
import { Text } from '@/components/ui/text';
import { lightTap } from '@/lib/haptics';
import { column, corner, lift, pressedLook, size, space } from '@/theme';
import { openAddSheet } from './add-sheet';

const TABS: Record<string, { label: string; icon: IconName }> = {
  index: { label: 'Today', icon: 'sunrise' },
  pets: { label: 'Pets', icon: 'pawPrint' },
  settings: { label: 'Settings', icon: 'settings' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { page, card, line, skyWash, sky } = usePalette();
  const add = (): void => {
    lightTap();
    openAddSheet();
  };
  return (
    <View style={[styles.place, { paddingBottom: insets.bottom + space.md }]}>
      {/* Rows fade out behind the bar, so that no half line shows around it. */}
      <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.25]} style={styles.fade} />
      <View style={[column, styles.margin]}>
        <View style={[styles.bar, { backgroundColor: card, borderColor: line }]}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map(({ key, name }, index) => {
              const { label, icon } = TABS[name]!;
              const isCurrent = index === state.index;
              const colour = isCurrent ? 'sky' : 'muted';
              return (
                <Pressable
                  key={key}
                  role="tab"
                  aria-selected={isCurrent}
                  onPress={() => navigation.navigate(name)}
                  style={({ pressed }) => [
                    styles.tab,
                    isCurrent && { backgroundColor: skyWash },
                    pressed && pressedLook,
                  ]}
                >
                  <Icon name={icon} colour={colour} />
                  <Text look="label" colour={colour} maxFontSizeMultiplier={1.3}>
                    {label}
                  </Text>
                </Pressable>
              );
            })}
          </View>
          <Pressable
            role="button"
            aria-label="Record or add"
            onPress={add}
            style={({ pressed }) => [styles.plus, { backgroundColor: sky }, pressed && pressedLook]}
          >
            <Icon name="plus" size={26} colour="onInk" />
          </Pressable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: -space.sm, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  margin: { paddingHorizontal: space.lg },
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm - 2,
    borderRadius: corner.summary,
    borderWidth: 1,
    ...lift.floating,
  },
  tabs: { flex: 1, flexDirection: 'row', gap: space.xs },
  tab: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: corner.summary - 6 },
  plus: {
    width: 56,
    height: 56,
    marginTop: -space.lg,
    marginRight: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    ...lift.floating,
  },
});
