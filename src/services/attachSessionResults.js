import { collection, getDocs, query, where } from 'firebase/firestore/lite';

import { fromSnapshot, getSessionDrillId } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

const MAX_IN_FILTER_VALUES = 30;

async function fetchSessionDrills(firestore, userId, sessionIds) {
  const requests = [];
  for (let start = 0; start < sessionIds.length; start += MAX_IN_FILTER_VALUES) {
    const rowsQuery = query(
      collection(firestore, 'sessionDrills'),
      where('userId', '==', userId),
      where('loggedSessionId', 'in', sessionIds.slice(start, start + MAX_IN_FILTER_VALUES)),
    );
    requests.push(withTimeout(getDocs(rowsQuery)));
  }
  const snapshots = (await Promise.all(requests)).flatMap((page) => page.docs);
  return new Map(snapshots.map((snapshot) => [snapshot.id, fromSnapshot(snapshot)]));
}

function toResult({ drillId, name, category, attempts, successes }) {
  return { drillId, name, category, attempts, successes };
}

/**
 * Joins logged sessions with their `sessionDrills`. A session that changed between the two reads
 * is left out: its `syncedAt` is now later, so the next pull returns it whole.
 */
export async function attachSessionResults(firestore, userId, sessions) {
  const sessionIds = sessions.filter((session) => session.drillCount > 0).map(({ id }) => id);
  const rowsById = await fetchSessionDrills(firestore, userId, sessionIds);
  return sessions.flatMap(({ drillCount, ...session }) => {
    if (session.isDeleted) {
      return [session];
    }
    const rows = Array.from({ length: drillCount }, (_, position) =>
      rowsById.get(getSessionDrillId(session.id, position)),
    );
    const isConsistent = rows.every((row) => row?.updatedAt === session.updatedAt);
    return isConsistent ? [{ ...session, results: rows.map(toResult) }] : [];
  });
}
