import Slider from '@react-native-community/slider';

import { colors, MIN_TOUCH_SIZE } from '../theme/tokens.js';

import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** One question, answered on a whole-number scale. Usually the only content of a Card. */
export function SliderField({
  label,
  hint,
  value,
  valueText,
  minimum = 1,
  maximum = 10,
  onChange,
}) {
  return (
    <Column gap="none">
      <Row gap="md">
        <Column gap="none" isFlexible>
          <Text variant="strong">{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </Column>
        <Text variant="number" color="accent">
          {valueText ?? value}
        </Text>
      </Row>
      <Slider
        // The native slider ignores aria-* props, and the browser ignores accessibilityValue.
        accessibilityLabel={label}
        accessibilityValue={{ min: minimum, max: maximum, now: value, text: valueText }}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={{ height: MIN_TOUCH_SIZE }}
      />
    </Column>
  );
}
