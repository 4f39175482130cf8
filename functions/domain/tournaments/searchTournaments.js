import { TOURNAMENT_LEVELS } from '../constants.js';
import { normalizeSearchText } from '../normalizeSearchText.js';
import { listTownNames } from '../towns/towns.js';

import { compareTournamentsByDate } from './tournamentDates.js';

/** Filters that hide no upcoming tournament. A null `country` or date sets no limit. */
export const WIDEST_TOURNAMENT_FILTERS = {
  country: null,
  levels: TOURNAMENT_LEVELS,
  fromDate: null,
  toDate: null,
};

export function getDefaultTournamentFilters({ country, level }) {
  return {
    ...WIDEST_TOURNAMENT_FILTERS,
    text: '',
    isNearMyCity: true,
    country,
    levels: [level, 'open'],
  };
}

/** Returns the entry that `searchTournaments` reads, so that a keystroke normalizes no listing. */
export function createTournamentSearchEntry(tournament) {
  const { name, city, venue, country } = tournament;
  const townNames = listTownNames(city, country);
  const text = `${name} ${city} ${venue}`;
  // A hyphenated word is also found when it is typed as one word.
  const joinedWords = text
    .split(' ')
    .filter((word) => word.includes('-'))
    .map((word) => word.replaceAll('-', ''));
  return {
    tournament,
    townName: townNames[0],
    searchText: normalizeSearchText([text, ...joinedWords, ...townNames].join(' ')),
  };
}

function isMatchingFilters(tournament, { country, levels, fromDate, toDate }, today) {
  return (
    tournament.status === 'published' &&
    tournament.endDate >= today &&
    levels.includes(tournament.level) &&
    (!country || tournament.country === country) &&
    (!fromDate || tournament.endDate >= fromDate) &&
    (!toDate || tournament.startDate <= toDate)
  );
}

/**
 * Returns `{ local, other }`, each by date. `local` holds the matches in the profile's city, and
 * is empty unless `filters.isNearMyCity`. Every word of `filters.text` must match, in any order.
 */
export function searchTournaments(entries, filters, { profile, today }) {
  const words = normalizeSearchText(filters.text).split(/[ ,]/);
  const [homeTownName] = listTownNames(profile.city, profile.country);
  const local = [];
  const other = [];
  for (const { tournament, townName, searchText } of entries) {
    if (
      isMatchingFilters(tournament, filters, today) &&
      words.every((word) => searchText.includes(word))
    ) {
      const isLocal = townName === homeTownName && tournament.country === profile.country;
      (filters.isNearMyCity && isLocal ? local : other).push(tournament);
    }
  }
  return {
    local: local.sort(compareTournamentsByDate),
    other: other.sort(compareTournamentsByDate),
  };
}
