import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../theme/tokens.js';

const MAX_VISIBLE_COUNT = 20;
// In a longer set this many dots stay unfilled, so that the row is full only at the target.
const MIN_REMAINING_COUNT = 3;

/** `isSuccess` is undefined for an attempt that is still to come. */
const Dot = memo(function Dot({ isSuccess }) {
  const playedStyle = isSuccess ? styles.success : styles.miss;
  return <View style={[styles.dot, isSuccess === undefined ? styles.remaining : playedStyle]} />;
});

/** The latest `outcomes` as filled (success) and hollow (miss) dots, then the attempts to come. */
export function ShotIndicators({ outcomes, targetAttempts }) {
  const remainingCount = Math.max(0, targetAttempts - outcomes.length);
  const visibleOutcomes = outcomes.slice(
    Math.min(remainingCount, MIN_REMAINING_COUNT) - MAX_VISIBLE_COUNT,
  );
  const dotCount = Math.min(MAX_VISIBLE_COUNT, outcomes.length + remainingCount);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: dotCount }, (_, index) => (
        <Dot key={index} isSuccess={visibleOutcomes[index]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { flex: 1, maxWidth: 16, aspectRatio: 1, borderRadius: radii.pill, borderWidth: 2 },
  success: { backgroundColor: colors.success, borderColor: colors.success },
  miss: { borderColor: colors.danger },
  remaining: { backgroundColor: colors.track, borderColor: colors.track },
});
