import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useGetListingQuery } from '../saved/useGetListingQuery.js';
import { useSavedTournament } from '../saved/useSavedTournament.js';
import { findCachedListing } from '../search/searchCache.js';

/**
 * Returns the best known version of a `tournament`: the saved copy, the listing as just read, or
 * what was known when the screen opened. `isMissing` means that the server no longer shows it.
 */
export function useTournament(tournamentId) {
  const queryClient = useQueryClient();
  const getListingQuery = useGetListingQuery();
  const { record } = useSavedTournament(tournamentId);
  const { data: listing, error, isFetching, refetch } = useQuery(getListingQuery(tournamentId));
  const [initialFields] = useState(
    () => record?.tournament ?? findCachedListing(queryClient, tournamentId),
  );
  const isMissing = !record && listing === null;
  const fields = record?.tournament ?? listing ?? initialFields;
  return {
    tournament: fields && !isMissing ? { ...fields, id: tournamentId } : null,
    isMissing,
    error: isFetching ? null : error,
    refetch: () => refetch(),
  };
}
