import { searchTournaments, WIDEST_TOURNAMENT_FILTERS } from '@baulkline/domain';
import { useMemo } from 'react';

import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { Text } from '../../../components/Text.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useToday } from '../../../hooks/useToday.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useProfile } from '../../../sync/useRecords.js';
import { TournamentList } from '../TournamentList.js';

import { NoResults } from './NoResults.js';
import { SearchControls } from './SearchControls.js';
import { useAppliedFilters } from './SearchFiltersProvider.js';
import { useUpcomingTournaments } from './useUpcomingTournaments.js';

export function TournamentSearch({ header }) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { entries, isComplete, error, refetch } = useUpcomingTournaments();
  const filters = useAppliedFilters();

  const sections = useMemo(() => {
    const { local, other } = searchTournaments(entries, filters, { profile, today });
    const otherTitle = t(`tournaments.search.${local.length > 0 ? 'elsewhere' : 'upcoming'}`);
    return [
      { title: t('tournaments.search.inCity', { city: profile.city }), tournaments: local },
      { title: otherTitle, tournaments: other },
    ];
  }, [entries, filters, profile, t, today]);
  const hasResults = sections.some(({ tournaments }) => tournaments.length > 0);

  function countUnfilteredMatches() {
    const widestFilters = { ...filters, ...WIDEST_TOURNAMENT_FILTERS, isNearMyCity: false };
    return searchTournaments(entries, widestFilters, { profile, today }).other.length;
  }

  return (
    <TournamentList
      sections={sections}
      header={
        <>
          {header}
          <SearchControls />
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
            text={filters.text}
            hiddenCount={countUnfilteredMatches()}
            isComplete={isComplete}
            error={error}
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
