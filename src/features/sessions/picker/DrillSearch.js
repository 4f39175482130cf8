import { normalizeSearchText } from '@baulkline/domain';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../../components/Field.js';
import { ListRow } from '../../../components/ListRow.js';
import { listContentStyle, Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SectionTitle } from '../../../components/SectionTitle.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';
import { DrillRow } from '../../drills/DrillRow.js';
import { useCatalogDrills, useLibraryDrills } from '../../drills/useDrills.js';

// Results replace each other as the query changes, so no row should anchor the scroll position.
const NO_SCROLL_ANCHOR = { disabled: true };

/** Returns list items: `{ id, title }` for a section, and `{ id, drill }` for each of its matches. */
function useSearchItems(query) {
  const { t } = useTranslation();
  const libraryDrills = useLibraryDrills();
  const catalogDrills = useCatalogDrills();
  const words = normalizeSearchText(query).split(' ');

  function createSection(title, drills) {
    const matches = drills.filter(({ name, category }) => {
      const text = normalizeSearchText(`${name} ${t(`common.categories.${category}`)}`);
      return words.every((word) => text.includes(word));
    });
    const items = matches.map((drill) => ({ id: drill.id, drill }));
    return items.length > 0 ? [{ id: title, title }, ...items] : [];
  }

  const libraryIds = new Set(libraryDrills.map(({ id }) => id));
  const unsavedDrills = catalogDrills.filter(({ id }) => !libraryIds.has(id));
  return [
    ...createSection(t('sessions.picker.library'), libraryDrills),
    ...createSection(t('sessions.picker.catalog'), unsavedDrills),
  ];
}

export function DrillSearch({ query, addedDrillIds, onChangeQuery, onSelect, onCreate, onClose }) {
  const { t } = useTranslation();
  const items = useSearchItems(query);
  const name = query.trim();

  function renderItem({ item: { title, drill } }) {
    if (!drill) {
      return <SectionTitle title={title} />;
    }
    const isAdded = addedDrillIds.includes(drill.id);
    return (
      <DrillRow
        drill={drill}
        label={drill.name}
        subtitle={isAdded ? t('sessions.picker.added') : t(`common.categories.${drill.category}`)}
        trailing={null}
        isDisabled={isAdded}
        onPress={() => onSelect(drill)}
      />
    );
  }

  const createLabel = name
    ? t('sessions.picker.createNamed', { name })
    : t('sessions.picker.create');
  const header = (
    <ScreenHeader
      title={t('sessions.addDrill')}
      backIcon={X}
      backLabel={t('common.cancel')}
      onBack={onClose}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <Field
        label={t('sessions.picker.search')}
        isLabelHidden
        placeholder={t('sessions.picker.search')}
        icon={Search}
        value={query}
        onChangeText={onChangeQuery}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
      />
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.drill ? 'drill' : 'title')}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <ListRow
            icon={Plus}
            label={createLabel}
            title={createLabel}
            subtitle={t('sessions.picker.createHint')}
            onPress={onCreate}
          />
        }
        ListEmptyComponent={
          <Text color="textSecondary" isCentered style={styles.noMatches}>
            {t('sessions.picker.noMatches')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  noMatches: { padding: spacing.xl },
});
