import { getToday } from '@baulkline/domain';

import { createFailure, getFailureReason } from '../../services/failures.js';

import { createPlanRecords } from './createPlanRecords.js';
import { getLoggedSessionLinks } from './loggedSessionLinks.js';
import { selectPlans } from './selectPlans.js';

const CHANGED_COLLECTIONS = ['profiles', 'plans', 'plannedSessions', 'loggedSessions', 'drills'];
const CONFLICT_REASONS = ['active-plan-changed', 'refused'];

function readActivePlan(store) {
  const { profiles, plans, plannedSessions, loggedSessions } = store.state.getState().records;
  const { activePlanId } = profiles[store.userId];
  const activePlan = selectPlans({
    plans: Object.values(plans),
    plannedSessions: Object.values(plannedSessions),
    links: getLoggedSessionLinks(loggedSessions),
    activePlanId,
    today: getToday(),
  }).find(({ status }) => status === 'active');
  return { activePlanId, activePlan };
}

/**
 * Returns those of `drills` that are not in the library, each with the earliest `updatedAt` that
 * the rules accept. Any edit by the player is then later and wins, even one queued on another phone.
 */
function listMissingDrills(store, drills) {
  return drills.flatMap((drill) => {
    const stored = store.getEntry('drills', drill.id)?.record;
    const isInLibrary = stored?.isDeleted === false;
    return isInLibrary ? [] : [{ ...drill, updatedAt: (stored?.updatedAt ?? 0) + 1 }];
  });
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
  await Promise.all([engine.flushOutbox(), engine.pullChanges(['drills'])]);
  const { plan, sessions, drills } = createPlanRecords({ userId: store.userId, language, draft });
  try {
    await planRepository.activatePlan({
      userId: store.userId,
      plan,
      sessions,
      drills: listMissingDrills(store, drills),
      expectedActivePlanId: activePlanId,
      archivedPlanId: archivedPlan?.id ?? null,
    });
  } catch (error) {
    // The rules refuse the commit when another phone has just added one of the same drills.
    if (CONFLICT_REASONS.includes(getFailureReason(error))) {
      await engine.pullChanges(CHANGED_COLLECTIONS);
    }
    if (readActivePlan(store).activePlanId !== activePlanId) {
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
