import { createHttpsError } from '../defineCallable.js';

/** Returns the caller's profile, which must hold their consent to send data to the model. */
export async function fetchConsentingProfile(firestore, userId) {
  const profile = (await firestore.doc(`profiles/${userId}`).get()).data();
  if (!profile?.aiConsentAt) {
    throw createHttpsError('failed-precondition', 'consent-required', 'aiConsentAt is not set');
  }
  return profile;
}
