import { LEVELS } from '../constants.js';

import { calculateSuccessRate } from './calculateSuccessRate.js';
import { groupByKey } from './groupByKey.js';
import { listDailyPoints } from './listDailyPoints.js';
import { calculateChange, filterByPeriod, getPeriod, getPreviousPeriod } from './periods.js';
import { sumField } from './summarizeSessions.js';

// One lucky shot is 100%, which no real run could beat.
const MIN_BEST_ATTEMPTS = 5;

export function listAttemptedResults(session) {
  return session.results.filter((result) => result.attempts > 0);
}

/** Returns one entry for each session that attempted the drill, in the order of `sessions`. */
function listDrillEntries(sessions, drillId) {
  return sessions.flatMap((session) => {
    const results = listAttemptedResults(session).filter((result) => result.drillId === drillId);
    if (results.length === 0) {
      return [];
    }
    return {
      sessionId: session.id,
      date: session.date,
      name: results[0].name,
      attempts: sumField(results, 'attempts'),
      successes: sumField(results, 'successes'),
      successRate: calculateSuccessRate(results),
    };
  });
}

function findBestEntry(entries) {
  const longEntries = entries.filter((entry) => entry.attempts >= MIN_BEST_ATTEMPTS);
  const candidates = longEntries.length > 0 ? longEntries : [...entries];
  candidates.sort(
    (first, second) => second.successRate - first.successRate || second.attempts - first.attempts,
  );
  return candidates[0] ?? null;
}

/** Returns one drill's `entries` and `bestEntry` of all time, and its figures in the period. */
export function buildDrillReport({ sessions, drillId, today, dayCount }) {
  const period = getPeriod(today, dayCount);
  const entries = listDrillEntries(sessions, drillId);
  const periodEntries = filterByPeriod(entries, period);
  const successRate = calculateSuccessRate(periodEntries);
  const previousRate = calculateSuccessRate(filterByPeriod(entries, getPreviousPeriod(period)));
  return {
    period,
    entries,
    bestEntry: findBestEntry(entries),
    attemptCount: sumField(entries, 'attempts'),
    successRate: {
      value: successRate,
      change: calculateChange(successRate, previousRate),
      points: listDailyPoints(periodEntries, calculateSuccessRate),
    },
  };
}

/** Returns each attempted drill's rate and its change since `previousSessions`, most tried first. */
export function compareDrillRates(sessions, previousSessions) {
  const groupResults = (list) =>
    groupByKey(list.flatMap(listAttemptedResults), (result) => result.drillId);
  const previousResults = groupResults(previousSessions);
  return [...groupResults(sessions)]
    .map(([drillId, results]) => {
      const successRate = calculateSuccessRate(results);
      const previousRate = calculateSuccessRate(previousResults.get(drillId) ?? []);
      return {
        drillId,
        name: results[0].name,
        attemptCount: sumField(results, 'attempts'),
        successRate,
        change: calculateChange(successRate, previousRate),
      };
    })
    .sort((first, second) => second.attemptCount - first.attemptCount);
}

/** Returns the first of `drills` in `category` that is nearest to `level`, easier before harder. */
export function suggestDrillForCategory(drills, category, level) {
  const getRank = (drill) => LEVELS.indexOf(drill.level);
  const getDistance = (drill) => Math.abs(getRank(drill) - LEVELS.indexOf(level));
  const candidates = drills.filter((drill) => drill.category === category);
  candidates.sort(
    (first, second) => getDistance(first) - getDistance(second) || getRank(first) - getRank(second),
  );
  return candidates[0];
}
