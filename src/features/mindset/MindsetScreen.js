import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';

import { BreathingSection } from './BreathingSection.js';
import { CheckInCard } from './CheckInCard.js';
import { CheckInHistoryLink } from './CheckInHistoryLink.js';
import { TournamentSection } from './TournamentSection.js';

export function MindsetScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('home.tabs.Mindset')} refresh={usePullToRefresh()}>
      <CheckInCard />
      <CheckInHistoryLink />
      <BreathingSection />
      <TournamentSection />
    </TabScreen>
  );
}
