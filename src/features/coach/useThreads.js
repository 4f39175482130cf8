import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useLocalValue } from '../../sync/useLocalValue.js';

import {
  ALL_THREADS_KEY,
  listRows,
  PAGING_OPTIONS,
  RECENT_THREAD_COUNT,
  RECENT_THREADS_KEY,
} from './coachCache.js';
import { useUnsentMessages } from './useUnsentMessages.js';

/** Puts threads with an unsent message first, including those that the server does not have. */
function useThreadsWithUnsent(storedThreads) {
  const { unsentMessages } = useUnsentMessages();
  return useMemo(() => {
    const unsentThreads = new Map(
      unsentMessages.map(({ threadId, title, topic, createdAt }) => [
        threadId,
        { id: threadId, title, topic, updatedAt: createdAt, hasUnsentMessage: true },
      ]),
    );
    const otherThreads = (storedThreads ?? []).filter(({ id }) => !unsentThreads.has(id));
    return [...[...unsentThreads.values()].reverse(), ...otherThreads];
  }, [storedThreads, unsentMessages]);
}

/** The latest threads. A copy on the phone shows at launch, before and without the network. */
export function useRecentThreads() {
  const { coachRepository } = useServices();
  const { userId } = useSync();
  const [localThreads, setLocalThreads] = useLocalValue('coach/recentThreads');
  const { data, error, isPending, refetch } = useQuery({
    queryKey: RECENT_THREADS_KEY,
    queryFn: async () =>
      (await coachRepository.fetchThreadPage({ userId, pageSize: RECENT_THREAD_COUNT })).rows,
    initialData: localThreads,
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    if (data !== localThreads) {
      setLocalThreads(data);
    }
  }, [data, localThreads, setLocalThreads]);

  return {
    threads: useThreadsWithUnsent(data),
    hasMore: data?.length === RECENT_THREAD_COUNT,
    isPending,
    error: data ? null : error,
    refetch,
  };
}

export function useAllThreads() {
  const { coachRepository } = useServices();
  const { userId } = useSync();
  const query = useInfiniteQuery({
    queryKey: ALL_THREADS_KEY,
    queryFn: ({ pageParam }) => coachRepository.fetchThreadPage({ userId, cursor: pageParam }),
    ...PAGING_OPTIONS,
  });
  const storedThreads = useMemo(() => listRows(query.data), [query.data]);
  return { threads: useThreadsWithUnsent(storedThreads), query };
}
