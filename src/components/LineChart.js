import { addCalendarDays, countDaysBetween } from '@baulkline/domain';
import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { useFormat } from '../i18n/useFormat.js';
import { colors, fonts } from '../theme/tokens.js';

const HEIGHT = 140;
const MARGIN = { top: 10, right: 8, bottom: 26, left: 38 };
const BASELINE_Y = HEIGHT - MARGIN.bottom;
const LABEL_PROPS = { fill: colors.textSecondary, fontFamily: fonts.regular, fontSize: 11 };

function createScales({ width, startDate, endDate, minimum, maximum }) {
  const dayCount = Math.max(1, countDaysBetween(startDate, endDate));
  const plotWidth = width - MARGIN.left - MARGIN.right;
  return {
    getX: (date) => MARGIN.left + (countDaysBetween(startDate, date) / dayCount) * plotWidth,
    getY: (value) =>
      BASELINE_Y - ((value - minimum) / (maximum - minimum)) * (BASELINE_Y - MARGIN.top),
    middleDate: addCalendarDays(startDate, Math.round(dayCount / 2)),
  };
}

/**
 * Plots `series` on a time axis from `startDate` to `endDate`, and values from `minimum` to
 * `maximum`. A series is `{ name, color, points }`, with one `{ date, value }` a day in date order.
 */
export function LineChart({ series, description, formatValue = String, ...domain }) {
  const gradientId = useId();
  const { formatDate } = useFormat();
  const [width, setWidth] = useState(0);
  const { getX, getY, middleDate } = createScales({ width, ...domain });
  const toCoordinates = (points) => points.map(({ date, value }) => [getX(date), getY(value)]);
  const dateLabels = { start: domain.startDate, middle: middleDate, end: domain.endDate };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {[domain.minimum, (domain.minimum + domain.maximum) / 2, domain.maximum].map((value) => (
            <G key={value}>
              <Line
                x1={MARGIN.left}
                x2={width}
                y1={getY(value)}
                y2={getY(value)}
                stroke={colors.track}
              />
              <Text {...LABEL_PROPS} x={0} y={getY(value) + 4}>
                {formatValue(value)}
              </Text>
            </G>
          ))}
          {Object.entries(dateLabels).map(([anchor, date]) => (
            <Text key={anchor} {...LABEL_PROPS} x={getX(date)} y={HEIGHT - 4} textAnchor={anchor}>
              {formatDate(date, 'short')}
            </Text>
          ))}
          <Path
            d={
              area()
                .y0(BASELINE_Y)
                .y1(([, y]) => y)
                .curve(curveMonotoneX)(toCoordinates(series[0].points)) ?? ''
            }
            fill={`url(#${gradientId})`}
          />
          {series.map(({ name, color = 'accent', points }) => (
            <G key={name} stroke={colors[color]} strokeWidth={2}>
              <Path d={line().curve(curveMonotoneX)(toCoordinates(points)) ?? ''} fill="none" />
              {toCoordinates(points.slice(-1)).map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.background} />
              ))}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
