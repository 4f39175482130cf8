import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useToday } from '../../hooks/useToday.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile, useRecord, useRecords } from '../../sync/useRecords.js';

import { getLoggedSessionLinks } from './loggedSessionLinks.js';
import { selectPlans } from './selectPlans.js';

/** The result keeps its identity when the history changes but no link does. */
function useLoggedSessionLinks() {
  const selectLinks = useShallow(({ records }) => getLoggedSessionLinks(records.loggedSessions));
  return useStore(useSync().store.state, selectLinks);
}

function useSelectedPlans(plans) {
  const plannedSessions = useRecords('plannedSessions');
  const links = useLoggedSessionLinks();
  const { activePlanId } = useProfile();
  const today = useToday();
  return useMemo(
    () => selectPlans({ plans, plannedSessions, links, activePlanId, today }),
    [activePlanId, links, plannedSessions, plans, today],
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
