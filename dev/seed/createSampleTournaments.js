// Fictional tournaments and venues in real towns.
import { addCalendarDays, normalizeSearchText } from '@baulkline/domain';

import { getScopedId } from '../../src/sync/syncedCollections.js';

const KNOCKOUT = 'Best of 5, knockout';
const GROUPS = 'Groups, then knockout';
const POLISH_KNOCKOUT = 'Puchar, lepszy z 5';
const POLISH_GROUPS = 'Grupy + puchar';

// name, city, venue, days from today, length in days, level, format, entry fee, status
const ROWS_BY_COUNTRY = {
  PL: [
    ['Łódź Open', 'Łódź', 'Klub Zielone Sukno', 18, 2, 'open', POLISH_KNOCKOUT, '80 zł'],
    ['Puchar Włókniarzy', 'Łódź', 'Klub Różowa Bila', 47, 1, 'club', POLISH_GROUPS, '60 zł'],
    ['Pierwszy Brejk', 'Łódź', 'Klub Zielone Sukno', 11, 1, 'beginner', 'Lepszy z 3', '30 zł'],
    [
      'Stołeczna Liga Klubowa',
      'Warszawa',
      'Klub Linia Bazy',
      10,
      1,
      'club',
      POLISH_GROUPS,
      '50 zł',
    ],
    ['Sześć Czerwonych', 'Kalisz', 'Klub Pod Krzyżakiem', 24, 1, 'open', '6 czerwonych', '40 zł'],
    ['Puchar Koziołków', 'Poznań', 'Klub Długi Kij', 31, 2, 'club', '2KO, lepszy z 5', '70 zł'],
    ['Smoczy Masters', 'Kraków', 'Klub Czarna Bila', 38, 3, 'advanced', 'Lepszy z 7', '150 zł'],
    ['Bursztynowy Kij', 'Gdańsk', 'Klub Kreda', -1, 3, 'open', POLISH_GROUPS, '90 zł'],
    ['Beskidzki Frejm', 'Bielsko-Biała', 'Klub Odstawna', 66, 1, 'open', POLISH_KNOCKOUT, ''],
    ['Puchar Krasnali', 'Wrocław', 'Klub Sto Punktów', -20, 1, 'club', POLISH_GROUPS, '50 zł'],
    ['Nocny Maraton', 'Toruń', 'Klub Pająk', 27, 1, 'open', 'Jeden frejm', '40 zł', 'withdrawn'],
    ['Finał Sezonu', 'Lublin', 'Klub Wolna Bila', 120, 2, 'club', POLISH_GROUPS, '', 'draft'],
  ],
  UK: [
    ['Steel Cue Classic', 'Sheffield', 'The Baize Rooms', 20, 2, 'open', KNOCKOUT, '£20'],
    ['Seven Hills Handicap', 'Sheffield', 'Chalk & Tip Club', 41, 1, 'club', GROUPS, '£12'],
    ['First Frame Cup', 'Leeds', 'The Long Rest', 6, 1, 'beginner', 'Best of 3', 'Free'],
    ['Pennine Six Reds', 'Manchester', 'Top Cushion Club', 13, 1, 'club', 'Six reds', '£15'],
    ['Potteries Plate', 'Stoke-on-Trent', 'The Spider Club', 34, 1, 'open', KNOCKOUT, '£18'],
    ['Clydeside Masters', 'Glasgow', 'Black Spot Hall', 55, 3, 'advanced', 'Best of 7', '£45'],
    ['Capital Cue Trophy', 'London', 'The Free Ball', 76, 2, 'open', GROUPS, '£30'],
    ['Harbour Shield', 'Bristol', 'The Baulk End', -35, 1, 'club', KNOCKOUT, '£15'],
    ['Bay Pairs', 'Cardiff', 'The Middle Pocket', 29, 1, 'club', 'Doubles', '£24', 'withdrawn'],
    ['Minster Challenge', 'York', 'Pink Spot Club', 98, 2, 'open', GROUPS, '£25', 'draft'],
  ],
};

function createListings(today) {
  return Object.entries(ROWS_BY_COUNTRY).flatMap(([country, rows]) =>
    rows.map(([name, city, venue, dayOffset, dayCount, level, format, entryFeeText, status]) => {
      const slug = normalizeSearchText(name).replaceAll(' ', '-');
      return {
        id: `sample-${slug}`,
        name,
        country,
        city,
        venue,
        startDate: addCalendarDays(today, dayOffset),
        endDate: addCalendarDays(today, dayOffset + dayCount - 1),
        format,
        level,
        entryFeeText,
        infoUrl: `https://example.org/${slug}`,
        status: status ?? 'published',
      };
    }),
  );
}

/** Returns `{ path, data }` documents with fixed ids: both countries, every level and status. */
export function createSampleTournaments({ editorId, today }) {
  return createListings(today).map(({ id, ...listing }) => ({
    path: `tournaments/${id}`,
    data: { ...listing, editorId, updatedAt: Date.now() },
  }));
}

/** Returns the `savedTournaments` record of a listing that has an `id`. */
export function createSavedTournament(userId, { id, ...tournament }, fields) {
  return {
    id: getScopedId(userId, id),
    tournamentId: id,
    reminder: false,
    calendarEventId: null,
    tournament,
    ...fields,
  };
}

/** Returns records by collection: a reminder, a moved, a withdrawn and a past tournament. */
export function createSampleSavedTournaments({ userId, today }) {
  const listings = createListings(today);
  const findListing = (slug) => listings.find(({ id }) => id === `sample-${slug}`);
  const previousDates = {
    startDate: addCalendarDays(today, 24),
    endDate: addCalendarDays(today, 25),
  };
  return {
    savedTournaments: [
      createSavedTournament(userId, findListing('lodz-open'), { reminder: true }),
      createSavedTournament(userId, findListing('puchar-koziolkow'), { previousDates }),
      createSavedTournament(userId, findListing('nocny-maraton')),
      createSavedTournament(userId, findListing('puchar-krasnali')),
    ],
  };
}
