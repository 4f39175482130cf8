import { summarizePlanForCoach } from '@baulkline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useToday } from '../../hooks/useToday.js';
import { useGetRequestLocale } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getFailureReason } from '../../services/failures.js';
import { playHaptic } from '../../services/haptics.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile } from '../../sync/useRecords.js';
import { pullWithdrawnConsent } from '../ai/pullWithdrawnConsent.js';
import { useActivePlan } from '../plans/usePlans.js';

import { cacheExchange, USAGE_KEY } from './coachCache.js';
import { useRecentStats } from './useRecentStats.js';
import { appendReplyChunk, endReplyStream, startReplyStream } from './useReplyStreams.js';
import { useUnsentMessages } from './useUnsentMessages.js';

function useCreateContext() {
  const getRequestLocale = useGetRequestLocale();
  const { level } = useProfile();
  const recentStats = useRecentStats();
  const activePlan = useActivePlan();
  const today = useToday();
  return (topic) => ({
    ...getRequestLocale(),
    topic,
    level,
    recentStats,
    activePlanSummary: activePlan && summarizePlanForCoach(activePlan, today),
  });
}

/**
 * Returns a function that sends a message (see useUnsentMessages) and streams its reply. It never
 * rejects: the message stays unsent, with its `failureReason`, until a reply is complete.
 */
export function useDeliverMessage() {
  const { t } = useTranslation();
  const { callables } = useServices();
  const { userId, engine } = useSync();
  const queryClient = useQueryClient();
  const createContext = useCreateContext();
  const { saveUnsentMessage, removeUnsentMessages } = useUnsentMessages();

  return async function deliverMessage(message) {
    const { threadId, messageId, text, topic } = message;
    startReplyStream(message);
    // This reason stands if the app is closed before the reply ends.
    saveUnsentMessage({ ...message, failureReason: 'interrupted' });
    playHaptic('light');
    try {
      const reply = await callables.stream(
        'coachSend',
        { threadId, messageId, text, context: createContext(topic) },
        { onChunk: (chunk) => appendReplyChunk(threadId, chunk) },
      );
      await cacheExchange(queryClient, { userId, message, reply });
      removeUnsentMessages((unsentMessage) => unsentMessage.messageId === messageId);
      AccessibilityInfo.announceForAccessibility(t('coach.replyReady'));
    } catch (error) {
      const failureReason = getFailureReason(error);
      saveUnsentMessage({ ...message, failureReason });
      playHaptic('error');
      pullWithdrawnConsent(engine, error);
    } finally {
      endReplyStream(threadId);
      queryClient.invalidateQueries({ queryKey: USAGE_KEY });
    }
  };
}
