import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { OfflineBanner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { Composer } from './Composer.js';
import { MessageAllowance } from './MessageAllowance.js';
import { MessageList } from './MessageList.js';
import { QueryPlaceholder } from './QueryPlaceholder.js';
import { useAskCoach } from './useAskCoach.js';
import { useConversation } from './useConversation.js';
import { useDeleteActions } from './useDeleteActions.js';
import { useFollowListEnd } from './useFollowListEnd.js';

/** `route.params.thread` is `{ id, title, topic }`. */
export function ConversationScreen({ route }) {
  const { thread } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { items, query, isSending } = useConversation(thread.id);
  const { continueThread, retryMessage, isAwaitingConsent } = useAskCoach();
  const { deleteThread, deleteUnsentMessage } = useDeleteActions(thread.id, {
    isLocalOnly: query.isSuccess && items.every(({ type }) => type === 'unsent'),
    itemCount: items.length,
  });
  const scroll = useFollowListEnd();

  function sendQuestion(question) {
    scroll.followEnd();
    continueThread({ thread, ...question });
  }

  const deleteButton = (
    <IconButton
      icon={Trash2}
      color="textSecondary"
      size={20}
      label={t('coach.deleteThread')}
      isDisabled={isSending}
      onPress={deleteThread}
    />
  );
  const footer = (
    <>
      {isOnline ? <MessageAllowance /> : <OfflineBanner message={t('coach.offline')} />}
      <Composer
        threadId={thread.id}
        placeholder={t('coach.followUpPlaceholder')}
        isBusy={isSending || isAwaitingConsent}
        onSend={sendQuestion}
      />
    </>
  );
  const unsentProps = {
    isRetryDisabled: isSending || !isOnline,
    onRetry: retryMessage,
    onDelete: deleteUnsentMessage,
  };
  return (
    <Screen title={thread.title} headerTrailing={deleteButton} footer={footer} isScrollable={false}>
      {items.length > 0 ? (
        <MessageList items={items} query={query} scroll={scroll} unsentProps={unsentProps} />
      ) : (
        <QueryPlaceholder query={query}>
          <EmptyState
            icon={MessageCircle}
            title={t('coach.noMessagesTitle')}
            message={t('coach.noMessagesMessage')}
          />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
