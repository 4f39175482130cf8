import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';

import { isPermissionDenied } from './failures.js';
import { fromSnapshot } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

// A small first page fills the screen quickly, and large ones fetch the rest in few requests.
const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 400;

export function createTournamentRepository(firestore) {
  return {
    /**
     * Returns `{ tournaments, nextCursor }`: one page of the published listings that end on or
     * after `today`. `cursor` is null for the first page, and `nextCursor` after the last.
     */
    async fetchUpcomingPage(today, cursor) {
      const pageSize = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const pageQuery = query(
        collection(firestore, 'tournaments'),
        where('status', '==', 'published'),
        where('endDate', '>=', today),
        orderBy('endDate'),
        orderBy(documentId()),
        ...(cursor ? [startAfter(cursor.endDate, cursor.id)] : []),
        limit(pageSize),
      );
      const tournaments = (await withTimeout(getDocs(pageQuery))).docs.map(fromSnapshot);
      const last = tournaments[pageSize - 1];
      return { tournaments, nextCursor: last ? { endDate: last.endDate, id: last.id } : null };
    },

    /** Returns null for a listing that the rules hide: missing, a draft, or withdrawn and unsaved. */
    async fetchTournament(id) {
      try {
        return fromSnapshot(await withTimeout(getDoc(doc(firestore, 'tournaments', id))));
      } catch (error) {
        if (isPermissionDenied(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
