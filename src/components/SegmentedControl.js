import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens.js';

import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A single choice among two to four `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      shouldWrap
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.input, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceSelected },
});
