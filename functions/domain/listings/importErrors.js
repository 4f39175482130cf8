import { getEnglishHeader } from './importVocabulary.js';

const MESSAGES = {
  'missing-header': () => 'no header row names columns such as name, city and start date',
  'missing-column': () => 'the header row lacks this required column',
  'repeated-column': ({ value }) => `"${value}" is a second header for this column`,
  'no-rows': () => 'no row follows the header row',
  'too-many-rows': ({ limit }) => `the text exceeds the limit of ${limit} rows`,
  'text-too-long': ({ limit }) => `the text exceeds the limit of ${limit} characters`,
  'unclosed-quote': () => 'a quoted cell has no closing quote',
  'extra-cells': () => 'the row has more cells than the header; quote a cell with a delimiter',
  'repeated-row': ({ firstRow }) => `row ${firstRow} has the same name, city and start date`,
  'missing-value': () => 'a value is required',
  'damaged-text': ({ value }) => `"${value}" holds an encoding or formula error`,
  'too-short': ({ value, limit }) => `"${value}" is shorter than ${limit} characters`,
  'too-long': ({ limit }) => `the value is longer than ${limit} characters`,
  'unknown-country': ({ value }) => `expected PL or UK, received "${value}"`,
  'unknown-level': ({ value }) => `expected beginner, club, advanced or open, received "${value}"`,
  'invalid-link': ({ value }) => `expected an http or https URL, received "${value}"`,
  'invalid-date': ({ value }) => `expected an ISO or day-first date, received "${value}"`,
  'serial-date': ({ value }) => `"${value}" is a serial number; format the column as dates`,
  'month-first-date': ({ value }) => `"${value}" is month-first; use YYYY-MM-DD`,
  'ambiguous-date': ({ value }) => `"${value}" may be month-first like others; use YYYY-MM-DD`,
  'wrong-weekday': ({ value }) => `the weekday in "${value}" does not match its date`,
  'conflicting-dates': ({ value }) => `"${value}" differs from the range in the start date`,
  'end-before-start': ({ value }) => `"${value}" is before the start date`,
};

/**
 * Completes `{ row, column, reason }` with an English `message`. `column` is a listing field, or
 * null for a whole row. `value`, `limit` and `firstRow` fill the app's translation of `reason`.
 */
export function createImportError({ row, column = null, reason, ...details }) {
  const location = column ? `Row ${row}, column "${getEnglishHeader(column)}"` : `Row ${row}`;
  return { row, column, reason, ...details, message: `${location}: ${MESSAGES[reason](details)}` };
}
