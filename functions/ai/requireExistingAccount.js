import { createHttpsError } from '../defineCallable.js';

export function getDeletionReference(firestore, userId) {
  return firestore.doc(`deletedAccounts/${userId}`);
}

/** An ID token outlives its deleted user by up to an hour, so the token alone is not enough. */
export function requireExistingAccount(deletionSnapshot) {
  if (deletionSnapshot.exists) {
    const message = `userId ${deletionSnapshot.id} was deleted`;
    throw createHttpsError('unauthenticated', 'sign-in-required', message);
  }
}
