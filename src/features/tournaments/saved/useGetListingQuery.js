import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useToast } from '../../../components/ToastProvider.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useSync } from '../../../sync/SyncProvider.js';
import { replaceCachedListing } from '../search/searchCache.js';

import { refreshListing } from './refreshListing.js';

/**
 * Returns a function from a tournament's id to the options of the query that reads its listing.
 * The query is always stale, so it runs on mount, foreground and reconnection.
 */
export function useGetListingQuery() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { tournamentRepository: repository } = useServices();
  const sync = useSync();

  function announceUpdate({ tournament: { name, status }, previousDates }) {
    if (status === 'withdrawn') {
      showToast({ message: t('tournaments.saved.withdrawnToast', { name }), isError: true });
    } else if (previousDates) {
      showToast({ message: t('tournaments.saved.movedToast', { name }), icon: CalendarClock });
    }
  }

  return (tournamentId) => ({
    queryKey: ['tournaments', 'listing', tournamentId],
    async queryFn({ client }) {
      const { listing, update } = await refreshListing(tournamentId, { repository, ...sync });
      replaceCachedListing(client, tournamentId, listing);
      if (update) {
        announceUpdate(update);
      }
      return listing;
    },
    staleTime: 0,
    gcTime: 0,
  });
}
