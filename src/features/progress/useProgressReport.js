import { buildProgressReport } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../sync/useRecords.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

export function useProgressReport(dayCount) {
  const today = useToday();
  const sessions = useLoggedSessions();
  const checkIns = useRecords('checkIns');
  return useMemo(
    () => buildProgressReport({ sessions, checkIns, today, dayCount }),
    [sessions, checkIns, today, dayCount],
  );
}
