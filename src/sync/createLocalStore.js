import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createFailure } from '../services/failures.js';

import { createAccountStorage } from './accountStorage.js';
import { createLocalVersion, mergeRemoteVersion } from './recordVersions.js';
import { getRecordKey, SYNCED_COLLECTIONS } from './syncedCollections.js';

const VALUE_PREFIX = 'values/';

/**
 * One account's data on the phone: synced records, and named values that stay on this phone
 * (drafts, cursors). `state` is a zustand store that holds the records without tombstones.
 */
export function createLocalStore({ storage, userId, getNowMs = Date.now }) {
  const accountStorage = createAccountStorage(storage, userId);
  // Each write reads the entry that it replaces, so writes run one at a time.
  const enqueueWrite = pLimit(1);
  const entries = new Map();
  const state = createStore(() => ({
    isLoaded: false,
    records: Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, {}])),
    pendingKeys: new Set(),
    values: {},
    unreadableKeys: [],
    hasWriteFailed: false,
  }));
  let isCleared = false;

  function publishEntries(changedEntries) {
    const previous = state.getState();
    const records = { ...previous.records };
    const pendingKeys = new Set(previous.pendingKeys);
    for (const entry of changedEntries) {
      const { collection, record, isPending } = entry;
      const key = getRecordKey(collection, record.id);
      const isRecordChanged = entries.get(key)?.record !== record;
      entries.set(key, entry);
      if (isPending) {
        pendingKeys.add(key);
      } else {
        pendingKeys.delete(key);
      }
      if (!isRecordChanged) {
        continue;
      }
      if (records[collection] === previous.records[collection]) {
        records[collection] = { ...records[collection] };
      }
      if (record.isDeleted) {
        delete records[collection][record.id];
      } else {
        records[collection][record.id] = record;
      }
    }
    const unreadableKeys = previous.unreadableKeys.filter((key) => !entries.has(key));
    state.setState({ records, pendingKeys, unreadableKeys });
  }

  async function writeToStorage(write) {
    if (isCleared) {
      return;
    }
    try {
      await write();
    } catch (cause) {
      state.setState({ hasWriteFailed: true });
      throw createFailure('storage', `Local write failed for userId ${userId}`, cause);
    }
    if (state.getState().hasWriteFailed) {
      state.setState({ hasWriteFailed: false });
    }
  }

  /** Stores the entries from `createEntries` in one write, and only then shows them. */
  function commitEntries(createEntries) {
    return enqueueWrite(async () => {
      const changedEntries = createEntries();
      if (changedEntries.length === 0) {
        return;
      }
      const pairs = changedEntries.map(({ collection, record, isPending }) => [
        getRecordKey(collection, record.id),
        { record, isPending },
      ]);
      await writeToStorage(() => accountStorage.write(pairs));
      publishEntries(changedEntries);
    });
  }

  function getEntry(collection, id) {
    return entries.get(getRecordKey(collection, id));
  }

  async function load() {
    const loadedEntries = [];
    const values = {};
    const unreadableKeys = [];
    for (const [key, data] of await accountStorage.readAll()) {
      const collection = key.slice(0, key.indexOf('/'));
      if (key.startsWith(VALUE_PREFIX)) {
        values[key.slice(VALUE_PREFIX.length)] = data;
      } else if (data?.record?.id && SYNCED_COLLECTIONS.includes(collection)) {
        loadedEntries.push({ collection, ...data });
      } else {
        unreadableKeys.push(key);
      }
    }
    publishEntries(loadedEntries);
    state.setState({ values, unreadableKeys, isLoaded: true });
  }

  return {
    userId,
    state,
    load,
    getEntry,
    listPendingEntries: () => [...state.getState().pendingKeys].map((key) => entries.get(key)),

    /**
     * Applies `[{ collection, record }]` together and queues them for the server. A record needs
     * `id` and only the fields that change; `{ id, isDeleted: true }` deletes it.
     * Rejects with reason "storage" when the phone cannot store it.
     */
    saveRecords(changes) {
      return commitEntries(() =>
        changes.map(({ collection, record }) => ({
          collection,
          ...createLocalVersion(getEntry(collection, record.id), record, getNowMs()),
        })),
      );
    },

    mergeRemoteRecords(collection, remoteRecords) {
      return commitEntries(() =>
        remoteRecords.flatMap((remoteRecord) => {
          const localEntry = getEntry(collection, remoteRecord.id);
          const entry = mergeRemoteVersion(collection, localEntry, remoteRecord);
          return entry === localEntry ? [] : [{ ...entry, collection }];
        }),
      );
    },

    /** Takes `pushedEntry` out of the outbox, unless it was edited while the push was in flight. */
    acknowledgeEntry(pushedEntry) {
      return commitEntries(() => {
        const entry = getEntry(pushedEntry.collection, pushedEntry.record.id);
        return entry.record.updatedAt === pushedEntry.record.updatedAt
          ? [{ ...entry, isPending: false }]
          : [];
      });
    },

    getValue: (name) => state.getState().values[name],

    /**
     * Shows `value` at once and then stores it; undefined removes it. Never rejects: a failed
     * write sets `hasWriteFailed`, and the value stays in memory.
     */
    setValue(name, value) {
      state.setState(({ values }) => ({ values: { ...values, [name]: value } }));
      const key = VALUE_PREFIX + name;
      const write = () =>
        value === undefined ? accountStorage.remove([key]) : accountStorage.write([[key, value]]);
      return enqueueWrite(() => writeToStorage(write)).catch(() => {});
    },

    /** Removes the items that could not be read and that the server has no copy of. */
    discardUnreadableItems() {
      return enqueueWrite(async () => {
        await writeToStorage(() => accountStorage.remove(state.getState().unreadableKeys));
        state.setState({ unreadableKeys: [] });
      });
    },

    /** Erases the account from the phone. Writes that finish later are not stored. */
    clear() {
      return enqueueWrite(async () => {
        await accountStorage.clear();
        isCleared = true;
      });
    },
  };
}
