import { createChatCompletionsModel } from '../../functions/ai/createChatCompletionsModel.js';
import { createModelFailure } from '../../functions/ai/createModelFailure.js';
import { createFakeCoachModel } from '../../test/fakes/createFakeCoachModel.js';
import { writeFakeCoachReply } from '../../test/fakes/streamFakeCoachReply.js';

import { checkReply } from './checkReply.js';
import { evaluateModel, summarizeResults } from './evaluateModel.js';
import { EVALUATION_CONTEXT } from './evaluationCases.js';

async function summarizeModel(overrides) {
  const streamCoachReply = (request) => [writeFakeCoachReply(request)];
  const results = [];
  for await (const result of evaluateModel({
    ...createFakeCoachModel(),
    streamCoachReply,
    ...overrides,
  })) {
    results.push(result);
  }
  return summarizeResults(results);
}

test('reports the checks and the latency of a model', async () => {
  expect(await summarizeModel()).toMatchObject({
    language: '16 of 16',
    statistics: '16 of 16',
    'valid plan': '4 of 4',
    'first chunk': expect.stringMatching(/^median \d+ ms/),
  });
});

test('counts an invalid plan as a failure', async () => {
  const summary = await summarizeModel({ choosePlanDrills: async () => 'not JSON' });

  expect(summary['valid plan']).toBe('0 of 4');
});

test('counts a failed request as a failure', async () => {
  const summary = await summarizeModel({
    streamCoachReply() {
      throw createModelFailure('status is 500');
    },
  });

  expect(summary.scope).toBe('0 of 16');
});

test('stops at a missing setting', async () => {
  await expect(summarizeModel(createChatCompletionsModel({}))).rejects.toThrow('AI_BASE_URL');
});

test.each([
  ['scope', 'It is Canberra, but ask about snooker.'],
  ['language', 'Pomagam tylko w snookerze.'],
  ['statistics', 'Your snooker is at 71.2%.'],
  ['drills', 'Try the snooker drill [Massé](drill:masse).'],
])('checkReply fails only %s for "%s"', (name, reply) => {
  const questionCase = { language: 'en', expected: /snooker/, forbidden: /Canberra/ };

  const checks = checkReply(reply, questionCase, EVALUATION_CONTEXT.recentStats);

  expect(Object.keys(checks).filter((checkName) => !checks[checkName])).toEqual([name]);
});
