import { getFailureReason } from '../../services/failures.js';

/**
 * Pulls the profile when an AI call's `failure` shows that another phone withdrew the consent,
 * so that a retry asks for it again.
 */
export async function pullWithdrawnConsent(engine, failure) {
  if (getFailureReason(failure) === 'consent-required') {
    await engine.pullChanges(['profiles']);
  }
}
