import { Card } from '../../components/Card.js';
import { ChartLegend } from '../../components/chart/ChartLegend.js';
import { Column, Row } from '../../components/Layout.js';
import { LineChart } from '../../components/LineChart.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { CardTitle } from './CardTitle.js';
import { formatChange, getChangeColor } from './formatChange.js';

function ChangeTag({ change, days, formatNumber }) {
  const { t } = useTranslation();
  const label =
    change === 0
      ? t('progress.noChange', { days })
      : t('progress.change', { change: formatChange(change, formatNumber), days });
  return <Tag label={label} color={getChangeColor(change)} />;
}

/**
 * A trend's value in `period`, its change, and the chart of `series` (its own points by default).
 * `formatNumber` formats a value, `unit` follows it, and `axis` is `{ minimum, maximum }`.
 */
export function TrendCard({
  title,
  trend,
  period,
  series = [{ name: title, points: trend.points }],
  axis,
  formatNumber = String,
  unit = '',
  note,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatValue = (value) => `${formatNumber(value)}${unit}`;
  const visibleSeries = series.filter(({ points }) => points.length > 0);

  function describeSeries({ label: name = title, points }) {
    const values = points.map((point) => point.value);
    const [first, last] = [values[0], values.at(-1)].map(formatValue);
    const [firstDate, lastDate] = [points[0], points.at(-1)].map(({ date }) =>
      formatDate(date, 'long'),
    );
    const [lowest, highest] = [Math.min(...values), Math.max(...values)].map(formatValue);
    return points.length === 1
      ? t('progress.describePoint', { name, value: first, date: firstDate })
      : t('progress.describeTrend', { name, first, firstDate, last, lastDate, lowest, highest });
  }

  return (
    <Card>
      <Column gap="none">
        <CardTitle title={title} />
        {trend.value !== null && (
          <Row gap="xs" justify="space-between" shouldWrap>
            <Text variant="number">{formatValue(trend.value)}</Text>
            {trend.change !== null && (
              <ChangeTag change={trend.change} days={period.dayCount} formatNumber={formatNumber} />
            )}
          </Row>
        )}
        {visibleSeries.length > 0 && (
          <LineChart
            series={visibleSeries}
            description={visibleSeries.map(describeSeries).join(' ')}
            startDate={period.startDate}
            endDate={period.endDate}
            formatValue={(value) => `${value}${unit}`}
            formatPointValue={formatValue}
            {...axis}
          />
        )}
      </Column>
      {series.length > 1 && <ChartLegend series={visibleSeries} />}
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Card>
  );
}
