import { addCalendarDays } from '../calendarDate.js';
import {
  calculateSuccessRate,
  filterSessionsByPeriod,
  listAttemptedResults,
} from '../progress/index.js';

const BASELINE_DAY_COUNT = 30;

/**
 * Returns the sessions logged for `plan`, and `{ drillId, rateBefore, rateAfter }` for each drill
 * that improved, largest gain first. `rateAfter` pools the later half of a drill's results in the
 * plan. `rateBefore` pools the 30 days before the plan or, without those, the earlier half.
 * `loggedSessions` must be sorted newest first.
 */
export function comparePlanResults(plan, loggedSessions) {
  const loggedIds = new Set(plan.sessions.map(({ loggedSessionId }) => loggedSessionId));
  const planSessions = loggedSessions.filter(({ id }) => loggedIds.has(id));
  const planResults = planSessions.flatMap(listAttemptedResults);
  const baselineResults = filterSessionsByPeriod(
    loggedSessions,
    addCalendarDays(plan.startDate, -1),
    BASELINE_DAY_COUNT,
  ).flatMap(listAttemptedResults);
  const getGain = ({ rateBefore, rateAfter }) => rateAfter - rateBefore;

  const improvements = [...new Set(planResults.map(({ drillId }) => drillId))]
    .map((drillId) => {
      const isOfDrill = (result) => result.drillId === drillId;
      const results = planResults.filter(isOfDrill);
      const laterCount = Math.ceil(results.length / 2);
      return {
        drillId,
        name: results[0].name,
        rateBefore:
          calculateSuccessRate(baselineResults.filter(isOfDrill)) ??
          calculateSuccessRate(results.slice(laterCount)),
        rateAfter: calculateSuccessRate(results.slice(0, laterCount)),
      };
    })
    .filter((comparison) => comparison.rateBefore !== null && getGain(comparison) > 0)
    .sort((first, second) => getGain(second) - getGain(first));
  return { planSessions, improvements };
}
