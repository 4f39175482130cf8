import { validateFields } from '../schemaParts.js';

import { findCountry, findLevel } from './importVocabulary.js';
import { listingSchema } from './listingSchema.js';
import { parseDateCell } from './parseDateCell.js';

const OPTIONAL_VALUES = { venue: '', endDate: '', format: '', entryFeeText: '', infoUrl: '' };
const PLACEHOLDER = /^([-–—]*|n\/?a|null|none|brak)$/i;
const DAMAGED_TEXT =
  /[\x01-\x1f\ufffd]|^#(REF!|VALUE!|NAME\?|ERROR!|N\/A|ADR!|ARG!|NAZWA\?|N\/D!?)$/;
const REASONS_BY_ISSUE_TYPE = { min_length: 'too-short', max_length: 'too-long' };
const REASONS_BY_COLUMN = {
  country: 'unknown-country',
  level: 'unknown-level',
  endDate: 'end-before-start',
  infoUrl: 'invalid-link',
};

/** Returns `{ startDate, endDate }` (each may be null) and the failure reason of each cell. */
function parseDates(values, hasMonthFirstDates) {
  const getReason = ({ reason, isOrderAmbiguous }) =>
    hasMonthFirstDates && isOrderAmbiguous ? 'ambiguous-date' : reason;
  const start = parseDateCell(values.startDate);
  const end = PLACEHOLDER.test(values.endDate) ? {} : parseDateCell(values.endDate);
  const reasons = { startDate: getReason(start), endDate: getReason(end) };
  if (end.endDate) {
    reasons.endDate = 'invalid-date';
  } else if (start.endDate && end.date && start.endDate !== end.date) {
    reasons.endDate = 'conflicting-dates';
  }
  const dates = {
    startDate: reasons.startDate ? null : start.date,
    endDate: reasons.endDate ? null : (end.date ?? start.endDate ?? null),
  };
  return { dates, reasons };
}

function describeIssue(column, value, issue) {
  if (value === '') {
    return { reason: 'missing-value' };
  }
  const lengthReason = REASONS_BY_ISSUE_TYPE[issue.type];
  return lengthReason
    ? { reason: lengthReason, limit: issue.requirement }
    : { reason: REASONS_BY_COLUMN[column] };
}

/**
 * Turns a row's cell texts into `{ tournament, errors }`; `tournament` is null when it has errors.
 * `hasMonthFirstDates` refuses the dates that are valid in either order.
 */
export function parseListingRow(rowValues, { hasMonthFirstDates }) {
  const values = { ...OPTIONAL_VALUES, ...rowValues };
  const { dates, reasons: dateReasons } = parseDates(values, hasMonthFirstDates);
  const { output, issues } = validateFields(listingSchema, {
    ...values,
    ...dates,
    country: findCountry(values.country),
    level: findLevel(values.level),
    infoUrl: PLACEHOLDER.test(values.infoUrl) ? '' : values.infoUrl,
  });

  const errors = Object.entries(rowValues).flatMap(([column, value]) => {
    if (DAMAGED_TEXT.test(value)) {
      return { column, value, reason: 'damaged-text' };
    }
    if (value !== '' && dateReasons[column]) {
      return { column, value, reason: dateReasons[column] };
    }
    return issues[column] ? { column, value, ...describeIssue(column, value, issues[column]) } : [];
  });
  return { tournament: errors.length === 0 ? output : null, errors };
}
