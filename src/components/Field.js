import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, fonts, radii, spacing } from '../theme/tokens.js';

import { FieldError } from './FieldError.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text, useMaxTextScale } from './Text.js';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, isLabelHidden, hint, error, style, children }) {
  return (
    <Column style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function getInputBoxStyle({ isFocused, error }) {
  return [styles.box, isFocused && styles.focused, error && styles.invalid];
}

/** A labelled TextInput. Other props, including `ref`, go to the input. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const maxTextScale = useMaxTextScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <Row style={[getInputBoxStyle({ isFocused, error }), trailing && styles.withTrailing]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxTextScale}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderNeutral,
    backgroundColor: colors.surface,
  },
  withTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
});
