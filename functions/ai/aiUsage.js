import { DAILY_AI_LIMITS } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createHttpsError } from '../defineCallable.js';
import { getLocalDate, getNextMidnightMs } from '../localTime.js';

// The length of the day on which the clocks go forward.
const SHORTEST_DAY_MS = 23 * 60 * 60 * 1000;

/** A day lasts until its stored `resetsAt`, so a change of `timeZone` cannot end it early. */
function getCurrentUsage(stored, { userId, timeZone, nowMs }) {
  const previousResetMs = stored?.resetsAt.toMillis() ?? 0;
  if (nowMs < previousResetMs) {
    return stored;
  }
  const resetMs = Math.max(getNextMidnightMs(nowMs, timeZone), previousResetMs + SHORTEST_DAY_MS);
  const day = getLocalDate(nowMs, timeZone);
  return {
    userId,
    day,
    resetsAt: Timestamp.fromMillis(resetMs),
    count: 0,
    planCount: 0,
    pepTalkCount: 0,
  };
}

function chargeAiUsage({ userId, counter, timeZone }, { firestore, getNowMs }) {
  const reference = firestore.doc(`aiUsage/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const usage = getCurrentUsage(stored, { userId, timeZone, nowMs: getNowMs() });
    const limit = DAILY_AI_LIMITS[counter];
    const resetsAt = usage.resetsAt.toMillis();
    if (usage[counter] >= limit) {
      throw createHttpsError(
        'resource-exhausted',
        'daily-limit',
        `${counter} has reached ${limit}`,
        { resetsAt },
      );
    }
    transaction.set(reference, { ...usage, [counter]: usage[counter] + 1 });
    return { remainingCount: limit - usage[counter] - 1, resetsAt };
  });
}

function refundAiUsage({ userId, counter, resetsAt }, { firestore }) {
  const reference = firestore.doc(`aiUsage/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const usage = (await transaction.get(reference)).data();
    if (usage?.resetsAt.toMillis() === resetsAt) {
      transaction.update(reference, { [counter]: usage[counter] - 1 });
    }
  });
}

/**
 * Charges one call to `counter` (a key of DAILY_AI_LIMITS), runs `action({ remainingCount })`,
 * and refunds the call if `action` fails.
 */
export async function runWithAiUsage({ userId, counter, timeZone }, dependencies, action) {
  const charge = await chargeAiUsage({ userId, counter, timeZone }, dependencies);
  try {
    return await action(charge);
  } catch (error) {
    await refundAiUsage({ userId, counter, resetsAt: charge.resetsAt }, dependencies);
    throw error;
  }
}
