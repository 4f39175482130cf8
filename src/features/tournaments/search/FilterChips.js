import { COUNTRIES, TOURNAMENT_LEVELS } from '@baulkline/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useProfile } from '../../../sync/useRecords.js';
import { spacing } from '../../../theme/tokens.js';
import { useFormatDates } from '../useFormatDates.js';

import { CountryAndLevelSheet } from './CountryAndLevelSheet.js';
import { DateRangeSheet } from './DateRangeSheet.js';

/** Each filter is a prop of its own, so that a change of the search text skips this render. */
export const FilterChips = memo(function FilterChips({ onChange, ...filters }) {
  const { t } = useTranslation();
  const { city } = useProfile();
  const { formatDateFilter } = useFormatDates();
  const [openSheetName, setOpenSheetName] = useState(null);
  const { isNearMyCity, country, levels, fromDate } = filters;
  const hasLevelFilter = levels.length < TOURNAMENT_LEVELS.length;
  const levelText = hasLevelFilter
    ? levels.map((level) => t(`common.levels.${level}`)).join(' + ')
    : t('tournaments.filters.allLevels');
  const sheetProps = { filters, onChange, onClose: () => setOpenSheetName(null) };

  function renderSheetChip({ filterName, valueText, label = valueText, isSelected, sheetName }) {
    return (
      <Chip
        role="button"
        label={label}
        aria-label={`${t(`tournaments.filters.${filterName}`)}: ${valueText}`}
        isSelected={isSelected}
        onPress={() => {
          Keyboard.dismiss();
          setOpenSheetName(sheetName);
        }}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={MapPin}
          label={t('tournaments.filters.near', { city })}
          aria-label={t('tournaments.filters.nearMyCity', { city })}
          isSelected={isNearMyCity}
          onPress={() => onChange({ isNearMyCity: !isNearMyCity })}
        />
        {renderSheetChip({
          filterName: 'country',
          valueText: t(
            country ? `common.countries.${country}` : 'tournaments.filters.bothCountries',
          ),
          label: country ?? COUNTRIES.join(' + '),
          isSelected: country !== null,
          sheetName: 'countryAndLevel',
        })}
        {renderSheetChip({
          filterName: 'level',
          valueText: levelText,
          isSelected: hasLevelFilter,
          sheetName: 'countryAndLevel',
        })}
        {renderSheetChip({
          filterName: 'dates',
          valueText: formatDateFilter(filters),
          label: fromDate ? formatDateFilter(filters) : t('tournaments.filters.dates'),
          isSelected: fromDate !== null,
          sheetName: 'dates',
        })}
      </ScrollView>
      {openSheetName === 'countryAndLevel' && <CountryAndLevelSheet {...sheetProps} />}
      {openSheetName === 'dates' && <DateRangeSheet {...sheetProps} />}
    </>
  );
});

const styles = StyleSheet.create({
  // The row runs to the screen's edges, so that a cut-off chip shows that it scrolls.
  scroller: { marginHorizontal: -spacing.screen },
  chips: { gap: 6, paddingHorizontal: spacing.screen },
});
