import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { ThreadRow } from './ThreadRow.js';

/** Takes the result of useRecentThreads. */
export function RecentThreads({ threads, hasMore, isPending, error, refetch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isEmpty = threads.length === 0;
  const retryAction = { label: t('common.retry'), onPress: () => refetch() };
  return (
    <>
      <SectionTitle title={t('coach.conversations')} />
      {!isEmpty && (
        <Card isList>
          {threads.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} />
          ))}
          {hasMore && (
            <Button
              variant="link"
              label={t('coach.allConversations')}
              onPress={() => navigation.navigate('ConversationList')}
            />
          )}
        </Card>
      )}
      {isPending && <Skeleton count={1} />}
      {error !== null && isOnline && (
        <Banner message={t('coach.threadsFailed')} action={retryAction} />
      )}
      {isEmpty && !isPending && (error === null || !isOnline) && (
        <Text color="textSecondary">
          {t(error ? 'coach.threadsOffline' : 'coach.noThreadsMessage')}
        </Text>
      )}
    </>
  );
}
