import { getCutDirection, traceCurve, traceEscape, traceExit, traceRoll } from './ballPaths.js';
import { BALL_DIAMETER, BALL_RADIUS, clampToTable, POCKETS, TABLE } from './tableGeometry.js';
import { getDirection, getSignedAngle, rotateVector, translatePoint } from './vectors.js';

// Lengths are millimetres. `cutAngle` is in degrees, and positive when the object ball leaves to
// the right of the white's line. docs/drills.md describes the layout that these functions return.

export const BAULK_ZONE = {
  x: 0,
  y: 0,
  width: TABLE.baulkLineX,
  height: TABLE.width,
  cornerRadius: 0,
};

function createRoundZone({ x, y }, radius) {
  return {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    cornerRadius: radius,
  };
}

function createLayout({ objectBall, otherBalls = [], zoneRadius, zone, ...options }, paths) {
  const { stroke = 'plain', sidespin = 0, cutAngle = null, pocket } = options;
  const restPoint = (paths.cueBallExitPath ?? paths.cueBallPath).at(-1);
  return {
    balls: [
      { color: 'white', ...paths.cueBallPath[0] },
      ...(objectBall ? [objectBall] : []),
      ...otherBalls,
    ],
    ...paths,
    pocket,
    zone: zoneRadius ? createRoundZone(restPoint, zoneRadius) : zone,
    shot: { stroke, sidespin, cutAngle, objectBallColor: objectBall?.color },
  };
}

function traceCueBall({ cueBall, objectBall, stroke = 'plain', ...options }, objectDirection) {
  const contact = translatePoint(objectBall, objectDirection, -BALL_DIAMETER);
  const approach = getDirection(cueBall, contact);
  return {
    cueBallPath: [cueBall, contact],
    cueBallExitPath: options.rollLength
      ? traceExit({ ...options, contact, approach, objectDirection, stroke })
      : undefined,
  };
}

/**
 * A pot of `objectBall` into `pocket`. The white starts at `cueBall`, or `distance` from the
 * contact at `cutAngle`. With `rollLength`, the layout also shows where the white goes next.
 */
export function createPotLayout(options) {
  const { objectBall, pocket, distance, cutAngle = 0 } = options;
  const target = clampToTable(POCKETS[pocket], BALL_RADIUS);
  const objectDirection = getDirection(objectBall, target);
  const contact = translatePoint(objectBall, objectDirection, -BALL_DIAMETER);
  const cueBall =
    options.cueBall ?? translatePoint(contact, rotateVector(objectDirection, -cutAngle), -distance);
  return createLayout(
    { ...options, cutAngle: getSignedAngle(getDirection(cueBall, contact), objectDirection) },
    {
      ...traceCueBall({ ...options, cueBall }, objectDirection),
      objectBallPath: [{ x: objectBall.x, y: objectBall.y }, target],
    },
  );
}

/** The white at `cueBall` cuts `objectBall` by `cutAngle`, which rolls for `objectRollLength`. */
export function createSafetyLayout(options) {
  const { cueBall, objectBall, cutAngle, objectRollLength } = options;
  const objectDirection = rotateVector(getCutDirection(cueBall, objectBall, cutAngle), cutAngle);
  return createLayout(options, {
    ...traceCueBall(options, objectDirection),
    objectBallPath: objectRollLength
      ? traceRoll(objectBall, objectDirection, objectRollLength)
      : undefined,
  });
}

/** The white at `cueBall` hits `objectBall` after the named `cushions`. */
export function createEscapeLayout(options) {
  const { cueBall, objectBall, cushions } = options;
  return createLayout(options, { cueBallPath: traceEscape(cueBall, objectBall, cushions) });
}

/** The white at `cueBall` sets off towards `bendPoint`, and curves on to `objectBall`. */
export function createSwerveLayout(options) {
  const { cueBall, objectBall, bendPoint } = options;
  const finalDirection = getDirection(bendPoint, objectBall);
  const slideEnd = translatePoint(bendPoint, finalDirection, 300);
  const contact = translatePoint(objectBall, finalDirection, -BALL_DIAMETER);
  return createLayout(options, {
    cueBallPath: [...traceCurve(cueBall, bendPoint, slideEnd), contact],
  });
}

/** The white at `cueBall` rolls towards `aimPoint` for `rollLength`, and hits no ball. */
export function createRollLayout(options) {
  const { cueBall, aimPoint, rollLength } = options;
  return createLayout(options, {
    cueBallPath: traceRoll(cueBall, getDirection(cueBall, aimPoint), rollLength),
  });
}
