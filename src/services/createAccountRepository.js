import { USER_COLLECTIONS } from '@baulkline/domain';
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

import { fromSnapshot } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

const PAGE_SIZE = 500;
// The id of these documents is the user's id, and the rules allow no query for them.
const SINGLE_DOCUMENT_COLLECTIONS = ['profiles', 'aiUsage'];

export function createAccountRepository(firestore) {
  async function queryAllPages(name, ownerFilter) {
    const firstPageQuery = query(
      collection(firestore, name),
      ownerFilter,
      orderBy(documentId()),
      limit(PAGE_SIZE),
    );
    let page = await withTimeout(getDocs(firstPageQuery));
    const snapshots = [...page.docs];
    while (page.size === PAGE_SIZE) {
      page = await withTimeout(getDocs(query(firstPageQuery, startAfter(page.docs.at(-1)))));
      snapshots.push(...page.docs);
    }
    return snapshots;
  }

  async function fetchSnapshots(name, userId) {
    if (SINGLE_DOCUMENT_COLLECTIONS.includes(name)) {
      const snapshot = await withTimeout(getDoc(doc(firestore, name, userId)));
      return snapshot.exists() ? [snapshot] : [];
    }
    const ownerField = name === 'tournaments' ? 'editorId' : 'userId';
    return queryAllPages(name, where(ownerField, '==', userId));
  }

  return {
    /** Returns the user's records on the server, by collection, without tombstones. */
    async fetchUserRecords(userId) {
      const entries = ['profiles', ...USER_COLLECTIONS, 'tournaments'].map(async (name) => {
        const records = (await fetchSnapshots(name, userId)).map(fromSnapshot);
        return [name, records.filter((record) => !record.isDeleted)];
      });
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}
