import { compareTournamentsByDate } from '@baulkline/domain';
import { useQueryClient } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useMemo } from 'react';

import { EmptyState } from '../../../components/EmptyState.js';
import { useToday } from '../../../hooks/useToday.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useRecords } from '../../../sync/useRecords.js';
import { ReminderPermissionNotice } from '../device/ReminderPermissionNotice.js';
import { useListPendingReminders } from '../device/useListPendingReminders.js';
import { TournamentList } from '../TournamentList.js';

export function SavedTournamentList({ header, onFind }) {
  const { t } = useTranslation();
  const today = useToday();
  const queryClient = useQueryClient();
  const records = useRecords('savedTournaments');
  const listPendingReminders = useListPendingReminders();

  const sections = useMemo(() => {
    const tournaments = records
      .map(({ tournamentId, tournament }) => ({ ...tournament, id: tournamentId }))
      .sort(compareTournamentsByDate);
    return [
      {
        title: t('tournaments.search.upcoming'),
        tournaments: tournaments.filter(({ endDate }) => endDate >= today),
      },
      {
        title: t('tournaments.saved.past'),
        tournaments: tournaments.filter(({ endDate }) => endDate < today).reverse(),
      },
    ];
  }, [records, t, today]);

  return (
    <TournamentList
      sections={sections}
      header={
        <>
          {header}
          {listPendingReminders().length > 0 && <ReminderPermissionNotice />}
        </>
      }
      empty={
        <EmptyState
          icon={Bookmark}
          title={t('tournaments.saved.emptyTitle')}
          message={t('tournaments.saved.emptyMessage')}
          action={{ label: t('tournaments.saved.find'), onPress: onFind }}
        />
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['tournaments', 'listing'] })}
    />
  );
}
