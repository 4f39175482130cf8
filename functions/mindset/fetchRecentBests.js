import { addCalendarDays, listRankableCategories } from '@baulkline/domain';

const RECENT_DAY_COUNT = 90;
const RECENT_SESSION_COUNT = 10;

function findStrongestSkill(results) {
  const skills = listRankableCategories(results).filter(({ successRate }) => successRate > 0);
  return skills.sort((first, second) => second.successRate - first.successRate)[0] ?? null;
}

/** Returns `{ highestBreak, strongestSkill }` of the latest sessions. Each is null without data. */
export async function fetchRecentBests(firestore, { userId, today }) {
  // A tombstone has no date, so this query skips it.
  const { docs: sessions } = await firestore
    .collection('loggedSessions')
    .where('userId', '==', userId)
    .where('date', '>', addCalendarDays(today, -RECENT_DAY_COUNT))
    .orderBy('date', 'desc')
    .limit(RECENT_SESSION_COUNT)
    .get();
  if (sessions.length === 0) {
    return { highestBreak: null, strongestSkill: null };
  }
  const sessionIds = sessions.map((session) => session.id);
  const { docs: results } = await firestore
    .collection('sessionDrills')
    .where('userId', '==', userId)
    .where('loggedSessionId', 'in', sessionIds)
    .get();
  const highestBreak = Math.max(...sessions.map((session) => session.get('highestBreak') ?? 0));
  return {
    highestBreak: highestBreak > 0 ? highestBreak : null,
    strongestSkill: findStrongestSkill(results.map((result) => result.data())),
  };
}
