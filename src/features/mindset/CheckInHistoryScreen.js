import { FlashList } from '@shopify/flash-list';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { listContentStyle, renderRefreshControl, Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { colors, spacing } from '../../theme/tokens.js';

import { CheckInRow } from './CheckInRow.js';
import { CheckInTrend } from './CheckInTrend.js';
import { useCheckIns } from './useCheckIns.js';

function renderCheckIn({ item }) {
  return <CheckInRow checkIn={item} style={styles.row} />;
}

export function CheckInHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const checkIns = useCheckIns();
  const refresh = usePullToRefresh();
  const title = t('mindset.history.title');

  if (checkIns.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={ChartLine}
          title={t('mindset.history.emptyTitle')}
          message={t('mindset.history.emptyMessage')}
          action={{ label: t('mindset.history.checkIn'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <FlashList
        data={checkIns}
        keyExtractor={(checkIn) => checkIn.id}
        renderItem={renderCheckIn}
        contentContainerStyle={listContentStyle}
        refreshControl={renderRefreshControl(refresh)}
        ListHeaderComponent={
          <Column>
            <CheckInTrend />
            <SectionTitle title={t('mindset.history.allCheckIns')} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.track },
});
