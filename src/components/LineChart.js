import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormat } from '../i18n/useFormat.js';
import { colors } from '../theme/tokens.js';

import { ChartAxes } from './chart/ChartAxes.js';
import {
  BASELINE_Y,
  CHART_HEIGHT,
  CHART_MARGIN,
  createScales,
  findNearestDate,
} from './chart/chartGeometry.js';
import { ChartReadout } from './chart/ChartReadout.js';
import { ChartSeries } from './chart/ChartSeries.js';
import { useHorizontalTouch } from './chart/useHorizontalTouch.js';

/**
 * Plots `series` on a time axis from `startDate` to `endDate`, and values from `minimum` to
 * `maximum`. A series is `{ name, label, color, isDashed, points }`, with one `{ date, value }` a
 * day in date order. `formatValue` formats the axis, and `formatPointValue` the touched point.
 */
export function LineChart({
  series,
  description,
  formatValue = String,
  formatPointValue = formatValue,
  ...domain
}) {
  const { formatDate } = useFormat();
  const [width, setWidth] = useState(0);
  const [touchedDate, setTouchedDate] = useState(null);
  const scales = createScales({ width, ...domain });
  const responderProps = useHorizontalTouch({
    onTouch: (x) => setTouchedDate(findNearestDate(series, x, scales)),
    onCancel: () => setTouchedDate(null),
  });
  // The touched day may have left the chart with a change of range.
  const hasTouchedPoint = series.some(({ points }) =>
    points.some(({ date }) => date === touchedDate),
  );
  const selectedDate = hasTouchedPoint ? touchedDate : null;
  const getMarkedPoint = ({ points }) =>
    selectedDate ? points.find((point) => point.date === selectedDate) : points.at(-1);

  function describeSelection() {
    const values = series.filter(getMarkedPoint).map((line) => {
      const valueText = formatPointValue(getMarkedPoint(line).value);
      return line.label ? `${line.label} ${valueText}` : valueText;
    });
    return [formatDate(selectedDate, 'short'), ...values].join(' · ');
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      {...responderProps}
    >
      {width > 0 && (
        <View style={styles.content}>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes domain={domain} scales={scales} width={width} formatValue={formatValue} />
            {selectedDate !== null && (
              <Path
                d={`M${scales.getX(selectedDate)} ${CHART_MARGIN.top / 2}V${BASELINE_Y}`}
                stroke={colors.textSecondary}
              />
            )}
            {series.map((line, index) => (
              <ChartSeries
                key={line.name}
                series={line}
                scales={scales}
                markedPoint={getMarkedPoint(line)}
                hasArea={index === 0}
              />
            ))}
          </Svg>
          {selectedDate !== null && (
            <ChartReadout text={describeSelection()} fraction={scales.getX(selectedDate) / width} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  // The outer view must be the touch target, because locationX is relative to the target.
  content: { pointerEvents: 'none' },
});
