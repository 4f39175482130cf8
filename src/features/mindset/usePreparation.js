import { EMPTY_PREPARATION } from '@baulkline/domain';
import pLimit from 'p-limit';
import { useCallback } from 'react';

import { getScopedId } from '../../sync/syncedCollections.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';

const COLLECTION = 'tournamentPreparations';

// Each update reads the record that it replaces, so updates run one at a time.
const enqueueUpdate = pLimit(1);

/** Returns a tournament's `{ checkedItems, customItems, pepTalk }`. */
export function usePreparation(tournamentId) {
  return useRecord(COLLECTION, getScopedId(useSync().userId, tournamentId)) ?? EMPTY_PREPARATION;
}

/** Returns `updatePreparation(getChanges)`; `getChanges` maps the latest version to new fields. */
export function useUpdatePreparation(tournamentId) {
  const { userId, store, engine } = useSync();
  return useCallback(
    (getChanges) =>
      enqueueUpdate(() => {
        const id = getScopedId(userId, tournamentId);
        const latest = store.state.getState().records[COLLECTION][id] ?? EMPTY_PREPARATION;
        const record = { ...latest, ...getChanges(latest), id, tournamentId };
        return engine.saveRecords([{ collection: COLLECTION, record }]);
      }),
    [engine, store, tournamentId, userId],
  );
}
