import { createThreadTitle } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useToastAction } from '../../components/useToastAction.js';
import { createId } from '../../services/createId.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';

import { cacheEmptyThread } from './coachCache.js';
import { useDeliverMessage } from './useDeliverMessage.js';

function createMessage({ id, title, topic }, text) {
  return { threadId: id, title, topic, messageId: createId(), text, createdAt: Date.now() };
}

/**
 * Returns the ways to send a message. Each asks for consent first, and calls `onAccepted` once the
 * message is kept as unsent, so that the caller can clear its field.
 */
export function useAskCoach() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const ensureAiConsent = useEnsureAiConsent();
  const deliverMessage = useDeliverMessage();

  const { run: sendMessage, isPending } = useToastAction(async (message, onAccepted) => {
    if (await ensureAiConsent()) {
      deliverMessage(message);
      onAccepted?.();
    }
  });

  return {
    isAwaitingConsent: isPending,
    retryMessage: sendMessage,

    continueThread: ({ thread, text, onAccepted }) =>
      sendMessage(createMessage(thread, text), onAccepted),

    startThread({ topic, text, onAccepted }) {
      // A second tap can land while the conversation is sliding in.
      if (!navigation.isFocused()) {
        return;
      }
      const thread = { id: createId(), title: createThreadTitle(text), topic };
      sendMessage(createMessage(thread, text), () => {
        onAccepted?.();
        Keyboard.dismiss();
        cacheEmptyThread(queryClient, thread.id);
        navigation.navigate('Conversation', { thread });
      });
    },
  };
}
