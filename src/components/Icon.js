import { memo } from 'react';

import { colors } from '../theme/tokens.js';

/** Draws a component from `lucide-react-native/icons/<name>`. `color` is a key of `colors`. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'accent' }) {
  return <Glyph size={size} color={colors[color]} strokeWidth={1.75} style={{ flexShrink: 0 }} />;
});
