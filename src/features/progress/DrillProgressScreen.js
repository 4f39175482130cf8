import { buildDrillReport } from '@baulkline/domain';
import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { listContentStyle, Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useGetDrill } from '../drills/useDrills.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { PeriodControl } from './PeriodControl.js';
import { RateSummary } from './RateSummary.js';
import { StatTiles } from './StatTiles.js';
import { SuccessRateCard } from './trendCards.js';

const DEFAULT_DAY_COUNT = 90;

function DrillOverview({ report, onChangeDayCount }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const stats = [
    { label: t('progress.drill.best'), value: formatPercent(report.bestEntry.successRate) },
    { label: t('progress.drill.attempts'), value: report.attemptCount },
    { label: t('progress.sessions'), value: report.entries.length },
  ];
  return (
    <Column>
      <PeriodControl dayCount={report.period.dayCount} onChange={onChangeDayCount} />
      <SuccessRateCard report={report} emptyNote={t('progress.drill.noAttempts')} />
      <SectionTitle title={t('progress.drill.allTime')} />
      <StatTiles stats={stats} />
      <SectionTitle title={t('progress.drill.results')} />
    </Column>
  );
}

function EntryRow({ entry, isBest, onPress }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { successes, attempts, successRate } = entry;
  const note = isBest && t('progress.drill.best');
  return (
    <ListRow
      title={formatRelativeDate(entry.date)}
      subtitle={t('progress.drill.score', { successes, attempts })}
      trailing={<RateSummary rate={successRate} note={note} noteColor="success" />}
      onPress={onPress}
    />
  );
}

export function DrillProgressScreen({ navigation, route }) {
  const { drillId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useLoggedSessions();
  // A deleted drill is null, but its results keep its name.
  const drill = useGetDrill()(drillId);
  const [dayCount, setDayCount] = useState(route.params.dayCount ?? DEFAULT_DAY_COUNT);
  const report = useMemo(
    () => buildDrillReport({ sessions, drillId, today, dayCount }),
    [sessions, drillId, today, dayCount],
  );
  const isEmpty = report.entries.length === 0;

  return (
    <Screen
      title={drill?.name ?? report.entries[0]?.name ?? ''}
      isScrollable={isEmpty}
      headerTrailing={
        drill && (
          <IconButton
            icon={Info}
            label={t('progress.drill.howToPlay')}
            onPress={() => navigation.navigate('DrillDetail', { drillId })}
          />
        )
      }
      footer={
        drill && (
          <Button
            icon={Play}
            label={t('progress.drill.practise')}
            onPress={() => navigation.navigate('SessionLogger', { drillId })}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          title={t('progress.drill.emptyTitle')}
          message={t('progress.drill.emptyMessage')}
        />
      ) : (
        <FlashList
          data={report.entries}
          keyExtractor={(entry) => entry.sessionId}
          renderItem={({ item }) => (
            <EntryRow
              entry={item}
              isBest={item === report.bestEntry}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: item.sessionId })}
            />
          )}
          ListHeaderComponent={<DrillOverview report={report} onChangeDayCount={setDayCount} />}
          contentContainerStyle={listContentStyle}
        />
      )}
    </Screen>
  );
}
