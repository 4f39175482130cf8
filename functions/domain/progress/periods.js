import { addCalendarDays } from '../calendarDate.js';

/** Returns the `dayCount` days that end on `endDate`, inclusive. */
export function getPeriod(endDate, dayCount) {
  return { startDate: addCalendarDays(endDate, 1 - dayCount), endDate, dayCount };
}

export function getPreviousPeriod({ startDate, dayCount }) {
  return getPeriod(addCalendarDays(startDate, -1), dayCount);
}

export function filterByPeriod(records, { startDate, endDate }) {
  return records.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the difference of two values with one decimal, or null when either is null. */
export function calculateChange(value, previousValue) {
  return value === null || previousValue === null
    ? null
    : (Math.round(value * 10) - Math.round(previousValue * 10)) / 10;
}
