import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { ListingReadError } from '../ListingReadError.js';

import { TournamentDetail } from './TournamentDetail.js';
import { useTournament } from './useTournament.js';

function TournamentLoader({ tournamentId, navigation }) {
  const { t } = useTranslation();
  const { tournament, isMissing, error, refetch } = useTournament(tournamentId);
  if (tournament) {
    return <TournamentDetail tournament={tournament} />;
  }
  const findAction = {
    label: t('tournaments.saved.find'),
    onPress: () => navigation.popTo('Home', { screen: 'Tournaments', params: { view: 'find' } }),
  };
  return (
    <Screen title="">
      {isMissing && (
        <EmptyState
          icon={SearchX}
          title={t('tournaments.detail.missingTitle')}
          message={t('tournaments.detail.missingMessage')}
          action={findAction}
        />
      )}
      {!isMissing && error && <ListingReadError onRetry={refetch} />}
      {!isMissing && !error && <Skeleton height={140} />}
    </Screen>
  );
}

export function TournamentDetailScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  // A tapped reminder changes the params of an open screen, and the key then resets its state.
  return (
    <TournamentLoader key={tournamentId} tournamentId={tournamentId} navigation={navigation} />
  );
}
