import { createSession } from '../../../test/support/progressRecords.js';

import { countWeekStreak, listWeeklyMinutes } from './weeklyPractice.js';

const WEDNESDAY = '2027-01-06';

const createSessions = (dates) => dates.map((date) => createSession(date));

test('sums minutes from Monday to Sunday, with 0 for an empty week', () => {
  const sessions = createSessions(['2027-01-04', '2027-01-03', '2026-12-28', '2026-12-20']);

  expect(listWeeklyMinutes(sessions, WEDNESDAY, 3)).toEqual([
    { startDate: '2026-12-21', minutes: 0 },
    { startDate: '2026-12-28', minutes: 120 },
    { startDate: '2027-01-04', minutes: 60 },
  ]);
});

test.each([
  ['is 0 without sessions', [], 0],
  ['counts a week once', ['2027-01-05', '2027-01-04'], 1],
  ['crosses the new year', ['2027-01-04', '2027-01-03', '2026-12-28', '2026-12-21'], 3],
  ['survives a current week without a session yet', ['2027-01-03', '2026-12-27'], 2],
  ['stops at an empty week', ['2027-01-04', '2026-12-27', '2026-12-20'], 1],
  ['is 0 after a whole week without a session', ['2026-12-27'], 0],
])('the week streak %s', (_, dates, expectedWeekCount) => {
  expect(countWeekStreak(createSessions(dates), WEDNESDAY)).toBe(expectedWeekCount);
});
