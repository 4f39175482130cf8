import { useState } from 'react';

import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { PeriodControl } from '../progress/PeriodControl.js';
import { TrendCard } from '../progress/TrendCard.js';

import { DEFAULT_TREND_DAY_COUNT, useCheckInTrend } from './useCheckInTrend.js';

const SCORE_AXIS = { minimum: 0, maximum: 10 };

export function CheckInTrend() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  const { period, checkInCount, ...trend } = useCheckInTrend(dayCount);
  return (
    <>
      <PeriodControl dayCount={dayCount} onChange={setDayCount} />
      <TrendCard
        title={t('mindset.history.average')}
        trend={trend}
        period={period}
        axis={SCORE_AXIS}
        formatNumber={formatDecimal}
        note={
          checkInCount === 0
            ? t('mindset.history.emptyPeriod')
            : t('mindset.history.checkInCount', { count: checkInCount })
        }
      />
    </>
  );
}
