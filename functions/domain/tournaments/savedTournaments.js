import {
  compareTournamentsByDate,
  getReminderTime,
  isReminderPossible,
} from './tournamentDates.js';

// iOS keeps at most 64 pending notifications. Later ones are scheduled as these pass.
const MAX_SCHEDULED_REMINDERS = 64;

const COPIED_FIELDS = [
  'name',
  'country',
  'city',
  'venue',
  'startDate',
  'endDate',
  'format',
  'level',
  'entryFeeText',
  'infoUrl',
  'status',
];

/** Returns the fields of `listing` that a saved tournament keeps, so that it opens offline. */
export function createTournamentCopy(listing) {
  return Object.fromEntries(COPIED_FIELDS.map((field) => [field, listing[field]]));
}

/** Returns the fields that bring a saved record up to date with `listing`, or null if it is. */
export function getSavedTournamentUpdate({ tournament }, listing) {
  if (COPIED_FIELDS.every((field) => tournament[field] === listing[field])) {
    return null;
  }
  const { startDate, endDate } = tournament;
  const isMoved = startDate !== listing.startDate || endDate !== listing.endDate;
  return {
    tournament: createTournamentCopy(listing),
    ...(isMoved && { previousDates: { startDate, endDate } }),
  };
}

/** Returns the saved records whose reminder is still to come, soonest first. */
export function listPendingReminders(savedTournaments, nowMs) {
  return savedTournaments
    .filter(({ reminder, tournament }) => reminder && isReminderPossible(tournament, nowMs))
    .sort((first, second) => compareTournamentsByDate(first.tournament, second.tournament))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Returns the saved records of published tournaments whose reminder is on and has fallen due. */
export function listDueReminders(savedTournaments, nowMs) {
  return savedTournaments.filter(
    ({ reminder, tournament }) =>
      reminder && tournament.status === 'published' && getReminderTime(tournament) <= nowMs,
  );
}
