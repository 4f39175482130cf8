import { PLAN_GENERATION_TIMEOUT_SECONDS, planRequestSchema } from '@baulkline/domain';

import { defineCallable } from '../defineCallable.js';

import { generatePlan } from './generatePlan.js';

export function createPlanFunctions(dependencies) {
  const options = {
    schema: planRequestSchema,
    handler: generatePlan,
    secrets: dependencies.secrets.model,
    timeoutSeconds: PLAN_GENERATION_TIMEOUT_SECONDS,
  };
  return { generatePlan: defineCallable(options, dependencies) };
}
