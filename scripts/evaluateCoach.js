// Sends fixed questions and plan requests to the model in AI_BASE_URL, AI_MODEL and AI_API_KEY, and
// prints each answer and a summary. See docs/coach.md.
import { createChatCompletionsModel } from '../functions/ai/createChatCompletionsModel.js';

import { evaluateModel, summarizeResults } from './coachEvaluation/evaluateModel.js';

const listFailedChecks = ({ checks }) => Object.keys(checks).filter((name) => !checks[name]);

try {
  const results = [];
  for await (const result of evaluateModel(createChatCompletionsModel(process.env))) {
    const failedChecks = listFailedChecks(result);
    const verdict = failedChecks.length === 0 ? 'PASS' : `FAIL (${failedChecks.join(', ')})`;
    console.log(`${verdict} ${result.name}\n${result.output.replace(/^/gm, '    ')}\n`);
    results.push(result);
  }
  console.log(`Summary for ${process.env.AI_MODEL}`);
  for (const [name, value] of Object.entries(summarizeResults(results))) {
    console.log(`  ${name}: ${value}`);
  }
  process.exitCode = results.flatMap(listFailedChecks).length === 0 ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
