import { getDefaultTournamentFilters } from '@baulkline/domain';
import { useMemo, useState } from 'react';

import { useProfile } from '../../../sync/useRecords.js';

/** Returns `[filters, changeFilters]`. A filter that the player has not changed follows the profile. */
export function useSearchFilters() {
  const { country, level } = useProfile();
  const [changedFilters, setChangedFilters] = useState({});
  const filters = useMemo(
    () => ({ ...getDefaultTournamentFilters({ country, level }), ...changedFilters }),
    [country, level, changedFilters],
  );
  return [filters, (changes) => setChangedFilters((current) => ({ ...current, ...changes }))];
}
