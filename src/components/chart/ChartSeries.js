import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens.js';

import { BASELINE_Y } from './chartGeometry.js';

export const DASH_PATTERN = [4, 4];
// Above this count, dots would merge into a thick line.
const MAX_DOT_COUNT = 45;

/** One line, with a dot for each day that has a value and a ring on `markedPoint`. */
export function ChartSeries({ series, scales: { getX, getY }, markedPoint, hasArea }) {
  const gradientId = useId();
  const color = colors[series.color ?? 'accent'];
  const coordinates = series.points.map(({ date, value }) => [getX(date), getY(value)]);
  const createArea = area()
    .y0(BASELINE_Y)
    .y1(([, y]) => y)
    .curve(curveMonotoneX);
  if (coordinates.length === 0) {
    return null;
  }
  return (
    <>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={createArea(coordinates)} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={line().curve(curveMonotoneX)(coordinates)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={series.isDashed ? DASH_PATTERN : undefined}
      />
      {coordinates.length <= MAX_DOT_COUNT && (
        // One path of round caps costs one native view, where circles would cost one each.
        <Path
          d={coordinates.map(([x, y]) => `M${x} ${y}h0.1`).join('')}
          stroke={color}
          strokeWidth={5}
          strokeLinecap="round"
        />
      )}
      {markedPoint && (
        <Circle
          cx={getX(markedPoint.date)}
          cy={getY(markedPoint.value)}
          r={4.5}
          fill={colors.background}
          stroke={color}
          strokeWidth={2}
        />
      )}
    </>
  );
}
