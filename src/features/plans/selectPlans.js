import { getPlanStatus, isPlanEditable } from '@baulkline/domain';

/** Returns the plans, newest first, each with `status`, `isEditable` and its `sessions` by day. */
export function selectPlans({ plans, plannedSessions, activePlanId, today }) {
  const sessionsByPlanId = new Map(plans.map(({ id }) => [id, []]));
  plannedSessions.forEach((session) => sessionsByPlanId.get(session.planId)?.push(session));
  return plans
    .map((plan) => {
      const sessions = sessionsByPlanId
        .get(plan.id)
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
