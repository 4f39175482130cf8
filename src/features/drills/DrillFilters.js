import { CATEGORIES, LEVELS } from '@baulkline/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { useDialog } from '../../components/DialogProvider.js';
import { Column } from '../../components/Layout.js';
import { SearchField } from '../../components/SearchField.js';
import { LimitedTextScale } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

const ANY_LEVEL = 'any';

function LevelChip({ level, onChange }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const getLabel = (value) =>
    value === ANY_LEVEL ? t('drills.anyLevel') : t(`common.levels.${value}`);

  async function chooseLevel() {
    const choice = await dialog.chooseAction({
      title: t('drills.level'),
      actions: [ANY_LEVEL, ...LEVELS].map((value) => ({ value, label: getLabel(value) })),
    });
    if (choice) {
      onChange(choice === ANY_LEVEL ? null : choice);
    }
  }

  return (
    <Chip
      role="button"
      icon={SlidersHorizontal}
      label={getLabel(level ?? ANY_LEVEL)}
      isSelected={level !== null}
      onPress={chooseLevel}
    />
  );
}

/** `filters` is `{ query, category, level }`, and `onChange` receives the changed ones. */
export function DrillFilters({ filters, hasLevelFilter, onChange }) {
  const { t } = useTranslation();
  const categoryOptions = [
    { value: null, label: t('drills.allCategories') },
    ...CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
  ];
  return (
    <LimitedTextScale>
      <Column gap="sm" style={styles.container}>
        <SearchField
          label={t('drills.search')}
          value={filters.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.inset}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.chips]}
        >
          {hasLevelFilter && (
            <LevelChip level={filters.level} onChange={(level) => onChange({ level })} />
          )}
          <ChipGroup
            label={t('drills.form.category')}
            options={categoryOptions}
            value={filters.category}
            onChange={(category) => onChange({ category })}
          />
        </ScrollView>
      </Column>
    </LimitedTextScale>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.screen },
  chips: { gap: spacing.sm },
});
