import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@baulkline/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { useToday } from '../hooks/useToday.js';
import { useFormat } from '../i18n/useFormat.js';
import { useTranslation } from '../i18n/useTranslation.js';

import { CalendarGrid } from './CalendarGrid.js';
import { DayCircle } from './DayCircle.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

// Six weeks and the weekday row, so that the arrows stay in place between months.
const GRID_STYLE = { minHeight: 282 };

/** A month of calendar dates. Every date is optional; `endValue` selects the range from `value`. */
export function DatePicker({ value, endValue, minDate, maxDate, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(value ?? (minDate > today ? minDate : today));
  const startDate = `${visibleDate.slice(0, 7)}-01`;
  const endDate = toCalendarDate(endOfMonth(parseCalendarDate(startDate)));
  const isOutOfRange = (date) =>
    Boolean((minDate && date < minDate) || (maxDate && date > maxDate));

  function getVariant(date) {
    if (endValue && date > value && date < endValue) {
      return 'inRange';
    }
    return date === today ? 'outlined' : 'plain';
  }

  function renderMonthButton(icon, label, date) {
    const onPress = () => setVisibleDate(date);
    return (
      <IconButton icon={icon} label={label} isDisabled={isOutOfRange(date)} onPress={onPress} />
    );
  }

  return (
    <View>
      <Row justify="space-between">
        {renderMonthButton(ChevronLeft, t('common.previousMonth'), addCalendarDays(startDate, -1))}
        <Text variant="strong">{formatDate(startDate, 'monthYear')}</Text>
        {renderMonthButton(ChevronRight, t('common.nextMonth'), addCalendarDays(endDate, 1))}
      </Row>
      <View style={GRID_STYLE}>
        <CalendarGrid
          startDate={startDate}
          endDate={endDate}
          renderDay={(date) => (
            <DayCircle
              date={date}
              label={formatDate(date, 'weekdayLong')}
              variant={getVariant(date)}
              isSelected={date === value || date === endValue}
              isDisabled={isOutOfRange(date)}
              onPress={() => onChange(date)}
            />
          )}
        />
      </View>
    </View>
  );
}
