import { BALL_DIAMETER, BALL_RADIUS, TABLE } from './tableGeometry.js';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getSine,
  normalizeVector,
  rotateVector,
  scaleVector,
  translatePoint,
} from './vectors.js';

// A path is the list of points that a ball's centre passes through.

/** A ball touches a cushion when its dot product with the outward `normal` equals `offset`. */
const CUSHIONS = {
  baulk: { normal: { x: -1, y: 0 }, offset: -BALL_RADIUS },
  top: { normal: { x: 1, y: 0 }, offset: TABLE.length - BALL_RADIUS },
  left: { normal: { x: 0, y: -1 }, offset: -BALL_RADIUS },
  right: { normal: { x: 0, y: 1 }, offset: TABLE.width - BALL_RADIUS },
};

/** The white's forward spin at contact, as a fraction of natural roll. */
const SPIN_BY_STROKE = {
  follow: 1,
  plain: 1,
  stunRun: 0.1,
  stun: 0,
  softScrew: -0.5,
  deepScrew: -1,
};

// speed² / (friction × gravity) in millimetres, for 1.5 m/s and a friction coefficient of 0.2.
const SLIDE_SCALE = 1150;
const CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
// The velocity along the cushion that full sidespin adds, as a fraction of the ball's speed.
const SIDESPIN_THROW = 0.35;

function getGap(point, { normal, offset }) {
  return offset - getDotProduct(point, normal);
}

function getDistanceToCushion(point, direction, cushion) {
  const approachRate = getDotProduct(direction, cushion.normal);
  return approachRate > 0 ? getGap(point, cushion) / approachRate : Infinity;
}

function getReboundDirection(direction, { normal }, sidespin) {
  const mirrored = translatePoint(direction, normal, -2 * getDotProduct(direction, normal));
  const rightward = rotateVector(normal, 90);
  return normalizeVector(translatePoint(mirrored, rightward, sidespin * SIDESPIN_THROW));
}

/** Samples a quadratic Bézier curve, which is the parabola that a sliding ball follows. */
export function traceCurve(start, control, end) {
  return CURVE_FRACTIONS.map((fraction) => {
    const startTerm = scaleVector(start, (1 - fraction) ** 2);
    const partialSum = translatePoint(startTerm, control, 2 * fraction * (1 - fraction));
    return translatePoint(partialSum, end, fraction ** 2);
  });
}

/** `sidespin` is from -1 (left) to 1 (right), and halves at each cushion. */
export function traceRoll(start, direction, length, sidespin = 0) {
  const cushions = Object.values(CUSHIONS);
  const distances = cushions.map((cushion) => getDistanceToCushion(start, direction, cushion));
  const distance = Math.min(length, ...distances);
  const end = translatePoint(start, direction, distance);
  const origin = { x: start.x, y: start.y };
  if (distance === length) {
    return [origin, end];
  }
  const rebound = getReboundDirection(direction, cushions[distances.indexOf(distance)], sidespin);
  return [origin, ...traceRoll(end, rebound, length - distance, sidespin / 2)];
}

/**
 * Returns the white's path from `contact`. It leaves along the tangent, and friction bends it
 * until it rolls with 5/7 of that velocity plus 2/7 of its spin, for `rollLength` millimetres.
 */
export function traceExit({ contact, approach, objectDirection, stroke, sidespin, rollLength }) {
  const initial = translatePoint(
    approach,
    objectDirection,
    -getDotProduct(approach, objectDirection),
  );
  const final = translatePoint(
    scaleVector(initial, 5 / 7),
    approach,
    (2 / 7) * SPIN_BY_STROKE[stroke],
  );
  const halfSlide = (SLIDE_SCALE * getDistance(initial, final)) / 2;
  const control = translatePoint(contact, initial, halfSlide);
  const slide = traceCurve(contact, control, translatePoint(control, final, halfSlide));
  return [
    ...slide,
    ...traceRoll(slide.at(-1), normalizeVector(final), rollLength, sidespin).slice(1),
  ];
}

/** Returns the direction in which the white at `start` cuts `objectBall` by `cutAngle` degrees. */
export function getCutDirection(start, objectBall, cutAngle) {
  const sine = (BALL_DIAMETER * getSine(cutAngle)) / getDistance(start, objectBall);
  return rotateVector(getDirection(start, objectBall), (-Math.asin(sine) * 180) / Math.PI);
}

/** Returns the path that hits `objectBall` full after the named cushions, by the mirror method. */
export function traceEscape(start, objectBall, cushionNames) {
  const image = cushionNames
    .map((name) => CUSHIONS[name])
    .reduceRight(
      (point, cushion) => translatePoint(point, cushion.normal, 2 * getGap(point, cushion)),
      objectBall,
    );
  return traceRoll(start, getDirection(start, image), getDistance(start, image) - BALL_DIAMETER);
}
