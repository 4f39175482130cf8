import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { EmptyState } from '../../components/EmptyState.js';
import { listContentStyle, renderRefreshControl, Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';

import { loadNextPage, PagingStatus } from './PagingStatus.js';
import { QueryPlaceholder } from './QueryPlaceholder.js';
import { ThreadRow } from './ThreadRow.js';
import { useAllThreads } from './useThreads.js';

const getThreadKey = (thread) => thread.id;
const renderThread = ({ item }) => <ThreadRow thread={item} />;
// An answered thread moves to the top, where it should be seen.
const POSITION_OPTIONS = { disabled: true };

export function ConversationListScreen({ navigation }) {
  const { t } = useTranslation();
  const { threads, query } = useAllThreads();
  const refresh = usePullToRefresh(query.refetch);
  return (
    <Screen title={t('coach.conversations')} isScrollable={false}>
      {threads.length > 0 ? (
        <FlashList
          data={threads}
          keyExtractor={getThreadKey}
          renderItem={renderThread}
          contentContainerStyle={listContentStyle}
          maintainVisibleContentPosition={POSITION_OPTIONS}
          refreshControl={renderRefreshControl(refresh)}
          onEndReached={() => loadNextPage(query)}
          ListFooterComponent={
            <PagingStatus query={query} failureMessage={t('coach.threadsFailed')} />
          }
        />
      ) : (
        <QueryPlaceholder query={query}>
          <EmptyState
            icon={MessageCircle}
            title={t('coach.noThreadsTitle')}
            message={t('coach.noThreadsMessage')}
            action={{ label: t('coach.ask'), onPress: () => navigation.goBack() }}
          />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
