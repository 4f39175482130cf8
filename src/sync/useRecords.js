import { useStore } from 'zustand';

import { memoizeByVersion } from './memoizeByVersion.js';
import { getRecordKey } from './syncedCollections.js';
import { useSync } from './SyncProvider.js';

const getRecordList = memoizeByVersion(Object.values);

/** Returns a collection's records in no order. The array is shared: copy it before sorting. */
export function useRecords(collection) {
  return useStore(useSync().store.state, (state) => getRecordList(state.records[collection]));
}

/** Returns one record, or null when it does not exist or was deleted. */
export function useRecord(collection, id) {
  return useStore(useSync().store.state, (state) => state.records[collection][id] ?? null);
}

export function useIsRecordPending(collection, id) {
  return useStore(useSync().store.state, (state) =>
    state.pendingKeys.has(getRecordKey(collection, id)),
  );
}

export function useProfile() {
  return useRecord('profiles', useSync().userId);
}
