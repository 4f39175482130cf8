import * as v from 'valibot';

import { COUNTRIES, LEVELS, MAX_NAME_LENGTH } from '../constants.js';
import { createIntegerSchema, createTextSchema, languageSchema } from '../schemaParts.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_WEEKLY_HOURS = 20;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_INTERVAL_MS = 60_000;

// Firebase Authentication refuses a longer password.
const MAX_PASSWORD_LENGTH = 4096;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(),
  v.maxLength(254),
  v.rfcEmail(),
);

const codeSchema = v.pipe(
  v.string(),
  // A pasted code can carry spaces, hyphens and zero-width characters.
  v.transform((text) => text.replace(/[\s\-\u200b-\u2015]/g, '')),
  v.nonEmpty(),
  v.digits(),
  v.length(SIGN_IN_CODE_LENGTH),
);

export const emailFormSchema = v.object({ email: emailSchema });
export const codeFormSchema = v.object({ code: codeSchema });
export const passwordFormSchema = v.object({ password: v.pipe(v.string(), v.nonEmpty()) });
export const signInSchema = v.object({ email: emailSchema, ...passwordFormSchema.entries });

export const signUpSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), v.maxLength(MAX_PASSWORD_LENGTH)),
});

export const emailCodeRequestSchema = v.object({ email: emailSchema, language: languageSchema });
export const verifyCodeRequestSchema = v.object({ email: emailSchema, code: codeSchema });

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
