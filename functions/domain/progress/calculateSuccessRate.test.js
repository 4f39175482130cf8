import * as fc from 'fast-check';

import { createResult } from '../../../test/support/progressRecords.js';

import { calculateSuccessRate } from './calculateSuccessRate.js';

const resultArbitrary = fc
  .integer({ min: 1, max: 1000 })
  .chain((attempts) => fc.nat(attempts).map((successes) => ({ attempts, successes })));

test.each([
  ['pools attempts across drills', [createResult(13, 20), createResult(5, 10)], 60],
  ['rounds down below a half', [createResult(1, 3)], 33.3],
  ['rounds a half up', [createResult(1, 16)], 6.3],
  ['rounds up a half that floating point stores low', [createResult(23, 80)], 28.8],
  ['ignores a result without attempts', [createResult(0, 0), createResult(1, 2)], 50],
  ['returns 0 when every attempt missed', [createResult(0, 5)], 0],
  ['returns null without attempts', [createResult(0, 0)], null],
  ['returns null without results', [], null],
])('%s', (_, results, expectedRate) => {
  expect(calculateSuccessRate(results)).toBe(expectedRate);
});

test('equals half-up rounding in integer arithmetic', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ attempts, successes }) => {
      const tenths = (2000n * BigInt(successes) + BigInt(attempts)) / (2n * BigInt(attempts));

      expect(calculateSuccessRate([{ attempts, successes }])).toBe(Number(tenths) / 10);
    }),
    { seed: 147, numRuns: 2000 },
  );
});
