import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const DAY_COUNTS = [7, 30, 90];

export function PeriodControl({ dayCount, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('progress.range')}
      options={DAY_COUNTS.map((count) => ({ value: count, label: t('common.days', { count }) }))}
      value={dayCount}
      onChange={onChange}
    />
  );
}
