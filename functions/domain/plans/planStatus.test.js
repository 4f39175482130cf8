import { getPlanStatus } from './planStatus.js';

test.each([
  ['a pending session on the last day', { today: '2026-06-14' }, 'active'],
  ['a passed end date', { today: '2026-06-15' }, 'completed'],
  ['every session done or skipped', { statuses: ['done', 'skipped'] }, 'completed'],
  ['a session returned to pending', { storedStatus: 'completed' }, 'active'],
  ['a replacement after completion', { storedStatus: 'completed', activePlanId: 'b' }, 'completed'],
  ['a replacement from another phone', { activePlanId: 'b' }, 'archived'],
  ['an end date after archiving', { storedStatus: 'archived', today: '2026-07-01' }, 'archived'],
])('status of a plan with %s', (_, input, expectedStatus) => {
  const { storedStatus = 'active', statuses = ['done', 'pending'], ...overrides } = input;
  const status = getPlanStatus({
    plan: { id: 'a', startDate: '2026-06-01', lengthDays: 14, status: storedStatus },
    plannedSessions: statuses.map((value) => ({ status: value })),
    activePlanId: 'a',
    today: '2026-06-05',
    ...overrides,
  });

  expect(status).toBe(expectedStatus);
});
