import {
  collection as getCollectionReference,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { attachSessionResults } from './attachSessionResults.js';
import { createFailure } from './failures.js';
import {
  fromSnapshot,
  getSessionDrillId,
  pickOnlineFields,
  toDocuments,
} from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

const PAGE_SIZE = 200;

function getPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('syncedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** The server side of sync: one push and one pull for every synced collection. */
export function createSyncRemote(firestore) {
  function completeRecords(userId, collection, records) {
    return collection === 'loggedSessions'
      ? attachSessionResults(firestore, userId, records)
      : records;
  }

  /** Writes `record`, or returns the stored record when that is as recent. */
  async function writeIfNewer(transaction, userId, collection, record) {
    const snapshot = await transaction.get(doc(firestore, collection, record.id));
    const stored = snapshot.exists() ? fromSnapshot(snapshot) : null;
    if (stored && stored.updatedAt >= record.updatedAt) {
      return stored;
    }
    const merged = stored ? { ...record, ...pickOnlineFields(collection, stored) } : record;
    for (const { path, data } of toDocuments(userId, collection, merged)) {
      transaction.set(doc(firestore, path), data);
    }
    const resultCount = record.results?.length ?? 0;
    for (let position = resultCount; position < (stored?.drillCount ?? 0); position += 1) {
      transaction.delete(doc(firestore, 'sessionDrills', getSessionDrillId(record.id, position)));
    }
    return null;
  }

  async function fetchProfile(userId) {
    const snapshot = await withTimeout(getDoc(doc(firestore, 'profiles', userId)));
    const records = snapshot.exists() ? [fromSnapshot(snapshot)] : [];
    return { records, lastPosition: null, hasMore: false };
  }

  return {
    /** Returns `{ winningRecord }`: null when `record` was written, else the server's version. */
    async pushRecord(userId, collection, record) {
      const write = (transaction) => writeIfNewer(transaction, userId, collection, record);
      // The outbox owns retries and their backoff.
      const stored = await withTimeout(runTransaction(firestore, write, { maxAttempts: 1 }));
      if (!stored) {
        return { winningRecord: null };
      }
      const [winningRecord] = await completeRecords(userId, collection, [stored]);
      if (!winningRecord) {
        throw createFailure('conflict', `${collection}/${record.id} changed while it was read`);
      }
      return { winningRecord };
    },

    /** Returns one page of the rows after `position` in (syncedAt, id) order; null is the start. */
    async fetchChanges(userId, collection, { position, isAlreadyStored }) {
      if (collection === 'profiles') {
        return fetchProfile(userId);
      }
      const start = position
        ? [startAfter(new Timestamp(position.seconds, position.nanoseconds), position.id)]
        : [];
      const changesQuery = query(
        getCollectionReference(firestore, collection),
        where('userId', '==', userId),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...start,
        limit(PAGE_SIZE),
      );
      const { docs } = await withTimeout(getDocs(changesQuery));
      const changed = docs.map(fromSnapshot).filter((record) => !isAlreadyStored(record));
      return {
        records: await completeRecords(userId, collection, changed),
        lastPosition: docs.length > 0 ? getPosition(docs.at(-1)) : null,
        hasMore: docs.length === PAGE_SIZE,
      };
    },
  };
}
