import { Button } from '../../components/Button.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { NoSessionsState } from './NoSessionsState.js';
import { ProgressDashboard } from './ProgressDashboard.js';
import { useLogSessionAction } from './useLogSessionAction.js';

export function ProgressScreen() {
  const { t } = useTranslation();
  const hasSessions = useLoggedSessions().length > 0;
  const logSessionAction = useLogSessionAction();
  return (
    <TabScreen
      title={t('home.tabs.Progress')}
      refresh={usePullToRefresh()}
      footer={hasSessions && <Button {...logSessionAction} />}
    >
      {hasSessions ? <ProgressDashboard /> : <NoSessionsState />}
    </TabScreen>
  );
}
