import { useQueryClient } from '@tanstack/react-query';

import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';

import { USAGE_KEY } from './coachCache.js';
import { NewQuestionCard } from './NewQuestionCard.js';
import { RecentThreads } from './RecentThreads.js';
import { StarterQuestions } from './StarterQuestions.js';
import { useAskCoach } from './useAskCoach.js';
import { useRecentThreads } from './useThreads.js';

export function CoachScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { startThread, isAwaitingConsent } = useAskCoach();
  const recentThreads = useRecentThreads();
  const refresh = usePullToRefresh(() =>
    Promise.all([recentThreads.refetch(), queryClient.invalidateQueries({ queryKey: USAGE_KEY })]),
  );
  return (
    <TabScreen title={t('home.tabs.Coach')} refresh={refresh}>
      <NewQuestionCard isBusy={isAwaitingConsent} onAsk={startThread} />
      <StarterQuestions maxCount={recentThreads.threads.length > 0 ? 1 : 3} onAsk={startThread} />
      <RecentThreads {...recentThreads} />
    </TabScreen>
  );
}
