import { addCalendarDays } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToday } from '../../hooks/useToday.js';
import { useServices } from '../../services/ServicesContext.js';
import { useRecords } from '../../sync/useRecords.js';

import { useDeviceReconciliation } from './device/useDeviceReconciliation.js';
import { usePushRegistration } from './device/usePushRegistration.js';
import { useGetListingQuery } from './saved/useGetListingQuery.js';

// A last-minute postponement may first be read after the saved end date has passed.
const REFRESH_DAYS_AFTER_END = 14;

function useSavedListingRefresh() {
  const earliestEndDate = addCalendarDays(useToday(), -REFRESH_DAYS_AFTER_END);
  const getListingQuery = useGetListingQuery();
  const queries = useRecords('savedTournaments')
    .filter(({ tournament }) => tournament.endDate >= earliestEndDate)
    .map(({ tournamentId }) => getListingQuery(tournamentId));
  useQueries({ queries });
}

function useReminderTaps() {
  const { push } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      push.subscribeToTaps((tournamentId) =>
        navigation.navigate('TournamentDetail', { tournamentId }),
      ),
    [push, navigation],
  );
}

/** Keeps saved copies, reminders and calendar events current, whichever tab is open. */
export function SavedTournamentEffects() {
  useSavedListingRefresh();
  useDeviceReconciliation();
  usePushRegistration();
  useReminderTaps();
  return null;
}
