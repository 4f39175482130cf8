import { calculateSuccessRate } from '@baulkline/domain';

import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { DrillRow } from '../drills/DrillRow.js';

import { useGetResultDrill } from './useGetResultDrill.js';

/** A drill with its score and rate. `result` has numeric counts. */
export function ResultRow({ result, onPress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const getResultDrill = useGetResultDrill();
  const rate = calculateSuccessRate([result]);
  const score = t('sessions.score', { successes: result.successes, attempts: result.attempts });
  return (
    <DrillRow
      drill={getResultDrill(result)}
      subtitle={rate === null ? score : `${score} · ${formatPercent(rate)}`}
      onPress={onPress}
    />
  );
}
