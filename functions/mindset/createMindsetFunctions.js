import { PEP_TALK_TIMEOUT_SECONDS, pepTalkRequestSchema } from '@baulkline/domain';

import { defineCallable } from '../defineCallable.js';

import { generatePepTalk } from './generatePepTalk.js';

export function createMindsetFunctions(dependencies) {
  const options = {
    schema: pepTalkRequestSchema,
    handler: generatePepTalk,
    timeoutSeconds: PEP_TALK_TIMEOUT_SECONDS,
    secrets: dependencies.secrets.model,
  };
  return { prePep: defineCallable(options, dependencies) };
}
