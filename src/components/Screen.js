import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput.js';
import { colors, spacing } from '../theme/tokens.js';

import { ScreenBackground } from './ScreenBackground.js';
import { ScreenHeader } from './ScreenHeader.js';
import { LimitedTextScale } from './Text.js';

/** The `contentContainerStyle` of a list inside a Screen with `isScrollable={false}`. */
export const listContentStyle = { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl };

/** Returns the `refreshControl` of a list, from `usePullToRefresh`. */
export function renderRefreshControl({ isRefreshing, onRefresh }) {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

function ScrollContent({ refresh, scrollRef, isScrollLocked, children }) {
  const scrollProps = useScrollToFocusedInput(scrollRef);
  return (
    <ScrollView
      {...scrollProps}
      scrollEnabled={!isScrollLocked}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
      refreshControl={refresh && renderRefreshControl(refresh)}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Owns the background, safe areas, scrolling and the keyboard.
 * - `title` (and `headerTrailing`) draws a ScreenHeader; `header` replaces it.
 * - `footer` holds the main action, and stays above the keyboard.
 * - `isScrollable={false}` gives `children` the full area without padding, for a FlashList.
 * - `isAboveTabBar` leaves the bottom inset to the tab bar.
 */
export function Screen({
  title,
  headerTrailing,
  header,
  footer,
  isScrollable = true,
  isAboveTabBar,
  children,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isAboveTabBar || isKeyboardVisible ? 0 : insets.bottom;
  return (
    <ScreenBackground>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
          <LimitedTextScale>
            {header ??
              (title !== undefined && <ScreenHeader title={title} trailing={headerTrailing} />)}
          </LimitedTextScale>
          {isScrollable ? (
            <ScrollContent {...scrollProps}>{children}</ScrollContent>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <View style={styles.footer}>
              <LimitedTextScale>{footer}</LimitedTextScale>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  scrollContent: { ...listContentStyle, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
