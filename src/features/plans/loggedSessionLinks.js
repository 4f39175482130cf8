import { memoizeByVersion } from '../../sync/memoizeByVersion.js';

function createLinks(loggedSessionsById) {
  const linkedSessions = Object.values(loggedSessionsById)
    .filter(({ plannedSessionId }) => plannedSessionId)
    .sort((first, second) => first.createdAt - second.createdAt);
  return new Map(linkedSessions.map(({ id, plannedSessionId }) => [plannedSessionId, id]));
}

/** Returns a Map from a planned session's id to the id of the latest session logged for it. */
export const getLoggedSessionLinks = memoizeByVersion(createLinks);

/**
 * Returns a planned `session` that is done exactly when `links` has a logged session for it. The
 * stored fields are unreliable: a stale phone that skips or moves the session overwrites them.
 */
export function applyLoggedSessionLink(session, links) {
  const loggedSessionId = links.get(session.id) ?? null;
  const unplayedStatus = session.status === 'skipped' ? 'skipped' : 'pending';
  const status = loggedSessionId ? 'done' : unplayedStatus;
  const isCurrent = status === session.status && loggedSessionId === session.loggedSessionId;
  return isCurrent ? session : { ...session, status, loggedSessionId };
}
