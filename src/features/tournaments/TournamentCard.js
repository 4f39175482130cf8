import { isReminderPossible, isTournamentActive } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useProfile } from '../../sync/useRecords.js';
import { spacing } from '../../theme/tokens.js';

import { SaveButton } from './saved/SaveButton.js';
import { useSavedTournament } from './saved/useSavedTournament.js';
import { TournamentTags } from './TournamentTags.js';
import { useDistanceText } from './useDistanceText.js';

const DateBlock = memo(function DateBlock({ date, isActive }) {
  const { formatDate } = useFormat();
  const year = date.slice(0, 4);
  const isThisYear = useToday().startsWith(year);
  return (
    <Column gap="none" align="center" style={styles.date}>
      <Text variant="number" color={isActive ? 'textPrimary' : 'textSecondary'}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="overline" color={isActive ? 'accent' : 'textSecondary'}>
        {formatDate(date, 'monthShort')}
      </Text>
      {!isThisYear && (
        <Text variant="captionStrong" color="textSecondary">
          {year}
        </Text>
      )}
    </Column>
  );
});

export const TournamentCard = memo(function TournamentCard({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areRemindersEnabled } = useProfile();
  const { record } = useSavedTournament(tournament.id);
  const distanceText = useDistanceText(tournament);
  const isActive = isTournamentActive(tournament, useToday());
  const { id, name, city, format, startDate, entryFeeText } = tournament;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TournamentDetail', { tournamentId: id })}
        style={styles.summary}
      >
        <DateBlock date={startDate} isActive={isActive} />
        <Column gap="xs" isFlexible>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {[city, distanceText ?? format].filter(Boolean).join(' · ')}
          </Text>
          <TournamentTags tournament={tournament} isMoved={Boolean(record?.previousDates)}>
            {isActive && entryFeeText !== '' && <Tag label={entryFeeText} color="textSecondary" />}
            {areRemindersEnabled && record?.reminder && isReminderPossible(tournament) && (
              <Tag icon={Bell} label={t('tournaments.tags.reminder')} color="textSecondary" />
            )}
          </TournamentTags>
        </Column>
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
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingLeft: spacing.md,
  },
  date: { minWidth: 46 },
});
