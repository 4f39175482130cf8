import { countDaysBetween } from '../calendarDate.js';
import { filterSessionsByPeriod, summarizeSessions } from '../progress/index.js';

import { COACH_STATS_DAY_COUNT } from './coachSchemas.js';

const BREAK_MILESTONES = [10, 20, 30, 50, 70, 100];
const LOW_CONFIDENCE = 6;

/** Returns coachSend's `recentStats`, or null when the period has no session. */
export function summarizeRecentStats(sessions, today) {
  const recentSessions = filterSessionsByPeriod(sessions, today, COACH_STATS_DAY_COUNT);
  return recentSessions.length === 0 ? null : summarizeSessions(recentSessions);
}

/** Returns coachSend's `activePlanSummary` for a plan with its `sessions`. Only the model reads it. */
export function summarizePlanForCoach(plan, today) {
  const dayIndex = countDaysBetween(plan.startDate, today) + 1;
  const doneCount = plan.sessions.filter(({ status }) => status === 'done').length;
  const nextSession = plan.sessions.find(
    (session) => session.status === 'pending' && session.dayIndex >= dayIndex,
  );
  return [
    plan.title,
    dayIndex < 1 ? `starts on ${plan.startDate}` : `day ${dayIndex} of ${plan.lengthDays}`,
    `focus: ${plan.focus.join(', ')}`,
    `${doneCount} of ${plan.sessions.length} sessions done`,
    nextSession && `next session: ${nextSession.title}`,
    plan.targetDate && `target date in ${countDaysBetween(today, plan.targetDate)} days`,
  ]
    .filter(Boolean)
    .join('; ');
}

/** Returns the `{ kind, topic, ...values }` questions that `recentStats` suggest, most useful first. */
export function listStarterQuestions(recentStats) {
  if (recentStats === null) {
    return [];
  }
  const { successRateByCategory, highestBreak, averageConfidence } = recentStats;
  const category = recentStats.weakestCategory;
  const targetBreak =
    highestBreak !== null && BREAK_MILESTONES.find((value) => value > highestBreak);
  return [
    category && {
      kind: 'weakestCategory',
      topic: category === 'safety' ? 'tactics' : 'technique',
      category,
      successRate: successRateByCategory[category],
    },
    averageConfidence < LOW_CONFIDENCE && {
      kind: 'lowConfidence',
      topic: 'matchprep',
      averageConfidence,
    },
    targetBreak && { kind: 'nextBreak', topic: 'tactics', highestBreak, targetBreak },
  ].filter(Boolean);
}
