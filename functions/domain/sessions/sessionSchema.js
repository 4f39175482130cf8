import * as v from 'valibot';

import { CATEGORIES, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../constants.js';
import {
  calendarDateSchema,
  createIntegerSchema,
  createIntegerTextSchema,
  createTextSchema,
} from '../schemaParts.js';

export const MAX_BREAK = 147;
export const MAX_SESSION_MINUTES = 720;
export const MAX_SESSION_DRILLS = 20;
export const MAX_DRILL_ATTEMPTS = 1000;

const resultFormSchema = v.pipe(
  v.object({
    drillId: v.string(),
    name: createTextSchema(1, MAX_NAME_LENGTH),
    category: v.picklist(CATEGORIES),
    attempts: createIntegerTextSchema(0, MAX_DRILL_ATTEMPTS),
    successes: createIntegerTextSchema(0, MAX_DRILL_ATTEMPTS),
  }),
  v.forward(
    v.check((result) => result.successes <= result.attempts, 'must not exceed attempts'),
    ['successes'],
  ),
);

/** Returns the numeric `{ attempts, successes }` of a form result, or null when it is invalid. */
export function parseResultCounts(formResult) {
  const { success, output } = v.safeParse(resultFormSchema, formResult);
  return success ? { attempts: output.attempts, successes: output.successes } : null;
}

// An empty field means that no break was recorded, which differs from a break of 0.
const highestBreakTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(createIntegerTextSchema(0, MAX_BREAK)),
);

/** Parses the logger's text fields into the stored fields of a logged session. */
export function createSessionFormSchema(maxDate) {
  return v.object({
    date: v.pipe(calendarDateSchema, v.maxValue(maxDate)),
    minutes: createIntegerTextSchema(1, MAX_SESSION_MINUTES),
    results: v.pipe(
      v.array(resultFormSchema),
      v.maxLength(MAX_SESSION_DRILLS),
      // A drill without attempts was not played, so it is not a result.
      v.filterItems((result) => result.attempts > 0),
    ),
    highestBreak: highestBreakTextSchema,
    confidence: createIntegerSchema(1, 10),
    notes: createTextSchema(0, MAX_NOTES_LENGTH),
  });
}
