import { createLoggedPlanRecords } from '../../../test/support/sessionRecords.js';

import { getLoggedSessionLinks } from './loggedSessionLinks.js';
import { selectPlans } from './selectPlans.js';

const TODAY = '2026-06-01';
const { plans, plannedSessions, loggedSessions } = createLoggedPlanRecords({
  userId: 'player',
  today: TODAY,
});
const [loggedSession] = loggedSessions;

function selectPlan(storedFields, history) {
  return selectPlans({
    plans,
    plannedSessions: [{ ...plannedSessions[0], ...storedFields }],
    links: getLoggedSessionLinks(Object.fromEntries(history.map((entry) => [entry.id, entry]))),
    activePlanId: plans[0].id,
    today: TODAY,
  })[0];
}

test.each(['skipped', 'pending'])('a logged session that is stored as %s is done', (status) => {
  const { sessions } = selectPlan({ status, loggedSessionId: null }, [loggedSession]);

  expect(sessions).toMatchObject([{ status: 'done', loggedSessionId: loggedSession.id }]);
});

test('a session that is stored as done is pending without its logged session', () => {
  expect(selectPlan({ status: 'done' }, [])).toMatchObject({
    status: 'active',
    sessions: [{ status: 'pending', loggedSessionId: null }],
  });
});

test('a session that was logged twice links to the later one', () => {
  const history = [
    { ...loggedSession, id: 'later', createdAt: 2 },
    { ...loggedSession, id: 'earlier', createdAt: 1 },
  ];

  expect(selectPlan({}, history).sessions).toMatchObject([{ loggedSessionId: 'later' }]);
});
