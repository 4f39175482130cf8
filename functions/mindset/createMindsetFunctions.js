import { pepTalkRequestSchema } from '@baulkline/domain';

import { defineCallable } from '../defineCallable.js';

import { generatePepTalk } from './generatePepTalk.js';

export function createMindsetFunctions(dependencies) {
  const options = {
    schema: pepTalkRequestSchema,
    handler: generatePepTalk,
    secrets: dependencies.secrets.model,
  };
  return { prePep: defineCallable(options, dependencies) };
}
