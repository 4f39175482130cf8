import { useDialog } from '../../components/DialogProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { useUpdateOnlineProfile } from '../../sync/useUpdateOnlineProfile.js';

import { ConsentDetails } from './ConsentDetails.js';

/**
 * Returns a function to await before any AI call. It asks for consent if there is none, and
 * resolves to whether the call may go ahead. It rejects when the consent cannot be stored.
 */
export function useEnsureAiConsent() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { aiConsentAt } = useProfile();
  const updateOnlineProfile = useUpdateOnlineProfile();

  return async function ensureAiConsent() {
    if (aiConsentAt) {
      return true;
    }
    const isGranted = await dialog.confirm({
      title: t('ai.consentTitle'),
      message: t('ai.consentMessage'),
      content: <ConsentDetails />,
      confirmLabel: t('ai.agree'),
      cancelLabel: t('ai.notNow'),
    });
    if (isGranted) {
      await updateOnlineProfile({ aiConsentAt: Date.now() });
    }
    return Boolean(isGranted);
  };
}
