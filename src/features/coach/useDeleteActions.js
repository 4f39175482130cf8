import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useDialog } from '../../components/DialogProvider.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

import { removeCachedThread } from './coachCache.js';
import { getQuestionDraftName } from './useQuestionDraft.js';
import { useUnsentMessages } from './useUnsentMessages.js';

/** `isLocalOnly` means that the server has no message of this thread. */
export function useDeleteActions(threadId, { isLocalOnly, itemCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const { coachRepository } = useServices();
  const { store } = useSync();
  const { removeUnsentMessages } = useUnsentMessages();

  const confirmDeletion = (title, message) =>
    dialog.confirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true });

  const { run: deleteThread } = useToastAction(async () => {
    if (!(await confirmDeletion(t('coach.deleteThreadTitle'), t('coach.deleteThreadMessage')))) {
      return;
    }
    const deletion = coachRepository.deleteThread(threadId);
    if (isLocalOnly) {
      // This works offline. The request is for a reply that the server stored after a timeout.
      deletion.catch(() => {});
    } else {
      await deletion;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    removeUnsentMessages((message) => message.threadId === threadId);
    store.setValue(getQuestionDraftName(threadId), undefined);
    removeCachedThread(queryClient, threadId);
    showToast({ message: t('coach.threadDeleted') });
  });

  async function deleteUnsentMessage({ messageId }) {
    if (isLocalOnly && itemCount === 1) {
      await deleteThread();
    } else if (
      await confirmDeletion(t('coach.deleteUnsentTitle'), t('coach.deleteUnsentMessage'))
    ) {
      removeUnsentMessages((message) => message.messageId === messageId);
    }
  }

  return { deleteThread, deleteUnsentMessage };
}
