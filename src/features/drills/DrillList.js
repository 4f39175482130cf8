import { CATEGORIES, filterDrills } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SectionedList } from '../../components/SectionedList.js';
import { useNextFrameValue } from '../../hooks/useNextFrameValue.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

import { summarizeDrill } from './describeDrill.js';
import { DrillFilters } from './DrillFilters.js';
import { DrillRow } from './DrillRow.js';
import { useCategoryNames } from './useCategoryNames.js';

const NO_FILTERS = { query: '', category: null, level: null };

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
  const matches = filterDrills(drills, filters, categoryNames);
  const sections = CATEGORIES.map((category) => ({
    title: categoryNames[category],
    items: matches.filter((drill) => drill.category === category),
    renderItem: (drill) => <DrillCard drill={drill} Action={Action} />,
  }));

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const noMatches = (
    <EmptyState
      icon={SearchX}
      title={t('drills.noMatchesTitle')}
      message={t('drills.noMatchesMessage')}
      action={{ label: t('drills.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
  return <SectionedList ref={listRef} sections={sections} empty={noMatches} refresh={refresh} />;
});

/** Searchable `drills` by category. `Action` is a component, shown beside each `drill`. */
export function DrillList({ drills, hasLevelFilter, Action, refresh }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const deferredFilters = useNextFrameValue(filters);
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
