import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

/** A row of `stats`, each `{ label, value }`. A null value shows as a dash. */
export function StatTiles({ stats }) {
  const { t } = useTranslation();
  return (
    <Row align="stretch" shouldWrap>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? t('progress.noValue')}`}
          style={styles.tile}
        >
          <Text variant="number">{value ?? '–'}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '27%', gap: 0, padding: spacing.md },
});
