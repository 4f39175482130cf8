import * as v from 'valibot';

import { isCalendarDate } from './calendarDate.js';
import { LANGUAGES } from './constants.js';

export function createTextSchema(minLength, maxLength) {
  return v.pipe(v.string(), v.trim(), v.minLength(minLength), v.maxLength(maxLength));
}

export function createIntegerSchema(minimum, maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Parses a whole-number text field. "1,5", "1.5", "1e2" and "-3" are issues, never coerced. */
export function createIntegerTextSchema(minimum, maximum) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.digits(),
    v.transform(Number),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const calendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'must be a valid YYYY-MM-DD date'),
);
export const documentIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));
export const languageSchema = v.picklist(LANGUAGES);
export const timeZoneSchema = v.pipe(v.string(), v.check(isTimeZone, 'must be an IANA time zone'));

/**
 * Returns `{ output, issues }`. `output` is null when invalid, and `issues` maps each field's
 * dot path (such as "results.0.attempts") to its first valibot issue.
 */
export function validateFields(schema, values) {
  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  const issues = {};
  for (const issue of result.issues ?? []) {
    issues[v.getDotPath(issue) ?? ''] ??= issue;
  }
  return { output: result.success ? result.output : null, issues };
}
