import {
  allocateDrills,
  createTextSchema,
  DRILL_CATALOG,
  findCatalogDrill,
  getSessionMinutes,
  listSessionDays,
  MAX_NAME_LENGTH,
} from '@baulkline/domain';
import * as v from 'valibot';

import { runWithAiUsage } from '../ai/aiUsage.js';
import { fetchConsentingProfile } from '../ai/fetchConsentingProfile.js';
import { createHttpsError } from '../defineCallable.js';
import { getLocalDate } from '../localTime.js';

const MAX_MODEL_ATTEMPTS = 2;

function createChoiceSchema({ drills, sessionCount }) {
  const title = createTextSchema(1, MAX_NAME_LENGTH);
  const drillIds = v.pipe(
    v.array(v.picklist(drills.map(({ id }) => id))),
    v.minLength(1),
    v.maxLength(3),
  );
  const sessions = v.pipe(v.array(v.object({ title, drillIds })), v.length(sessionCount));
  return v.pipe(v.string(), v.parseJson(), v.object({ title, sessions }));
}

async function requestValidChoice(model, request) {
  let validationErrors = [];
  for (let attempt = 1; attempt <= MAX_MODEL_ATTEMPTS; attempt += 1) {
    const text = await model.choosePlanDrills({ ...request, validationErrors });
    const result = v.safeParse(createChoiceSchema(request), text);
    if (result.success) {
      return result.output;
    }
    validationErrors = result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
  }
  throw createHttpsError('unavailable', 'model-unavailable', validationErrors.join('; '));
}

export async function generatePlan({ userId, input }, dependencies) {
  const { lengthDays, sessionsPerWeek, focus, language, timeZone } = input;
  const { level, weeklyHours } = await fetchConsentingProfile(dependencies.firestore, userId);
  const dayIndexes = listSessionDays(lengthDays, sessionsPerWeek);
  const minutes = getSessionMinutes(weeklyHours, sessionsPerWeek);
  const drills = DRILL_CATALOG.filter((drill) => focus.includes(drill.category)).map((drill) => ({
    id: drill.id,
    category: drill.category,
    level: drill.level,
    name: drill.text[language].name,
  }));

  const request = { level, focus, language, drills, sessionCount: dayIndexes.length };
  const choice = await runWithAiUsage(
    { userId, counter: 'planCount', timeZone },
    dependencies,
    () => requestValidChoice(dependencies.model, request),
  );
  return {
    title: choice.title,
    startDate: getLocalDate(dependencies.getNowMs(), timeZone),
    lengthDays,
    sessions: choice.sessions.map(({ title, drillIds }, index) => ({
      dayIndex: dayIndexes[index],
      title,
      minutes,
      drills: allocateDrills(drillIds.map(findCatalogDrill), minutes),
    })),
  };
}
