import {
  compareTournamentsByDate,
  getChecklistProgress,
  isTournamentActive,
} from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecords } from '../../sync/useRecords.js';

import { useCountdown } from './useCountdown.js';
import { usePreparation } from './usePreparation.js';

// Later ones open from the saved list on the Tournaments tab.
const MAX_VISIBLE_TOURNAMENTS = 3;

function TournamentRow({ tournamentId, tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countdown = useCountdown(tournament);
  const progress = getChecklistProgress(usePreparation(tournamentId));
  return (
    <ListRow
      icon={Trophy}
      title={tournament.name}
      subtitle={`${countdown.text} · ${t('mindset.preparation.readyCount', progress)}`}
      onPress={() => navigation.navigate('MatchPreparation', { tournamentId })}
    />
  );
}

export function TournamentSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const savedTournaments = useRecords('savedTournaments')
    .filter(({ tournament }) => isTournamentActive(tournament, today))
    .sort((first, second) => compareTournamentsByDate(first.tournament, second.tournament))
    .slice(0, MAX_VISIBLE_TOURNAMENTS);
  const titleCount = Math.max(1, savedTournaments.length);
  return (
    <>
      <SectionTitle title={t('mindset.tournaments.title', { count: titleCount })} />
      <Card isList>
        {savedTournaments.map(({ tournamentId, tournament }) => (
          <TournamentRow key={tournamentId} tournamentId={tournamentId} tournament={tournament} />
        ))}
        {savedTournaments.length === 0 && (
          <ListRow
            icon={Search}
            title={t('mindset.tournaments.find')}
            subtitle={t('mindset.tournaments.findMessage')}
            onPress={() => navigation.navigate('Tournaments', { view: 'find' })}
          />
        )}
      </Card>
    </>
  );
}
