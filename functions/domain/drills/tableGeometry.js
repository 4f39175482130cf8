// Millimetres inside the cushions. Seen from the baulk end, x runs away from the player and
// y runs from left to right.
export const TABLE = { length: 3569, width: 1778, baulkLineX: 737, dRadius: 292 };
export const BALL_DIAMETER = 52.5;
export const BALL_RADIUS = BALL_DIAMETER / 2;

export const BALL_POINTS = { red: 1, yellow: 2, green: 3, brown: 4, blue: 5, pink: 6, black: 7 };

export const SPOTS = {
  yellow: { x: 737, y: 1181 },
  green: { x: 737, y: 597 },
  brown: { x: 737, y: 889 },
  blue: { x: 1784.5, y: 889 },
  pink: { x: 2676.75, y: 889 },
  black: { x: 3245, y: 889 },
};

export const POCKETS = {
  baulkLeft: { x: 0, y: 0 },
  baulkRight: { x: 0, y: TABLE.width },
  middleLeft: { x: TABLE.length / 2, y: 0 },
  middleRight: { x: TABLE.length / 2, y: TABLE.width },
  topLeft: { x: TABLE.length, y: 0 },
  topRight: { x: TABLE.length, y: TABLE.width },
};

/** Returns the nearest point to `{ x, y }` that is at least `margin` inside the cushions. */
export function clampToTable({ x, y }, margin) {
  return {
    x: Math.min(Math.max(x, margin), TABLE.length - margin),
    y: Math.min(Math.max(y, margin), TABLE.width - margin),
  };
}
