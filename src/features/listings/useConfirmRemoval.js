import { useDialog } from '../../components/DialogProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** Returns `confirmRemoval(actionName, listing)`, for the action "withdraw" or "delete". */
export function useConfirmRemoval() {
  const { t } = useTranslation();
  const dialog = useDialog();
  return (actionName, { name }) =>
    dialog.confirm({
      title: t(`listings.${actionName}Title`, { name }),
      message: t(`listings.${actionName}Message`),
      confirmLabel: t(`listings.actions.${actionName}`),
      isDestructive: true,
    });
}
