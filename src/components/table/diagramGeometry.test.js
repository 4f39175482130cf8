import { DRILL_CATALOG, findCatalogDrill, getDistance, TABLE } from '@baulkline/domain';

import { enlargeBalls, OUTER_LENGTH, OUTER_WIDTH, toTablePoint } from './diagramGeometry.js';

const { balls: breakOffBalls } = findCatalogDrill('break-off').layout;

function hasOverlap(circles) {
  return circles.some((circle, index) =>
    circles
      .slice(index + 1)
      .some((other) => getDistance(circle, other) < circle.radius + other.radius - 0.001),
  );
}

test.each([true, false])(
  'no enlarged catalogue balls overlap when isUniform is %s',
  (isUniform) => {
    const drills = DRILL_CATALOG.filter(({ layout }) =>
      hasOverlap(enlargeBalls(layout.balls, 72, isUniform)),
    );

    expect(drills.map(({ id }) => id)).toEqual([]);
  },
);

test('isUniform gives every ball the same radius', () => {
  expect(new Set(enlargeBalls(breakOffBalls, 45, true).map(({ radius }) => radius)).size).toBe(1);
});

test('without isUniform a lone ball keeps maxRadius beside a triangle', () => {
  const blue = enlargeBalls(breakOffBalls, 72, false).find(({ color }) => color === 'blue');

  expect(blue.radius).toBe(72);
});

test('a ball that touches a cushion is drawn inside it', () => {
  expect(enlargeBalls([{ x: 1000, y: 26.25 }], 45, true)).toEqual([{ x: 1000, y: 45, radius: 45 }]);
});

test.each([
  [
    'the centre',
    { x: OUTER_WIDTH, y: OUTER_LENGTH / 2 },
    { x: TABLE.length / 2, y: TABLE.width / 2 },
  ],
  ['the top left pocket', { x: OUTER_WIDTH / 2 + 130, y: 130 }, { x: TABLE.length, y: 0 }],
])('toTablePoint finds %s in a view twice as wide as the diagram', (_title, point, expected) => {
  expect(toTablePoint(point, { width: 2 * OUTER_WIDTH, height: OUTER_LENGTH })).toEqual(expected);
});
