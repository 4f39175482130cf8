import { SIGN_IN_CODE_INTERVAL_MS } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createHttpsError } from '../defineCallable.js';

import { hashIdentifier } from './hashIdentifier.js';

const HOUR_MS = 60 * 60 * 1000;

// Sliding windows. The first one exceeded gives the reason, so the longest wait comes first.
const ADDRESS_LIMITS = [
  { maxCount: 10, windowMs: 24 * HOUR_MS, reason: 'code-daily-limit' },
  { maxCount: 1, windowMs: SIGN_IN_CODE_INTERVAL_MS, reason: 'code-cooldown' },
];
// A club's Wi-Fi or a mobile carrier puts many players behind one address.
const CALLER_LIMITS = [{ maxCount: 30, windowMs: HOUR_MS, reason: 'code-caller-limit' }];

function filterTimesInWindow(requestTimesMs, windowMs, nowMs) {
  return requestTimesMs.filter((timeMs) => timeMs > nowMs - windowMs);
}

/** Returns the counter's next document, or throws when one more request would exceed `limits`. */
function addRequest(requestTimesMs, limits, nowMs) {
  for (const { maxCount, windowMs, reason } of limits) {
    const timesMs = filterTimesInWindow(requestTimesMs, windowMs, nowMs);
    if (timesMs.length >= maxCount) {
      const message = `emailCode allows ${maxCount} requests in ${windowMs} ms`;
      const retryAfterMs = timesMs[0] + windowMs - nowMs;
      throw createHttpsError('resource-exhausted', reason, message, { retryAfterMs });
    }
  }
  const retentionMs = Math.max(...limits.map(({ windowMs }) => windowMs));
  return {
    requestTimesMs: [...filterTimesInWindow(requestTimesMs, retentionMs, nowMs), nowMs],
    expiresAt: Timestamp.fromMillis(nowMs + retentionMs),
  };
}

/** Counts one code request against `email` and `callerNetwork`. A refused one counts for neither. */
export function chargeSignInLimits({ email, callerNetwork }, { firestore, getNowMs }) {
  const counters = [
    { identifier: email, limits: ADDRESS_LIMITS },
    { identifier: callerNetwork, limits: CALLER_LIMITS },
  ].filter(({ identifier }) => identifier !== null);
  const references = counters.map(({ identifier }) =>
    firestore.doc(`signInLimits/${hashIdentifier(identifier)}`),
  );
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    snapshots.forEach((snapshot, index) => {
      const requestTimesMs = snapshot.get('requestTimesMs') ?? [];
      transaction.set(snapshot.ref, addRequest(requestTimesMs, counters[index].limits, getNowMs()));
    });
  });
}
