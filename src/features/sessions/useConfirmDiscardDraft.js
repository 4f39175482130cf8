import { useDialog } from '../../components/DialogProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';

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
