import { getPlanDayDate } from '@baulkline/domain';

import { createSampleHistory } from './createSampleHistory.js';
import { createSamplePlan } from './createSamplePlan.js';

/** Returns records by collection: three months of history and an active plan linked to it. */
export function createSampleTraining({ userId, today, sessionCount = 38, dayCount = 90 }) {
  const loggedSessions = createSampleHistory({ userId, today, sessionCount, dayCount });
  const { plan, plannedSessions } = createSamplePlan({ userId, today });
  // A past planned session is done when a session was logged within a day of it.
  for (const planned of plannedSessions.filter(({ status }) => status === 'skipped')) {
    const dates = [0, 1].map((offset) => getPlanDayDate(plan.startDate, planned.dayIndex + offset));
    const logged = loggedSessions.find(({ date }) => dates.includes(date));
    if (logged) {
      Object.assign(planned, { status: 'done', loggedSessionId: logged.id });
      logged.plannedSessionId = planned.id;
    }
  }
  return { loggedSessions, plans: [plan], plannedSessions };
}
