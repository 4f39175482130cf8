// A calendar date is a YYYY-MM-DD string. It has no time zone, never passes through UTC,
// and sorts and compares as text.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Returns the day of `instant` (a Date or epoch milliseconds) in that Date's time zone. */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseCalendarDate(date) {
  // parseISO gives the same result, but a calendar screen calls this hundreds of times.
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function getToday() {
  return toCalendarDate(Date.now());
}

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the signed number of days from `startDate` to `endDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

export function listCalendarDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}
