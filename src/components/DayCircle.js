import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, tints } from '../theme/tokens.js';

import { AccentFill } from './AccentFill.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const DIAMETER = 36;
const TEXT_COLORS = {
  plain: 'textSecondary',
  outlined: 'textPrimary',
  inRange: 'accent',
  done: 'success',
  skipped: 'textSecondary',
  missed: 'warning',
};

/** One day of a CalendarGrid. `variant` is a key of TEXT_COLORS. */
export function DayCircle({ date, label, variant = 'plain', icon, isSelected, ...props }) {
  const Circle = isSelected ? AccentFill : View;
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      style={styles.cell}
      {...props}
    >
      <Circle style={[styles.circle, !isSelected && styles[variant]]}>
        {icon ? (
          <Icon icon={icon} color={isSelected ? 'textOnAccent' : 'warning'} />
        ) : (
          <Text
            variant="numberSmall"
            color={isSelected ? 'textOnAccent' : TEXT_COLORS[variant]}
            style={variant === 'skipped' && styles.struckText}
          >
            {Number(date.slice(-2))}
          </Text>
        )}
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '94%',
    maxWidth: DIAMETER,
    // Yoga applies aspectRatio before maxWidth, so the height needs its own limit.
    maxHeight: DIAMETER,
    aspectRatio: 1,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1.5, borderColor: colors.accent },
  inRange: { backgroundColor: tints.accent },
  done: { backgroundColor: tints.success },
  skipped: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  missed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.warning },
  struckText: { textDecorationLine: 'line-through' },
});
