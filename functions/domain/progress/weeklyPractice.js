import { addCalendarDays, getWeekStart } from '../calendarDate.js';

import { filterByPeriod } from './periods.js';
import { sumField } from './summarizeSessions.js';

/** Returns `{ startDate, minutes }` for the last `weekCount` weeks from Monday, oldest first. */
export function listWeeklyMinutes(sessions, today, weekCount) {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addCalendarDays(currentWeekStart, (index + 1 - weekCount) * 7);
    const week = { startDate, endDate: addCalendarDays(startDate, 6) };
    return { startDate, minutes: sumField(filterByPeriod(sessions, week), 'minutes') };
  });
}

/**
 * Returns the number of consecutive weeks with a session, for `sessions` sorted newest first.
 * The current week is unfinished, so it extends the streak but does not end it.
 */
export function countWeekStreak(sessions, today) {
  let weekStart = getWeekStart(today);
  let weekCount = sessions.some(({ date }) => date >= weekStart) ? 1 : 0;
  for (const { date } of sessions) {
    if (date < weekStart) {
      weekStart = addCalendarDays(weekStart, -7);
      if (date < weekStart) {
        break;
      }
      weekCount += 1;
    }
  }
  return weekCount;
}
