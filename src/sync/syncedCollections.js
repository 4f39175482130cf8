/** Collections that are read from the phone first and written through the outbox. */
export const SYNCED_COLLECTIONS = [
  'profiles',
  'plans',
  'plannedSessions',
  'drills',
  'loggedSessions',
  'savedTournaments',
  'tournamentPreparations',
  'checkIns',
  'breathingRuns',
];

export function getRecordKey(collection, id) {
  return `${collection}/${id}`;
}

/**
 * Returns the id of a record that a player holds at most once, such as a saved tournament.
 * Two phones derive the same id, and the rules reserve the `userId` prefix for its owner.
 */
export function getScopedId(userId, key) {
  return `${userId}_${key}`;
}
