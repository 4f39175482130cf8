import { buildProgressReport } from '@baulkline/domain';
import { useDeferredValue, useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../sync/useRecords.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

export function useProgressReport(dayCount) {
  const today = useToday();
  const sessions = useLoggedSessions();
  // The tab stays mounted behind other screens, where a check-in must not wait for its charts.
  const checkIns = useDeferredValue(useRecords('checkIns'));
  return useMemo(
    () => buildProgressReport({ sessions, checkIns, today, dayCount }),
    [sessions, checkIns, today, dayCount],
  );
}
