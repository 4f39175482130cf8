import { addCalendarDays, countDaysBetween } from '../calendarDate.js';

import { MAX_PLAN_DAYS } from './planSchemas.js';

const TAPER_DAY_COUNT = 3;

export function getPlanEndDate(startDate, lengthDays) {
  return addCalendarDays(startDate, lengthDays - 1);
}

/** `dayIndex` is 1 on the plan's `startDate`. */
export function getPlanDayDate(startDate, dayIndex) {
  return addCalendarDays(startDate, dayIndex - 1);
}

export function getPlanDayIndex(startDate, date) {
  return countDaysBetween(startDate, date) + 1;
}

/** Returns the greatest `lengthDays` that ends no later than `targetDate`, which may be null. */
export function getMaxPlanLength(startDate, targetDate) {
  return targetDate
    ? Math.min(MAX_PLAN_DAYS, getPlanDayIndex(startDate, targetDate))
    : MAX_PLAN_DAYS;
}

/** Returns the `dayIndex` of the first of the three days that end on `targetDate`, or Infinity. */
export function getTaperStartIndex({ startDate, targetDate }) {
  return targetDate ? getPlanDayIndex(startDate, targetDate) - TAPER_DAY_COUNT + 1 : Infinity;
}
