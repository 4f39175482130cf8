/** "Club · 20 attempts" or "Your drill · 10 attempts". */
export function summarizeDrill(t, { level, targetAttempts }) {
  const origin = level ? t(`common.levels.${level}`) : t('drills.ownDrill');
  // A no-break space keeps the number with its noun when the line wraps.
  const attempts = t('common.attempts', { count: targetAttempts }).replace(' ', '\u00A0');
  return `${origin} · ${attempts}`;
}

export function describeBall(t, { color, x, y }) {
  return t('drills.diagram.ballPosition', {
    ball: t(`common.balls.${color}`),
    length: Math.round(x / 10),
    width: Math.round(y / 10),
  });
}

// More reds than this are counted, because their positions would take minutes to read aloud.
const MAX_DESCRIBED_RED_COUNT = 5;

/** Returns the text alternative of a diagram. */
export function describeBalls(t, balls) {
  const otherBalls = balls.filter(({ color }) => color !== 'red');
  const redCount = balls.length - otherBalls.length;
  const describeEach = (list) => list.map((ball) => describeBall(t, ball));
  const sentences =
    redCount > MAX_DESCRIBED_RED_COUNT
      ? [...describeEach(otherBalls), t('drills.diagram.redCount', { count: redCount })]
      : describeEach(balls);
  return t('drills.diagram.description', {
    balls: sentences.join('. ') || t('drills.editor.emptyTable'),
  });
}
