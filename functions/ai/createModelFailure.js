import { createHttpsError } from '../defineCallable.js';

/** A provider's own status, such as 429, is never passed on: it is not the player's limit. */
export function createModelFailure(message) {
  return createHttpsError('unavailable', 'model-unavailable', message);
}
