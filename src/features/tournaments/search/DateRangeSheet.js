import { getTournamentDatePresets } from '@baulkline/domain';

import { Button } from '../../../components/Button.js';
import { ChipGroup } from '../../../components/Chip.js';
import { DatePicker } from '../../../components/DatePicker.js';
import { Sheet } from '../../../components/Sheet.js';
import { Text } from '../../../components/Text.js';
import { useToday } from '../../../hooks/useToday.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useFormatDates } from '../useFormatDates.js';

export function DateRangeSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateFilter } = useFormatDates();
  const { fromDate, toDate } = filters;
  const presets = getTournamentDatePresets(today);
  const presetNames = Object.keys(presets);
  const isChoosingLastDay = fromDate !== null && toDate === null;

  function selectDay(date) {
    const isLastDay = isChoosingLastDay && date >= fromDate;
    onChange(isLastDay ? { toDate: date } : { fromDate: date, toDate: null });
  }

  return (
    <Sheet
      title={`${t('tournaments.filters.dates')}: ${formatDateFilter(filters)}`}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup
        label={t('tournaments.filters.dates')}
        options={presetNames.map((value) => ({
          value,
          label: t(`tournaments.filters.presets.${value}`),
        }))}
        value={presetNames.find(
          (name) => presets[name].fromDate === fromDate && presets[name].toDate === toDate,
        )}
        onChange={(name) => onChange(presets[name])}
      />
      <Text variant="caption" color="textSecondary" accessibilityLiveRegion="polite">
        {t(`tournaments.filters.${isChoosingLastDay ? 'chooseLastDay' : 'chooseFirstDay'}`)}
      </Text>
      <DatePicker value={fromDate} endValue={toDate} minDate={today} onChange={selectDay} />
    </Sheet>
  );
}
