import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { isPermissionDenied } from './failures.js';
import { fromSnapshot } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

const PAGE_SIZE = 30;

/** A page is `{ rows, nextCursor }`, newest first. `nextCursor` is null on the last page. */
export function createCoachRepository(firestore) {
  async function fetchPage(collectionName, { filters, timeField, cursor, pageSize = PAGE_SIZE }) {
    const pageQuery = query(
      collection(firestore, collectionName),
      ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
      orderBy(timeField, 'desc'),
      ...(cursor ? [startAfter(Timestamp.fromMillis(cursor))] : []),
      limit(pageSize),
    );
    const rows = (await withTimeout(getDocs(pageQuery))).docs.map(fromSnapshot);
    return { rows, nextCursor: rows.length === pageSize ? rows.at(-1)[timeField] : null };
  }

  return {
    fetchThreadPage: ({ userId, ...page }) =>
      fetchPage('coachThreads', { filters: { userId }, timeField: 'updatedAt', ...page }),

    fetchMessagePage: ({ userId, threadId, cursor }) =>
      fetchPage('coachMessages', { filters: { userId, threadId }, timeField: 'createdAt', cursor }),

    /** Resolves to null before the player's first AI call. */
    async fetchUsage(userId) {
      const snapshot = await withTimeout(getDoc(doc(firestore, 'aiUsage', userId)));
      return snapshot.exists() ? fromSnapshot(snapshot) : null;
    },

    /** The server then deletes the thread's messages. */
    async deleteThread(threadId) {
      try {
        await withTimeout(deleteDoc(doc(firestore, 'coachThreads', threadId)));
      } catch (error) {
        // The rules refuse a thread that does not exist, which is the outcome that was asked for.
        if (!isPermissionDenied(error)) {
          throw error;
        }
      }
    },
  };
}
