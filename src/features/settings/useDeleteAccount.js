import { useState } from 'react';

import { useToast } from '../../components/ToastProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getFailureReason } from '../../services/failures.js';
import { useServices } from '../../services/ServicesContext.js';
import { useEraseAndSignOut } from '../auth/useEraseAndSignOut.js';
import { useIdentityCheck } from '../auth/useIdentityCheck.js';

// The function's own timeout.
const DELETION_TIMEOUT_MS = 300_000;

/** `deleteAccount` opens `identitySheet`, which the screen renders, and then deletes the account. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { callables } = useServices();
  const showToast = useToast();
  const eraseAndSignOut = useEraseAndSignOut();
  const { confirmIdentity, identitySheet } = useIdentityCheck({
    label: t('settings.deletion.confirm'),
    variant: 'danger',
  });
  // A retry skips the check: if only the response was lost, there is no user left to sign in as.
  const [isConfirmed, setIsConfirmed] = useState(false);

  const deletion = useAsyncAction(
    async () => {
      if (isConfirmed || (await confirmIdentity())) {
        setIsConfirmed(true);
        await callables.call('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
        await eraseAndSignOut();
        showToast({ message: t('settings.deletion.done') });
      }
    },
    {
      onError(error) {
        if (getFailureReason(error) === 'recent-sign-in-required') {
          setIsConfirmed(false);
        }
      },
    },
  );

  const failureKey = isConfirmed
    ? 'settings.deletion.interrupted'
    : 'auth.failures.recent-sign-in-required';
  return {
    deleteAccount: deletion.run,
    isDeleting: deletion.isPending && isConfirmed,
    failureMessage: deletion.error && t(failureKey),
    identitySheet,
  };
}
