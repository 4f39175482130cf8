import { addCalendarDays, parseCalendarDate } from '../calendarDate.js';
import { sumField } from '../progress/summarizeSessions.js';

export const MIN_BREATHING_MINUTES = 1;
export const MAX_BREATHING_MINUTES = 10;
export const BREATHING_PATTERN_IDS = ['box', '478'];

export const BREATHING_PATTERNS = {
  box: {
    defaultMinutes: 3,
    requiredHoldCycleCount: Infinity,
    phases: [
      { type: 'inhale', seconds: 4, endsWithFullLungs: true },
      { type: 'hold', seconds: 4, endsWithFullLungs: true },
      { type: 'exhale', seconds: 4, endsWithFullLungs: false },
      { type: 'hold', seconds: 4, endsWithFullLungs: false },
    ],
  },
  // Repeated seven-second holds can cause dizziness, so the default run has only four cycles.
  478: {
    defaultMinutes: 1,
    requiredHoldCycleCount: 4,
    phases: [
      { type: 'inhale', seconds: 4, endsWithFullLungs: true },
      { type: 'hold', seconds: 7, endsWithFullLungs: true },
      { type: 'exhale', seconds: 8, endsWithFullLungs: false },
    ],
  },
};

function getCycleSeconds(pattern) {
  return sumField(BREATHING_PATTERNS[pattern].phases, 'seconds');
}

/** Returns `minutes` rounded up to a whole number of cycles of `pattern` ("box" or "478"). */
export function getBreathingDurationSeconds(pattern, minutes) {
  if (!BREATHING_PATTERN_IDS.includes(pattern)) {
    throw new RangeError(`pattern must be the string "box" or "478", received ${pattern}`);
  }
  const isInRange = minutes >= MIN_BREATHING_MINUTES && minutes <= MAX_BREATHING_MINUTES;
  if (!Number.isInteger(minutes) || !isInRange) {
    throw new RangeError(
      `minutes must be an integer from ${MIN_BREATHING_MINUTES} to ${MAX_BREATHING_MINUTES}, received ${minutes}`,
    );
  }
  const cycleSeconds = getCycleSeconds(pattern);
  return Math.ceil((minutes * 60) / cycleSeconds) * cycleSeconds;
}

/** Returns the number of complete cycles in `seconds`. */
export function countBreathingCycles(pattern, seconds) {
  return Math.floor(seconds / getCycleSeconds(pattern));
}

/**
 * Returns the phase of a run at `elapsedSeconds`: its fields in BREATHING_PATTERNS, its `index` in
 * the cycle, the second of the run at which it ends, and whether holds have become optional.
 */
export function getBreathingPhase(pattern, elapsedSeconds) {
  const { phases, requiredHoldCycleCount } = BREATHING_PATTERNS[pattern];
  const cycleCount = countBreathingCycles(pattern, elapsedSeconds);
  let index = 0;
  let endSeconds = cycleCount * getCycleSeconds(pattern) + phases[0].seconds;
  while (endSeconds <= elapsedSeconds) {
    index += 1;
    endSeconds += phases[index].seconds;
  }
  const isHoldOptional = cycleCount >= requiredHoldCycleCount;
  return { ...phases[index], index, endSeconds, isHoldOptional };
}

/** Totals the runs of the seven local days that end on `today`. */
export function summarizeBreathingWeek(runs, today) {
  const startMs = parseCalendarDate(addCalendarDays(today, -6)).getTime();
  const recentRuns = runs.filter((run) => run.createdAt >= startMs);
  return { runCount: recentRuns.length, seconds: sumField(recentRuns, 'seconds') };
}
