import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing, tints } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `role` is "checkbox", "radio", or "button" for a chip that opens something. */
export function Chip({ label, icon, isSelected = false, role = 'checkbox', ...props }) {
  const color = isSelected ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} shouldWrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
});
