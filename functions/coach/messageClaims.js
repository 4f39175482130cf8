// A claim is `aiUsage.messageClaims[messageId] = { leaseExpiresMs, attemptCount }`. It records that
// a message is charged but not yet answered, and its lease lets one call at a time run the model.
import { setTimeout as delay } from 'node:timers/promises';

import { DAILY_AI_LIMITS, getCoachMessageId } from '@baulkline/domain';

import {
  decrementUsage,
  getCurrentUsage,
  getUsageReference,
  incrementUsage,
  updateUsage,
  writeUsage,
} from '../ai/aiUsage.js';
import { retryOnConflict } from '../ai/retryOnConflict.js';
import { createHttpsError } from '../defineCallable.js';

/** The function's timeout, and so the longest time that a call can hold a lease. */
export const SEND_TIMEOUT_SECONDS = 120;

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 50;
// A partial reply has used the model, so one charge covers only this many attempts.
const MAX_ATTEMPTS_PER_CHARGE = 3;

export function getMessageReference(firestore, { userId, messageId }, role) {
  return firestore.doc(`coachMessages/${getCoachMessageId(userId, messageId, role)}`);
}

/** Returns `usage` with the claim of `messageId` replaced, or removed when `claim` is null. */
function setClaim(usage, messageId, claim) {
  const { [messageId]: previousClaim, ...otherClaims } = usage.messageClaims ?? {};
  return { ...usage, messageClaims: claim ? { ...otherClaims, [messageId]: claim } : otherClaims };
}

function getClaim({ messageClaims = {} }, messageId) {
  return Object.hasOwn(messageClaims, messageId) ? messageClaims[messageId] : null;
}

/** Resolves to null while another call holds the lease. */
async function tryClaimMessage(message, { firestore, getNowMs }) {
  const { userId, messageId, context } = message;
  const [usageSnapshot, replySnapshot] = await firestore.getAll(
    getUsageReference(firestore, userId),
    getMessageReference(firestore, message, 'assistant'),
  );
  const nowMs = getNowMs();
  const usage = getCurrentUsage(usageSnapshot, { timeZone: context.timeZone, nowMs });
  if (replySnapshot.exists) {
    const remainingMessageCount = DAILY_AI_LIMITS.count - usage.count;
    return { storedReply: replySnapshot.data(), remainingMessageCount };
  }
  // A lease also holds across midnight, so it is read from the stored day.
  if (nowMs < getClaim(usageSnapshot.data() ?? {}, messageId)?.leaseExpiresMs) {
    return null;
  }

  const previousAttemptCount = getClaim(usage, messageId)?.attemptCount ?? 0;
  const isNewCharge = previousAttemptCount % MAX_ATTEMPTS_PER_CHARGE === 0;
  const chargedUsage = isNewCharge ? incrementUsage(usage, 'count') : usage;
  const leaseExpiresMs = nowMs + SEND_TIMEOUT_SECONDS * 1000;
  const claim = { leaseExpiresMs, attemptCount: previousAttemptCount + 1 };
  await writeUsage(usageSnapshot, setClaim(chargedUsage, messageId, claim));
  return {
    storedReply: null,
    remainingMessageCount: DAILY_AI_LIMITS.count - chargedUsage.count,
    previousAttemptCount,
    isNewCharge,
    resetsAt: usage.resetsAt,
  };
}

/**
 * Resolves to `{ storedReply, remainingMessageCount }`, after waiting for any other call with this
 * `messageId`. When `storedReply` is null, the message is charged and the caller holds its lease,
 * which `storeExchange` or one of the functions below ends.
 */
export async function claimMessage(message, dependencies) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const claim = await retryOnConflict(() => tryClaimMessage(message, dependencies));
    if (claim) {
      return claim;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw createHttpsError('aborted', 'reply-pending', `messageId ${message.messageId} is leased`);
}

/** Undoes `claim`, after a failure that came before any text. */
export function refundClaim(firestore, { userId, messageId }, claim) {
  const { previousAttemptCount: attemptCount, isNewCharge, resetsAt } = claim;
  const previousClaim = attemptCount > 0 ? { leaseExpiresMs: 0, attemptCount } : null;
  return updateUsage(firestore, userId, (usage) =>
    setClaim(
      isNewCharge ? decrementUsage(usage, 'count', resetsAt) : usage,
      messageId,
      previousClaim,
    ),
  );
}

/** Ends the lease after a partial reply. The charge stays, and covers the retry. */
export function releaseClaim(firestore, { userId, messageId }, { previousAttemptCount }) {
  const claim = { leaseExpiresMs: 0, attemptCount: previousAttemptCount + 1 };
  return updateUsage(firestore, userId, (usage) => setClaim(usage, messageId, claim));
}

/** Ends the claim of a complete reply that has no thread to be stored in. The charge stays. */
export function removeClaim(firestore, { userId, messageId }) {
  return updateUsage(firestore, userId, (usage) => setClaim(usage, messageId, null));
}
