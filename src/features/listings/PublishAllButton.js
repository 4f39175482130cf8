import Send from 'lucide-react-native/icons/send';

import { Button } from '../../components/Button.js';
import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { useListingWrites } from './useListings.js';

export function PublishAllButton({ drafts, onPublished }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const showToast = useToast();
  const { updateListings } = useListingWrites();
  const count = drafts.length;

  const publishAll = useToastAction(async () => {
    const ids = drafts.map((draft) => draft.id);
    await updateListings(ids, { status: 'published' });
    showToast({ message: t('listings.toasts.publishedAll', { count }) });
    onPublished();
  }, 'listings');

  async function confirmPublishAll() {
    const isConfirmed = await dialog.confirm({
      title: t('listings.publishAllTitle', { count }),
      message: t('listings.publishAllMessage'),
      confirmLabel: t('listings.actions.publish'),
    });
    if (isConfirmed) {
      await publishAll.run();
    }
  }

  return (
    <Button
      variant="secondary"
      icon={Send}
      label={t('listings.publishAll', { total: count })}
      isLoading={publishAll.isPending}
      onPress={confirmPublishAll}
    />
  );
}
