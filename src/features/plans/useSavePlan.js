import { useDialog } from '../../components/DialogProvider.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

import { savePlan } from './savePlan.js';

/** Returns a function that saves a draft, and resolves to false when the player cancels. */
export function useSavePlan() {
  const { t } = useTranslation();
  const language = useLanguage();
  const dialog = useDialog();
  const { planRepository } = useServices();
  const { store, engine } = useSync();
  const confirmArchive = ({ title }) =>
    dialog.confirm({
      title: t('plans.preview.replaceTitle'),
      message: t('plans.preview.replaceMessage', { title }),
      confirmLabel: t('plans.preview.replace'),
    });
  return (draft) => savePlan({ draft, language, confirmArchive, planRepository, store, engine });
}
