import { StyleSheet, Text as NativeText } from 'react-native';

import { createStyleScale } from '../theme/createStyleScale.js';
import { colors, fonts, typography } from '../theme/tokens.js';

// Titles and large numbers are already large, so they scale less than body text.
const MAX_DISPLAY_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function Text({ variant = 'body', color = 'textPrimary', isCentered, style, ...props }) {
  const isDisplay = typography[variant].fontFamily === fonts.display;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const variantStyles = createStyleScale(typography, (font) => ({ ...font, flexShrink: 1 }));
const colorStyles = createStyleScale(colors, (color) => ({ color }));
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
