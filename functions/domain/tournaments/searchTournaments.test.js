import * as fc from 'fast-check';

import { addCalendarDays } from '../calendarDate.js';

import {
  createTournamentSearchEntry,
  getDefaultTournamentFilters,
  searchTournaments,
} from './searchTournaments.js';

const TODAY = '2026-11-10';
const PROFILE = { city: 'Łódź', country: 'PL', level: 'club' };
const TOURNAMENT = {
  name: 'Six-Reds Cup',
  city: 'Warszawa',
  country: 'PL',
  venue: 'Klub Żółta Bila',
  level: 'club',
  status: 'published',
  startDate: '2026-11-14',
  endDate: '2026-11-15',
};

function search(fieldSets, filters, profile = PROFILE) {
  const entries = fieldSets.map((fields) =>
    createTournamentSearchEntry({ ...TOURNAMENT, ...fields }),
  );
  const allFilters = { ...getDefaultTournamentFilters(profile), ...filters };
  return searchTournaments(entries, allFilters, { profile, today: TODAY });
}

function isFound(fields, filters) {
  const { local, other } = search([fields], filters);
  return local.length + other.length === 1;
}

test.each([
  ['', true],
  ['  CUP ', true],
  ['six reds', true],
  ['sixreds', true],
  ['zolta', true],
  ['warsaw', true],
  ['Warszawa, six', true],
  ['cup krakow', false],
  ['.*', false],
])('text %j matches: %s', (text, expected) => {
  expect(isFound({}, { text })).toBe(expected);
});

test('finds a listing in "Warsaw" by "warszawa"', () => {
  expect(isFound({ city: 'Warsaw' }, { text: 'warszawa' })).toBe(true);
});

test.each([
  [{ level: 'open' }, true],
  [{ level: 'advanced' }, false],
  [{ country: 'UK' }, false],
  [{ status: 'draft' }, false],
  [{ status: 'withdrawn' }, false],
  [{ startDate: '2026-11-08', endDate: TODAY }, true],
  [{ startDate: '2026-11-08', endDate: '2026-11-09' }, false],
])('the default filters show %j: %s', (fields, expected) => {
  expect(isFound(fields)).toBe(expected);
});

test.each([
  ['2026-11-15', null, true],
  ['2026-11-16', null, false],
  ['2026-11-10', '2026-11-14', true],
  ['2026-11-10', '2026-11-13', false],
])('the range %s to %s overlaps 14–15 November: %s', (fromDate, toDate, expected) => {
  expect(isFound({}, { fromDate, toDate })).toBe(expected);
});

test.each([
  ['lodz', 'Łódź'],
  ['Warsaw', 'Warszawa'],
  [' bielsko biala', 'Bielsko-Biała'],
  ['debowa wolka', 'Dębowa Wólka'],
])('a player in %j is local to a tournament in %j', (profileCity, city) => {
  expect(search([{ city }], {}, { ...PROFILE, city: profileCity }).local).toHaveLength(1);
});

test.each([{ city: 'Aleksandrów Łódzki' }, { city: 'Łódź', country: 'UK' }])(
  'a player in Łódź is not local to %j',
  (fields) => {
    expect(search([fields], { country: null }).local).toEqual([]);
  },
);

test('"near my city" only regroups the matches, and every group is in date order', () => {
  const fields = fc
    .tuple(fc.constantFrom('Łódź', 'lodz', 'Kalisz'), fc.integer({ min: 0, max: 90 }))
    .map(([city, dayOffset]) => {
      const startDate = addCalendarDays(TODAY, dayOffset);
      return { city, startDate, endDate: startDate };
    });
  fc.assert(
    fc.property(fc.array(fields), (fieldSets) => {
      const byDate = search(fieldSets, { isNearMyCity: false }).other;
      const { local, other } = search(fieldSets, { isNearMyCity: true });

      const listDates = (tournaments) => tournaments.map(({ startDate }) => startDate);
      expect(listDates(byDate)).toEqual(listDates(fieldSets).sort());
      expect(local).toEqual(byDate.filter(({ city }) => city !== 'Kalisz'));
      expect(other).toEqual(byDate.filter(({ city }) => city === 'Kalisz'));
    }),
    { seed: 1 },
  );
});
