import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useProfile, useRecord, useRecords } from '../../sync/useRecords.js';

import { selectPlans } from './selectPlans.js';

function useSelectedPlans(plans) {
  const plannedSessions = useRecords('plannedSessions');
  const { activePlanId } = useProfile();
  const today = useToday();
  return useMemo(
    () => selectPlans({ plans, plannedSessions, activePlanId, today }),
    [activePlanId, plannedSessions, plans, today],
  );
}

/** Returns every plan in the form of `selectPlans`. */
export function usePlans() {
  return useSelectedPlans(useRecords('plans'));
}

export function usePlan(planId) {
  const record = useRecord('plans', planId);
  const records = useMemo(() => (record ? [record] : []), [record]);
  return useSelectedPlans(records)[0] ?? null;
}

export function useActivePlan() {
  const plan = usePlan(useProfile().activePlanId);
  return plan?.status === 'active' ? plan : null;
}
