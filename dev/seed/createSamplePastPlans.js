import {
  addCalendarDays,
  findCatalogDrill,
  getPlanDayDate,
  parseCalendarDate,
} from '@baulkline/domain';

import { createPlanWithSessions } from './createSamplePlan.js';

function createPastPlan({ startDate, ...fields }) {
  const createdAt = parseCalendarDate(startDate).getTime();
  return createPlanWithSessions({ ...fields, startDate, createdAt, lengthDays: 14 });
}

function createLoggedSession(plan, session, index) {
  const date = getPlanDayDate(plan.startDate, session.dayIndex);
  return {
    id: `${session.id}-logged`,
    date,
    minutes: session.minutes,
    highestBreak: 21 + 2 * index,
    confidence: 5 + Math.floor(index / 2),
    notes: '',
    plannedSessionId: session.id,
    createdAt: parseCalendarDate(date).getTime(),
    results: session.drills.map(({ catalogId, category, targetAttempts, targetSuccesses }) => ({
      drillId: catalogId,
      name: findCatalogDrill(catalogId).text.en.name,
      category,
      attempts: targetAttempts,
      successes: Math.round(targetSuccesses * (0.8 + 0.08 * index)),
    })),
  };
}

/** Returns records by collection: a completed plan with its logged sessions, and an archived one. */
export function createSamplePastPlans({ userId, today }) {
  const completed = createPastPlan({
    id: `${userId}-completed-plan`,
    title: 'Scoring from distance',
    startDate: addCalendarDays(today, -110),
    status: 'completed',
  });
  const archived = createPastPlan({
    id: `${userId}-archived-plan`,
    title: 'Back to the table',
    startDate: addCalendarDays(today, -130),
    status: 'archived',
  });
  const loggedSessions = completed.plannedSessions.map((session, index) =>
    createLoggedSession(completed.plan, session, index),
  );
  const doneSessions = completed.plannedSessions.map((session, index) => ({
    ...session,
    status: 'done',
    loggedSessionId: loggedSessions[index].id,
  }));
  return {
    plans: [completed.plan, archived.plan],
    plannedSessions: [...doneSessions, ...archived.plannedSessions],
    loggedSessions,
  };
}
