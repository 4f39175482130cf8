import { createResult, createSession } from './progressRecords.js';

const PLANNED_DRILLS = [
  { catalogId: 'straight-blue', category: 'potting' },
  { catalogId: 'stun', category: 'cueball' },
].map((drill) => ({ ...drill, minutes: 15, targetAttempts: 20, targetSuccesses: 9 }));

/** Returns an active plan whose only session, the straight blue and the stun, is due `today`. */
export function createPendingPlanRecords({ userId, today }) {
  const plan = {
    id: `${userId}-plan`,
    title: 'Basics',
    lengthDays: 7,
    startDate: today,
    targetDate: null,
    sessionsPerWeek: 1,
    focus: ['potting'],
    status: 'active',
  };
  const plannedSession = {
    id: `${userId}-planned`,
    planId: plan.id,
    dayIndex: 1,
    title: 'Blues and stuns',
    minutes: 30,
    status: 'pending',
    loggedSessionId: null,
    drills: PLANNED_DRILLS,
  };
  return { plans: [plan], plannedSessions: [plannedSession] };
}

/** Returns that plan with its session done: logged today, in 30 minutes, at 13 of 20. */
export function createLoggedPlanRecords(seed) {
  const { plans, plannedSessions } = createPendingPlanRecords(seed);
  const session = createSession(seed.today, {
    minutes: 30,
    plannedSessionId: plannedSessions[0].id,
    results: [createResult(13, 20)],
  });
  return {
    plans,
    plannedSessions: [{ ...plannedSessions[0], status: 'done', loggedSessionId: session.id }],
    loggedSessions: [session],
  };
}
