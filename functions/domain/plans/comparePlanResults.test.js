import { comparePlanResults } from './comparePlanResults.js';

/** Each argument lists the successes, out of 10, of one drill in successive sessions. */
function listImprovements(successesBeforePlan, successesInPlan) {
  const createSessions = (month, successCounts) =>
    successCounts.map((successes, index) => ({
      id: `${month}-${index}`,
      date: `2026-${month}-1${index}`,
      results: [{ drillId: 'stun', name: 'Stun', attempts: 10, successes }],
    }));
  const planSessions = createSessions('06', successesInPlan);
  const plan = {
    startDate: '2026-06-01',
    sessions: planSessions.map(({ id }) => ({ loggedSessionId: id })),
  };
  const loggedSessions = [...createSessions('05', successesBeforePlan), ...planSessions].reverse();
  return comparePlanResults(plan, loggedSessions).improvements;
}

test.each([
  ['the month before the plan', [3, 4], [5, 6], [{ rateBefore: 35, rateAfter: 60 }]],
  ['the earlier half of the plan', [], [4, 5, 6, 7], [{ rateBefore: 45, rateAfter: 65 }]],
])('compares the later half of a plan with %s', (_, before, during, expectedImprovements) => {
  expect(listImprovements(before, during)).toMatchObject(expectedImprovements);
});

test.each([
  ['has a single result', [], [9]],
  ['got worse', [7], [5, 6]],
])('omits a drill that %s', (_, before, during) => {
  expect(listImprovements(before, during)).toEqual([]);
});
