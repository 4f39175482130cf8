import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider.js';

/** Returns a function that resolves to whether the player agrees to lose the draft. */
export function useConfirmDiscardDraft() {
  const { t } = useTranslation();
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: t('sessions.draft.discardTitle'),
      message: t('sessions.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}
