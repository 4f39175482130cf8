import { View } from 'react-native';

import { spacing } from '../theme/tokens.js';

/** `gap` is a key of `spacing` or "none". `isFlexible` fills the parent's free space. */
export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', shouldWrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: shouldWrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
