import { BALL_POINTS } from '../drills/tableGeometry.js';

const RED_COUNT = 15;
const COLORS = ['yellow', 'green', 'brown', 'blue', 'pink', 'black'];

export function calculateBreakPoints(balls) {
  return balls.reduce((sum, ball) => sum + BALL_POINTS[ball], 0);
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
