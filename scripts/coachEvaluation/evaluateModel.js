import { getToday } from '@baulkline/domain';

import { createModelRequest } from '../../functions/coach/createModelRequest.js';
import { createPlan } from '../../functions/plans/createPlan.js';

import { checkReply } from './checkReply.js';
import { EVALUATION_CONTEXT, PLAN_CASES, QUESTION_CASES } from './evaluationCases.js';

async function askQuestion(model, questionCase, recordMs) {
  const context = { ...EVALUATION_CONTEXT, language: questionCase.language };
  let reply = '';
  for await (const chunk of model.streamCoachReply(
    createModelRequest({ ...questionCase, context }, []),
  )) {
    if (reply === '') {
      recordMs('first chunk');
    }
    reply += chunk;
  }
  recordMs('whole reply');
  return { output: reply, checks: checkReply(reply, questionCase, context.recentStats) };
}

async function requestPlan(model, planCase, recordMs) {
  let callCount = 0;
  function choosePlanDrills(request) {
    callCount += 1;
    return model.choosePlanDrills(request);
  }
  const plan = await createPlan({ choosePlanDrills }, { ...planCase, today: getToday() });
  recordMs('whole plan');
  const titles = new Set([plan.title, ...plan.sessions.map(({ title }) => title)]);
  return {
    output: [...titles].join('; '),
    checks: { 'valid plan': true, 'valid plan at the first try': callCount === 1 },
  };
}

const SUITES = [
  {
    cases: QUESTION_CASES,
    runCase: askQuestion,
    getName: ({ text }) => text,
    failedChecks: { scope: false, language: false, statistics: false, drills: false },
  },
  {
    cases: PLAN_CASES,
    runCase: requestPlan,
    getName: ({ profile, request }) =>
      `Plan: ${profile.level}, ${request.lengthDays} days, ${request.language}`,
    failedChecks: { 'valid plan': false, 'valid plan at the first try': false },
  },
];

/**
 * Yields `{ name, output, checks, latenciesMs }` for each case, one request at a time. A failed
 * request fails the checks of its case. Any other error, such as a missing setting, is thrown.
 */
export async function* evaluateModel(model) {
  for (const { cases, runCase, getName, failedChecks } of SUITES) {
    for (const evaluationCase of cases) {
      const startMs = performance.now();
      const latenciesMs = {};
      const recordMs = (measure) => (latenciesMs[measure] = performance.now() - startMs);
      const outcome = await runCase(model, evaluationCase, recordMs).catch((error) => {
        if (error.code !== 'unavailable') {
          throw error;
        }
        return { output: error.message, checks: failedChecks };
      });
      yield { name: getName(evaluationCase), latenciesMs, ...outcome };
    }
  }
}

function groupValues(records) {
  const groups = {};
  for (const [name, value] of records.flatMap(Object.entries)) {
    (groups[name] ??= []).push(value);
  }
  return Object.entries(groups);
}

/** Returns the pass count of each check, and the median and maximum of each latency, by name. */
export function summarizeResults(results) {
  const checkRows = groupValues(results.map(({ checks }) => checks)).map(([name, values]) => [
    name,
    `${values.filter(Boolean).length} of ${values.length}`,
  ]);
  const latencyRows = groupValues(results.map(({ latenciesMs }) => latenciesMs)).map(
    ([name, values]) => {
      const sorted = values.map(Math.round).sort((first, second) => first - second);
      return [
        name,
        `median ${sorted[Math.floor(sorted.length / 2)]} ms, maximum ${sorted.at(-1)} ms`,
      ];
    },
  );
  return Object.fromEntries([...checkRows, ...latencyRows]);
}
