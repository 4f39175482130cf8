import { addCalendarDays, toCalendarDate } from '@baulkline/domain';
import { TZDate } from '@date-fns/tz';

export function getLocalDate(nowMs, timeZone) {
  return toCalendarDate(new TZDate(nowMs, timeZone));
}

export function getNextMidnightMs(nowMs, timeZone) {
  const [year, month, day] = addCalendarDays(getLocalDate(nowMs, timeZone), 1)
    .split('-')
    .map(Number);
  return new TZDate(year, month - 1, day, timeZone).getTime();
}
