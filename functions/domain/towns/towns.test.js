import { calculateTownDistance } from './calculateTownDistance.js';
import { findTown, listTownNames, suggestTowns } from './towns.js';

const inPoland = (city) => ({ city, country: 'PL' });
const inUk = (city) => ({ city, country: 'UK' });

test.each([
  ['lodz', 'PL', 'Łódź'],
  [' WARSAW ', 'PL', 'Warszawa'],
  ['stoke on trent', 'UK', 'Stoke-on-Trent'],
  ['Londyn', 'UK', 'London'],
])('finds %j in %s as %s', (name, country, expected) => {
  expect(findTown(name, country).name).toBe(expected);
});

test('finds no town in the wrong country', () => {
  expect(findTown('Sheffield', 'PL')).toBeNull();
});

test('gives an alias the same names as its town', () => {
  expect(listTownNames('Warsaw', 'PL')).toEqual(listTownNames('Warszawa', 'PL'));
});

test.each(['Dębowa Wólka', 'constructor'])('gives the unknown town %j one name', (name) => {
  expect(listTownNames(name, 'PL')).toHaveLength(1);
});

test('suggests the most populous towns for a prefix', () => {
  expect(suggestTowns('lo', 2).map(({ name }) => name)).toEqual(['London', 'Łódź']);
});

// The town list rounds coordinates to about a kilometer.
test.each([
  [inPoland('Warszawa'), inPoland('Kraków'), 252, 'km'],
  [inUk('London'), inUk('Edinburgh'), 331, 'mi'],
  [inUk('London'), inPoland('Warsaw'), 900, 'mi'],
])('the distance from %j to %j is %i %s', (origin, destination, expected, expectedUnit) => {
  const { value, unit } = calculateTownDistance(origin, destination);

  expect(unit).toBe(expectedUnit);
  expect(Math.abs(value - expected)).toBeLessThanOrEqual(1);
});

test.each([
  ['Warsaw', 'Warszawa'],
  ['Dębowa Wólka', 'Kraków'],
  ['Kraków', 'Dębowa Wólka'],
])('there is no distance from %s to %s', (origin, destination) => {
  expect(calculateTownDistance(inPoland(origin), inPoland(destination))).toBeNull();
});
