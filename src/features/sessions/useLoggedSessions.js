import { startTransition, useEffect, useState } from 'react';

import { memoizeByVersion } from '../../sync/memoizeByVersion.js';
import { useSync } from '../../sync/SyncProvider.js';

function compareNewestFirst(first, second) {
  if (first.date === second.date) {
    return second.createdAt - first.createdAt;
  }
  return first.date < second.date ? 1 : -1;
}

const getSortedSessions = memoizeByVersion((sessionsById) =>
  Object.values(sessionsById).sort(compareNewestFirst),
);

/**
 * Returns every logged session, newest first. Unlike `useRecords`, it delivers a change in a
 * transition, so that redrawing charts and history does not delay the confirmation of a save.
 */
export function useLoggedSessions() {
  const { state } = useSync().store;
  const [sessionsById, setSessionsById] = useState(state.getState().records.loggedSessions);
  useEffect(() => {
    const update = ({ records }) => startTransition(() => setSessionsById(records.loggedSessions));
    // The store may have changed between the first render and this effect.
    update(state.getState());
    return state.subscribe((current, previous) => {
      if (current.records.loggedSessions !== previous.records.loggedSessions) {
        update(current);
      }
    });
  }, [state]);
  return getSortedSessions(sessionsById);
}
