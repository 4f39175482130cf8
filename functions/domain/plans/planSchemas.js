import * as v from 'valibot';

import { CATEGORIES } from '../constants.js';
import {
  calendarDateSchema,
  createIntegerSchema,
  createIntegerTextSchema,
  languageSchema,
  timeZoneSchema,
} from '../schemaParts.js';

export const MAX_PLAN_DAYS = 30;
export const MAX_SESSIONS_PER_WEEK = 7;
export const MAX_PLANNED_SESSION_MINUTES = 180;

/** Covers two model calls of up to 90 seconds (see createChatClient), and the reads. */
export const PLAN_GENERATION_TIMEOUT_SECONDS = 200;

/** The categories that plans for a level are weighted towards. */
export const LEVEL_PRIORITY_CATEGORIES = {
  beginner: ['potting', 'cueball'],
  club: [],
  advanced: ['safety', 'breakbuilding'],
};

const planFields = {
  sessionsPerWeek: createIntegerSchema(1, MAX_SESSIONS_PER_WEEK),
  focus: v.pipe(
    v.array(v.picklist(CATEGORIES)),
    v.minLength(1),
    v.transform((focus) => [...new Set(focus)]),
  ),
  targetDate: v.nullish(calendarDateSchema, null),
};

export const planFormSchema = v.object({
  ...planFields,
  lengthDays: createIntegerTextSchema(1, MAX_PLAN_DAYS),
});

export const planRequestSchema = v.object({
  ...planFields,
  lengthDays: createIntegerSchema(1, MAX_PLAN_DAYS),
  language: languageSchema,
  timeZone: timeZoneSchema,
});
