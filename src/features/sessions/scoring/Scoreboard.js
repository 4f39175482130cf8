import {
  calculateSuccessRate,
  findLastDrillRate,
  isDrillTargetMet,
  listShotOutcomes,
} from '@baulkline/domain';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { colors, spacing } from '../../../theme/tokens.js';
import { useLoggedSessions } from '../useLoggedSessions.js';

import { ShotIndicators } from './ShotIndicators.js';

/** The running score of `result`, whose numeric form is `counts`, beside its last rate and target. */
export function Scoreboard({ result, counts }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const sessions = useLoggedSessions();
  const { drillId, targetAttempts, targetSuccesses } = result;
  const lastRate = useMemo(() => findLastDrillRate(sessions, drillId), [sessions, drillId]);
  const rate = calculateSuccessRate([counts]);
  const isTargetMet = isDrillTargetMet(result, counts);
  const target =
    targetSuccesses === null
      ? t('common.attempts', { count: targetAttempts })
      : t('sessions.score', { successes: targetSuccesses, attempts: targetAttempts });
  const scoreLabel = t('sessions.score', counts);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(scoreLabel);
  }, [scoreLabel]);

  return (
    <Column gap="xs" style={styles.board}>
      <Row justify="space-between">
        <Row accessible role="group" aria-label={scoreLabel} align="baseline">
          <Text variant="hero" style={styles.successes}>
            {counts.successes}
          </Text>
          <Text variant="number" color="textSecondary">
            / {counts.attempts}
          </Text>
        </Row>
        <Column gap="none" align="flex-end" isFlexible>
          <Text variant="number" color={rate === null ? 'textSecondary' : 'accent'}>
            {rate === null ? '–' : formatPercent(rate)}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.lastRate}>
            {lastRate === null
              ? t('sessions.scoring.firstTime')
              : t('sessions.scoring.lastRate', { rate: formatPercent(lastRate) })}
          </Text>
        </Column>
      </Row>
      <Text variant="label" color={isTargetMet ? 'success' : 'textSecondary'}>
        {isTargetMet
          ? t('sessions.scoring.targetMet', { target })
          : t('sessions.scoring.target', { target })}
      </Text>
      <ShotIndicators outcomes={listShotOutcomes(result)} targetAttempts={targetAttempts} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The border lies on the footer's top edge, where the instructions scroll out of view.
  board: {
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  successes: { lineHeight: 58 },
  lastRate: { textAlign: 'right' },
});
