import { getFailureReason } from '../services/failures.js';

import { useTranslation } from './useTranslation.js';

/**
 * Returns a function from an error (or a reason) to the player's words: the string at
 * `<namespace>.failures.<reason>`, or the general one. It returns null for no error.
 */
export function useFailureMessage(namespace = 'common') {
  const { t } = useTranslation();
  return (error) => {
    if (!error) {
      return null;
    }
    const reason = typeof error === 'string' ? error : getFailureReason(error);
    return t([
      `${namespace}.failures.${reason}`,
      `common.failures.${reason}`,
      'common.failures.unknown',
    ]);
  };
}
