import { findCatalogDrill } from '@baulkline/domain';

import { createHttpsError } from '../defineCallable.js';

import { parsePlanChoice } from './parsePlanChoice.js';

const MAX_MODEL_CALLS = 2;

function describeOption({ catalogId, startRate, hasResults, masteredDrillId }, language) {
  const { category, level, text } = findCatalogDrill(catalogId);
  return {
    id: catalogId,
    name: text[language].name,
    category,
    level,
    recentPercentage: hasResults ? Math.round(startRate * 100) : null,
    isPromotion: masteredDrillId !== null,
  };
}

function createSessionTask(routine, drillOptions) {
  const groups = [...new Set(routine)].map((category) => ({
    count: routine.filter((slotCategory) => slotCategory === category).length,
    drillIds: drillOptions
      .filter((option) => option.category === category)
      .map(({ catalogId }) => catalogId),
  }));
  return { groups };
}

/**
 * Asks the model to fill `routines` from `drillOptions`, and once more with the validation errors.
 * Resolves to `{ title, sessions: [{ title, drillIds }] }`, with one session for each routine.
 */
export async function requestPlanChoice(model, { level, request, routines, drillOptions }) {
  const task = {
    level,
    focus: request.focus,
    language: request.language,
    hasTargetDate: Boolean(request.targetDate),
    drills: drillOptions.map((option) => describeOption(option, request.language)),
    sessions: routines.map((routine) => createSessionTask(routine, drillOptions)),
  };
  let feedback = { previousAnswer: null, validationErrors: [] };
  for (let callCount = 0; callCount < MAX_MODEL_CALLS; callCount += 1) {
    const answer = await model.choosePlanDrills({ ...task, ...feedback });
    const { choice, errors } = parsePlanChoice(answer, task.sessions);
    if (errors.length === 0) {
      return choice;
    }
    feedback = { previousAnswer: answer, validationErrors: errors };
  }
  throw createHttpsError('unavailable', 'invalid-plan', feedback.validationErrors.join('; '));
}
