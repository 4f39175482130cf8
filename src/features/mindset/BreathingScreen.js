import {
  BREATHING_PATTERNS,
  getBreathingDurationSeconds,
  getBreathingPhase,
} from '@baulkline/domain';
import { useState } from 'react';

import { BreathingGuide } from './BreathingGuide.js';
import { BreathingSetup } from './BreathingSetup.js';
import { BreathingSummary } from './BreathingSummary.js';
import { getBreathingCue, useBreathingCues } from './useBreathingCues.js';
import { useBreathingRun } from './useBreathingRun.js';

function BreathingRun({ pattern, minutes, onRepeat }) {
  const settings = { pattern, durationSeconds: getBreathingDurationSeconds(pattern, minutes) };
  const run = useBreathingRun(settings);
  const phase = getBreathingPhase(pattern, run.elapsedSeconds);
  const cue = getBreathingCue(run.status, phase);
  useBreathingCues(cue);
  return run.status === 'finished' ? (
    <BreathingSummary {...settings} elapsedSeconds={run.elapsedSeconds} onRepeat={onRepeat} />
  ) : (
    <BreathingGuide {...settings} run={run} phase={phase} cue={cue} />
  );
}

function getDefaultSettings(pattern) {
  return { pattern, minutes: BREATHING_PATTERNS[pattern].defaultMinutes };
}

/** Route params: `{ pattern, minutes? }`. */
export function BreathingScreen({ route: { params } }) {
  const [settings, setSettings] = useState({ ...getDefaultSettings(params.pattern), ...params });
  const [isStarted, setIsStarted] = useState(false);

  function selectPattern(pattern) {
    if (pattern !== settings.pattern) {
      setSettings(getDefaultSettings(pattern));
    }
  }

  if (isStarted) {
    return <BreathingRun {...settings} onRepeat={() => setIsStarted(false)} />;
  }
  return (
    <BreathingSetup
      {...settings}
      onChangePattern={selectPattern}
      onChangeMinutes={(minutes) => setSettings((current) => ({ ...current, minutes }))}
      onStart={() => setIsStarted(true)}
    />
  );
}
