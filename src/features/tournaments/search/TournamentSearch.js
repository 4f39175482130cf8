import { searchTournaments, WIDEST_TOURNAMENT_FILTERS } from '@baulkline/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { Text } from '../../../components/Text.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProfile } from '../../../sync/useRecords.js';
import { TournamentList } from '../TournamentList.js';

import { FilterChips } from './FilterChips.js';
import { NoResults } from './NoResults.js';
import { SearchField } from './SearchField.js';
import { useNextFrameValue } from './useNextFrameValue.js';
import { useSearchFilters } from './useSearchFilters.js';
import { useUpcomingTournaments } from './useUpcomingTournaments.js';

/** It stays mounted while not `isVisible`, so that the text and the filters are kept. */
export function TournamentSearch({ header, isVisible }) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { entries, isComplete, error, refetch } = useUpcomingTournaments();
  const [filters, changeFilters] = useSearchFilters();
  // The field and the chips respond first, and the results follow.
  const appliedFilters = useNextFrameValue(filters);

  const sections = useMemo(() => {
    const { local, other } = searchTournaments(entries, appliedFilters, { profile, today });
    const otherTitle = t(`tournaments.search.${local.length > 0 ? 'elsewhere' : 'upcoming'}`);
    return [
      { title: t('tournaments.search.inCity', { city: profile.city }), tournaments: local },
      { title: otherTitle, tournaments: other },
    ];
  }, [entries, appliedFilters, profile, t, today]);
  const hasResults = sections.some(({ tournaments }) => tournaments.length > 0);

  function countUnfilteredMatches() {
    const widestFilters = { ...appliedFilters, ...WIDEST_TOURNAMENT_FILTERS, isNearMyCity: false };
    return searchTournaments(entries, widestFilters, { profile, today }).other.length;
  }

  if (!isVisible) {
    return null;
  }
  return (
    <TournamentList
      sections={sections}
      header={
        <>
          {header}
          <SearchField value={filters.text} onChange={(text) => changeFilters({ text })} />
          <FilterChips filters={filters} onChange={changeFilters} />
          {hasResults && <OfflineBanner message={t('tournaments.search.offline')} />}
          {hasResults && isOnline && error && (
            <Banner
              message={t('tournaments.search.incomplete')}
              action={{ label: t('common.retry'), onPress: refetch }}
            />
          )}
        </>
      }
      empty={
        !hasResults && (
          <NoResults
            text={appliedFilters.text}
            hiddenCount={countUnfilteredMatches()}
            isComplete={isComplete}
            error={error}
            onChangeFilters={changeFilters}
            onRetry={refetch}
          />
        )
      }
      footer={
        hasResults && (
          <>
            {!isComplete && !error && <Skeleton count={1} height={100} />}
            <Text variant="caption" color="textSecondary" isCentered>
              {t('tournaments.search.townCredit')}
            </Text>
          </>
        )
      }
      onRefresh={refetch}
    />
  );
}
