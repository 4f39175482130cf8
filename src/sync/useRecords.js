import { useStore } from 'zustand';

import { getRecordKey } from './syncedCollections.js';
import { useSync } from './SyncProvider.js';

// Every subscriber shares one array for each version of a collection.
const listsByCollectionState = new WeakMap();

function getRecordList(recordsById) {
  if (!listsByCollectionState.has(recordsById)) {
    listsByCollectionState.set(recordsById, Object.values(recordsById));
  }
  return listsByCollectionState.get(recordsById);
}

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
