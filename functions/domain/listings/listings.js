import { addCalendarDays, countDaysBetween } from '../calendarDate.js';
import { normalizeSearchText } from '../normalizeSearchText.js';
import { compareTournamentsByDate } from '../tournaments/index.js';

export const LISTING_STATUSES = ['draft', 'published', 'withdrawn'];

/** Two listings with the same key describe the same tournament. */
export function getListingKey({ name, city, startDate }) {
  return [normalizeSearchText(name), normalizeSearchText(city), startDate].join('\n');
}

/** Returns a function that tells whether a tournament is already among `listings`. */
export function createListingMatcher(listings) {
  const keys = new Set(listings.map(getListingKey));
  return (tournament) => keys.has(getListingKey(tournament));
}

/** Returns the listings of `status`: `upcoming` soonest first, and `finished` latest first. */
export function selectListingsByStatus(listings, status, today) {
  const sorted = listings
    .filter((listing) => listing.status === status)
    .sort(compareTournamentsByDate);
  return {
    upcoming: sorted.filter(({ endDate }) => endDate >= today),
    finished: sorted.filter(({ endDate }) => endDate < today).reverse(),
  };
}

/** Returns the dates with a new start, and the end moved so that the length stays the same. */
export function moveListingDates({ startDate, endDate }, newStartDate) {
  const shouldMoveEnd = startDate !== null && endDate !== null && endDate >= startDate;
  return {
    startDate: newStartDate,
    endDate: shouldMoveEnd
      ? addCalendarDays(newStartDate, countDaysBetween(startDate, endDate))
      : endDate,
  };
}
