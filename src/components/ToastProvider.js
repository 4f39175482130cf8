import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, spacing } from '../theme/tokens.js';

import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { LimitedTextScale, Text } from './Text.js';

const VISIBLE_DURATION_MS = 3500;
const VISIBLE_DURATION_WITH_ACTION_MS = 6000;

const ToastContext = createContext(null);

function Toast({ toast, setToast }) {
  const { message, icon, isError, action } = toast;
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    Animated.timing(opacity, {
      toValue: 1,
      duration: durations.short,
      useNativeDriver: true,
    }).start();
    const durationMs = toast.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [opacity, setToast, toast]);

  function runAction() {
    setToast(null);
    action.onPress();
  }

  // Without an action, touches pass through to the header underneath.
  const position = { top: insets.top + spacing.sm, pointerEvents: action ? 'auto' : 'none' };
  return (
    <Animated.View role="status" style={[styles.toast, position, { opacity }]}>
      <Icon
        icon={icon ?? (isError ? CircleAlert : CircleCheck)}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" isCompact label={action.label} onPress={runAction} />}
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <LimitedTextScale>
          <Toast toast={toast} setToast={setToast} />
        </LimitedTextScale>
      )}
    </ToastContext>
  );
}

/** Returns `showToast({ message, icon, isError, action: { label, onPress } })`; null hides it. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0px 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
