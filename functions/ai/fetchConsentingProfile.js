import { createHttpsError } from '../defineCallable.js';

import { getDeletionReference, requireExistingAccount } from './requireExistingAccount.js';

/** Returns the caller's profile, which must hold their consent to send data to the model. */
export async function fetchConsentingProfile(firestore, userId) {
  const [profile, deletion] = await firestore.getAll(
    firestore.doc(`profiles/${userId}`),
    getDeletionReference(firestore, userId),
  );
  requireExistingAccount(deletion);
  if (!profile.get('aiConsentAt')) {
    throw createHttpsError('failed-precondition', 'consent-required', 'aiConsentAt is not set');
  }
  return profile.data();
}
