import {
  clampToTable,
  getDirection,
  getDistance,
  rotateVector,
  TABLE,
  translatePoint,
} from '@baulkline/domain';

export const RAIL_WIDTH = 130;
export const OUTER_LENGTH = TABLE.length + 2 * RAIL_WIDTH;
export const OUTER_WIDTH = TABLE.width + 2 * RAIL_WIDTH;

/** Maps table coordinates to the upright view, which has the baulk end at the bottom. */
export const UPRIGHT_TRANSFORM = `matrix(0 -1 1 0 0 ${TABLE.length})`;

/** Returns the millimetres that one point covers when an upright diagram is fitted into `size`. */
export function getUprightScale(size) {
  return Math.max(OUTER_WIDTH / size.width, OUTER_LENGTH / size.height);
}

/** Converts a point in a view of `size` that holds an upright diagram to table coordinates. */
export function toTablePoint(viewPoint, size) {
  const scale = getUprightScale(size);
  return {
    x: TABLE.length / 2 - (viewPoint.y - size.height / 2) * scale,
    y: TABLE.width / 2 + (viewPoint.x - size.width / 2) * scale,
  };
}

/**
 * Returns `balls` with a `radius` of at most `maxRadius`, overlapping neither each other nor a
 * cushion. With `isUniform` all take the smallest radius; otherwise only crowded balls shrink.
 */
export function enlargeBalls(balls, maxRadius, isUniform) {
  const clampedBalls = balls.map((ball) => ({ ...ball, ...clampToTable(ball, maxRadius) }));
  const radii = clampedBalls.map((ball) => {
    const neighbors = clampedBalls.filter((other) => other !== ball);
    return Math.min(maxRadius, ...neighbors.map((other) => getDistance(ball, other) / 2));
  });
  const smallestRadius = Math.min(...radii);
  return clampedBalls.map((ball, index) => ({
    ...ball,
    radius: isUniform ? smallestRadius : radii[index],
  }));
}

// Each SVG element is a native view, so these functions merge many shapes into one path.

export function toCirclesPath(circles) {
  return circles
    .map(({ x, y, radius }) => {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

export function toLinePath(points) {
  return `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

/** Returns the line through `points`, with an open arrowhead of `headLength` at its end. */
export function toArrowPath(points, headLength) {
  const tip = points.at(-1);
  const backward = getDirection(tip, points.at(-2));
  const getCorner = (degrees) => translatePoint(tip, rotateVector(backward, degrees), headLength);
  return toLinePath(points) + toLinePath([getCorner(-30), tip, getCorner(30)]);
}
