import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

export function useFormatDates() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormat();

  /** "14–15 November" or "30 Nov – 2 Dec" by `style`, with the year when it is not this one. */
  function formatDateRange({ startDate, endDate }, style) {
    const endYear = endDate.slice(0, 4);
    const endText = formatDate(endDate, style) + (today.startsWith(endYear) ? '' : ` ${endYear}`);
    if (startDate === endDate) {
      return endText;
    }
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return isSameMonth && !style.startsWith('weekday')
      ? `${Number(startDate.slice(8))}–${endText}`
      : `${formatDate(startDate, style)} – ${endText}`;
  }

  function formatDateFilter({ fromDate, toDate }) {
    if (!fromDate) {
      return t('tournaments.filters.presets.any');
    }
    const dateText = formatDateRange({ startDate: fromDate, endDate: toDate ?? fromDate }, 'short');
    return toDate ? dateText : t('tournaments.filters.from', { date: dateText });
  }

  return { formatDateRange, formatDateFilter };
}
