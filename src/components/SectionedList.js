import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens.js';

import { Column } from './Layout.js';
import { listContentStyle, renderRefreshControl } from './Screen.js';
import { SectionTitle } from './SectionTitle.js';

// A filter replaces the rows from the top, so no row is kept in position.
const SCROLL_ANCHORING = { disabled: true };

// Every change of rows also renders this margin, so it holds about one card.
const DRAW_DISTANCE = 120;

/** FlashList's `overrideProps` for short rows. By default it lays the first screen out two at a time. */
export const SHORT_ROW_BATCHING = { initialDrawBatchSize: 12 };

function renderTitle(title) {
  return <SectionTitle title={title} />;
}

function flattenSection({ title, items, renderItem, type = 'item' }) {
  const titleRow = { type: 'title', key: title, value: title, render: renderTitle };
  const itemRows = items.map((item) => ({ type, key: item.id, value: item, render: renderItem }));
  return items.length === 0 ? [] : [titleRow, ...itemRows];
}

function renderRow({ item: row }) {
  return <View style={styles.row}>{row.render(row.value)}</View>;
}

/**
 * The list of a Screen with `isScrollable={false}`. A section is `{ title, items, renderItem }`,
 * and is hidden when empty. Each item has an `id`. Sections whose rows differ in structure also
 * set a `type`, by which FlashList recycles them.
 */
export function SectionedList({ sections, header, empty, footer, refresh, ref }) {
  const rows = useMemo(() => sections.flatMap(flattenSection), [sections]);
  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      drawDistance={DRAW_DISTANCE}
      overrideProps={SHORT_ROW_BATCHING}
      ListHeaderComponent={header && <Column style={styles.header}>{header}</Column>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListFooterComponent={footer && <Column>{footer}</Column>}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refresh && renderRefreshControl(refresh)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
  empty: { paddingTop: spacing.sm },
});
