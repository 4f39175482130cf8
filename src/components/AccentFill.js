import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { accentGradient } from '../theme/tokens.js';

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/** A container with the cyan-to-blue gradient. Without `style` it fills its parent. */
export function AccentFill({ style = StyleSheet.absoluteFill, children }) {
  return (
    <LinearGradient colors={accentGradient} start={START} end={END} style={style}>
      {children}
    </LinearGradient>
  );
}
