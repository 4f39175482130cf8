import { StyleSheet, View } from 'react-native';

import { createStyleScale } from '../theme/createStyleScale.js';
import { spacing } from '../theme/tokens.js';

function renderBox(directionStyle, { gap, align, justify, isFlexible, style, ...props }) {
  const layout = [gapStyles[gap], alignStyles[align], justifyStyles[justify]];
  return <View style={[directionStyle, layout, isFlexible && styles.flexible, style]} {...props} />;
}

/** `gap` is a key of `spacing` or "none". `isFlexible` fills the parent's free space. */
export function Column({ gap = 'md', ...props }) {
  return renderBox(null, { gap, ...props });
}

export function Row({ gap = 'sm', align = 'center', shouldWrap, ...props }) {
  return renderBox(shouldWrap ? styles.wrappingRow : styles.row, { gap, align, ...props });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
const gapStyles = createStyleScale(spacing, (gap) => ({ gap }));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
});
