import { planRequestSchema } from '@baulkline/domain';

import { defineCallable } from '../defineCallable.js';
import { generatePlan } from './generatePlan.js';

export function createPlanFunctions(dependencies) {
  const options = {
    schema: planRequestSchema,
    handler: generatePlan,
    secrets: dependencies.secrets.model,
  };
  return { generatePlan: defineCallable(options, dependencies) };
}
