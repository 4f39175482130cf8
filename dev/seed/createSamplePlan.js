import { addCalendarDays, allocateDrills, DRILL_CATALOG, listSessionDays } from '@baulkline/domain';

const LENGTH_DAYS = 28;
const SESSIONS_PER_WEEK = 3;
const SESSION_MINUTES = 45;
const FOCUS = ['longgame', 'breakbuilding'];
const TODAY_DAY_INDEX = 10;

/** Returns `{ plan, plannedSessions }` for a plan on its tenth day, with a session due `today`. */
export function createSamplePlan({ userId, today }) {
  const plan = {
    id: `${userId}-plan`,
    title: 'Long pots and break building',
    lengthDays: LENGTH_DAYS,
    startDate: addCalendarDays(today, 1 - TODAY_DAY_INDEX),
    targetDate: null,
    sessionsPerWeek: SESSIONS_PER_WEEK,
    focus: FOCUS,
    status: 'active',
  };
  const drills = DRILL_CATALOG.filter(
    (drill) => FOCUS.includes(drill.category) && drill.level !== 'advanced',
  );
  const plannedSessions = listSessionDays(LENGTH_DAYS, SESSIONS_PER_WEEK).map((dayIndex, index) => {
    const chosen = [0, 1, 2].map(
      (offset) => drills[(index + offset * Math.floor(drills.length / 3)) % drills.length],
    );
    return {
      id: `${plan.id}-${dayIndex}`,
      planId: plan.id,
      dayIndex,
      title: chosen[0].text.en.name,
      minutes: SESSION_MINUTES,
      status: dayIndex < TODAY_DAY_INDEX ? 'skipped' : 'pending',
      loggedSessionId: null,
      drills: allocateDrills(chosen, SESSION_MINUTES),
    };
  });
  return { plan, plannedSessions };
}
