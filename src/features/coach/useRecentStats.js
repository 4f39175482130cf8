import { summarizeRecentStats } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../sync/useRecords.js';

export function useRecentStats() {
  const sessions = useRecords('loggedSessions');
  const today = useToday();
  return useMemo(() => summarizeRecentStats(sessions, today), [sessions, today]);
}
