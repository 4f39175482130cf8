import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecords } from '../../sync/useRecords.js';

import { DEFAULT_TREND_DAY_COUNT, useCheckInTrend } from './useCheckInTrend.js';

/** Renders nothing before the first check-in. */
export function CheckInHistoryLink() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const navigation = useNavigation();
  const hasCheckIns = useRecords('checkIns').length > 0;
  const { value: averageScore } = useCheckInTrend(DEFAULT_TREND_DAY_COUNT);
  if (!hasCheckIns) {
    return null;
  }
  const period = t('common.days', { count: DEFAULT_TREND_DAY_COUNT });
  return (
    <Card isList>
      <ListRow
        icon={ChartLine}
        title={t('mindset.history.title')}
        subtitle={
          averageScore !== null &&
          t('mindset.history.periodAverage', { average: formatDecimal(averageScore), period })
        }
        onPress={() => navigation.navigate('CheckInHistory')}
      />
    </Card>
  );
}
