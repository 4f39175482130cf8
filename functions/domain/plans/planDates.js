import { addCalendarDays } from '../calendarDate.js';

export function getPlanEndDate(startDate, lengthDays) {
  return addCalendarDays(startDate, lengthDays - 1);
}

/** `dayIndex` is 1 on the plan's `startDate`. */
export function getPlanDayDate(startDate, dayIndex) {
  return addCalendarDays(startDate, dayIndex - 1);
}
