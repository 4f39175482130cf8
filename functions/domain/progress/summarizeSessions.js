import { CATEGORIES } from '../constants.js';

import { calculateSuccessRate } from './calculateSuccessRate.js';
import { filterByPeriod, getPeriod } from './periods.js';

/** Returns the sessions dated in the `dayCount` days that end on `endDate`, inclusive. */
export function filterSessionsByPeriod(sessions, endDate, dayCount) {
  return filterByPeriod(sessions, getPeriod(endDate, dayCount));
}

export function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** Returns the mean of `field` to one decimal, or null for no records. */
export function averageField(records, field) {
  return records.length === 0
    ? null
    : Math.round((sumField(records, field) * 10) / records.length) / 10;
}

export function listResults(sessions) {
  return sessions.flatMap((session) => session.results);
}

export function findHighestBreak(sessions) {
  const breaks = sessions.map((session) => session.highestBreak).filter((value) => value !== null);
  return breaks.length === 0 ? null : Math.max(...breaks);
}

/** Returns totals for logged sessions. A measure with no data is null. */
export function summarizeSessions(sessions) {
  const results = listResults(sessions);
  return {
    sessionCount: sessions.length,
    minutes: sumField(sessions, 'minutes'),
    successRate: calculateSuccessRate(results),
    highestBreak: findHighestBreak(sessions),
    averageConfidence: averageField(sessions, 'confidence'),
    successRateByCategory: Object.fromEntries(
      CATEGORIES.map((category) => [
        category,
        calculateSuccessRate(results.filter((result) => result.category === category)),
      ]),
    ),
  };
}

/** Returns the category with the lowest rate, or null when no practised category is higher. */
export function findWeakestCategory(successRateByCategory) {
  const rates = Object.values(successRateByCategory).filter((rate) => rate !== null);
  const lowestRate = Math.min(...rates);
  return rates.some((rate) => rate > lowestRate)
    ? CATEGORIES.find((category) => successRateByCategory[category] === lowestRate)
    : null;
}
