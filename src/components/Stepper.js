import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, TextInput } from 'react-native';

import { useTranslation } from '../i18n/useTranslation.js';
import { colors, fonts, MIN_TOUCH_SIZE } from '../theme/tokens.js';

import { FieldFrame } from './Field.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';

/** A whole number to type or step. `value` is text, so that invalid input stays as typed. */
export function Stepper({ label, value, onChangeText, minimum = 0, maximum, step = 1, ...frame }) {
  const { t } = useTranslation();
  const number = /^\s*\d+\s*$/.test(value) ? Number(value) : minimum;
  const changeBy = (delta) =>
    onChangeText(String(Math.min(maximum, Math.max(minimum, number + delta))));
  return (
    <FieldFrame label={label} {...frame}>
      <Row gap="none">
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          isFilled
          isDisabled={number <= minimum}
          onPress={() => changeBy(-step)}
        />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectTextOnFocus
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.input,
            value.length > 2 && styles.longValue,
            frame.error && styles.invalid,
          ]}
        />
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          isFilled
          isDisabled={number >= maximum}
          onPress={() => changeBy(step)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.display,
    fontSize: 26,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longValue: { fontSize: 20 },
  invalid: { color: colors.danger },
});
