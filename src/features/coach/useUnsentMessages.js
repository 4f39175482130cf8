import { useMemo } from 'react';

import { useLocalValue } from '../../sync/useLocalValue.js';

const NO_MESSAGES = [];

/**
 * The messages that have no reply yet, oldest first. They survive a restart. Each is
 * `{ messageId, text, createdAt, failureReason }` with its thread's `{ threadId, title, topic }`.
 */
export function useUnsentMessages() {
  const [unsentMessages = NO_MESSAGES, setMessages] = useLocalValue('draft/coach/unsentMessages');
  const actions = useMemo(() => {
    function replaceMessages(shouldRemove, addedMessages) {
      setMessages((messages = []) => {
        const nextMessages = [...messages.filter((item) => !shouldRemove(item)), ...addedMessages];
        return nextMessages.length === 0 ? undefined : nextMessages;
      });
    }
    return {
      saveUnsentMessage: (message) =>
        replaceMessages(({ messageId }) => messageId === message.messageId, [message]),
      removeUnsentMessages: (shouldRemove) => replaceMessages(shouldRemove, []),
    };
  }, [setMessages]);
  return { unsentMessages, ...actions };
}
