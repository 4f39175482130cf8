import { isReminderPossible, isTournamentActive } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Tag } from '../../components/Tag.js';
import { Touchable } from '../../components/Touchable.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { spacing } from '../../theme/tokens.js';

import { SaveButton } from './saved/SaveButton.js';
import { useSavedTournament } from './saved/useSavedTournament.js';
import { TournamentSummary } from './TournamentSummary.js';
import { useDistanceText } from './useDistanceText.js';

export const TournamentCard = memo(function TournamentCard({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areRemindersEnabled } = useProfile();
  const { record } = useSavedTournament(tournament.id);
  const distanceText = useDistanceText(tournament);
  const isActive = isTournamentActive(tournament, useToday());
  const { id, city, format } = tournament;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
        style={styles.summary}
      >
        <TournamentSummary
          tournament={tournament}
          details={[city, distanceText ?? format].filter(Boolean).join(' · ')}
          isActive={isActive}
          isMoved={Boolean(record?.previousDates)}
        >
          {areRemindersEnabled && record?.reminder && isReminderPossible(tournament) && (
            <Tag icon={Bell} label={t('tournaments.tags.reminder')} color="textSecondary" />
          )}
        </TournamentSummary>
      </Touchable>
      <SaveButton tournament={tournament} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, paddingVertical: 14, paddingLeft: spacing.md },
});
