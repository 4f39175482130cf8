import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

const REPORT_REASONS = ['wrong', 'harmful', 'offensive', 'other'];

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
      actions: REPORT_REASONS.map((value) => ({ value, label: t(`ai.reportReasons.${value}`) })),
    });
    if (reason) {
      await aiReportRepository.createReport({ userId, kind, reason, text });
      showToast({ message: t('ai.reportSent') });
    }
  }).run;
}
