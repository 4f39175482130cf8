import { countDaysBetween, formatTournamentLocation, isTournamentActive } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { Share } from 'react-native';

import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { Screen } from '../../../components/Screen.js';
import { Tag } from '../../../components/Tag.js';
import { Text } from '../../../components/Text.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { SaveButton } from '../saved/SaveButton.js';
import { useSavedTournament } from '../saved/useSavedTournament.js';
import { TournamentTags } from '../TournamentTags.js';
import { useFormatDates } from '../useFormatDates.js';

import { TournamentActions } from './TournamentActions.js';
import { TournamentFacts } from './TournamentFacts.js';

export function TournamentDetail({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDateRange } = useFormatDates();
  const { record, save } = useSavedTournament(tournament.id);
  const isActive = isTournamentActive(tournament, today);
  const daysUntilStart = countDaysBetween(today, tournament.startDate);
  const previousDates = record?.previousDates;

  const share = useToastAction(() => {
    const { name, infoUrl } = tournament;
    const dates = formatDateRange(tournament, 'weekdayLong');
    const lines = [name, dates, formatTournamentLocation(tournament), infoUrl];
    return Share.share({ message: lines.filter(Boolean).join('\n') });
  });

  const prepare = useToastAction(async () => {
    await save(tournament);
    navigation.navigate('MatchPreparation', { tournamentId: tournament.id });
  });

  return (
    <Screen
      title=""
      headerTrailing={
        <>
          {isActive && (
            <IconButton
              icon={Share2}
              color="textSecondary"
              label={t('tournaments.detail.share')}
              onPress={share.run}
            />
          )}
          {(isActive || record) && <SaveButton tournament={tournament} />}
        </>
      }
      footer={isActive && <Button label={t('tournaments.detail.prepare')} onPress={prepare.run} />}
    >
      <TournamentTags tournament={tournament} isMoved={Boolean(previousDates)}>
        {isActive && daysUntilStart > 0 && (
          <Tag
            color="textSecondary"
            label={
              daysUntilStart === 1
                ? t('common.tomorrow')
                : t('tournaments.tags.startsIn', { count: daysUntilStart })
            }
          />
        )}
      </TournamentTags>
      <Text role="heading" variant="display">
        {tournament.name}
      </Text>
      {tournament.status === 'withdrawn' && (
        <Banner icon={Ban} color="danger" message={t('tournaments.detail.withdrawn')} />
      )}
      {isActive && previousDates && (
        <Banner
          icon={CalendarClock}
          message={t('tournaments.detail.moved', { dates: formatDateRange(previousDates, 'long') })}
        />
      )}
      <TournamentFacts tournament={tournament} />
      {isActive && <TournamentActions tournament={tournament} daysUntilStart={daysUntilStart} />}
    </Screen>
  );
}
