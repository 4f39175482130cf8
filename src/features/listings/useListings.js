import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

const LISTINGS_QUERY_KEY = ['listings'];

/** Returns the React Query result of the editor's own listings, of every status. */
export function useListings() {
  const { listingRepository } = useServices();
  const { userId } = useSync();
  return useQuery({
    queryKey: LISTINGS_QUERY_KEY,
    queryFn: () => listingRepository.fetchListings(userId),
  });
}

/** Returns the editor's writes. Each resolves once `useListings` shows its result. */
export function useListingWrites() {
  const { listingRepository } = useServices();
  const { userId } = useSync();
  const queryClient = useQueryClient();

  async function refreshAfter(write) {
    let refresh;
    try {
      await write;
    } finally {
      // A write that timed out may still have been applied.
      queryClient.invalidateQueries({ queryKey: ['tournaments'] });
      refresh = queryClient.invalidateQueries({ queryKey: LISTINGS_QUERY_KEY });
    }
    await refresh;
  }

  return {
    fetchListings: () => listingRepository.fetchListings(userId),
    createListings: (listings) => refreshAfter(listingRepository.createListings(userId, listings)),
    updateListings: (ids, fields) => refreshAfter(listingRepository.updateListings(ids, fields)),
    deleteDraft: (id) => refreshAfter(listingRepository.deleteDraft(id)),
  };
}
