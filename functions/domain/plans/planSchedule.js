import { MAX_PLANNED_SESSION_MINUTES } from './planSchemas.js';

/** Returns evenly spread day indexes. The weekly pattern repeats, so any 7 days hold it once. */
export function listSessionDays(lengthDays, sessionsPerWeek) {
  const weekdayOffsets = Array.from({ length: sessionsPerWeek }, (_, index) =>
    Math.floor((index * 7) / sessionsPerWeek),
  );
  return Array.from({ length: lengthDays }, (_, index) => index + 1).filter((dayIndex) =>
    weekdayOffsets.includes((dayIndex - 1) % 7),
  );
}

export function getSessionMinutes(weeklyHours, sessionsPerWeek) {
  return Math.min(MAX_PLANNED_SESSION_MINUTES, Math.floor((weeklyHours * 60) / sessionsPerWeek));
}

/** Divides `minutes` between catalogue `drills` and sets attempts that fit each share. */
export function allocateDrills(drills, minutes) {
  const drillMinutes = Math.floor(minutes / drills.length);
  return drills.map((drill) => {
    const targetAttempts = Math.max(1, Math.floor(drillMinutes / drill.minutesPerAttempt));
    return {
      catalogId: drill.id,
      category: drill.category,
      minutes: drillMinutes,
      targetAttempts,
      targetSuccesses: Math.ceil(targetAttempts / 2),
    };
  });
}
