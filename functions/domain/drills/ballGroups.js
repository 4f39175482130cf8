import { BALL_DIAMETER, SPOTS } from './tableGeometry.js';
import { getSine } from './vectors.js';

const TRIANGLE_ROW_SIZES = [1, 2, 3, 4, 5];

export function createRed(x, y) {
  return { color: 'red', x, y };
}

export function createSpottedBall(color) {
  return { color, ...SPOTS[color] };
}

/** Returns the six colours on their spots, without `excludedColor`. */
export function createSpottedColors(excludedColor) {
  return Object.keys(SPOTS)
    .filter((color) => color !== excludedColor)
    .map(createSpottedBall);
}

/** Returns `count` reds spaced evenly between `start` and `end`, with none on either. */
export function createRedsBetween(start, end, count) {
  return Array.from({ length: count }, (_, index) => {
    const fraction = (index + 1) / (count + 1);
    return createRed(
      start.x + (end.x - start.x) * fraction,
      start.y + (end.y - start.y) * fraction,
    );
  });
}

/** Returns the fifteen reds behind the pink, row by row and from left to right. */
export function createRedTriangle() {
  const apexX = SPOTS.pink.x + BALL_DIAMETER + 2;
  return TRIANGLE_ROW_SIZES.flatMap((rowSize, rowIndex) =>
    Array.from({ length: rowSize }, (_, index) =>
      createRed(
        apexX + rowIndex * BALL_DIAMETER * getSine(60),
        SPOTS.pink.y + (index - rowIndex / 2) * BALL_DIAMETER,
      ),
    ),
  );
}
