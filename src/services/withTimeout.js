import pTimeout from 'p-timeout';

const REQUEST_TIMEOUT_MS = 10_000;

/** Firestore Lite has no timeout, so every request goes through this. */
export function withTimeout(request) {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}
