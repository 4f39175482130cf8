import { calculateSuccessRate, findLastDrillRate, listShotOutcomes } from '@baulkline/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { spacing } from '../../../theme/tokens.js';
import { useLoggedSessions } from '../useLoggedSessions.js';

import { ShotIndicators } from './ShotIndicators.js';

function describeTarget(t, { targetAttempts, targetSuccesses }, counts) {
  if (targetSuccesses === null) {
    const attempts = t('common.attempts', { count: targetAttempts });
    const isMet = counts.attempts >= targetAttempts;
    return { isMet, text: isMet ? t('sessions.scoring.attemptsPlayed', { attempts }) : attempts };
  }
  const target = { successes: targetSuccesses, attempts: targetAttempts };
  // Extra attempts count only while the rate is at least the target's.
  const isMet =
    counts.successes * targetAttempts >=
    targetSuccesses * Math.max(targetAttempts, counts.attempts);
  const text = isMet
    ? t('sessions.scoring.targetMet', target)
    : t('sessions.scoring.target', target);
  return { isMet, text };
}

/** The running score of `result`, whose numeric form is `counts`, beside its last rate and target. */
export function Scoreboard({ result, counts }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const sessions = useLoggedSessions();
  const { drillId } = result;
  const lastRate = useMemo(() => findLastDrillRate(sessions, drillId), [sessions, drillId]);
  const rate = calculateSuccessRate([counts]);
  const target = describeTarget(t, result, counts);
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
      <Text variant="label" color={target.isMet ? 'success' : 'textSecondary'}>
        {target.text}
      </Text>
      <ShotIndicators outcomes={listShotOutcomes(result)} targetAttempts={result.targetAttempts} />
    </Column>
  );
}

const styles = StyleSheet.create({
  board: { marginBottom: spacing.xs },
  successes: { lineHeight: 58 },
  lastRate: { textAlign: 'right' },
});
