import { useStore } from 'zustand';

import { LAST_PULLED_AT } from './createSyncEngine.js';
import { useSync } from './SyncProvider.js';

const VISIBLE_FAILURE_COUNT = 3;

function countFailingWrites({ pushFailures }) {
  return Object.values(pushFailures).filter(({ count }) => count >= VISIBLE_FAILURE_COUNT).length;
}

/** What the player must be told about. These values stay constant during a healthy sync. */
export function useSyncProblems() {
  const { store, engine } = useSync();
  return {
    failingWriteCount: useStore(engine.status, countFailingWrites),
    unreadableItemCount: useStore(store.state, (state) => state.unreadableKeys.length),
    hasLocalWriteFailed: useStore(store.state, (state) => state.hasWriteFailed),
  };
}

export function useSyncStatus() {
  const { store, engine } = useSync();
  return {
    pendingWriteCount: useStore(store.state, (state) => state.pendingKeys.size),
    lastPulledAt: useStore(store.state, (state) => state.values[LAST_PULLED_AT] ?? null),
    pulledRecordCount: useStore(engine.status, (state) => state.pulledRecordCount),
    pullFailureReason: useStore(engine.status, (state) => state.pullFailureReason),
  };
}

/** Whether this phone has completed a pull, so that a missing record is missing on the server. */
export function useIsRestored() {
  return useStore(useSync().store.state, (state) => state.values[LAST_PULLED_AT] !== undefined);
}
