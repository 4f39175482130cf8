import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';
import { useLocalValue } from '../../sync/useLocalValue.js';

// Each cue has its own effect, so that the run can be followed with the eyes shut.
const HAPTIC_EFFECTS = {
  inhale: 'heavy',
  hold: 'selection',
  optionalHold: 'selection',
  exhale: 'light',
  finished: 'success',
};

export function useBreathingHapticsSetting() {
  const [isEnabled = true, setIsEnabled] = useLocalValue('mindset/isHapticsEnabled');
  return [isEnabled, setIsEnabled];
}

/** Returns the key in `mindset.breathing.cues` that says what to do now. */
export function getBreathingCue(status, phase) {
  if (status === 'paused' || status === 'finished') {
    return status;
  }
  return phase.type === 'hold' && phase.isHoldOptional ? 'optionalHold' : phase.type;
}

/** Marks each change of `cue` with a haptic effect and a screen-reader announcement. */
export function useBreathingCues(cue) {
  const { t } = useTranslation();
  const [isHapticsEnabled] = useBreathingHapticsSetting();

  const signalCue = useEffectEvent((currentCue) => {
    AccessibilityInfo.announceForAccessibility(t(`mindset.breathing.cues.${currentCue}`));
    if (isHapticsEnabled && currentCue in HAPTIC_EFFECTS) {
      playHaptic(HAPTIC_EFFECTS[currentCue]);
    }
  });

  useEffect(() => signalCue(cue), [cue]);
}
