import { calculateSuccessRate } from './calculateSuccessRate.js';
import { listDailyPoints } from './listDailyPoints.js';
import { calculateChange, filterByPeriod, getPeriod, getPreviousPeriod } from './periods.js';
import { averageField, findHighestBreak, listResults } from './summarizeSessions.js';

/**
 * Returns the figures of the `dayCount` days that end `today`. Each trend is
 * `{ value, change, points }`, where `change` compares with the `dayCount` days before.
 */
export function buildProgressReport({ sessions, checkIns, today, dayCount }) {
  const period = getPeriod(today, dayCount);
  const periodSessions = filterByPeriod(sessions, period);
  const previousSessions = filterByPeriod(sessions, getPreviousPeriod(period));

  function buildTrend(getValue) {
    const value = getValue(periodSessions);
    return {
      value,
      change: calculateChange(value, getValue(previousSessions)),
      points: listDailyPoints(periodSessions, getValue),
    };
  }

  return {
    period,
    sessions: periodSessions,
    previousSessions,
    successRate: buildTrend((list) => calculateSuccessRate(listResults(list))),
    highestBreak: buildTrend(findHighestBreak),
    confidence: buildTrend((list) => averageField(list, 'confidence')),
    checkInPoints: listDailyPoints(filterByPeriod(checkIns, period), (list) =>
      averageField(list, 'score'),
    ),
    allTimeHighestBreak: findHighestBreak(sessions),
  };
}
