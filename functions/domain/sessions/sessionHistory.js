import { calculateSuccessRate } from '../progress/calculateSuccessRate.js';

const RECENT_SESSION_COUNT = 3;

/** Whether `session` holds the highest break of `sessions`. A tie goes to the earlier record. */
export function isPersonalBestBreak(session, sessions) {
  const isBeatenBy = (other) =>
    other.highestBreak > session.highestBreak ||
    (other.highestBreak === session.highestBreak && other.createdAt < session.createdAt);
  return (
    session.highestBreak > 0 &&
    !sessions.some((other) => other.id !== session.id && isBeatenBy(other))
  );
}

/** Returns the rate of `drillId` in the first of `sessions` (newest first) to play it, or null. */
export function findLastDrillRate(sessions, drillId) {
  const isPlayed = (result) => result.drillId === drillId && result.attempts > 0;
  const session = sessions.find(({ results }) => results.some(isPlayed));
  return session ? calculateSuccessRate(session.results.filter(isPlayed)) : null;
}

/** Returns the distinct drills of the latest of `sessions` (newest first). */
export function listRecentDrillIds(sessions) {
  const results = sessions.slice(0, RECENT_SESSION_COUNT).flatMap((session) => session.results);
  return [...new Set(results.map((result) => result.drillId))];
}
