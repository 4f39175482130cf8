import { findLastDrillRate, isPersonalBestBreak, listRecentDrillIds } from './sessionHistory.js';

test.each([
  ['beats every other', 41, { highestBreak: 40, createdAt: 1 }, true],
  ['is the first', 12, { highestBreak: null, createdAt: 1 }, true],
  ['equals an earlier one', 40, { highestBreak: 40, createdAt: 1 }, false],
  ['was equalled later', 40, { highestBreak: 40, createdAt: 3 }, true],
  ['was beaten later', 40, { highestBreak: 41, createdAt: 3 }, false],
  ['is 0', 0, { highestBreak: null, createdAt: 1 }, false],
  ['is not recorded', null, { highestBreak: null, createdAt: 1 }, false],
])('isPersonalBestBreak for a break that %s', (_title, highestBreak, other, expected) => {
  const session = { id: 'session', highestBreak, createdAt: 2 };

  expect(isPersonalBestBreak(session, [session, { id: 'other', ...other }])).toBe(expected);
});

describe('findLastDrillRate', () => {
  const sessions = [
    { results: [{ drillId: 'gate', successes: 1, attempts: 2 }] },
    { results: [{ drillId: 'stun', successes: 8, attempts: 20 }] },
    { results: [{ drillId: 'stun', successes: 2, attempts: 20 }] },
  ];

  test('uses the newest session with the drill', () => {
    expect(findLastDrillRate(sessions, 'stun')).toBe(40);
  });

  test('returns null for a drill that was never played', () => {
    expect(findLastDrillRate(sessions, 'line-up')).toBeNull();
  });
});

test('listRecentDrillIds lists each drill of the last three sessions once', () => {
  const sessions = ['stun', 'gate', 'stun', 'line-up'].map((drillId) => ({
    results: [{ drillId }],
  }));

  expect(listRecentDrillIds(sessions)).toEqual(['stun', 'gate']);
});
