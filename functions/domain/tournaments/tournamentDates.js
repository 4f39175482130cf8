import { addCalendarDays, getWeekStart, parseCalendarDate } from '../calendarDate.js';

const REMINDER_HOUR = 9;

function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

export function compareTournamentsByDate(first, second) {
  return compareText(first.startDate, second.startDate) || compareText(first.name, second.name);
}

/** Returns "withdrawn", "finished", "inProgress" or "upcoming". */
export function getTournamentPhase({ status, startDate, endDate }, today) {
  if (status === 'withdrawn') {
    return 'withdrawn';
  }
  if (endDate < today) {
    return 'finished';
  }
  return startDate <= today ? 'inProgress' : 'upcoming';
}

/** Whether the tournament is published and has not ended. */
export function isTournamentActive({ status, endDate }, today) {
  return status === 'published' && endDate >= today;
}

/** Returns 09:00 local time on the day before the tournament, in epoch milliseconds. */
export function getReminderTime({ startDate }) {
  return parseCalendarDate(addCalendarDays(startDate, -1)).setHours(REMINDER_HOUR);
}

export function isReminderPossible(tournament, nowMs = Date.now()) {
  return tournament.status === 'published' && getReminderTime(tournament) > nowMs;
}

/** Returns the search's ready-made `{ fromDate, toDate }` ranges by name. */
export function getTournamentDatePresets(today) {
  const saturday = addCalendarDays(getWeekStart(today), 5);
  return {
    any: { fromDate: null, toDate: null },
    weekend: {
      fromDate: saturday < today ? today : saturday,
      toDate: addCalendarDays(saturday, 1),
    },
    month: { fromDate: today, toDate: addCalendarDays(today, 29) },
    quarter: { fromDate: today, toDate: addCalendarDays(today, 89) },
  };
}
