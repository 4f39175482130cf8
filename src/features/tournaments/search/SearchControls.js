import { memo } from 'react';

import { SearchField } from '../../../components/SearchField.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

import { FilterChips } from './FilterChips.js';
import { useChangeFilters, useFilters } from './SearchFiltersProvider.js';

export const SearchControls = memo(function SearchControls() {
  const { t } = useTranslation();
  const { text, ...chipFilters } = useFilters();
  const changeFilters = useChangeFilters();
  return (
    <>
      <SearchField
        label={t('tournaments.search.label')}
        placeholder={t('tournaments.search.placeholder')}
        value={text}
        onChangeText={(value) => changeFilters({ text: value })}
      />
      <FilterChips {...chipFilters} onChange={changeFilters} />
    </>
  );
});
