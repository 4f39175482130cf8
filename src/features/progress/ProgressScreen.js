import { addCalendarDays, filterSessionsByPeriod, summarizeSessions } from '@baulkline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LineChart } from '../../components/LineChart.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

const RANGES = [7, 30, 90];

function listDailyRates(sessions) {
  return [...new Set(sessions.map(({ date }) => date))]
    .sort()
    .map((date) => ({
      date,
      value: summarizeSessions(sessions.filter((session) => session.date === date)).successRate,
    }))
    .filter(({ value }) => value !== null);
}

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const today = useToday();
  const allSessions = useLoggedSessions();
  const [dayCount, setDayCount] = useState(30);
  const sessions = filterSessionsByPeriod(allSessions, today, dayCount);
  const { successRate } = summarizeSessions(sessions);
  const logSession = {
    label: t('progress.logSession'),
    icon: Plus,
    onPress: () => navigation.navigate('SessionLogger'),
  };
  return (
    <TabScreen title={t('home.tabs.Progress')} refresh={usePullToRefresh()}>
      {allSessions.length === 0 ? (
        <EmptyState
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
          action={logSession}
        />
      ) : (
        <>
          <SegmentedControl
            label={t('progress.range')}
            options={RANGES.map((value) => ({ value, label: t('common.days', { count: value }) }))}
            value={dayCount}
            onChange={setDayCount}
          />
          <Card>
            <SectionTitle title={t('progress.successRate')} />
            <Text variant="number">{successRate === null ? '–' : formatPercent(successRate)}</Text>
            <LineChart
              description={t('progress.successRate')}
              series={[{ name: 'successRate', points: listDailyRates(sessions) }]}
              startDate={addCalendarDays(today, 1 - dayCount)}
              endDate={today}
              minimum={0}
              maximum={100}
              formatValue={(value) => `${value}%`}
            />
          </Card>
          <Button variant="secondary" {...logSession} />
        </>
      )}
    </TabScreen>
  );
}
