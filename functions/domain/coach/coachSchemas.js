import * as v from 'valibot';

import { CATEGORIES, LEVELS } from '../constants.js';
import {
  createTextSchema,
  documentIdSchema,
  languageSchema,
  timeZoneSchema,
} from '../schemaParts.js';

export const COACH_TOPICS = ['technique', 'tactics', 'matchprep', 'general'];
export const MAX_COACH_MESSAGE_LENGTH = 1000;
/** The number of days that `recentStats` covers. */
export const COACH_STATS_DAY_COUNT = 30;

const MAX_PLAN_SUMMARY_LENGTH = 500;

function createMeasureSchema(maximum = Number.MAX_SAFE_INTEGER) {
  return v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(maximum)), null);
}

// v.object drops unknown keys, so only these values reach the model.
const recentStatsSchema = v.object({
  sessionCount: createMeasureSchema(),
  minutes: createMeasureSchema(),
  successRate: createMeasureSchema(100),
  highestBreak: createMeasureSchema(147),
  averageConfidence: createMeasureSchema(10),
  successRateByCategory: v.nullish(
    v.object(v.entriesFromList(CATEGORIES, createMeasureSchema(100))),
    {},
  ),
  weakestCategory: v.nullish(v.picklist(CATEGORIES)),
});

export const coachRequestSchema = v.object({
  threadId: documentIdSchema,
  messageId: documentIdSchema,
  text: createTextSchema(1, MAX_COACH_MESSAGE_LENGTH),
  context: v.object({
    topic: v.picklist(COACH_TOPICS),
    language: languageSchema,
    timeZone: timeZoneSchema,
    level: v.picklist(LEVELS),
    recentStats: v.nullish(recentStatsSchema, null),
    activePlanSummary: v.nullish(createTextSchema(1, MAX_PLAN_SUMMARY_LENGTH), null),
  }),
});
