import { calculateSuccessRate } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { spacing } from '../../../theme/tokens.js';

export function SessionStats({ session }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const rate = calculateSuccessRate(session.results);
  const stats = [
    { label: t('sessions.successRate'), value: rate === null ? null : formatPercent(rate) },
    { label: t('sessions.highestBreak'), value: session.highestBreak },
    { label: t('sessions.confidence'), value: `${session.confidence}/10` },
  ];
  return (
    <Row align="stretch" shouldWrap>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? t('sessions.detail.notRecorded')}`}
          style={styles.tile}
        >
          <Text variant="number" color={value === null ? 'textSecondary' : 'accent'}>
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 0,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
