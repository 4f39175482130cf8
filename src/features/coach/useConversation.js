import { getCoachMessageId } from '@baulkline/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

import { getMessagesKey, listRows, PAGING_OPTIONS } from './coachCache.js';
import { useSendingMessageId } from './useReplyStreams.js';
import { useUnsentMessages } from './useUnsentMessages.js';

function listUnsentItems(message, { userId, sendingMessageId }) {
  const { messageId, threadId, text } = message;
  // These are the ids of the stored messages, so the rows keep their keys when the reply is stored.
  const getId = (role) => getCoachMessageId(userId, messageId, role);
  if (messageId !== sendingMessageId) {
    return [{ type: 'unsent', id: getId('user'), message }];
  }
  return [
    { type: 'user', id: getId('user'), text },
    { type: 'streaming', id: getId('assistant'), threadId },
  ];
}

/**
 * Returns a thread's `items` in time order, and the `query` of its history. An item's `type` is
 * "user" or "assistant" (a message), "streaming" (the reply that is arriving) or "unsent".
 */
export function useConversation(threadId) {
  const { coachRepository } = useServices();
  const { userId } = useSync();
  const sendingMessageId = useSendingMessageId(threadId);
  const { unsentMessages, removeUnsentMessages } = useUnsentMessages();
  const query = useInfiniteQuery({
    queryKey: getMessagesKey(threadId),
    queryFn: ({ pageParam }) =>
      coachRepository.fetchMessagePage({ userId, threadId, cursor: pageParam }),
    ...PAGING_OPTIONS,
  });

  const storedItems = useMemo(
    () =>
      listRows(query.data)
        .map((message) => ({ ...message, type: message.role }))
        .reverse(),
    [query.data],
  );

  const { items, answeredMessages } = useMemo(() => {
    const storedIds = new Set(storedItems.map(({ id }) => id));
    const isAnswered = ({ messageId }) =>
      storedIds.has(getCoachMessageId(userId, messageId, 'user'));
    const threadMessages = unsentMessages.filter((message) => message.threadId === threadId);
    const unsentItems = threadMessages
      .filter((message) => !isAnswered(message))
      .flatMap((message) => listUnsentItems(message, { userId, sendingMessageId }));
    return {
      items: [...storedItems, ...unsentItems],
      answeredMessages: threadMessages.filter(isAnswered),
    };
  }, [sendingMessageId, storedItems, threadId, unsentMessages, userId]);

  // The server stores a reply even when the phone has lost the connection to it.
  useEffect(() => {
    if (answeredMessages.length > 0) {
      removeUnsentMessages((message) => answeredMessages.includes(message));
    }
  }, [answeredMessages, removeUnsentMessages]);

  return { items, query, isSending: sendingMessageId !== null };
}
