import { useState } from 'react';

import { createId } from '../../services/createId.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile } from '../../sync/useRecords.js';

/** Returns a function that stores a generated plan as the active one, and resolves to its id. */
export function useSavePlan() {
  const { planRepository } = useServices();
  const { userId, engine } = useSync();
  const { activePlanId } = useProfile();
  // One id for every attempt, so that a retry after a lost acknowledgement saves one plan.
  const [planId] = useState(createId);

  return async function savePlan(request, { sessions, ...plan }) {
    const nowMs = Date.now();
    const version = { createdAt: nowMs, updatedAt: nowMs, isDeleted: false };
    const changes = [
      {
        collection: 'plans',
        record: { ...request, ...plan, ...version, id: planId, targetDate: null, status: 'active' },
      },
      ...sessions.map((session) => ({
        collection: 'plannedSessions',
        record: {
          ...session,
          ...version,
          id: createId(),
          planId,
          status: 'pending',
          loggedSessionId: null,
        },
      })),
    ];
    await planRepository.activatePlan({
      userId,
      planId,
      expectedActivePlanId: activePlanId,
      changes,
    });
    await engine.pullChanges(['profiles', 'plans', 'plannedSessions']);
    return planId;
  };
}
