import { coachRequestSchema } from '@baulkline/domain';

import { defineCallable } from '../defineCallable.js';
import { sendCoachMessage } from './sendCoachMessage.js';

export function createCoachFunctions(dependencies) {
  const options = {
    schema: coachRequestSchema,
    handler: sendCoachMessage,
    secrets: dependencies.secrets.model,
  };
  return { coachSend: defineCallable(options, dependencies) };
}
