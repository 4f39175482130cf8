import { CATEGORIES } from '../constants.js';

import { calculateSuccessRate } from './calculateSuccessRate.js';
import { filterByPeriod, getPeriod } from './periods.js';

// With fewer attempts, one shot could make a category the weakest or the strongest.
const MIN_CATEGORY_ATTEMPTS = 10;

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

/** Returns `{ category, successRate }` for each category with enough attempts to be ranked. */
export function listRankableCategories(results) {
  return CATEGORIES.flatMap((category) => {
    const categoryResults = results.filter((result) => result.category === category);
    return sumField(categoryResults, 'attempts') >= MIN_CATEGORY_ATTEMPTS
      ? [{ category, successRate: calculateSuccessRate(categoryResults) }]
      : [];
  });
}

/** Returns the rankable category with the lowest rate, or null when no other is higher. */
export function findWeakestCategory(results) {
  const categories = listRankableCategories(results);
  const lowestRate = Math.min(...categories.map(({ successRate }) => successRate));
  return categories.some(({ successRate }) => successRate > lowestRate)
    ? categories.find(({ successRate }) => successRate === lowestRate).category
    : null;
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
    weakestCategory: findWeakestCategory(results),
  };
}
