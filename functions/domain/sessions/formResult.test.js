import * as fc from 'fast-check';

import {
  createFormResult,
  isDrillTargetMet,
  listShotOutcomes,
  recordShot,
  setResultCount,
  undoLastShot,
} from './formResult.js';

const EMPTY_RESULT = createFormResult({ id: 'stun', name: 'Stun', category: 'cueball' });
const TYPED_RESULT = { ...EMPTY_RESULT, attempts: '3', successes: '2' };
const shotLists = fc.array(fc.boolean());

test('counts every recorded shot', () => {
  const property = fc.property(shotLists, (shots) => {
    expect(shots.reduce(recordShot, EMPTY_RESULT)).toMatchObject({
      attempts: String(shots.length),
      successes: String(shots.filter(Boolean).length),
    });
  });

  fc.assert(property, { seed: 147 });
});

test('undoLastShot inverts recordShot', () => {
  const property = fc.property(shotLists, (shots) => {
    expect(shots.reduce(undoLastShot, shots.reduce(recordShot, TYPED_RESULT))).toEqual(
      TYPED_RESULT,
    );
  });

  fc.assert(property, { seed: 147 });
});

test('undoLastShot leaves typed counts unchanged', () => {
  const result = setResultCount(recordShot(EMPTY_RESULT, true), 'attempts', '5');

  expect(undoLastShot(result)).toMatchObject({ attempts: '5', successes: '1' });
});

test.each([
  ['attempts that are not a whole number', { attempts: '1,5' }],
  ['successes above attempts', { successes: '4' }],
  ['the maximum attempts', { attempts: '1000' }],
])('recordShot leaves a result with %s unchanged', (_title, counts) => {
  const result = { ...TYPED_RESULT, ...counts };

  expect(recordShot(result, true)).toBe(result);
});

test('lists typed outcomes before tapped ones', () => {
  expect(listShotOutcomes(recordShot(TYPED_RESULT, true))).toEqual([true, true, false, true]);
});

test.each([
  { targetSuccesses: 9, successes: 8, attempts: 8, expected: false },
  { targetSuccesses: 9, successes: 9, attempts: 12, expected: true },
  { targetSuccesses: 9, successes: 9, attempts: 21, expected: false },
  { targetSuccesses: 9, successes: 18, attempts: 40, expected: true },
  { targetSuccesses: null, successes: 19, attempts: 19, expected: false },
  { targetSuccesses: null, successes: 0, attempts: 20, expected: true },
])(
  'a target of $targetSuccesses of 20 is met by $successes of $attempts: $expected',
  ({ targetSuccesses, expected, ...counts }) => {
    expect(isDrillTargetMet({ targetAttempts: 20, targetSuccesses }, counts)).toBe(expected);
  },
);
