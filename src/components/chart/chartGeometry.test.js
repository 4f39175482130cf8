import { createScales, findNearestDate, getAxisBounds } from './chartGeometry.js';

// The plot spans x = 38 to 338, at 10 points a day, across the October clock change.
const DOMAIN = { width: 346, startDate: '2026-10-10', endDate: '2026-11-09' };
const scales = createScales({ ...DOMAIN, minimum: 0, maximum: 10 });

test.each([
  ['2026-10-10', 38],
  ['2026-10-11', 48],
  ['2026-10-30', 238],
  ['2026-11-09', 338],
])('positions %s by elapsed days', (date, expectedX) => {
  expect(scales.getX(date)).toBeCloseTo(expectedX);
});

test('positions the only day of a one-day axis at the end', () => {
  const { getX } = createScales({ ...DOMAIN, startDate: DOMAIN.endDate });

  expect(getX(DOMAIN.endDate)).toBe(338);
});

test('finds the nearest date in any series', () => {
  const series = [{ points: [{ date: '2026-10-10' }] }, { points: [{ date: '2026-10-30' }] }];

  expect(findNearestDate(series, 150, scales)).toBe('2026-10-30');
});

test('finds no date without points', () => {
  expect(findNearestDate([{ points: [] }], 150, scales)).toBeNull();
});

test.each([
  [[48, 71], 40, 80],
  [[60], 40, 60],
  [[0], 0, 20],
  [[100], 80, 100],
  [[0, 100], 0, 100],
])('encloses %j between %d and %d', (values, minimum, maximum) => {
  const points = values.map((value) => ({ value }));

  expect(getAxisBounds(points, 20)).toEqual({ minimum, maximum });
});
