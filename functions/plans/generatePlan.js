import { runWithAiUsage } from '../ai/aiUsage.js';
import { fetchConsentingProfile } from '../ai/fetchConsentingProfile.js';
import { getLocalDate } from '../localTime.js';

import { createPlan } from './createPlan.js';
import { fetchDrillStatistics } from './fetchDrillStatistics.js';

export async function generatePlan({ userId, input }, dependencies) {
  const { firestore, model, getNowMs } = dependencies;
  const today = getLocalDate(getNowMs(), input.timeZone);
  const [profile, drillStatistics] = await Promise.all([
    fetchConsentingProfile(firestore, userId),
    fetchDrillStatistics(firestore, { userId, today }),
  ]);
  const usage = { userId, counter: 'planCount', timeZone: input.timeZone };
  return runWithAiUsage(usage, dependencies, () =>
    createPlan(model, { profile, request: input, drillStatistics, today }),
  );
}
