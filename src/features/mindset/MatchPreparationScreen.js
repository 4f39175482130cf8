import { getTournamentPhase, isTournamentActive } from '@baulkline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';

import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { useToday } from '../../hooks/useToday.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getScopedId } from '../../sync/syncedCollections.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';

import { CountdownCard } from './CountdownCard.js';
import { PepTalkCard } from './PepTalkCard.js';
import { PreparationSections } from './PreparationSections.js';

/** Route params: `{ tournamentId }` of a saved tournament. */
export function MatchPreparationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage('mindset');
  const today = useToday();
  const { tournamentId } = route.params;
  const saved = useRecord('savedTournaments', getScopedId(useSync().userId, tournamentId));
  const title = t('mindset.preparation.title');

  if (!saved) {
    const openSearch = () =>
      navigation.popTo('Home', { screen: 'Tournaments', params: { view: 'find' } });
    return (
      <Screen title={title}>
        <EmptyState
          icon={Trophy}
          title={t('mindset.preparation.notSavedTitle')}
          message={t('mindset.tournaments.findMessage')}
          action={{ label: t('mindset.tournaments.find'), onPress: openSearch }}
        />
      </Screen>
    );
  }

  const { tournament } = saved;
  const isActive = isTournamentActive(tournament, today);
  return (
    <Screen title={title}>
      <CountdownCard tournamentId={tournamentId} tournament={tournament} />
      {!isActive && (
        <Banner
          message={getFailureMessage(`tournament-${getTournamentPhase(tournament, today)}`)}
        />
      )}
      <PepTalkCard tournamentId={tournamentId} isTournamentActive={isActive} />
      <Card isList>
        <ListRow
          icon={Wind}
          title={t('mindset.preparation.breathe')}
          subtitle={t('mindset.preparation.breatheMessage')}
          onPress={() => navigation.navigate('Breathing', { pattern: 'box', minutes: 1 })}
        />
      </Card>
      <PreparationSections tournamentId={tournamentId} />
    </Screen>
  );
}
