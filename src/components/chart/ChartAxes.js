import { addCalendarDays, countDaysBetween } from '@baulkline/domain';
import { Path, Text } from 'react-native-svg';

import { useFormat } from '../../i18n/useFormat.js';
import { colors, fonts } from '../../theme/tokens.js';

import { CHART_HEIGHT, CHART_MARGIN } from './chartGeometry.js';

const LABEL_PROPS = { fill: colors.textSecondary, fontFamily: fonts.regular, fontSize: 11 };

function listDateLabels({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate);
  const middleDate = addCalendarDays(startDate, Math.round(dayCount / 2));
  return [
    ...(dayCount > 0 ? [{ anchor: 'start', date: startDate }] : []),
    ...(dayCount > 1 ? [{ anchor: 'middle', date: middleDate }] : []),
    { anchor: 'end', date: endDate },
  ];
}

/** Three grid lines with their values, and the first, middle and last date. */
export function ChartAxes({ domain, scales: { getX, getY }, width, formatValue }) {
  const { formatDate } = useFormat();
  const values = [domain.minimum, (domain.minimum + domain.maximum) / 2, domain.maximum];
  return (
    <>
      <Path
        d={values.map((value) => `M${CHART_MARGIN.left} ${getY(value)}H${width}`).join('')}
        stroke={colors.track}
      />
      {values.map((value, index) => (
        <Text key={index} {...LABEL_PROPS} x={0} y={getY(value) + 4}>
          {formatValue(value)}
        </Text>
      ))}
      {listDateLabels(domain).map(({ anchor, date }) => (
        <Text key={anchor} {...LABEL_PROPS} x={getX(date)} y={CHART_HEIGHT - 4} textAnchor={anchor}>
          {formatDate(date, 'short')}
        </Text>
      ))}
    </>
  );
}
