import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';

import { useDialog } from '../../../components/DialogProvider.js';
import { IconButton } from '../../../components/IconButton.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { useSync } from '../../../sync/SyncProvider.js';
import { STORED_EVENTS } from '../device/createCalendarSync.js';

import { useSavedTournament } from './useSavedTournament.js';

export function SaveButton({ tournament }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const showToast = useToast();
  const { store } = useSync();
  const { record, save, remove } = useSavedTournament(tournament.id);
  const restore = useToastAction(() => save(tournament, record));

  async function saveTournament() {
    await save(tournament);
    playHaptic('success');
    showToast({ message: t('tournaments.saved.savedToast') });
  }

  // Undo cannot bring back a deleted calendar event, so that case asks first.
  async function removeTournament() {
    const message = t('tournaments.saved.removedToast');
    const hasEvent = Boolean(record.calendarEventId || store.getValue(STORED_EVENTS)?.[record.id]);
    if (!hasEvent) {
      await remove();
      showToast({ message, action: { label: t('common.undo'), onPress: restore.run } });
      return;
    }
    const isConfirmed = await dialog.confirm({
      title: t('tournaments.saved.removeTitle'),
      message: t('tournaments.saved.removeMessage'),
      confirmLabel: t('tournaments.saved.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove();
      showToast({ message });
    }
  }

  const toggle = useToastAction(record ? removeTournament : saveTournament);
  const labelKey = record ? 'tournaments.saved.remove' : 'tournaments.saved.save';
  return (
    <IconButton
      icon={record ? BookmarkCheck : Bookmark}
      color={record ? 'accent' : 'textSecondary'}
      label={t(labelKey, { name: tournament.name })}
      onPress={toggle.run}
    />
  );
}
