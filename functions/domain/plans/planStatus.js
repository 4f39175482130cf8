import { getPlanEndDate } from './planDates.js';

/**
 * Decides a plan's status. The stored `plan.status` can be outdated, because the end date passes
 * and `activePlanId` changes without a write to the plan.
 */
export function getPlanStatus({ plan, plannedSessions, activePlanId, today }) {
  if (plan.status === 'archived') {
    return 'archived';
  }
  const hasEnded = today > getPlanEndDate(plan.startDate, plan.lengthDays);
  const hasPendingSession = plannedSessions.some((session) => session.status === 'pending');
  if (hasEnded || !hasPendingSession) {
    return 'completed';
  }
  if (plan.id === activePlanId) {
    return 'active';
  }
  return plan.status === 'completed' ? 'completed' : 'archived';
}
