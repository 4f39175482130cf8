import { CATEGORIES, filterDrills } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { listContentStyle, renderRefreshControl } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { spacing } from '../../theme/tokens.js';

import { summarizeDrill } from './describeDrill.js';
import { DrillFilters } from './DrillFilters.js';
import { DrillRow } from './DrillRow.js';
import { useCategoryNames } from './useCategoryNames.js';

const NO_FILTERS = { query: '', category: null, level: null };
// Filtering replaces the rows, so there is no visible row to keep in position.
const FREE_SCROLL_POSITION = { disabled: true };

/** Returns `{ id, title }` for each category that has drills, followed by those drills. */
function listItems(drills, categoryNames) {
  return CATEGORIES.flatMap((category) => {
    const categoryDrills = drills.filter((drill) => drill.category === category);
    const header = { id: `category/${category}`, title: categoryNames[category] };
    return categoryDrills.length === 0 ? [] : [header, ...categoryDrills];
  });
}

const DrillCard = memo(function DrillCard({ drill, Action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <DrillRow
          drill={drill}
          subtitle={summarizeDrill(t, drill)}
          trailing={Action ? null : undefined}
          onPress={() => navigation.navigate('DrillDetail', { drillId: drill.id })}
        />
      </View>
      {Action && <Action drill={drill} />}
    </Card>
  );
});

// Memoised, so that a keystroke renders only the search field before the deferred list.
const MatchingDrills = memo(function MatchingDrills({ drills, filters, Action, refresh, onClear }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const categoryNames = useCategoryNames();
  const items = listItems(filterDrills(drills, filters, categoryNames), categoryNames);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.item}>
        {item.title ? (
          <SectionTitle title={item.title} />
        ) : (
          <DrillCard drill={item} Action={Action} />
        )}
      </View>
    ),
    [Action],
  );
  const noMatches = (
    <EmptyState
      icon={SearchX}
      title={t('drills.noMatchesTitle')}
      message={t('drills.noMatchesMessage')}
      action={{ label: t('drills.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item.title ? 'header' : 'drill')}
      renderItem={renderItem}
      ListEmptyComponent={noMatches}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      refreshControl={refresh && renderRefreshControl(refresh)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listContentStyle}
    />
  );
});

/** Searchable `drills` by category. `Action` is a component, shown beside each `drill`. */
export function DrillList({ drills, hasLevelFilter, Action, refresh }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const deferredFilters = useDeferredValue(filters);
  const clearFilters = useCallback(() => setFilters(NO_FILTERS), []);
  return (
    <>
      <DrillFilters
        filters={filters}
        hasLevelFilter={hasLevelFilter}
        onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
      />
      <MatchingDrills
        drills={drills}
        filters={deferredFilters}
        Action={Action}
        refresh={refresh}
        onClear={clearFilters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  row: { flex: 1 },
});
