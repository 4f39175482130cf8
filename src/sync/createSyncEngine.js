import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getFailureReason } from '../services/failures.js';

import { createOutbox } from './createOutbox.js';
import { createTimers } from './createTimers.js';
import { getRetryDelayMs } from './getRetryDelayMs.js';
import { getCursorName, OVERLAP_MS, pullCollection } from './pullCollection.js';
import { SYNCED_COLLECTIONS } from './syncedCollections.js';

/** The local value that holds the time of the last complete pull. Undefined on a new phone. */
export const LAST_PULLED_AT = 'lastPulledAt';

/**
 * Keeps a local store and the server in step. It never consults NetInfo, which can be wrong:
 * it sends each request and retries a failure with backoff.
 */
export function createSyncEngine({ store, remote, getNowMs = Date.now }) {
  const status = createStore(() => ({
    /** `{ count, reason }` by record key, for each write whose last push failed. */
    pushFailures: {},
    pullFailureReason: null,
    pulledRecordCount: 0,
  }));
  const timers = createTimers();
  const outbox = createOutbox({ store, remote, status, timers });
  // Pulls run one at a time, so that an older response never overwrites a newer one.
  const enqueuePull = pLimit(1);
  let pullFailureCount = 0;

  function countPulledRecords(recordCount) {
    status.setState(({ pulledRecordCount }) => ({
      pulledRecordCount: pulledRecordCount + recordCount,
    }));
  }

  async function pullAndScheduleOverlap(collection) {
    const options = { store, remote, collection, getNowMs, onPage: countPulledRecords };
    if (!(await pullCollection(options))) {
      timers.schedule(`pull/${collection}`, OVERLAP_MS, () => pullChanges([collection]));
    }
  }

  async function runPull(collections) {
    if (!timers.isRunning()) {
      return false;
    }
    const outcomes = await Promise.allSettled(collections.map(pullAndScheduleOverlap));
    const rejection = outcomes.find((outcome) => outcome.status === 'rejected');
    if (rejection) {
      const reason = getFailureReason(rejection.reason);
      pullFailureCount += 1;
      status.setState({ pullFailureReason: reason });
      timers.schedule('pull', getRetryDelayMs(pullFailureCount, reason), () => pullChanges());
      return false;
    }
    if (collections.length === SYNCED_COLLECTIONS.length) {
      pullFailureCount = 0;
      timers.cancel('pull');
      status.setState({ pullFailureReason: null });
      await store.setValue(LAST_PULLED_AT, getNowMs());
    }
    return true;
  }

  /** Resolves to whether the pull succeeded. A failed pull retries by itself. */
  function pullChanges(collections = SYNCED_COLLECTIONS) {
    return enqueuePull(() => runPull(collections));
  }

  async function synchronize() {
    await Promise.all([outbox.flush(), pullChanges()]);
  }

  return {
    status,
    pullChanges,
    synchronize,
    flushOutbox: outbox.flush,
    stop: timers.stop,

    /** Loads the phone's data. A collection with an unreadable record is pulled again in full. */
    async load() {
      await store.load();
      const { unreadableKeys } = store.state.getState();
      const damagedCollections = new Set(unreadableKeys.map((key) => key.split('/')[0]));
      damagedCollections.forEach((collection) =>
        store.setValue(getCursorName(collection), undefined),
      );
    },

    /** Resolves once `changes` are on the phone (see the store's `saveRecords`); pushes later. */
    async saveRecords(changes) {
      await store.saveRecords(changes);
      changes.forEach(({ collection, record }) => outbox.pushEntry(collection, record.id));
    },
  };
}
