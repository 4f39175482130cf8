import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createHttpsError } from '../defineCallable.js';

import { hashIdentifier } from './hashIdentifier.js';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

// A fast hash of 8 digits could be reversed within the code's lifetime.
function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, HASH_BYTE_COUNT);
}

function getCodeReference(firestore, email) {
  return firestore.doc(`signInCodes/${hashIdentifier(email)}`);
}

/** Returns a new code for `email` and stores its hash, which replaces any earlier code. */
export async function issueSignInCode(email, { firestore, getNowMs }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  await getCodeReference(firestore, email).set({
    salt,
    codeHash: (await hashCode(code, salt)).toString('hex'),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(getNowMs() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  });
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and rejects. */
export async function redeemSignInCode({ email, code }, { firestore, getNowMs }) {
  const reference = getCodeReference(firestore, email);
  // The reason is returned, because throwing would roll back the attempt count.
  const failureReason = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt.toMillis() <= getNowMs()) {
      return 'code-expired';
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      return 'code-locked';
    }
    if (timingSafeEqual(await hashCode(code, stored.salt), Buffer.from(stored.codeHash, 'hex'))) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrong-code' : 'code-locked';
  });
  if (failureReason) {
    throw createHttpsError('permission-denied', failureReason, `code refused: ${failureReason}`);
  }
}
