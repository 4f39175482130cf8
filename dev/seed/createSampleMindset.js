import { addCalendarDays, getCustomItemId, parseCalendarDate } from '@baulkline/domain';

import { getScopedId } from '../../src/sync/syncedCollections.js';

const EVENING_MS = 18.5 * 60 * 60 * 1000;

// days ago, score, mood, note, whether it is about the tournament
const CHECK_IN_ROWS = [
  [1, 7, 'focused', 'Cueing felt smooth. Long pots are starting to drop.'],
  [2, 6, 'nervous', 'First open event since the spring.', true],
  [4, 8, 'calm', ''],
  [7, 7, 'focused', ''],
  [10, 5, 'tired', 'Late finish at work, so only an hour on the table.'],
  [13, 7, 'calm', ''],
  [17, 6, 'focused', ''],
  [21, 4, 'flat', 'Lost a league frame from 30 ahead.'],
  [25, 6, 'calm', ''],
  [29, 5, 'nervous', ''],
  [38, 5, 'tired', ''],
  [52, 4, 'flat', ''],
];

// days ago, pattern, seconds
const BREATHING_RUN_ROWS = [
  [1, 'box', 192],
  [2, '478', 76],
  [5, 'box', 128],
];

/** Returns records by collection. `tournamentId` is one of createSampleSavedTournaments. */
export function createSampleMindset({ userId, today, tournamentId = 'sample-lodz-open' }) {
  const getDate = (daysAgo) => addCalendarDays(today, -daysAgo);
  const getCreatedAt = (daysAgo) => parseCalendarDate(getDate(daysAgo)).getTime() + EVENING_MS;
  return {
    checkIns: CHECK_IN_ROWS.map(([daysAgo, score, mood, note, isPretournament], index) => ({
      id: `${userId}-check-in-${index}`,
      date: getDate(daysAgo),
      score,
      mood,
      note,
      context: isPretournament ? 'pretournament' : 'daily',
      tournamentId: isPretournament ? tournamentId : null,
      createdAt: getCreatedAt(daysAgo),
    })),
    breathingRuns: BREATHING_RUN_ROWS.map(([daysAgo, pattern, seconds], index) => ({
      id: `${userId}-breathing-run-${index}`,
      pattern,
      seconds,
      createdAt: getCreatedAt(daysAgo),
    })),
    tournamentPreparations: [
      {
        id: getScopedId(userId, tournamentId),
        tournamentId,
        checkedItems: ['entry', 'journey', 'tip', getCustomItemId('Phone charger')],
        customItems: ['Phone charger', 'Cash for the table lights'],
        pepTalk: null,
      },
    ],
  };
}
