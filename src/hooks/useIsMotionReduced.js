import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Returns the system's reduce-motion setting. One subscription serves the whole app. */
export const useIsMotionReduced = create((setState) => {
  const update = (isReduced) => setState(isReduced, true);
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return false;
});
