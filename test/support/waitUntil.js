import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `isDone()` resolves to a truthy value, and rejects after `timeoutMs`. */
export async function waitUntil(isDone, timeoutMs = 60_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isDone())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`${isDone} was still false after ${timeoutMs} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
