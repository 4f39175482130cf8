import { getPlanStatus, getToday } from '@baulkline/domain';

import { applyLoggedSessionLink, getLoggedSessionLinks } from './loggedSessionLinks.js';

/**
 * Returns the changes for `engine.saveRecords` that give a planned session `fields`, and its
 * plan the status that follows.
 */
export function createPlannedSessionChanges(store, plannedSessionId, fields) {
  const { loggedSessions, plans, plannedSessions, profiles } = store.state.getState().records;
  const session = plannedSessions[plannedSessionId];
  const plan = plans[session?.planId];
  if (!plan) {
    return [];
  }
  const links = getLoggedSessionLinks(loggedSessions);
  const status = getPlanStatus({
    plan,
    plannedSessions: Object.values(plannedSessions)
      .filter(({ planId }) => planId === plan.id)
      .map((other) => applyLoggedSessionLink(other, links))
      .map((other) => (other.id === session.id ? { ...other, ...fields } : other)),
    activePlanId: profiles[store.userId].activePlanId,
    today: getToday(),
  });
  const sessionChange = { collection: 'plannedSessions', record: { id: session.id, ...fields } };
  const planChange = { collection: 'plans', record: { id: plan.id, status } };
  return status === plan.status ? [sessionChange] : [sessionChange, planChange];
}
