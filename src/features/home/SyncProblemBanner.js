import { Banner } from '../../components/Banner.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useSyncProblems } from '../../sync/useSyncStatus.js';

export function SyncProblemBanner() {
  const { t } = useTranslation();
  const { store, engine } = useSync();
  const isOnline = useIsOnline();
  const { hasLocalWriteFailed, unreadableItemCount, failingWriteCount } = useSyncProblems();
  const discard = useToastAction(store.discardUnreadableItems);

  if (hasLocalWriteFailed) {
    return <Banner color="danger" message={t('home.storageFull')} />;
  }
  if (unreadableItemCount > 0) {
    const action = { label: t('home.dismiss'), onPress: discard.run };
    return <Banner message={t('home.unreadableItems')} action={action} />;
  }
  if (failingWriteCount > 0 && isOnline) {
    const action = { label: t('common.retry'), onPress: engine.flushOutbox };
    return (
      <Banner message={t('home.failingWrites', { count: failingWriteCount })} action={action} />
    );
  }
  return null;
}
