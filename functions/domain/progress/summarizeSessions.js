import { addCalendarDays } from '../calendarDate.js';
import { CATEGORIES } from '../constants.js';
import { calculateSuccessRate } from './calculateSuccessRate.js';

/** Returns the sessions dated in the `dayCount` days that end on `endDate`, inclusive. */
export function filterSessionsByPeriod(sessions, endDate, dayCount) {
  const startDate = addCalendarDays(endDate, 1 - dayCount);
  return sessions.filter((session) => session.date >= startDate && session.date <= endDate);
}

/** Returns totals for logged sessions. A measure with no data is null. */
export function summarizeSessions(sessions) {
  const results = sessions.flatMap((session) => session.results);
  const breaks = sessions.map((session) => session.highestBreak).filter((value) => value !== null);
  const confidenceSum = sessions.reduce((sum, session) => sum + session.confidence, 0);
  return {
    sessionCount: sessions.length,
    minutes: sessions.reduce((sum, session) => sum + session.minutes, 0),
    successRate: calculateSuccessRate(results),
    highestBreak: breaks.length === 0 ? null : Math.max(...breaks),
    averageConfidence:
      sessions.length === 0 ? null : Math.round((confidenceSum * 10) / sessions.length) / 10,
    successRateByCategory: Object.fromEntries(
      CATEGORIES.map((category) => [
        category,
        calculateSuccessRate(results.filter((result) => result.category === category)),
      ]),
    ),
  };
}

/** Returns the category with the lowest rate, or null when fewer than two have attempts. */
export function findWeakestCategory(successRateByCategory) {
  const practised = CATEGORIES.filter((category) => successRateByCategory[category] !== null);
  practised.sort((first, second) => successRateByCategory[first] - successRateByCategory[second]);
  return practised.length < 2 ? null : practised[0];
}
