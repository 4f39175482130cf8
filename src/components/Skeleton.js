import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { useIsMotionReduced } from '../hooks/useIsMotionReduced.js';
import { useTranslation } from '../i18n/useTranslation.js';
import { colors, radii, spacing } from '../theme/tokens.js';

const PULSE_DURATION_MS = 700;

/** Pulsing blocks that stand where `count` cards of `height` are loading. */
export function Skeleton({ count = 3, height = 76 }) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  // A preloaded tab shows its skeleton until it is first opened.
  const isPulsing = useIsFocused() && !isMotionReduced;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isPulsing, opacity]);

  const block = { height, borderRadius: radii.card, backgroundColor: colors.surfaceRaised };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: spacing.md, opacity }}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={block} />
      ))}
    </Animated.View>
  );
}
