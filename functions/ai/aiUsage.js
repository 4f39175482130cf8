import { DAILY_AI_LIMITS } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createHttpsError } from '../defineCallable.js';
import { getLocalDate, getNextMidnightMs } from '../localTime.js';

import { retryOnConflict } from './retryOnConflict.js';

// The length of the day on which the clocks go forward.
const SHORTEST_DAY_MS = 23 * 60 * 60 * 1000;

export function getUsageReference(firestore, userId) {
  return firestore.doc(`aiUsage/${userId}`);
}

/** A day lasts until its stored `resetsAt`, so a change of `timeZone` cannot end it early. */
export function getCurrentUsage(snapshot, { timeZone, nowMs }) {
  const previousResetMs = snapshot.get('resetsAt')?.toMillis() ?? 0;
  if (nowMs < previousResetMs) {
    return snapshot.data();
  }
  const resetMs = Math.max(getNextMidnightMs(nowMs, timeZone), previousResetMs + SHORTEST_DAY_MS);
  return {
    userId: snapshot.id,
    day: getLocalDate(nowMs, timeZone),
    resetsAt: Timestamp.fromMillis(resetMs),
    count: 0,
    planCount: 0,
    pepTalkCount: 0,
    messageClaims: {},
  };
}

/** Returns `usage` with one more call on `counter`, or throws "daily-limit". */
export function incrementUsage(usage, counter) {
  const limit = DAILY_AI_LIMITS[counter];
  if (usage[counter] >= limit) {
    throw createHttpsError('resource-exhausted', 'daily-limit', `${counter} has reached ${limit}`, {
      resetsAt: usage.resetsAt.toMillis(),
    });
  }
  return { ...usage, [counter]: usage[counter] + 1 };
}

/** Returns `usage` with a call refunded, unless the day of its charge (`resetsAt`) has ended. */
export function decrementUsage(usage, counter, resetsAt) {
  return usage.resetsAt.isEqual(resetsAt) ? { ...usage, [counter]: usage[counter] - 1 } : usage;
}

/** Rejects with a conflict (see retryOnConflict) if the document changed after `snapshot`. */
export function writeUsage(snapshot, usage) {
  return snapshot.exists
    ? snapshot.ref.update(usage, { lastUpdateTime: snapshot.updateTime })
    : snapshot.ref.create(usage);
}

/** Stores `getNextUsage(usage)`. The document of a deleted account is not created again. */
export function updateUsage(firestore, userId, getNextUsage) {
  return retryOnConflict(async () => {
    const snapshot = await getUsageReference(firestore, userId).get();
    if (snapshot.exists) {
      await writeUsage(snapshot, getNextUsage(snapshot.data()));
    }
  });
}

/**
 * Charges one call to `counter` (a key of DAILY_AI_LIMITS), runs `action({ remainingCount })`,
 * and refunds the call if `action` fails.
 */
export async function runWithAiUsage({ userId, counter, timeZone }, dependencies, action) {
  const { firestore, getNowMs } = dependencies;
  const chargedUsage = await retryOnConflict(async () => {
    const snapshot = await getUsageReference(firestore, userId).get();
    const usage = incrementUsage(
      getCurrentUsage(snapshot, { timeZone, nowMs: getNowMs() }),
      counter,
    );
    await writeUsage(snapshot, usage);
    return usage;
  });
  try {
    return await action({ remainingCount: DAILY_AI_LIMITS[counter] - chargedUsage[counter] });
  } catch (error) {
    await updateUsage(firestore, userId, (usage) =>
      decrementUsage(usage, counter, chargedUsage.resetsAt),
    );
    throw error;
  }
}
