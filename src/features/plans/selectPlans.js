import { getPlanStatus, isPlanEditable } from '@baulkline/domain';

import { applyLoggedSessionLink } from './loggedSessionLinks.js';

/**
 * Returns the plans, newest first, each with `status`, `isEditable` and its `sessions` by day.
 * `links` comes from `getLoggedSessionLinks`.
 */
export function selectPlans({ plans, plannedSessions, links, activePlanId, today }) {
  const sessionsByPlanId = new Map(plans.map(({ id }) => [id, []]));
  plannedSessions.forEach((session) => sessionsByPlanId.get(session.planId)?.push(session));
  return plans
    .map((plan) => {
      const sessions = sessionsByPlanId
        .get(plan.id)
        .map((session) => applyLoggedSessionLink(session, links))
        .sort((first, second) => first.dayIndex - second.dayIndex);
      return {
        ...plan,
        sessions,
        status: getPlanStatus({ plan, plannedSessions: sessions, activePlanId, today }),
        isEditable: isPlanEditable({ plan, activePlanId, today }),
      };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}
