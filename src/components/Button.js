import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { accentGlow, colors, MIN_TOUCH_SIZE, radii, spacing, tints } from '../theme/tokens.js';

import { AccentFill } from './AccentFill.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  link: 'accent',
};

/** `variant` is "primary" (one a screen), "secondary", "danger" or "link". */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const color = CONTENT_COLORS[variant];
  const Surface = variant === 'primary' ? AccentFill : View;
  const shape = isCompact ? styles.compactShape : styles.shape;
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[shape, variant === 'primary' && !isDisabled && styles.glow, style]}
      {...props}
    >
      <Surface style={[styles.content, shape, isCompact && styles.compact, styles[variant]]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} color={color} />}
        <Text variant="strong" color={color} isCentered style={!isCompact && styles.label}>
          {label}
        </Text>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.button },
  compactShape: { borderRadius: MIN_TOUCH_SIZE / 2 },
  glow: { boxShadow: accentGlow },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 16 },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: tints.danger },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
