import { getAxisBounds } from '../../components/chart/chartGeometry.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { TrendCard } from './TrendCard.js';

// Each step is even, so that the middle grid line is a whole number.
const RATE_AXIS_STEP = 20;
const BREAK_AXIS_STEP = 10;
const CONFIDENCE_AXIS = { minimum: 0, maximum: 10 };

export function SuccessRateCard({ report: { successRate, period }, emptyNote }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  return (
    <TrendCard
      title={t('progress.successRate')}
      trend={successRate}
      period={period}
      axis={getAxisBounds(successRate.points, RATE_AXIS_STEP)}
      formatNumber={formatDecimal}
      unit="%"
      note={successRate.value === null && emptyNote}
    />
  );
}

export function HighestBreakCard({ report: { highestBreak, allTimeHighestBreak, period } }) {
  const { t } = useTranslation();
  return (
    <TrendCard
      title={t('progress.highestBreak')}
      trend={highestBreak}
      period={period}
      axis={getAxisBounds(highestBreak.points, BREAK_AXIS_STEP)}
      note={
        highestBreak.value === null
          ? t('progress.noBreaks')
          : t('progress.personalBest', { value: allTimeHighestBreak })
      }
    />
  );
}

export function ConfidenceCard({ report: { confidence, checkInPoints, period } }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const bothSeries = [
    { name: 'sessions', label: t('progress.sessions'), points: confidence.points },
    {
      name: 'checkIns',
      label: t('progress.checkIns'),
      color: 'warning',
      isDashed: true,
      points: checkInPoints,
    },
  ];
  return (
    <TrendCard
      title={t('progress.confidence')}
      trend={confidence}
      period={period}
      series={checkInPoints.length > 0 ? bothSeries : undefined}
      axis={CONFIDENCE_AXIS}
      formatNumber={formatDecimal}
    />
  );
}
