import { EmptyState } from '../../components/EmptyState.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useLogSessionAction } from './useLogSessionAction.js';

export function NoSessionsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      action={useLogSessionAction()}
    />
  );
}
