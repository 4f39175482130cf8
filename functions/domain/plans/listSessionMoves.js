import { getPlanDayIndex, getTaperStartIndex } from './planDates.js';
import { getPeakWeeklyMinutes, getWeeklyCapMinutes } from './planSchedule.js';

/** Returns the days from `firstIndex` that `session` may take. A full session avoids the taper. */
function listAllowedDays(plan, session, firstIndex) {
  const taperStartIndex = getTaperStartIndex(plan);
  const lastIndex =
    session.dayIndex < taperStartIndex
      ? Math.min(plan.lengthDays, taperStartIndex - 1)
      : plan.lengthDays;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the sessions that change day when `session` moves to `dayIndex`, or null if none fit. */
function rescheduleSessions({ plan, session, dayIndex, capMinutes }) {
  const otherSessions = plan.sessions.filter(({ id }) => id !== session.id);
  const isDelayable = (other) => other.status === 'pending' && other.dayIndex > dayIndex;
  const placedSessions = otherSessions.filter((other) => !isDelayable(other));
  const canPlace = (candidate, index) =>
    placedSessions.every((placed) => placed.dayIndex !== index) &&
    getPeakWeeklyMinutes([...placedSessions, { ...candidate, dayIndex: index }]) <= capMinutes;

  if (!canPlace(session, dayIndex)) {
    return null;
  }
  placedSessions.push({ ...session, dayIndex });
  const changes = [{ id: session.id, dayIndex }];
  for (const later of otherSessions.filter(isDelayable)) {
    const index = listAllowedDays(plan, later, later.dayIndex).find((day) => canPlace(later, day));
    if (index === undefined) {
      return null;
    }
    placedSessions.push({ ...later, dayIndex: index });
    if (index !== later.dayIndex) {
      changes.push({ id: later.id, dayIndex: index });
    }
  }
  return changes;
}

/**
 * Returns `{ dayIndex, changes }` for each free day, from `today`, that a missed `session` can move
 * to. A plan that uses all of `weeklyHours` has no spare minutes in any week, so `changes` (each
 * `{ id, dayIndex }`, starting with `session`) also delays the later sessions that would exceed
 * the cap. `plan.sessions` must be sorted by `dayIndex`.
 */
export function listSessionMoves({ plan, session, weeklyHours, today }) {
  const capMinutes = getWeeklyCapMinutes(plan, weeklyHours);
  return listAllowedDays(plan, session, getPlanDayIndex(plan.startDate, today))
    .filter((dayIndex) => plan.sessions.every((other) => other.dayIndex !== dayIndex))
    .map((dayIndex) => ({
      dayIndex,
      changes: rescheduleSessions({ plan, session, dayIndex, capMinutes }),
    }))
    .filter(({ changes }) => changes !== null);
}
