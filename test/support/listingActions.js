import { addCalendarDays, getToday, parseCalendarDate } from '@baulkline/domain';
import { format } from 'date-fns/format';

import { press } from './userActions.js';

/** Picks the 15th of next month in the listing form's start date, and returns that date. */
export async function pickStartDateNextMonth() {
  const month = addCalendarDays(`${getToday().slice(0, 7)}-01`, 31).slice(0, 7);
  const date = `${month}-15`;
  await press(/^Start date/);
  await press('Next month');
  await press(format(parseCalendarDate(date), 'EEEE d MMMM'));
  return date;
}
