import { useRecords } from '../../sync/useRecords.js';

// Every subscriber shares one sort of each version of the history.
const sortedSessionsByList = new WeakMap();

function compareNewestFirst(first, second) {
  if (first.date === second.date) {
    return second.createdAt - first.createdAt;
  }
  return first.date < second.date ? 1 : -1;
}

/** Returns every logged session, newest first. */
export function useLoggedSessions() {
  return getSortedSessions(useRecords('loggedSessions'));
}

function getSortedSessions(sessions) {
  if (!sortedSessionsByList.has(sessions)) {
    sortedSessionsByList.set(sessions, [...sessions].sort(compareNewestFirst));
  }
  return sortedSessionsByList.get(sessions);
}
