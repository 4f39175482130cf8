import { useAsyncAction } from '../hooks/useAsyncAction.js';

import { useSync } from './SyncProvider.js';

/** Returns the `refresh` prop of a Screen. It syncs, and also awaits `refetch` when given. */
export function usePullToRefresh(refetch) {
  const { engine } = useSync();
  const { run, isPending } = useAsyncAction(() => Promise.all([engine.synchronize(), refetch?.()]));
  return { isRefreshing: isPending, onRefresh: run };
}
