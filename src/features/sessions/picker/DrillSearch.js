import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../components/ListRow.js';
import { listContentStyle, Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SectionTitle } from '../../../components/SectionTitle.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';
import { DrillFilters } from '../../drills/DrillFilters.js';
import { DrillRow } from '../../drills/DrillRow.js';

import { usePickerItems } from './usePickerItems.js';

// Results replace each other as the query changes, so no row should anchor the scroll position.
const NO_SCROLL_ANCHOR = { disabled: true };

export function DrillSearch({
  filters,
  addedDrillIds,
  onChangeFilters,
  onSelect,
  onCreate,
  onClose,
}) {
  const { t } = useTranslation();
  const items = usePickerItems(filters);
  const name = filters.query.trim();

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
      <DrillFilters filters={filters} onChange={onChangeFilters} />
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
  noMatches: { padding: spacing.xl },
});
