import { useQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorState } from '../../components/ErrorState.js';
import { ListRow } from '../../components/ListRow.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { createId } from '../../services/createId.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { TabScreen } from '../home/TabScreen.js';

export function CoachScreen({ navigation }) {
  const { t } = useTranslation();
  const { coachRepository } = useServices();
  const { userId } = useSync();
  const getFailureMessage = useFailureMessage();
  const threads = useQuery({
    queryKey: ['coach', 'threads'],
    queryFn: () => coachRepository.fetchThreads(userId),
  });
  const openThread = (threadId) => navigation.navigate('Conversation', { threadId });
  return (
    <TabScreen title={t('home.tabs.Coach')}>
      <Card>
        <Text variant="heading">{t('coach.prompt')}</Text>
        <Button label={t('coach.ask')} onPress={() => openThread(createId())} />
      </Card>
      {threads.isPending && <Skeleton />}
      {threads.isError && (
        <ErrorState message={getFailureMessage(threads.error)} onRetry={threads.refetch} />
      )}
      {threads.data?.map((thread) => (
        <Card key={thread.id} isList>
          <ListRow
            icon={MessageCircle}
            title={thread.title}
            onPress={() => openThread(thread.id)}
          />
        </Card>
      ))}
    </TabScreen>
  );
}
