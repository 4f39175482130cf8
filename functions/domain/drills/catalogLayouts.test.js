import { DRILL_CATALOG, findCatalogDrill } from './drillCatalog.js';
import { BALL_DIAMETER, BALL_RADIUS, clampToTable, POCKETS, SPOTS } from './tableGeometry.js';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getSignedAngle,
  translatePoint,
} from './vectors.js';

const TOLERANCE = 0.01;
const MAX_POT_CUT_ANGLE = 45;
// A middle pocket's opening narrows quickly as the approach leaves the perpendicular.
const MAX_MIDDLE_POCKET_ANGLE = 45;
// A ball whose centre passes nearer than this to a pocket's centre meets the jaws.
const POCKET_CLEARANCE = 130;

function getDistanceToSegment(point, start, end) {
  const direction = getDirection(start, end);
  const projection = getDotProduct(translatePoint(point, start, -1), direction);
  const length = Math.min(Math.max(projection, 0), getDistance(start, end));
  return getDistance(point, translatePoint(start, direction, length));
}

function getDistanceToPath(point, path) {
  return Math.min(
    ...path.slice(1).map((end, index) => getDistanceToSegment(point, path[index], end)),
  );
}

function listObstacles(balls, path) {
  return balls.filter((ball) => getDistanceToPath(ball, path) < BALL_DIAMETER - TOLERANCE);
}

function isOnTable(point) {
  return getDistance(point, clampToTable(point, BALL_RADIUS)) < TOLERANCE;
}

function getCueBallRestPoint({ cueBallPath, cueBallExitPath }) {
  return (cueBallExitPath ?? cueBallPath).at(-1);
}

/** Returns `[id, layout]` rows for the drills whose layout has every one of `fields`. */
function listLayouts(...fields) {
  return DRILL_CATALOG.filter(({ layout }) => fields.every((field) => layout[field])).map(
    ({ id, layout }) => [id, layout],
  );
}

describe.each(listLayouts())('%s', (_id, layout) => {
  const { balls, cueBallPath, cueBallExitPath = [], objectBallPath = [] } = layout;

  test('every ball and path is on the table', () => {
    const points = [...balls, ...cueBallPath, ...cueBallExitPath, ...objectBallPath];

    expect(points.filter((point) => !isOnTable(point))).toEqual([]);
  });

  test('no two balls overlap', () => {
    const isOverlapping = (ball, index) =>
      balls.slice(index + 1).some((other) => getDistance(ball, other) < BALL_DIAMETER - TOLERANCE);

    expect(balls.filter(isOverlapping)).toEqual([]);
  });

  test('every colour is on its spot', () => {
    const colorBalls = balls.filter(({ color }) => color in SPOTS);

    expect(colorBalls).toEqual(colorBalls.map(({ color }) => ({ color, ...SPOTS[color] })));
  });

  test('cueBallPath is unobstructed', () => {
    expect(listObstacles(balls.slice(1), cueBallPath)).toEqual([]);
  });

  test('the white stays clear of the pockets', () => {
    const path = [...cueBallPath, ...cueBallExitPath.slice(1)];
    const isNear = (pocket) => getDistanceToPath(POCKETS[pocket], path) < POCKET_CLEARANCE;

    expect(Object.keys(POCKETS).filter(isNear)).toEqual([]);
  });
});

// balls[0] is the white and balls[1] the object ball.

test.each(listLayouts('cueBallExitPath'))('%s: cueBallExitPath is unobstructed', (_id, layout) => {
  expect(listObstacles(layout.balls.slice(2), layout.cueBallExitPath)).toEqual([]);
});

test.each(listLayouts('objectBallPath'))('%s: objectBallPath is unobstructed', (_id, layout) => {
  expect(listObstacles(layout.balls.slice(2), layout.objectBallPath)).toEqual([]);
});

test.each(listLayouts().filter(([, layout]) => layout.shot.objectBallColor))(
  '%s: cueBallPath ends touching the object ball',
  (_id, { balls, cueBallPath }) => {
    expect(getDistance(cueBallPath.at(-1), balls[1])).toBeCloseTo(BALL_DIAMETER);
  },
);

test.each(listLayouts('objectBallPath'))(
  '%s: the object ball leaves along the line of centres',
  (_id, { cueBallPath, objectBallPath: [start, next] }) => {
    const lineOfCenters = getDirection(cueBallPath.at(-1), start);

    expect(getSignedAngle(lineOfCenters, getDirection(start, next))).toBeCloseTo(0);
  },
);

test.each(listLayouts('pocket'))('%s: the pot has a makeable cut angle', (_id, layout) => {
  const angle = getSignedAngle(
    getDirection(...layout.cueBallPath),
    getDirection(...layout.objectBallPath),
  );

  expect(Math.abs(angle)).toBeLessThanOrEqual(MAX_POT_CUT_ANGLE);
});

test.each(listLayouts('pocket').filter(([, { pocket }]) => pocket.startsWith('middle')))(
  '%s: the middle pocket is open to the object ball',
  (_id, { pocket, objectBallPath }) => {
    const perpendicular = getDirection(SPOTS.blue, POCKETS[pocket]);
    const angle = getSignedAngle(perpendicular, getDirection(...objectBallPath));

    expect(Math.abs(angle)).toBeLessThanOrEqual(MAX_MIDDLE_POCKET_ANGLE);
  },
);

test.each(listLayouts('zone'))('%s: the white stops in the zone', (_id, layout) => {
  const { x, y, width, height } = layout.zone;
  const restPoint = getCueBallRestPoint(layout);

  expect(Math.abs(restPoint.x - (x + width / 2))).toBeLessThan(width / 2);
  expect(Math.abs(restPoint.y - (y + height / 2))).toBeLessThan(height / 2);
});

test.each(listLayouts('zone'))('%s: the zone is inside the cushions', (_id, { zone }) => {
  const corners = [
    { x: zone.x, y: zone.y },
    { x: zone.x + zone.width, y: zone.y + zone.height },
  ];

  expect(corners.map((corner) => clampToTable(corner, 0))).toEqual(corners);
});

test.each(['one-cushion-escape', 'two-cushion-escape', 'swerve-escape'])(
  '%s starts snookered',
  (id) => {
    const [white, red, ...otherBalls] = findCatalogDrill(id).layout.balls;

    expect(listObstacles(otherBalls, [white, red])).toHaveLength(1);
  },
);

test('laying-a-snooker leaves the yellow between the white and the red', () => {
  const { layout } = findCatalogDrill('laying-a-snooker');
  const sightLine = [getCueBallRestPoint(layout), layout.objectBallPath.at(-1)];

  expect(getDistanceToPath(SPOTS.yellow, sightLine)).toBeLessThan(BALL_RADIUS);
});

test('splitting-the-pack takes the white to the pink', () => {
  const restPoint = getCueBallRestPoint(findCatalogDrill('splitting-the-pack').layout);

  expect(getDistance(restPoint, SPOTS.pink)).toBeLessThan(BALL_DIAMETER + 15);
});
