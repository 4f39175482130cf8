import { countDaysBetween, parseCalendarDate } from '@baulkline/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

const DATE_LOCALES = { en: enGB, pl };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const DATE_PATTERNS = {
  short: 'd MMM',
  shortYear: 'd MMM yyyy',
  long: 'd MMMM',
  longYear: 'd MMMM yyyy',
  weekdayShort: 'EEE d MMM',
  weekdayLong: 'EEEE d MMMM',
  weekdayInitial: 'EEEEE',
  month: 'LLLL',
  monthShort: 'LLL',
  monthYear: 'LLLL yyyy',
};

const DATE_PATTERN_OVERRIDES = { en: {}, pl: { weekdayLong: 'EEEE, d MMMM' } };

export function createFormatters({ t, language, today }) {
  const datePatterns = { ...DATE_PATTERNS, ...DATE_PATTERN_OVERRIDES[language] };

  /** `style` is a key of DATE_PATTERNS. */
  function formatDate(date, style) {
    const text = format(parseCalendarDate(date), datePatterns[style], {
      locale: DATE_LOCALES[language],
    });
    // Polish names of months and weekdays are lower case, except at the start of a label.
    return text[0].toUpperCase() + text.slice(1);
  }

  function formatDecimal(value) {
    return value.toFixed(1).replace('.', t('common.decimalSeparator'));
  }

  return {
    formatDate,
    formatDecimal,
    formatPercent: (value) => `${formatDecimal(value)}%`,
    formatTime: (instant) => format(instant, 'HH:mm'),

    /** "Today", "Yesterday", "Tomorrow", "Sat 9 Jan", or "9 Jan 2026" in another year. */
    formatRelativeDate(date) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return key ? t(key) : formatDate(date, isThisYear ? 'weekdayShort' : 'shortYear');
    },

    /** "45 min", "2 h" or "1 h 30 min". */
    formatMinutes(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      const hourText = hours > 0 && t('common.hours', { count: hours });
      const minuteText = (minutes > 0 || hours === 0) && t('common.minutes', { count: minutes });
      return [hourText, minuteText].filter(Boolean).join(' ');
    },

    /** "4:05" or "1:04:05". */
    formatClock(totalSeconds) {
      const pad = (value) => String(value).padStart(2, '0');
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(totalSeconds % 60)}`;
    },
  };
}
