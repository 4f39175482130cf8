// Rates here are fractions from 0 to 1.
const RATE_GAIN_PER_PLAN = 0.1;

/** The rate that a drill without results starts from, so that its target rises to the pass mark. */
export function getDefaultStartRate(drill) {
  return Math.max(0, drill.targetRate - RATE_GAIN_PER_PLAN);
}

/**
 * Returns the stored form of a catalogue `drill` that lasts `minutes`. `progress` is the fraction
 * of the plan's days that have passed.
 */
export function createPlannedDrill({ drill, minutes, startRate, progress }) {
  const targetAttempts = Math.floor(minutes / drill.minutesPerAttempt);
  const rate = Math.min(1, startRate + RATE_GAIN_PER_PLAN * progress);
  return {
    catalogId: drill.id,
    category: drill.category,
    minutes,
    targetAttempts,
    targetSuccesses: Math.max(1, Math.round(targetAttempts * rate)),
  };
}

export function getPlanProgress(dayIndex, lengthDays) {
  return (dayIndex - 1) / lengthDays;
}
