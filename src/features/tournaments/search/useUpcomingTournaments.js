import { createTournamentSearchEntry, getToday } from '@baulkline/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../../services/ServicesContext.js';

import { SEARCH_QUERY_KEY } from './searchCache.js';

// A listing that is re-dated between two page reads can be on both pages.
function listUniqueEntries(pages) {
  const entries = pages.flatMap((page) => page.entries);
  return [...new Map(entries.map((entry) => [entry.tournament.id, entry])).values()];
}

/**
 * Reads every upcoming listing, page after page, as search `entries`. Firestore cannot match
 * substrings, so filtering happens on the phone. `isComplete` is false until the last page is in.
 */
export function useUpcomingTournaments() {
  const { tournamentRepository } = useServices();
  const isFocused = useIsFocused();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: SEARCH_QUERY_KEY,
    async queryFn({ pageParam }) {
      const page = await tournamentRepository.fetchUpcomingPage(getToday(), pageParam);
      const entries = page.tournaments.map(createTournamentSearchEntry);
      return { entries, nextCursor: page.nextCursor };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A foreground on another tab reads nothing.
    enabled: isFocused,
  });

  const pageCount = data?.pages.length;
  const shouldFetchNextPage = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetchNextPage) {
      fetchNextPage();
    }
  }, [shouldFetchNextPage, pageCount, fetchNextPage]);

  return {
    entries: useMemo(() => listUniqueEntries(data?.pages ?? []), [data]),
    isComplete: Boolean(data) && !hasNextPage,
    error: isFetching ? null : error,
    refetch: () => refetch(),
  };
}
