import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout.js';
import { listContentStyle, renderRefreshControl } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { spacing } from '../../theme/tokens.js';

import { TournamentCard } from './TournamentCard.js';

// New results replace the old ones from the top, so no row is kept in place.
const SCROLL_ANCHORING = { disabled: true };

// Every new result re-renders the cards in this margin too, so it holds about one card.
const DRAW_DISTANCE = 120;

// An item is a section's title or a tournament.
const isTitle = (item) => typeof item === 'string';
const getItemType = (item) => (isTitle(item) ? 'title' : 'tournament');
const getItemKey = (item) => (isTitle(item) ? item : item.id);

function renderItem({ item }) {
  return (
    <View style={styles.item}>
      {isTitle(item) ? <SectionTitle title={item} /> : <TournamentCard tournament={item} />}
    </View>
  );
}

/** `sections` are `{ title, tournaments }`. One without tournaments is left out. */
export function TournamentList({ sections, header, empty, footer, onRefresh }) {
  const refresh = usePullToRefresh(onRefresh);
  const items = useMemo(
    () =>
      sections.flatMap(({ title, tournaments }) =>
        tournaments.length > 0 ? [title, ...tournaments] : [],
      ),
    [sections],
  );
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListFooterComponent={<Column>{footer}</Column>}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={renderRefreshControl(refresh)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
  empty: { paddingTop: spacing.sm },
});
