import { DAILY_AI_LIMITS } from '@baulkline/domain';
import { useQuery } from '@tanstack/react-query';

import { useToday } from '../../hooks/useToday.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

import { USAGE_KEY } from './coachCache.js';

/** Returns `{ remainingCount, resetsAt }`, or undefined until known. The server enforces it. */
export function useMessageAllowance() {
  const { coachRepository } = useServices();
  const { userId } = useSync();
  const today = useToday();
  return useQuery({
    // The date in the key fetches the count again at midnight.
    queryKey: [...USAGE_KEY, today],
    async queryFn() {
      const usage = await coachRepository.fetchUsage(userId);
      const usedCount = usage && Date.now() < usage.resetsAt ? usage.count : 0;
      return { remainingCount: DAILY_AI_LIMITS.count - usedCount, resetsAt: usage?.resetsAt };
    },
  }).data;
}
