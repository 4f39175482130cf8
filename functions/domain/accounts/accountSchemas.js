import * as v from 'valibot';

import { COUNTRIES, LEVELS, MAX_NAME_LENGTH } from '../constants.js';
import { createIntegerSchema, createTextSchema } from '../schemaParts.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_WEEKLY_HOURS = 20;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(),
  v.maxLength(254),
  v.rfcEmail(),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty()),
});

export const signUpSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH)),
});

export const citySchema = createTextSchema(2, 60);

export const profileSchema = v.object({
  displayName: createTextSchema(1, MAX_NAME_LENGTH),
  level: v.picklist(LEVELS),
  city: citySchema,
  country: v.picklist(COUNTRIES),
  weeklyHours: createIntegerSchema(1, MAX_WEEKLY_HOURS),
});

/** Returns a new profile record from the output of `profileSchema`. */
export function createProfile(userId, fields) {
  return {
    id: userId,
    ...fields,
    areRemindersEnabled: true,
    isEditor: false,
    activePlanId: null,
    aiConsentAt: null,
    pushToken: null,
  };
}
