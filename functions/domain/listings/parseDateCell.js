import { addCalendarDays, isCalendarDate, parseCalendarDate } from '../calendarDate.js';

import { findMonth, findWeekday } from './importVocabulary.js';

const WORD = /[a-ząćęłńóśźż]+\.?/g;
const FILLER_WORD = /^(r|rok|roku|of|the|at|o|od|from|start|godz|godzina)\.?$/;
const TIMES_OF_DAY = [
  /godz(\.|ina)? ?\d{1,2}([.:]\d{2})?(?![\d:])/g,
  /\b\d{1,2}([.:]\d{2}){0,2} ?[ap]\.?m\b\.?/g,
  /(t|\b)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?(z|utc|gmt|bst|ces?t)?([+-]\d{2}:?\d{2})?/g,
];
// Local midnight exported as UTC falls at 22:00 or 23:00 on the day before.
const LATE_UTC_TIME = /(t| )2[23]:[\d:.]+ ?(z|utc|\+00:?00)$/;
// An unformatted spreadsheet date counts days from 1900 or 1904, and does not say which.
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const RANGE_SEPARATOR = /-| (to|do) /g;
// The longest real cell is a range of two dates with weekdays and times.
const MAX_CELL_LENGTH = 120;
// A lower two-digit year is more likely a day or an hour, as in "27-03-14" or "14 March 10".
const MIN_SHORT_YEAR = 20;

// The backreference keeps "8-10.12", a range without a year, from reading as 8 October 2012.
const NUMERIC_DATE = /^(\d{1,2}) ?([-/. ]) ?(\d{1,2}) ?\2 ?(\d{4}|\d{2})$/;
const DATE_PATTERNS = [
  { pattern: /^(\d{4}) ?[-/. ] ?(\d{1,2}|[^\d\s./-]+) ?[-/. ] ?(\d{1,2})$/, order: [1, 2, 3] },
  { pattern: /^(20\d{2})(\d{2})(\d{2})$/, order: [1, 2, 3] },
  { pattern: NUMERIC_DATE, order: [4, 3, 1] },
  { pattern: /^(\d{1,2})[-/. ]*([^\d\s./-]+)[-/. ]*(\d{4}|\d{2})$/, order: [3, 2, 1] },
  { pattern: /^([^\d\s./-]+)[-/. ]*(\d{1,2})[-/. ]+(\d{4})$/, order: [3, 1, 2] },
];
const DAY_AND_MONTH = /^(\d{1,2})(?:[/. ]+(\d{1,2}|[^\d\s./-]+))?\.?$/;

/** `year` has two or four digits, and `month` is a number or a name. Returns null if invalid. */
function buildDate(year, month, day) {
  if (Number(year) < MIN_SHORT_YEAR) {
    return null;
  }
  const monthNumber = findMonth(month) ?? month;
  const date = [year.padStart(4, '20'), monthNumber.padStart(2, '0'), day.padStart(2, '0')].join(
    '-',
  );
  return date.startsWith('20') && isCalendarDate(date) ? date : null;
}

function parseDate(text) {
  const format = DATE_PATTERNS.find(({ pattern }) => pattern.test(text));
  return format
    ? buildDate(...format.order.map((group) => format.pattern.exec(text)[group]))
    : null;
}

/** Parses the start of a range, which may leave its month and year to `endDate`. */
function parseRangeStart(text, endDate) {
  const [endYear, endMonth] = endDate.split('-');
  const [, day, month = endMonth] = DAY_AND_MONTH.exec(text) ?? [];
  return day ? buildDate(endYear, month, day) : parseDate(text);
}

function parseRange(text) {
  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR)) {
    const endDate = parseDate(text.slice(index + separator.length).trim());
    const date = endDate && parseRangeStart(text.slice(0, index).trim(), endDate);
    if (date && date <= endDate) {
      return { date, endDate };
    }
  }
  return null;
}

/** Returns `text` without times of day, weekdays, ordinals, filler words and punctuation. */
function removeDecoration(text) {
  return TIMES_OF_DAY.reduce((rest, pattern) => rest.replace(pattern, ' '), text)
    .replace(/(\d)(st|nd|rd|th|-go)\b/g, '$1')
    .replace(WORD, (word) => (FILLER_WORD.test(word) || findWeekday(word) ? ' ' : word))
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\s,()@'’]+/g, ' ')
    .replace(/^[\s-]+|[\s./-]+$/g, '');
}

function hasMatchingWeekdays(text, { date, endDate }) {
  const words = text.replace(/(\d)nd\b/g, '$1').match(WORD) ?? [];
  const firstWeekday = parseCalendarDate(date).getDay();
  return words
    .map(findWeekday)
    .filter((weekday) => weekday !== null)
    .map((weekday) => addCalendarDays(date, (Number(weekday) - firstWeekday + 7) % 7))
    .every((weekdayDate) => weekdayDate <= (endDate ?? date));
}

/** Returns the date that numeric `text` has when read month first, or null. */
function parseMonthFirstDate(text) {
  const [, month, , day, year] = NUMERIC_DATE.exec(text) ?? [];
  return month ? buildDate(year, month, day) : null;
}

/**
 * Reads an ISO, day-first or written-out date in English or Polish. Returns `{ reason }`, or
 * `{ date, endDate, isOrderAmbiguous }`, where `endDate` is set only for a range.
 */
export function parseDateCell(cell) {
  const lowerCaseCell = cell.toLowerCase();
  if (cell.length > MAX_CELL_LENGTH || LATE_UTC_TIME.test(lowerCaseCell)) {
    return { reason: 'invalid-date' };
  }
  if (SERIAL_NUMBER.test(cell)) {
    return { reason: 'serial-date' };
  }
  const text = removeDecoration(lowerCaseCell);
  const date = parseDate(text);
  const monthFirstDate = parseMonthFirstDate(text);
  const dates = date ? { date } : parseRange(text);
  if (!dates) {
    return { reason: monthFirstDate ? 'month-first-date' : 'invalid-date' };
  }
  if (!hasMatchingWeekdays(lowerCaseCell, dates)) {
    return { reason: 'wrong-weekday' };
  }
  return { ...dates, isOrderAmbiguous: monthFirstDate !== null && monthFirstDate !== date };
}
