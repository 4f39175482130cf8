import { USER_COLLECTIONS } from '@baulkline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createHttpsError } from '../defineCallable.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;
// Well above the one hour for which an ID token outlives its user.
const MARKER_LIFETIME_MS = 24 * 60 * 60 * 1000;
const BATCH_SIZE = 500;

function requireRecentSignIn(token, nowMs) {
  const isRecent = nowMs - token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS;
  if (!isRecent) {
    const message = `auth_time ${token.auth_time} is more than ${MAX_SIGN_IN_AGE_MS} ms ago`;
    throw createHttpsError('failed-precondition', 'recent-sign-in-required', message);
  }
}

/** Calls `addWrite(batch, reference)`, which must take the document out of `query`, for each match. */
async function drainQuery(query, addWrite) {
  const pageQuery = query.select().limit(BATCH_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.docs.forEach((snapshot) => addWrite(batch, snapshot.ref));
    await batch.commit();
    page = await pageQuery.get();
  }
}

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    // The phone retries when the response to a completed deletion is lost.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Each step is idempotent, and the profile and the user go last, so a failed call can be retried. */
export async function deleteAccount({ userId, request }, { firestore, auth, getNowMs }) {
  const markerReference = firestore.doc(`deletedAccounts/${userId}`);
  const isRetry = (await markerReference.get()).exists;
  if (!isRetry) {
    requireRecentSignIn(request.auth.token, getNowMs());
  }
  // From here on, firestore.rules refuses the user's writes.
  await markerReference.set({ expiresAt: Timestamp.fromMillis(getNowMs() + MARKER_LIFETIME_MS) });

  for (const collection of USER_COLLECTIONS) {
    const rowsQuery = firestore.collection(collection).where('userId', '==', userId);
    await drainQuery(rowsQuery, (batch, reference) => batch.delete(reference));
  }
  const listingsQuery = firestore.collection('tournaments').where('editorId', '==', userId);
  await drainQuery(listingsQuery, (batch, reference) =>
    batch.update(reference, { editorId: null }),
  );

  await firestore.doc(`profiles/${userId}`).delete();
  await deleteAuthUser(auth, userId);
  return {};
}
