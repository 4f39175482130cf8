import { collection, getDocs, limit, orderBy, query, where } from 'firebase/firestore/lite';

import { fromSnapshot } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

const PAGE_SIZE = 50;

export function createCoachRepository(firestore) {
  async function fetchRows(collectionName, userId, ...constraints) {
    const rowsQuery = query(
      collection(firestore, collectionName),
      where('userId', '==', userId),
      ...constraints,
      limit(PAGE_SIZE),
    );
    return (await withTimeout(getDocs(rowsQuery))).docs.map(fromSnapshot);
  }

  return {
    fetchThreads: (userId) => fetchRows('coachThreads', userId, orderBy('updatedAt', 'desc')),
    async fetchMessages(userId, threadId) {
      const constraints = [where('threadId', '==', threadId), orderBy('createdAt', 'desc')];
      return (await fetchRows('coachMessages', userId, ...constraints)).reverse();
    },
  };
}
