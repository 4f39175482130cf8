import { getPlanStatus } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useProfile, useRecords } from '../../sync/useRecords.js';

/** Returns the plans, newest first, each with its current `status` and its `sessions` by day. */
export function usePlans() {
  const plans = useRecords('plans');
  const allSessions = useRecords('plannedSessions');
  const { activePlanId } = useProfile();
  const today = useToday();
  return useMemo(
    () =>
      plans
        .map((plan) => {
          const sessions = allSessions
            .filter((session) => session.planId === plan.id)
            .sort((first, second) => first.dayIndex - second.dayIndex);
          const status = getPlanStatus({ plan, plannedSessions: sessions, activePlanId, today });
          return { ...plan, status, sessions };
        })
        .sort((first, second) => second.createdAt - first.createdAt),
    [activePlanId, allSessions, plans, today],
  );
}

export function useActivePlan() {
  return usePlans().find((plan) => plan.status === 'active') ?? null;
}
