import { buildCheckInTrend } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../sync/useRecords.js';

export const DEFAULT_TREND_DAY_COUNT = 30;

export function useCheckInTrend(dayCount) {
  const checkIns = useRecords('checkIns');
  const today = useToday();
  return useMemo(
    () => buildCheckInTrend(checkIns, { today, dayCount }),
    [checkIns, dayCount, today],
  );
}
