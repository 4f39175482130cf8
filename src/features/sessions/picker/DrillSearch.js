import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SectionedList } from '../../../components/SectionedList.js';
import { Text } from '../../../components/Text.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { spacing } from '../../../theme/tokens.js';
import { DrillFilters } from '../../drills/DrillFilters.js';
import { DrillRow } from '../../drills/DrillRow.js';

import { usePickerSections } from './usePickerSections.js';

export function DrillSearch({
  filters,
  addedDrillIds,
  onChangeFilters,
  onSelect,
  onCreate,
  onClose,
}) {
  const { t } = useTranslation();
  const sections = usePickerSections(filters);
  const name = filters.query.trim();

  function renderItem(drill) {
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
      <SectionedList
        sections={sections.map((section) => ({ ...section, renderItem }))}
        header={
          <ListRow
            icon={Plus}
            label={createLabel}
            title={createLabel}
            subtitle={t('sessions.picker.createHint')}
            onPress={onCreate}
          />
        }
        empty={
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
