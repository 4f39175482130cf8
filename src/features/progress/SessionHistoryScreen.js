import { groupSessionsByMonth } from '@baulkline/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { listContentStyle, renderRefreshControl, Screen } from '../../components/Screen.js';
import { SHORT_ROW_BATCHING } from '../../components/SectionedList.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { spacing } from '../../theme/tokens.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

import { NoSessionsState } from './NoSessionsState.js';
import { SessionRow } from './SessionRow.js';

function MonthTitle({ month }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormat();
  const totals = (
    <Text variant="caption" color="textSecondary">
      {t('progress.sessionCount', { count: month.sessions.length })} ·{' '}
      {formatMinutes(month.minutes)}
    </Text>
  );
  return <SectionTitle title={formatDate(month.startDate, 'monthYear')} trailing={totals} />;
}

function listItems(sessions) {
  return groupSessionsByMonth(sessions).flatMap((month) => [
    { type: 'month', key: month.startDate, month },
    ...month.sessions.map((session) => ({ type: 'session', key: session.id, session })),
  ]);
}

function renderItem({ item }) {
  return (
    <View style={{ paddingBottom: spacing.sm }}>
      {item.month ? <MonthTitle month={item.month} /> : <SessionRow session={item.session} />}
    </View>
  );
}

export function SessionHistoryScreen() {
  const { t } = useTranslation();
  const sessions = useLoggedSessions();
  const refresh = usePullToRefresh();
  const items = useMemo(() => listItems(sessions), [sessions]);
  return (
    <Screen title={t('progress.allSessions')} isScrollable={sessions.length === 0}>
      {sessions.length === 0 ? (
        <NoSessionsState />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          overrideProps={SHORT_ROW_BATCHING}
          contentContainerStyle={listContentStyle}
          refreshControl={renderRefreshControl(refresh)}
        />
      )}
    </Screen>
  );
}
