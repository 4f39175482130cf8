import { traceEscape, traceExit, traceRoll } from './ballPaths.js';
import { BALL_RADIUS, SPOTS, TABLE } from './tableGeometry.js';
import { getDirection, getSignedAngle, rotateVector } from './vectors.js';

const UP_THE_TABLE = { x: 1, y: 0 };

function getFinalAngle(path) {
  return getSignedAngle(UP_THE_TABLE, getDirection(path.at(-2), path.at(-1)));
}

function traceCut(stroke, cutAngle) {
  return traceExit({
    contact: SPOTS.blue,
    approach: UP_THE_TABLE,
    objectDirection: rotateVector(UP_THE_TABLE, cutAngle),
    stroke,
    rollLength: 200,
  });
}

// 33.7 degrees is the natural half-ball angle, atan(sin 30° cos 30° / (sin² 30° + 2/5)).
test.each([
  ['stun', -30, 60],
  ['plain', -30, 33.7],
  ['plain', 30, -33.7],
  ['follow', 0, 0],
  ['deepScrew', -30, 109.1],
])('%s with a cutAngle of %d deflects the white by %d degrees', (stroke, cutAngle, expected) => {
  expect(getFinalAngle(traceCut(stroke, cutAngle))).toBeCloseTo(expected, 1);
});

test('screw on a straight shot reverses the white', () => {
  expect(Math.abs(getFinalAngle(traceCut('softScrew', 0)))).toBeCloseTo(180);
});

test('follow starts near the tangent and then bends forward', () => {
  const path = traceCut('follow', -30);

  expect(getFinalAngle(path.slice(0, 2))).toBeGreaterThan(55);
});

test('a ball without sidespin rebounds at the mirror angle', () => {
  const path = traceRoll(SPOTS.blue, rotateVector(UP_THE_TABLE, 60), 1500);

  expect(getFinalAngle(path)).toBeCloseTo(-60);
});

test('a ball rebounds one radius from the cushion', () => {
  const [, rebound] = traceRoll(SPOTS.blue, UP_THE_TABLE, 2000);

  expect(rebound.x).toBeCloseTo(TABLE.length - BALL_RADIUS);
});

test('right sidespin throws the rebound to the right', () => {
  const path = traceRoll(SPOTS.blue, UP_THE_TABLE, 2000, 1);

  expect(path.at(-1).y).toBeGreaterThan(SPOTS.blue.y);
});

test('an escape between two balls on the centre line meets the cushion halfway', () => {
  const [, rebound] = traceEscape(SPOTS.brown, SPOTS.pink, ['right']);

  expect(rebound.x).toBeCloseTo((SPOTS.brown.x + SPOTS.pink.x) / 2);
});
