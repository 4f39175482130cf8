import { countDaysBetween, getWeekStart, listCalendarDates } from '@baulkline/domain';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/useFormat.js';

import { Text } from './Text.js';

/** Lays the days from `startDate` to `endDate` out in weeks from Monday, with `renderDay(date)`. */
export function CalendarGrid({ startDate, endDate, renderDay }) {
  const { formatDate } = useFormat();
  const firstDate = getWeekStart(startDate);
  const dates = listCalendarDates(firstDate, countDaysBetween(firstDate, endDate) + 1);
  return (
    <View style={styles.grid}>
      {listCalendarDates(firstDate, 7).map((date) => (
        <View key={`weekday-${date}`} aria-hidden style={styles.cell}>
          <Text variant="caption" color="textSecondary" isCentered>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </View>
      ))}
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          {date >= startDate && renderDay(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Slightly under a seventh, so that rounding never wraps the last day.
  cell: { width: '14.28%' },
});
