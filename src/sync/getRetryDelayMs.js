const FIRST_DELAY_MS = 500;
// With the 10 s request timeout, this cap syncs within 30 s of a reconnect that NetInfo misses.
const MAX_UNREACHABLE_DELAY_MS = 15_000;
// A refused request is billed and rarely succeeds soon after.
const MAX_REFUSED_DELAY_MS = 300_000;

export function getRetryDelayMs(failureCount, reason) {
  const maxDelayMs = reason === 'refused' ? MAX_REFUSED_DELAY_MS : MAX_UNREACHABLE_DELAY_MS;
  return Math.min(maxDelayMs, FIRST_DELAY_MS * 2 ** (failureCount - 1));
}
