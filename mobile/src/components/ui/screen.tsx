// The frame of every screen: one column, clear of the system bars, the tab bar and the keyboard.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, size, space } from '@/theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { usePalette } from './palette';
import { Text } from './text';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The padding of a screen's scrolling content. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { padding: space.lg, paddingBottom: bottom + size.tabBar + space.xxl + space.lg };
}

interface Props {
  /** Shown beside a back button. A tab has neither. */
  title?: string;
  action?: ReactNode;
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

export function Screen({ title, action, footer, isList, children }: Props): ReactNode {
  const { page, line } = usePalette();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: page }]}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {title !== undefined && (
          <Row gap="xs" style={[column, styles.header]}>
            <IconButton icon="chevronLeft" label="Back" onPress={goBack} />
            <Text look="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            {action}
          </Row>
        )}
        {isList ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, padding, !!footer && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={{ borderTopWidth: 1, borderColor: line, paddingBottom: insets.bottom }}>
            <Column gap="sm" style={[column, styles.footer]}>
              {footer}
            </Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: size.target + space.md, paddingHorizontal: space.sm },
  content: { flexGrow: 1, gap: space.lg },
  aboveFooter: { paddingBottom: space.xl },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
