import { SIGN_IN_CODE_INTERVAL_MS } from '@baulkline/domain';

import { useLanguage } from '../../i18n/useLocale.js';
import { getFailureReason } from '../../services/failures.js';
import { useServices } from '../../services/ServicesContext.js';

export function useSignInCode() {
  const { callables } = useServices();
  const language = useLanguage();
  return {
    /**
     * Resolves to the delivery `{ email, isNewCode, resendAtMs }`. Within a minute of the last
     * request no new code is sent, and the player can still enter the earlier one.
     */
    async requestCode(email) {
      try {
        await callables.call('emailCode', { email, language });
        return { email, isNewCode: true, resendAtMs: Date.now() + SIGN_IN_CODE_INTERVAL_MS };
      } catch (error) {
        if (getFailureReason(error) !== 'code-cooldown') {
          throw error;
        }
        return { email, isNewCode: false, resendAtMs: Date.now() + error.details.retryAfterMs };
      }
    },

    async exchangeCodeForToken(email, code) {
      return (await callables.call('verifyCode', { email, code })).token;
    },
  };
}
