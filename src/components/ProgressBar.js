import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme/tokens.js';

import { AccentFill } from './AccentFill.js';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label, style }) {
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <AccentFill style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill },
});
