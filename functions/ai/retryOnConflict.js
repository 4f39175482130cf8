import { setTimeout as delay } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
const MAX_ATTEMPT_COUNT = 100;
const BASE_DELAY_MS = 20;
const MAX_DELAY_MS = 500;

/**
 * Runs `action`, which reads and then writes with preconditions, until its write has no conflict.
 * Transactions that read and write one document abort each other, and a burst exhausts their
 * retries. With preconditions, every conflict means that another call has succeeded.
 */
export async function retryOnConflict(action) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await action();
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await delay(Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptCount));
    }
  }
}
