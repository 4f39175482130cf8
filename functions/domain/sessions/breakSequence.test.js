import * as fc from 'fast-check';

import { calculateBreakPoints, listLegalNextBalls } from './breakSequence.js';

const COLORS = ['yellow', 'green', 'brown', 'blue', 'pink', 'black'];
const FIFTEEN_REDS_WITH_BLACKS = Array(15).fill(['red', 'black']).flat();

function isLegalBreak(balls) {
  return balls.every((ball, index) => listLegalNextBalls(balls.slice(0, index)).includes(ball));
}

test.each([
  ['reds alternating with colors', ['red', 'black', 'red', 'pink'], 15],
  ['the six colors', COLORS, 27],
  ['the last red, yellow, yellow', ['red', 'yellow', 'yellow'], 5],
  ['two reds in one stroke', ['red', 'red', 'blue'], 7],
  ['a clearance from the blue', ['blue', 'pink', 'black'], 18],
  ['the maximum', [...FIFTEEN_REDS_WITH_BLACKS, ...COLORS], 147],
])('accepts and counts %s', (_title, balls, expectedPoints) => {
  expect(isLegalBreak(balls)).toBe(true);
  expect(calculateBreakPoints(balls)).toBe(expectedPoints);
});

test.each([
  ['two blacks after a red', ['red', 'black', 'black']],
  ['a clearance that skips yellow', ['red', 'yellow', 'green']],
  ['a red during the clearance', ['red', 'black', 'yellow', 'red']],
  ['a red after an opening color', ['blue', 'red']],
  ['a sixteenth red', [...FIFTEEN_REDS_WITH_BLACKS, 'red']],
  ['a ball after the final black', ['pink', 'black', 'black']],
])('rejects %s', (_title, balls) => {
  expect(isLegalBreak(balls)).toBe(false);
});

test('no legal sequence exceeds 147', () => {
  const choices = fc.array(fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 3, 5, 6), { minLength: 40 });
  const property = fc.property(choices, (indexes) => {
    const balls = indexes.reduce((sequence, index) => {
      const legalBalls = listLegalNextBalls(sequence);
      // After a red, index 0 selects black, which steers the sequence towards the maximum.
      const options = sequence.at(-1) === 'red' ? [...legalBalls].reverse() : legalBalls;
      return options.length > 0 ? [...sequence, options[index % options.length]] : sequence;
    }, []);
    expect(calculateBreakPoints(balls)).toBeLessThanOrEqual(147);
  });

  fc.assert(property, { seed: 147 });
});
