import { summarizeRecentStats } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

export function useRecentStats() {
  const sessions = useLoggedSessions();
  const today = useToday();
  return useMemo(() => summarizeRecentStats(sessions, today), [sessions, today]);
}
