import { groupByKey } from './groupByKey.js';
import { sumField } from './summarizeSessions.js';

/** Returns `{ startDate, minutes, sessions }` for each month, in the order of `sessions`. */
export function groupSessionsByMonth(sessions) {
  return [...groupByKey(sessions, ({ date }) => `${date.slice(0, 7)}-01`)].map(
    ([startDate, monthSessions]) => ({
      startDate,
      minutes: sumField(monthSessions, 'minutes'),
      sessions: monthSessions,
    }),
  );
}
