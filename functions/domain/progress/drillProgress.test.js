import { createResult, createSession } from '../../../test/support/progressRecords.js';

import { buildDrillReport, suggestDrillForCategory } from './drillProgress.js';

function buildReport(sessions) {
  return buildDrillReport({ sessions, drillId: 'straight-blue', today: '2026-06-12', dayCount: 7 });
}

test('pools repeats of the drill in a session and ignores other drills', () => {
  const results = [
    createResult(6, 10),
    createResult(0, 9, { drillId: 'stun' }),
    createResult(7, 10),
  ];

  const { entries } = buildReport([createSession('2026-06-12', { results })]);

  expect(entries).toMatchObject([{ successes: 13, attempts: 20, successRate: 65 }]);
});

test('has no entry for a session that skipped the drill', () => {
  const report = buildReport([createSession('2026-06-12', { results: [createResult(0, 0)] })]);

  expect(report).toMatchObject({ entries: [], bestEntry: null });
});

test.each([
  ['the highest rate', [createResult(6, 10), createResult(16, 20)], 20],
  ['the longer of two equal runs', [createResult(8, 10), createResult(16, 20)], 20],
  [
    'a run of five or more before a perfect shorter one',
    [createResult(4, 4), createResult(2, 5)],
    5,
  ],
  ['a short run when there is no other', [createResult(1, 3), createResult(2, 2)], 2],
])('the best entry of all time is %s', (_, results, expectedAttempts) => {
  const sessions = results.map((result) => createSession('2025-01-01', { results: [result] }));

  expect(buildReport(sessions).bestEntry.attempts).toBe(expectedAttempts);
});

test.each([
  ['advanced', 'hard'],
  ['club', 'easy'],
  ['beginner', 'easy'],
])('suggests to a player at %s level the %s drill', (level, expectedId) => {
  const drills = [
    { id: 'other', category: 'potting', level: 'club' },
    { id: 'hard', category: 'safety', level: 'advanced' },
    { id: 'easy', category: 'safety', level: 'beginner' },
  ];

  expect(suggestDrillForCategory(drills, 'safety', level).id).toBe(expectedId);
});
