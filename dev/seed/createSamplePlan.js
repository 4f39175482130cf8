import {
  addCalendarDays,
  createPlannedDrill,
  findCatalogDrill,
  getDefaultStartRate,
  getPlanDayDate,
  listSessionDays,
} from '@baulkline/domain';

const SESSION_MINUTES = 45;
const ROUTINES = [
  {
    title: 'Long pots and colours',
    drillIds: ['black-off-the-spot', 'straight-long-blue', 'clear-the-colours'],
  },
  {
    title: 'Long reds and the line-up',
    drillIds: ['soft-screw', 'long-straight-reds', 'line-up'],
  },
  {
    title: 'Getting in and scoring',
    drillIds: ['blue-to-pink', 'angled-long-red', 'three-reds-and-colours'],
  },
];

/** Divides `minutes` equally between catalogue `drills`, with the targets of a new player. */
export function allocateDrills(drills, minutes) {
  return drills.map((drill) =>
    createPlannedDrill({
      drill,
      minutes: Math.floor(minutes / drills.length),
      startRate: getDefaultStartRate(drill),
      progress: 0,
    }),
  );
}

/** Returns `{ plan, plannedSessions }` with every session pending. `fields` override the plan's. */
export function createPlanWithSessions(fields) {
  const plan = {
    title: 'Long pots and break building',
    lengthDays: 28,
    targetDate: null,
    sessionsPerWeek: 3,
    focus: ['longgame', 'breakbuilding'],
    status: 'active',
    ...fields,
  };
  const plannedSessions = listSessionDays(plan.lengthDays, plan.sessionsPerWeek).map(
    (dayIndex, index) => {
      const { title, drillIds } = ROUTINES[index % ROUTINES.length];
      return {
        id: `${plan.id}-${dayIndex}`,
        planId: plan.id,
        dayIndex,
        title,
        minutes: SESSION_MINUTES,
        status: 'pending',
        loggedSessionId: null,
        drills: allocateDrills(drillIds.map(findCatalogDrill), SESSION_MINUTES),
      };
    },
  );
  return { plan, plannedSessions };
}

/** Returns `{ plan, plannedSessions }` for a plan on its tenth day, with a session due `today`. */
export function createSamplePlan({ userId, today }) {
  const { plan, plannedSessions } = createPlanWithSessions({
    id: `${userId}-plan`,
    startDate: addCalendarDays(today, -9),
  });
  const isPast = ({ dayIndex }) => getPlanDayDate(plan.startDate, dayIndex) < today;
  return {
    plan,
    plannedSessions: plannedSessions.map((session) =>
      isPast(session) ? { ...session, status: 'skipped' } : session,
    ),
  };
}
