import { WIDEST_TOURNAMENT_FILTERS } from '@baulkline/domain';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '../../../components/EmptyState.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { ListingReadError } from '../ListingReadError.js';

import { useChangeFilters } from './SearchFiltersProvider.js';

/** `hiddenCount` is the number of tournaments that match `text` but not the other filters. */
export function NoResults({ text, hiddenCount, isComplete, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const changeFilters = useChangeFilters();
  if (error || !isOnline) {
    return <ListingReadError onRetry={onRetry} />;
  }
  // A later page may still hold a match.
  if (!isComplete) {
    return <Skeleton height={100} />;
  }

  function renderEmptyState(message, label, onPress) {
    const action = { label, onPress, variant: 'secondary' };
    const title = t('tournaments.search.emptyTitle');
    return <EmptyState icon={SearchX} title={title} message={message} action={action} />;
  }

  if (hiddenCount > 0) {
    return renderEmptyState(
      t('tournaments.search.hiddenByFilters', { count: hiddenCount }),
      t('tournaments.search.widen'),
      () => changeFilters(WIDEST_TOURNAMENT_FILTERS),
    );
  }
  if (text.trim() !== '') {
    return renderEmptyState(
      t('tournaments.search.noTextMatch'),
      t('tournaments.search.startAgain'),
      () => changeFilters({ text: '' }),
    );
  }
  return renderEmptyState(
    t('tournaments.search.noListings'),
    t('tournaments.search.checkAgain'),
    onRetry,
  );
}
