import { createPlannedSessionChanges } from '../plans/createPlannedSessionChanges.js';

function createLinkChanges(store, plannedSessionId, loggedSessionId) {
  const status = loggedSessionId ? 'done' : 'pending';
  return createPlannedSessionChanges(store, plannedSessionId, { status, loggedSessionId });
}

/** Returns the changes that store `session`. A new session marks its planned session as done. */
export function createSaveSessionChanges(store, session) {
  const isNew = !store.state.getState().records.loggedSessions[session.id];
  return [
    { collection: 'loggedSessions', record: session },
    ...(isNew ? createLinkChanges(store, session.plannedSessionId, session.id) : []),
  ];
}

/**
 * Returns the changes that delete `session`. A planned session that links to it reverts to
 * pending, unless it was logged twice: then it links to the remaining session.
 */
export function createDeleteSessionChanges(store, { id, plannedSessionId }) {
  const { loggedSessions, plannedSessions } = store.state.getState().records;
  const deletion = { collection: 'loggedSessions', record: { id, isDeleted: true } };
  if (plannedSessions[plannedSessionId]?.loggedSessionId !== id) {
    return [deletion];
  }
  const remainingSession = Object.values(loggedSessions).find(
    (other) => other.id !== id && other.plannedSessionId === plannedSessionId,
  );
  return [deletion, ...createLinkChanges(store, plannedSessionId, remainingSession?.id ?? null)];
}
