import { clampToTable, SPOTS } from './tableGeometry.js';
import { getDistance, rotateVector, translatePoint } from './vectors.js';

/** Diagrams enlarge balls to this radius, because true size would be 5 points on a phone. */
export const DIAGRAM_BALL_RADIUS = 40;

const MAX_RED_COUNT = 15;
const START_POINTS = { ...SPOTS, white: { x: 600, y: 1030 }, red: { x: 2950, y: 889 } };
const SPOT_SNAP_DISTANCE = 40;
const SEARCH_RADIUS_STEP = 10;
const SEARCH_ANGLE_STEP = 15;

/** Returns the whole-millimetre point nearest to `target` where an enlarged ball fits. */
function findFreePoint(target, otherBalls) {
  const center = clampToTable(target, DIAGRAM_BALL_RADIUS);
  // 21 balls cover a small part of the table, so the search always ends.
  for (let radius = 0; ; radius += SEARCH_RADIUS_STEP) {
    for (let degrees = 0; degrees < 360; degrees += SEARCH_ANGLE_STEP) {
      const candidate = translatePoint(center, rotateVector({ x: -1, y: 0 }, degrees), radius);
      const { x, y } = clampToTable(candidate, DIAGRAM_BALL_RADIUS);
      const point = { x: Math.round(x), y: Math.round(y) };
      if (otherBalls.every((ball) => getDistance(ball, point) >= 2 * DIAGRAM_BALL_RADIUS)) {
        return point;
      }
    }
  }
}

/** A set has fifteen reds and one of every other ball. */
export function canAddBall(balls, color) {
  const count = balls.filter((ball) => ball.color === color).length;
  return count < (color === 'red' ? MAX_RED_COUNT : 1);
}

/** Appends a ball: a colour on its spot, the white in the D, or a red behind the pink. */
export function addBall(balls, color) {
  return [...balls, { color, ...findFreePoint(START_POINTS[color], balls) }];
}

export function removeBall(balls, ballIndex) {
  return balls.filter((_, index) => index !== ballIndex);
}

/** Moves a ball as near to `target` as the cushions and other balls allow. It snaps to a spot. */
export function moveBall(balls, ballIndex, target) {
  const spot = Object.values(SPOTS).find(
    (point) => getDistance(point, target) <= SPOT_SNAP_DISTANCE,
  );
  const point = findFreePoint(spot ?? target, removeBall(balls, ballIndex));
  return balls.map((ball, index) => (index === ballIndex ? { ...ball, ...point } : ball));
}

/** Returns the index of the ball nearest to `point` within `maxDistance`, or null. */
export function findNearestBallIndex(balls, point, maxDistance) {
  const distances = balls.map((ball) => getDistance(ball, point));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= maxDistance ? distances.indexOf(nearestDistance) : null;
}
