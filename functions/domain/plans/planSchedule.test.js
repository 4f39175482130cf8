import { canRestoreSkippedSession, getSessionMinutes, listSessionDays } from './planSchedule.js';

test.each([
  [1, [1, 8]],
  [2, [1, 4, 8]],
  [3, [1, 3, 5, 8, 10]],
  [5, [1, 2, 3, 5, 6, 8, 9, 10]],
])('%i a week over 10 days fall on days %j', (sessionsPerWeek, expectedDays) => {
  expect(listSessionDays(10, sessionsPerWeek)).toEqual(expectedDays);
});

test.each([
  [1, 7, 8],
  [4, 3, 80],
  [20, 1, 180],
])(
  '%i hours over %i sessions give %i minutes each',
  (weeklyHours, sessionCount, expectedMinutes) => {
    expect(getSessionMinutes(weeklyHours, sessionCount)).toBe(expectedMinutes);
  },
);

test.each([
  ['its minutes are unused', [1, 8], 2, true],
  ['a moved session has used its minutes', [2, 8], 2, false],
  ['weeklyHours was lowered after the plan was saved', [1, 8], 1, true],
])('restoring a skipped session when %s', (_, pendingDays, weeklyHours, expectedResult) => {
  const createSession = (dayIndex, status) => ({
    id: `${dayIndex}`,
    dayIndex,
    minutes: 60,
    status,
  });
  const session = createSession(4, 'skipped');
  const sessions = [session, ...pendingDays.map((day) => createSession(day, 'pending'))];

  expect(
    canRestoreSkippedSession({ plan: { sessionsPerWeek: 2, sessions }, session, weeklyHours }),
  ).toBe(expectedResult);
});
