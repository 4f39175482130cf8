import { sumField } from '../progress/summarizeSessions.js';

import { getTaperStartIndex } from './planDates.js';
import { MAX_PLANNED_SESSION_MINUTES } from './planSchemas.js';

const TAPER_FRACTION = 0.6;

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

export function getTaperMinutes(sessionMinutes) {
  return Math.floor(sessionMinutes * TAPER_FRACTION);
}

/** Returns `{ dayIndex, minutes, isTaper }` for each session of a plan. */
export function createPlanSchedule(plan, weeklyHours) {
  const minutes = getSessionMinutes(weeklyHours, plan.sessionsPerWeek);
  const taperStartIndex = getTaperStartIndex(plan);
  return listSessionDays(plan.lengthDays, plan.sessionsPerWeek).map((dayIndex) => {
    const isTaper = dayIndex >= taperStartIndex;
    return { dayIndex, minutes: isTaper ? getTaperMinutes(minutes) : minutes, isTaper };
  });
}

export function sumPlannedMinutes(items) {
  return sumField(items, 'minutes');
}

/** Returns the greatest total of minutes in any 7 consecutive days, without skipped sessions. */
export function getPeakWeeklyMinutes(sessions) {
  const countedSessions = sessions.filter(({ status }) => status !== 'skipped');
  const sumWeekFrom = (startIndex) =>
    sumPlannedMinutes(
      countedSessions.filter(({ dayIndex }) => dayIndex >= startIndex && dayIndex < startIndex + 7),
    );
  return Math.max(0, ...countedSessions.map(({ dayIndex }) => sumWeekFrom(dayIndex)));
}

/**
 * Returns the minutes that any 7 days of a saved `plan` may hold. The plan's own weekly total is
 * always allowed, because `weeklyHours` can be lowered after the plan is built.
 */
export function getWeeklyCapMinutes(plan, weeklyHours) {
  const sessionMinutes = Math.max(...plan.sessions.map(({ minutes }) => minutes));
  return Math.max(weeklyHours * 60, plan.sessionsPerWeek * sessionMinutes);
}

/** Whether a skipped `session` fits the weekly cap again: a moved one may have used its minutes. */
export function canRestoreSkippedSession({ plan, session, weeklyHours }) {
  const sessions = plan.sessions.map((other) =>
    other.id === session.id ? { ...other, status: 'pending' } : other,
  );
  return getPeakWeeklyMinutes(sessions) <= getWeeklyCapMinutes(plan, weeklyHours);
}
