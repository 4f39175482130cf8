import { getPlanDayDate, getPlanEndDate } from './planDates.js';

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

/** Whether sessions can still be played, skipped or restored, which may reopen a completed plan. */
export function isPlanEditable({ plan, activePlanId, today }) {
  return (
    plan.status !== 'archived' &&
    plan.id === activePlanId &&
    today <= getPlanEndDate(plan.startDate, plan.lengthDays)
  );
}

/** Returns the stored status of a planned session, or "missed" when it is pending after its day. */
export function getPlannedSessionState({ plan, session, today }) {
  const isOverdue = getPlanDayDate(plan.startDate, session.dayIndex) < today;
  return session.status === 'pending' && isOverdue ? 'missed' : session.status;
}
