import { getToday } from '@baulkline/domain';

import { createFailure, getFailureReason } from '../../services/failures.js';

import { createPlanRecords } from './createPlanRecords.js';
import { selectPlans } from './selectPlans.js';

const CHANGED_COLLECTIONS = ['profiles', 'plans', 'plannedSessions', 'drills'];

function readActivePlan(store) {
  const { profiles, plans, plannedSessions } = store.state.getState().records;
  const { activePlanId } = profiles[store.userId];
  const activePlan = selectPlans({
    plans: Object.values(plans),
    plannedSessions: Object.values(plannedSessions),
    activePlanId,
    today: getToday(),
  }).find(({ status }) => status === 'active');
  return { activePlanId, activePlan };
}

/**
 * Stores `draft` as the active plan and brings it to this phone. Resolves to false when
 * `confirmArchive(activePlan)` is declined.
 */
export async function savePlan(options) {
  const { draft, language, confirmArchive, planRepository, store, engine } = options;
  const { activePlanId, activePlan } = readActivePlan(store);
  const archivedPlan = activePlan?.id === draft.id ? null : activePlan;
  if (archivedPlan && !(await confirmArchive(archivedPlan))) {
    return false;
  }
  // A queued edit or deletion must reach the server before the transaction reads that record.
  await engine.flushOutbox();
  const { plan, sessions, drills } = createPlanRecords({ userId: store.userId, language, draft });
  const libraryDrills = store.state.getState().records.drills;
  try {
    await planRepository.activatePlan({
      userId: store.userId,
      plan,
      sessions,
      drills: drills.filter(({ id }) => !libraryDrills[id]),
      expectedActivePlanId: activePlanId,
      archivedPlanId: archivedPlan?.id ?? null,
    });
  } catch (error) {
    const isOutdated = getFailureReason(error) === 'active-plan-changed';
    if (isOutdated && (await engine.pullChanges(CHANGED_COLLECTIONS))) {
      // The player is now asked about the plan that the other phone saved.
      return savePlan(options);
    }
    throw error;
  }
  if (!(await engine.pullChanges(CHANGED_COLLECTIONS))) {
    throw createFailure('saved-not-pulled', `Plan ${draft.id} is stored, but its pull failed`);
  }
  return true;
}
