import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

const REASON_ICONS = { wrong: CircleX, harmful: TriangleAlert, offensive: Ban, other: Ellipsis };

/** Returns `reportAiContent({ kind, text })`; `kind` is "reply", "plan" or "pepTalk". */
export function useReportAiContent() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const showToast = useToast();
  const { aiReportRepository } = useServices();
  const { userId } = useSync();

  return useToastAction(async ({ kind, text }) => {
    const reason = await dialog.chooseAction({
      title: t('ai.reportTitle'),
      message: t('ai.reportMessage'),
      actions: Object.entries(REASON_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`ai.reportReasons.${value}`),
      })),
    });
    if (reason) {
      await aiReportRepository.createReport({ userId, kind, reason, text });
      showToast({ message: t('ai.reportSent') });
    }
  }).run;
}
