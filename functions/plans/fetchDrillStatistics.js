import { addCalendarDays, findCatalogDrill } from '@baulkline/domain';

const HISTORY_DAY_COUNT = 90;
const MAX_SESSION_COUNT = 30;
const MAX_RESULTS_PER_DRILL = 5;

/** Returns the results of the latest sessions, newest first. */
async function fetchRecentResults(firestore, { userId, today }) {
  // A tombstone has no `date`, so this query never matches one.
  const { docs } = await firestore
    .collection('loggedSessions')
    .where('userId', '==', userId)
    .where('date', '>', addCalendarDays(today, -HISTORY_DAY_COUNT))
    .orderBy('date', 'desc')
    .limit(MAX_SESSION_COUNT)
    .select('drillCount')
    .get();
  const references = docs.flatMap((session) =>
    Array.from({ length: session.get('drillCount') }, (_, position) =>
      firestore.doc(`sessionDrills/${session.id}.${position}`),
    ),
  );
  const snapshots = references.length === 0 ? [] : await firestore.getAll(...references);
  return snapshots
    .filter((snapshot) => snapshot.get('userId') === userId)
    .map((snapshot) => snapshot.data());
}

/** Returns `{ attempts, successes }` by catalogue id, pooled over each drill's latest results. */
export async function fetchDrillStatistics(firestore, { userId, today }) {
  const statistics = {};
  for (const result of await fetchRecentResults(firestore, { userId, today })) {
    if (result.attempts > 0 && findCatalogDrill(result.drillId)) {
      const totals = (statistics[result.drillId] ??= { attempts: 0, successes: 0, resultCount: 0 });
      if (totals.resultCount < MAX_RESULTS_PER_DRILL) {
        totals.attempts += result.attempts;
        totals.successes += result.successes;
        totals.resultCount += 1;
      }
    }
  }
  return statistics;
}
