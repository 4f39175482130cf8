import { toCalendarDate } from '@baulkline/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { IconBadge } from '../../components/IconBadge.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { Spinner } from '../../components/Spinner.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { useSyncProblems, useSyncStatus } from '../../sync/useSyncStatus.js';

function useSyncSummary() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const { pendingWriteCount, lastPulledAt, pullFailureReason } = useSyncStatus();
  const { failingWriteCount } = useSyncProblems();
  const pendingTitle =
    pendingWriteCount > 0 ? t('settings.sync.pending', { count: pendingWriteCount }) : null;

  if (!isOnline) {
    const title = pendingTitle ?? t('common.offlineTitle');
    return { icon: CloudOff, color: 'warning', title, subtitle: t('settings.sync.offlineHint') };
  }
  if (failingWriteCount > 0 || pullFailureReason) {
    const title = pendingTitle ?? t('settings.sync.failed');
    return { icon: CloudAlert, color: 'warning', title, subtitle: t('settings.sync.retryHint') };
  }
  const subtitle = t('settings.sync.lastSynced', {
    day: formatRelativeDate(toCalendarDate(lastPulledAt)),
    time: formatTime(lastPulledAt),
  });
  return pendingTitle
    ? { icon: CloudUpload, color: 'accent', title: pendingTitle, subtitle }
    : { icon: CloudCheck, color: 'success', title: t('settings.sync.synced'), subtitle };
}

export function SyncStatusRow() {
  const { t } = useTranslation();
  const { icon, color, title, subtitle } = useSyncSummary();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const syncButton = (
    <IconButton
      icon={RefreshCw}
      size={20}
      color="accent"
      label={t('settings.sync.now')}
      onPress={onRefresh}
    />
  );
  return (
    <ListRow
      leading={<IconBadge icon={icon} color={color} />}
      title={title}
      subtitle={subtitle}
      trailing={isRefreshing ? <Spinner /> : syncButton}
    />
  );
}
