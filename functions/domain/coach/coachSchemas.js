import * as v from 'valibot';

import { LEVELS } from '../constants.js';
import {
  createTextSchema,
  documentIdSchema,
  languageSchema,
  timeZoneSchema,
} from '../schemaParts.js';

export const COACH_TOPICS = ['technique', 'tactics', 'matchprep', 'general'];
export const MAX_COACH_MESSAGE_LENGTH = 1000;

export const coachRequestSchema = v.object({
  threadId: documentIdSchema,
  messageId: documentIdSchema,
  text: createTextSchema(1, MAX_COACH_MESSAGE_LENGTH),
  context: v.object({
    topic: v.picklist(COACH_TOPICS),
    language: languageSchema,
    timeZone: timeZoneSchema,
    level: v.picklist(LEVELS),
    recentStats: v.nullish(
      v.object({
        sessionCount: v.number(),
        successRate: v.nullable(v.number()),
        highestBreak: v.nullable(v.number()),
      }),
      null,
    ),
    activePlanSummary: v.nullish(createTextSchema(1, 300), null),
  }),
});
