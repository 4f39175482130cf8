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

/**
 * Returns a planned session's stored status, except that a pending one is "missed" after its day,
 * and "unplayed" once `plan.isEditable` is false.
 */
export function getPlannedSessionState({ plan, session, today }) {
  if (session.status !== 'pending') {
    return session.status;
  }
  if (!plan.isEditable) {
    return 'unplayed';
  }
  return getPlanDayDate(plan.startDate, session.dayIndex) < today ? 'missed' : 'pending';
}
