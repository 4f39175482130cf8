import * as v from 'valibot';

import { CATEGORIES } from '../constants.js';
import {
  calendarDateSchema,
  createIntegerSchema,
  languageSchema,
  timeZoneSchema,
} from '../schemaParts.js';

export const MAX_PLAN_DAYS = 30;
export const MAX_PLANNED_SESSION_MINUTES = 180;
export const MAX_PLANNED_SESSION_DRILLS = 6;

export const planRequestSchema = v.object({
  lengthDays: createIntegerSchema(1, MAX_PLAN_DAYS),
  sessionsPerWeek: createIntegerSchema(1, 7),
  focus: v.pipe(v.array(v.picklist(CATEGORIES)), v.minLength(1), v.maxLength(CATEGORIES.length)),
  targetDate: v.nullish(calendarDateSchema, null),
  language: languageSchema,
  timeZone: timeZoneSchema,
});
