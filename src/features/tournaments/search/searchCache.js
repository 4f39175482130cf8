import { createTournamentSearchEntry } from '@baulkline/domain';

export const SEARCH_QUERY_KEY = ['tournaments', 'search'];

/** Returns a listing that the search has already read, or null. */
export function findCachedListing(queryClient, tournamentId) {
  const pages = queryClient.getQueryData(SEARCH_QUERY_KEY)?.pages ?? [];
  const entries = pages.flatMap((page) => page.entries);
  return entries.find(({ tournament }) => tournament.id === tournamentId)?.tournament ?? null;
}

/** Makes the search show a listing as it was just read. A null `listing` removes it. */
export function replaceCachedListing(queryClient, tournamentId, listing) {
  const cachedListing = findCachedListing(queryClient, tournamentId);
  if (!cachedListing || cachedListing.updatedAt === listing?.updatedAt) {
    return;
  }
  const newEntries = listing ? [createTournamentSearchEntry(listing)] : [];
  const replaceEntry = (entry) => (entry.tournament === cachedListing ? newEntries : entry);
  const { data, dataUpdatedAt } = queryClient.getQueryState(SEARCH_QUERY_KEY);
  const pages = data.pages.map((page) => ({
    ...page,
    entries: page.entries.flatMap(replaceEntry),
  }));
  // The other listings are no fresher than they were.
  queryClient.setQueryData(SEARCH_QUERY_KEY, { ...data, pages }, { updatedAt: dataUpdatedAt });
}
