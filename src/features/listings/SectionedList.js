import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout.js';
import { listContentStyle } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { spacing } from '../../theme/tokens.js';

// Another status replaces the whole list, so no row is kept in position.
const SCROLL_ANCHORING = { disabled: true };

function flattenSection({ title, items, renderItem }) {
  const titleRow = { type: 'title', key: title, render: () => <SectionTitle title={title} /> };
  const itemRows = items.map((item) => ({
    type: title,
    key: item.id,
    render: () => renderItem(item),
  }));
  return items.length === 0 ? [] : [titleRow, ...itemRows];
}

/** A section is `{ title, items, renderItem }`, and each item has an `id`. Empty ones are hidden. */
export function SectionedList({ sections, header, ...listProps }) {
  return (
    <FlashList
      data={sections.flatMap(flattenSection)}
      renderItem={({ item: row }) => <View style={styles.row}>{row.render()}</View>}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
