import {
  createCheckIn,
  createResult,
  createSession,
} from '../../../test/support/progressRecords.js';

import { buildProgressReport } from './buildProgressReport.js';
import { compareDrillRates } from './drillProgress.js';
import { groupSessionsByMonth } from './groupSessionsByMonth.js';
import { findWeakestCategory } from './summarizeSessions.js';

// The period is 23 to 29 October, across the clock change, and the previous one 16 to 22.
function buildReport(sessions, checkIns = []) {
  return buildProgressReport({ sessions, checkIns, today: '2026-10-29', dayCount: 7 });
}

test('includes the first and last day of the period and nothing outside it', () => {
  const dates = ['2026-10-30', '2026-10-29', '2026-10-23', '2026-10-22'];

  const { sessions } = buildReport(dates.map((date) => createSession(date)));

  expect(sessions.map(({ date }) => date)).toEqual(['2026-10-29', '2026-10-23']);
});

test.each([
  ['successRate', 60],
  ['highestBreak', 31],
  ['confidence', 6.5],
])('combines two sessions of one day into one %s point', (trendName, value) => {
  const date = '2026-10-25';

  const report = buildReport([
    createSession(date, { results: [createResult(13, 20)], highestBreak: 12, confidence: 6 }),
    createSession(date, { results: [createResult(5, 10)], highestBreak: 31, confidence: 7 }),
  ]);

  expect(report[trendName].points).toEqual([{ date, value }]);
});

test('plots no rate for a session without attempts', () => {
  const report = buildReport([createSession('2026-10-25', { results: [createResult(0, 0)] })]);

  expect(report.successRate).toEqual({ value: null, change: null, points: [] });
});

test('plots a break of 0 but not an empty break, oldest first', () => {
  const report = buildReport([
    createSession('2026-10-27', { highestBreak: 8 }),
    createSession('2026-10-26', { highestBreak: null }),
    createSession('2026-10-25', { highestBreak: 0 }),
  ]);

  expect(report.highestBreak.points).toEqual([
    { date: '2026-10-25', value: 0 },
    { date: '2026-10-27', value: 8 },
  ]);
});

test('compares with the previous period only, to one decimal', () => {
  const report = buildReport([
    createSession('2026-10-23', { results: [createResult(2, 3)] }),
    createSession('2026-10-16', { results: [createResult(1, 6)] }),
    createSession('2026-10-15', { results: [createResult(10, 10)] }),
  ]);

  expect(report.successRate.change).toBe(50);
});

test('has no change when the previous period is empty', () => {
  expect(buildReport([createSession('2026-10-23')]).confidence.change).toBeNull();
});

test('keeps check-ins out of the session confidence', () => {
  const date = '2026-10-24';

  const report = buildReport(
    [createSession(date, { confidence: 4 })],
    [createCheckIn(date, 9), createCheckIn(date, 8), createCheckIn('2026-10-01', 1)],
  );

  expect(report.confidence.points).toEqual([{ date, value: 4 }]);
  expect(report.checkInPoints).toEqual([{ date, value: 8.5 }]);
});

test('shows a drill improving while a harder drill lowers the pooled rate', () => {
  const harderResult = createResult(3, 30, { drillId: 'long-blues' });

  const report = buildReport([
    createSession('2026-10-24', { results: [createResult(8, 10), harderResult] }),
    createSession('2026-10-17', { results: [createResult(7, 10)] }),
  ]);

  expect(report.successRate.change).toBe(-42.5);
  expect(compareDrillRates(report.sessions, report.previousSessions)).toMatchObject([
    { drillId: 'long-blues', successRate: 10, change: null },
    { drillId: 'straight-blue', successRate: 80, change: 10 },
  ]);
});

test.each([
  [{ potting: [6, 10], safety: [0, 10] }, 'safety'],
  [{ potting: [40, 200], cueball: [5, 10], safety: [0, 9] }, 'potting'],
  [{ potting: [6, 10] }, null],
  [{ potting: [6, 10], safety: [6, 10] }, null],
  [{}, null],
])('findWeakestCategory of the [successes, attempts] %j is %s', (scores, expectedCategory) => {
  const results = Object.entries(scores).map(([category, [successes, attempts]]) =>
    createResult(successes, attempts, { category }),
  );

  expect(findWeakestCategory(results)).toBe(expectedCategory);
});

test('groups the same month of different years separately', () => {
  const sessions = ['2027-01-09', '2027-01-02', '2026-01-30'].map((date) => createSession(date));

  expect(groupSessionsByMonth(sessions)).toMatchObject([
    { startDate: '2027-01-01', minutes: 120 },
    { startDate: '2026-01-01', minutes: 60 },
  ]);
});
