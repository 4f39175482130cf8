/**
 * Every collection whose rows carry `userId`. Account deletion and the data export cover these
 * and the profile, whose id is the user's id.
 */
export const USER_COLLECTIONS = [
  'plans',
  'plannedSessions',
  'drills',
  'loggedSessions',
  'sessionDrills',
  'savedTournaments',
  'tournamentPreparations',
  'checkIns',
  'breathingRuns',
  'coachThreads',
  'coachMessages',
  'aiUsage',
  'aiReports',
];
