export const CHART_HEIGHT = 156;
// The top margin holds the readout of the touched point.
export const CHART_MARGIN = { top: 32, right: 8, bottom: 26, left: 38 };
export const BASELINE_Y = CHART_HEIGHT - CHART_MARGIN.bottom;

/** Returns `getX(date)` and `getY(value)`, in points from the chart's top left corner. */
export function createScales({ width, startDate, endDate, minimum, maximum }) {
  // Date.parse reads every date as UTC midnight, so all days are equally wide.
  const startMs = Date.parse(startDate);
  const durationMs = Date.parse(endDate) - startMs;
  const plotWidth = width - CHART_MARGIN.left - CHART_MARGIN.right;
  const plotHeight = BASELINE_Y - CHART_MARGIN.top;
  const getFraction = (date) => (durationMs === 0 ? 1 : (Date.parse(date) - startMs) / durationMs);
  return {
    getX: (date) => CHART_MARGIN.left + getFraction(date) * plotWidth,
    getY: (value) => BASELINE_Y - ((value - minimum) / (maximum - minimum)) * plotHeight,
  };
}

/** Returns the date of the point nearest to `x` in any series, or null without points. */
export function findNearestDate(series, x, { getX }) {
  const getDistance = (date) => Math.abs(getX(date) - x);
  const dates = series.flatMap(({ points }) => points.map((point) => point.date));
  return dates.reduce(
    (nearest, date) => (getDistance(date) < getDistance(nearest) ? date : nearest),
    dates[0] ?? null,
  );
}

/** Returns the multiples of `step` that enclose the values of `points`, at least a step apart. */
export function getAxisBounds(points, step) {
  const values = points.map((point) => point.value);
  const maximum = Math.max(step, Math.ceil(Math.max(...values) / step) * step);
  const minimum = Math.min(maximum - step, Math.floor(Math.min(...values) / step) * step);
  return { minimum, maximum };
}
