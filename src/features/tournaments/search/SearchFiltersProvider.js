import { getDefaultTournamentFilters } from '@baulkline/domain';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';

import { useNextFrameValue } from '../../../hooks/useNextFrameValue.js';
import { useProfile } from '../../../sync/useRecords.js';

const FiltersContext = createContext(null);
const AppliedFiltersContext = createContext(null);
const ChangeFiltersContext = createContext(null);

/** Holds the search's filters. One that the player has not changed follows the profile. */
export function SearchFiltersProvider({ children }) {
  const { country, level } = useProfile();
  const [changedFilters, setChangedFilters] = useState({});
  const filters = useMemo(
    () => ({ ...getDefaultTournamentFilters({ country, level }), ...changedFilters }),
    [country, level, changedFilters],
  );
  const appliedFilters = useNextFrameValue(filters);
  const changeFilters = useCallback(
    (changes) => setChangedFilters((current) => ({ ...current, ...changes })),
    [],
  );
  return (
    <ChangeFiltersContext value={changeFilters}>
      <FiltersContext value={filters}>
        <AppliedFiltersContext value={appliedFilters}>{children}</AppliedFiltersContext>
      </FiltersContext>
    </ChangeFiltersContext>
  );
}

/** The filters as the controls show them. */
export function useFilters() {
  return useContext(FiltersContext);
}

/** The filters one frame later, so that a keystroke is drawn without waiting for the results. */
export function useAppliedFilters() {
  return useContext(AppliedFiltersContext);
}

/** Returns a function that takes the filters that change. */
export function useChangeFilters() {
  return useContext(ChangeFiltersContext);
}
