import * as fc from 'fast-check';

import { parseBalls, serializeBalls } from './ballList.js';
import {
  addBall,
  canAddBall,
  DIAGRAM_BALL_RADIUS,
  findNearestBallIndex,
  moveBall,
} from './ballPlacement.js';
import { clampToTable, SPOTS } from './tableGeometry.js';
import { getDistance } from './vectors.js';

const FULL_SET = ['white', ...Object.keys(SPOTS), ...Array(15).fill('red')].reduce(addBall, []);
const PROPERTY_OPTIONS = { seed: 147, numRuns: 15 };

// Targets beyond one corner make the balls pile up against two cushions.
const coordinate = fc.oneof(fc.integer({ min: -300, max: 150 }), fc.integer({ min: 0, max: 4000 }));
const movedSet = fc
  .array(fc.record({ index: fc.nat(21), x: coordinate, y: coordinate }), { minLength: 40 })
  .map((moves) => moves.reduce((balls, move) => moveBall(balls, move.index, move), FULL_SET));

test('no sequence of moves overlaps two balls', () => {
  const isApart = (ball, index, balls) =>
    balls.slice(index + 1).every((other) => getDistance(ball, other) >= 2 * DIAGRAM_BALL_RADIUS);

  fc.assert(
    fc.property(movedSet, (balls) => balls.every(isApart)),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of moves takes a ball off the table', () => {
  const isOnTable = (ball) => getDistance(ball, clampToTable(ball, DIAGRAM_BALL_RADIUS)) === 0;

  fc.assert(
    fc.property(movedSet, (balls) => balls.every(isOnTable)),
    PROPERTY_OPTIONS,
  );
});

test('parseBalls restores what serializeBalls stored', () => {
  fc.assert(
    fc.property(movedSet, (balls) => {
      expect(parseBalls(serializeBalls(balls))).toEqual(balls);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an empty table is stored as null', () => {
  expect(serializeBalls([])).toBeNull();
});

test('addBall puts a colour on its spot', () => {
  expect(addBall([], 'black')).toEqual([{ color: 'black', ...SPOTS.black }]);
});

test.each([
  ['red', 21, true],
  ['red', 22, false],
  ['white', 0, true],
  ['white', 1, false],
])('canAddBall for %s with the first %d balls of a set is %s', (color, count, expected) => {
  expect(canAddBall(FULL_SET.slice(0, count), color)).toBe(expected);
});

test.each([
  ['keeps a free target', { x: 1000, y: 300 }, { x: 1000, y: 300 }],
  ['snaps to a spot within 40 mm', { x: 3220, y: 870 }, SPOTS.black],
  ['does not snap from 50 mm', { x: 3195, y: 889 }, { x: 3195, y: 889 }],
])('moveBall %s', (_title, target, expected) => {
  expect(moveBall(addBall([], 'red'), 0, target)).toEqual([{ color: 'red', ...expected }]);
});

test.each([
  [{ x: 737, y: 1100 }, 1],
  [{ x: 1500, y: 200 }, null],
])('findNearestBallIndex at %j is %s', (point, expected) => {
  expect(findNearestBallIndex(FULL_SET, point, 300)).toBe(expected);
});
