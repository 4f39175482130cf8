import { calculateSuccessRate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useIsRecordPending } from '../../sync/useRecords.js';
import { spacing } from '../../theme/tokens.js';

import { RateSummary } from './RateSummary.js';

export const SessionRow = memo(function SessionRow({ session }) {
  const { t } = useTranslation();
  const { formatMinutes, formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const isPending = useIsRecordPending('loggedSessions', session.id);
  const details = [
    formatMinutes(session.minutes),
    session.results.length > 0 && t('progress.drillCount', { count: session.results.length }),
    session.highestBreak !== null && t('progress.sessionBreak', { value: session.highestBreak }),
  ];
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Row justify="space-between">
        <Text variant="strong">{formatRelativeDate(session.date)}</Text>
        <RateSummary rate={calculateSuccessRate(session.results)} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {isPending && (
        <Row>
          <Tag icon={CloudUpload} color="warning" label={t('progress.notSynced')} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.md },
});
