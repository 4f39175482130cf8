import { memo } from 'react';

import { FilterChips } from './FilterChips.js';
import { SearchField } from './SearchField.js';
import { useChangeFilters, useFilters } from './SearchFiltersProvider.js';

export const SearchControls = memo(function SearchControls() {
  const { text, ...chipFilters } = useFilters();
  const changeFilters = useChangeFilters();
  return (
    <>
      <SearchField value={text} onChange={(value) => changeFilters({ text: value })} />
      <FilterChips {...chipFilters} onChange={changeFilters} />
    </>
  );
});
