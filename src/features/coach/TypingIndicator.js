import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { Row } from '../../components/Layout.js';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors } from '../../theme/tokens.js';

const CYCLE_DURATION_MS = 1200;
// The point in the cycle at which each dot is brightest.
const DOT_PEAKS = [0.25, 0.45, 0.65];

export function TypingIndicator() {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const timing = { toValue: 1, duration: CYCLE_DURATION_MS, easing: Easing.linear };
    const animation = Animated.loop(
      Animated.timing(progress, { ...timing, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const getOpacity = (peak) =>
    progress.interpolate({
      inputRange: [peak - 0.25, peak, peak + 0.25],
      outputRange: [0.35, 1, 0.35],
      extrapolate: 'clamp',
    });
  return (
    <Row accessible role="progressbar" aria-label={t('coach.typing')} style={styles.row}>
      {DOT_PEAKS.map((peak) => (
        <Animated.View key={peak} style={[styles.dot, { opacity: getOpacity(peak) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
});
