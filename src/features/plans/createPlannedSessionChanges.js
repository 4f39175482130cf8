import { getPlanStatus, getToday } from '@baulkline/domain';

/**
 * Returns the changes for `engine.saveRecords` that give a planned session `fields`, and its
 * plan the status that follows.
 */
export function createPlannedSessionChanges(store, plannedSessionId, fields) {
  const { plans, plannedSessions, profiles } = store.state.getState().records;
  const session = plannedSessions[plannedSessionId];
  const plan = plans[session?.planId];
  if (!plan) {
    return [];
  }
  const status = getPlanStatus({
    plan,
    plannedSessions: Object.values(plannedSessions)
      .filter(({ planId }) => planId === plan.id)
      .map((other) => (other === session ? { ...session, ...fields } : other)),
    activePlanId: profiles[store.userId].activePlanId,
    today: getToday(),
  });
  const sessionChange = { collection: 'plannedSessions', record: { id: session.id, ...fields } };
  const planChange = { collection: 'plans', record: { id: plan.id, status } };
  return status === plan.status ? [sessionChange] : [sessionChange, planChange];
}
