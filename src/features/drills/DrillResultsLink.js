import { calculateSuccessRate } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo } from 'react';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecords } from '../../sync/useRecords.js';

/** The player's rate on a drill over all sessions. Renders nothing before the first attempt. */
export function DrillResultsLink({ drillId }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const sessions = useRecords('loggedSessions');
  const results = useMemo(
    () => sessions.flatMap((session) => session.results.filter((row) => row.drillId === drillId)),
    [drillId, sessions],
  );
  const attemptCount = results.reduce((sum, result) => sum + result.attempts, 0);
  if (attemptCount === 0) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon={ChartLine}
        title={t('drills.detail.results')}
        subtitle={t('drills.detail.resultSummary', {
          rate: formatPercent(calculateSuccessRate(results)),
          attempts: t('common.attempts', { count: attemptCount }),
        })}
        onPress={() => navigation.navigate('DrillProgress', { drillId })}
      />
    </Card>
  );
}
