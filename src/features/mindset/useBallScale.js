import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced.js';

const EMPTY_LUNGS_SCALE = 0.55;
const FULL_LUNGS_SCALE = 1;

/**
 * Returns the ball's scale, which the native driver animates once a phase, or a constant under
 * reduced motion. Each animation lasts until the phase ends on the clock of `timer`.
 */
export function useBallScale({ timer, phase, isRunning }) {
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(EMPTY_LUNGS_SCALE));
  const { endSeconds, endsWithFullLungs } = phase;

  useEffect(() => {
    if (!isRunning || isMotionReduced) {
      return undefined;
    }
    const animation = Animated.timing(scale, {
      toValue: endsWithFullLungs ? FULL_LUNGS_SCALE : EMPTY_LUNGS_SCALE,
      duration: Math.max(0, endSeconds * 1000 - timer.getElapsedMs()),
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [endSeconds, endsWithFullLungs, isMotionReduced, isRunning, scale, timer]);

  return isMotionReduced ? FULL_LUNGS_SCALE : scale;
}
