import { filterSessionsByPeriod, getToday, summarizeSessions } from '@baulkline/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useGetRequestLocale } from '../../i18n/useLocale.js';
import { createId } from '../../services/createId.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useProfile } from '../../sync/useRecords.js';
import { useEnsureAiConsent } from '../ai/useEnsureAiConsent.js';
import { useActivePlan } from '../plans/usePlans.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

export function ConversationScreen({ route }) {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const { callables, coachRepository } = useServices();
  const { userId } = useSync();
  const { level } = useProfile();
  const sessions = useLoggedSessions();
  const activePlan = useActivePlan();
  const queryClient = useQueryClient();
  const ensureAiConsent = useEnsureAiConsent();
  const getRequestLocale = useGetRequestLocale();
  const [text, setText] = useState('');
  const [streamedText, setStreamedText] = useState('');
  const messages = useQuery({
    queryKey: ['coach', threadId],
    queryFn: () => coachRepository.fetchMessages(userId, threadId),
  });

  const send = useToastAction(async () => {
    if (await ensureAiConsent()) {
      const recentStats = summarizeSessions(filterSessionsByPeriod(sessions, getToday(), 30));
      const context = {
        ...getRequestLocale(),
        topic: 'general',
        level,
        recentStats,
        activePlanSummary: activePlan?.title ?? null,
      };
      setStreamedText('');
      await callables.stream(
        'coachSend',
        { threadId, messageId: createId(), text, context },
        { onChunk: (chunk) => setStreamedText((current) => current + chunk) },
      );
      await queryClient.invalidateQueries({ queryKey: ['coach'] });
      setText('');
    }
  });

  const sendButton = (
    <IconButton
      icon={SendHorizontal}
      color="accent"
      label={t('coach.send')}
      isDisabled={text.trim() === ''}
      onPress={send.run}
    />
  );
  return (
    <Screen
      title={t('home.tabs.Coach')}
      footer={
        <Field label={t('coach.ask')} value={text} onChangeText={setText} trailing={sendButton} />
      }
    >
      <OfflineBanner message={t('coach.offline')} />
      {messages.data?.map((message) => (
        <Card key={message.id} isSelected={message.role === 'user'}>
          <Text>{message.text}</Text>
        </Card>
      ))}
      {send.isPending && <Text>{streamedText}</Text>}
    </Screen>
  );
}
