import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { createStyleScale } from '../theme/createStyleScale.js';
import { colors, fonts, typography } from '../theme/tokens.js';

const MAX_TEXT_SCALE = 2;
const MAX_BAR_SCALE = 1.3;
// Text that is large already grows less, so that a long word still fits the screen.
const MAX_HEADING_SCALE = 1.75;
const MAX_DISPLAY_SCALE = 1.3;

const MaxScaleContext = createContext(MAX_TEXT_SCALE);

/** Wraps a bar that does not scroll, which at the full text size would cover the screen. */
export function LimitedTextScale({ children }) {
  return <MaxScaleContext value={MAX_BAR_SCALE}>{children}</MaxScaleContext>;
}

/** Returns the `maxFontSizeMultiplier` of body text. */
export function useMaxTextScale() {
  return useContext(MaxScaleContext);
}

function getMaxVariantScale(variant) {
  if (typography[variant].fontFamily === fonts.display) {
    return MAX_DISPLAY_SCALE;
  }
  return variant === 'heading' ? MAX_HEADING_SCALE : MAX_TEXT_SCALE;
}

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function Text({ variant = 'body', color = 'textPrimary', isCentered, style, ...props }) {
  const maxScale = Math.min(useMaxTextScale(), getMaxVariantScale(variant));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const variantStyles = createStyleScale(typography, (font) => ({ ...font, flexShrink: 1 }));
const colorStyles = createStyleScale(colors, (color) => ({ color }));
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
