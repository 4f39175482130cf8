import pLimit from 'p-limit';

import { getFailureReason } from '../services/failures.js';

import { getRetryDelayMs } from './getRetryDelayMs.js';
import { getRecordKey } from './syncedCollections.js';

const MAX_CONCURRENT_PUSHES = 8;

/** Pushes each pending record on its own, so that one failing write blocks no other. */
export function createOutbox({ store, remote, status, timers }) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PUSHES);
  const activePushes = new Map();

  function setFailure(key, failure) {
    const { [key]: previousFailure, ...otherFailures } = status.getState().pushFailures;
    if (failure || previousFailure) {
      status.setState({
        pushFailures: failure ? { ...otherFailures, [key]: failure } : otherFailures,
      });
    }
  }

  // The loop sends an edit that was saved while the previous version was in flight.
  async function pushUntilAcknowledged(collection, id) {
    while (timers.isRunning() && store.getEntry(collection, id).isPending) {
      const entry = store.getEntry(collection, id);
      const { winningRecord } = await remote.pushRecord(store.userId, collection, entry.record);
      await (winningRecord
        ? store.mergeRemoteRecords(collection, [winningRecord])
        : store.acknowledgeEntry(entry));
    }
  }

  async function runPush(collection, id) {
    const key = getRecordKey(collection, id);
    timers.cancel(key);
    try {
      await limitConcurrency(() => pushUntilAcknowledged(collection, id));
      setFailure(key, null);
    } catch (error) {
      const count = (status.getState().pushFailures[key]?.count ?? 0) + 1;
      const reason = getFailureReason(error);
      setFailure(key, { count, reason });
      timers.schedule(key, getRetryDelayMs(count, reason), () => pushEntry(collection, id));
    } finally {
      activePushes.delete(key);
    }
  }

  function pushEntry(collection, id) {
    const key = getRecordKey(collection, id);
    if (!activePushes.has(key)) {
      activePushes.set(key, runPush(collection, id));
    }
    return activePushes.get(key);
  }

  return {
    pushEntry,
    /** Tries every pending record now. Resolves when each has succeeded or failed once. */
    async flush() {
      await Promise.all(
        store
          .listPendingEntries()
          .map(({ collection, record }) => pushEntry(collection, record.id)),
      );
    },
  };
}
