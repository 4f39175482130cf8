// Points and vectors are `{ x, y }` in table coordinates (see tableGeometry.js).

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the unit vector from `start` to `end`. */
export function getDirection(start, end) {
  const distance = getDistance(start, end);
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

export function scaleVector({ x, y }, factor) {
  return { x: x * factor, y: y * factor };
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / Math.hypot(vector.x, vector.y));
}

/** Returns `point + vector × factor`. */
export function translatePoint(point, vector, factor) {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y;
}

/** Positive `degrees` turn to the right, as seen along `vector`. */
export function rotateVector({ x, y }, degrees) {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the degrees, from -180 to 180, that rotate `first` onto `second`. */
export function getSignedAngle(first, second) {
  const crossProduct = first.x * second.y - first.y * second.x;
  return Math.atan2(crossProduct, getDotProduct(first, second)) / RADIANS_PER_DEGREE;
}

export function getSine(degrees) {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}
