import { formatTournamentLocation, getChecklistProgress } from '@baulkline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { radii, spacing, tints } from '../../theme/tokens.js';
import { useFormatDates } from '../tournaments/useFormatDates.js';

import { useCountdown } from './useCountdown.js';
import { usePreparation } from './usePreparation.js';

const PHASE_COLORS = {
  upcoming: 'accent',
  inProgress: 'success',
  withdrawn: 'danger',
  finished: 'textSecondary',
};

function CountdownTile({ tournament }) {
  const { t } = useTranslation();
  const { phase, dayCount, text } = useCountdown(tournament);
  const color = PHASE_COLORS[phase];
  const isUpcoming = phase === 'upcoming';
  return (
    <View accessible style={[styles.tile, { backgroundColor: tints[color] }]}>
      {isUpcoming ? (
        <Text variant="hero" color={color} style={styles.dayCount}>
          {dayCount}
        </Text>
      ) : (
        <Icon icon={Trophy} size={32} color={color} />
      )}
      <Text variant="captionStrong" color={color} isCentered>
        {isUpcoming ? t('mindset.preparation.daysToGo', { count: dayCount }) : text}
      </Text>
    </View>
  );
}

export function CountdownCard({ tournamentId, tournament }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatDates();
  const { checkedCount, itemCount } = getChecklistProgress(usePreparation(tournamentId));
  const checklistLabel = t('mindset.preparation.checklist');
  return (
    <Card>
      <Row gap="lg" shouldWrap>
        <CountdownTile tournament={tournament} />
        <TextColumn gap="xs">
          <Text role="heading" variant="heading">
            {tournament.name}
          </Text>
          <Text variant="label">{formatDateRange(tournament, 'long')}</Text>
          <Text variant="caption" color="textSecondary">
            {formatTournamentLocation(tournament)}
          </Text>
        </TextColumn>
      </Row>
      <Column gap="sm">
        <Row justify="space-between" shouldWrap>
          <Text variant="caption" color="textSecondary">
            {checklistLabel}
          </Text>
          <Text variant="label" color={checkedCount === itemCount ? 'success' : 'textPrimary'}>
            {t('mindset.preparation.readyCount', { checkedCount, itemCount })}
          </Text>
        </Row>
        <ProgressBar label={checklistLabel} fraction={checkedCount / itemCount} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 88,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  dayCount: { fontSize: 44, lineHeight: 48 },
});
