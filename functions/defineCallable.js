import { FUNCTIONS_REGION } from '@baulkline/domain';
import { HttpsError, onCall } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import * as v from 'valibot';

/** The app maps `details.reason` to its own words; `message` is for developers. */
export function createHttpsError(code, reason, message, details) {
  return new HttpsError(code, message, { reason, ...details });
}

function requireVerifiedUser(auth) {
  if (!auth) {
    throw createHttpsError('unauthenticated', 'sign-in-required', 'request.auth is required');
  }
  if (auth.token.email_verified !== true) {
    throw createHttpsError('permission-denied', 'email-unverified', 'email_verified must be true');
  }
  return auth.uid;
}

function parseInput(schema, data) {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const message = `${v.getDotPath(issue) ?? 'data'}: ${issue.message}`;
    throw createHttpsError('invalid-argument', 'invalid-input', message);
  }
  return result.output;
}

/**
 * Defines a callable that checks the caller and the input, then runs
 * `handler({ userId, input, request, response }, dependencies)`.
 * `isPublic` skips the caller check, and the remaining options go to `onCall`.
 */
export function defineCallable({ schema, handler, isPublic, ...options }, dependencies) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request, response) => {
    const userId = isPublic ? null : requireVerifiedUser(request.auth);
    const input = parseInput(schema, request.data);
    try {
      return await handler({ userId, input, request, response }, dependencies);
    } catch (error) {
      if (error instanceof HttpsError) {
        throw error;
      }
      logError(`${handler.name} failed`, error);
      // Without a reason, the app could not tell this from a network failure.
      throw createHttpsError('internal', 'unknown', `${handler.name} failed`);
    }
  });
}
