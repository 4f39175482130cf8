export const POINTS_BY_BALL = { red: 1, yellow: 2, green: 3, brown: 4, blue: 5, pink: 6, black: 7 };

const RED_COUNT = 15;
const COLORS = Object.keys(POINTS_BY_BALL).slice(1);

export function calculateBreakPoints(balls) {
  return balls.reduce((sum, ball) => sum + POINTS_BY_BALL[ball], 0);
}

/**
 * Returns the balls that may follow the legal sequence `balls`. A break may start mid-frame, so
 * any red may be the last one. Consecutive reds are one stroke. Free balls are not supported.
 */
export function listLegalNextBalls(balls) {
  const lastBall = balls.at(-1);
  const reds = balls.filter((ball) => ball === 'red').length < RED_COUNT ? ['red'] : [];
  if (balls.length === 0 || lastBall === 'red') {
    return [...reds, ...COLORS];
  }
  if (balls.at(-2) === 'red') {
    return [...reds, 'yellow'];
  }
  const nextColor = COLORS[COLORS.indexOf(lastBall) + 1];
  return nextColor ? [nextColor] : [];
}
