import { normalizeSearchText } from '../normalizeSearchText.js';

import { TOWN_ROWS } from './townRows.js';

/** Other names of a town, by the normalized name in TOWN_ROWS. */
const ALIASES = new Map([
  ['warszawa', ['warsaw', 'wawa']],
  ['krakow', ['cracow']],
  ['gorzow wielkopolski', ['gorzow', 'gorzow wlkp']],
  ['ostrow wielkopolski', ['ostrow wlkp']],
  ['piotrkow trybunalski', ['piotrkow']],
  ['bielsko biala', ['bielsko']],
  ['london', ['londyn']],
  ['edinburgh', ['edynburg']],
  ['cardiff', ['caerdydd']],
  ['swansea', ['abertawe']],
  ['derry', ['londonderry']],
  ['kingston upon hull', ['hull']],
  ['newcastle upon tyne', ['newcastle']],
  ['stoke on trent', ['stoke']],
]);

let townIndex = null;

// Built on first use, to keep it out of the app's launch.
function getTownIndex() {
  if (!townIndex) {
    const rows = TOWN_ROWS.split(';').map((row) => row.split(','));
    // One call for every name is several times faster than a call for each.
    const mainKeys = normalizeSearchText(rows.map(([name]) => name).join(';')).split(';');
    const entries = rows.map(([name, country, latitude, longitude], index) => {
      const key = mainKeys[index];
      const town = { name, country, latitude: Number(latitude), longitude: Number(longitude) };
      return { town, keys: [key, ...(ALIASES.get(key) ?? [])] };
    });
    const townsByKey = new Map();
    // The reverse order lets the most populous town keep a shared key.
    for (const { town, keys } of [...entries].reverse()) {
      keys.forEach((key) => townsByKey.set(`${town.country}/${key}`, town));
    }
    townIndex = { entries, townsByKey };
  }
  return townIndex;
}

/** Returns `{ name, country, latitude, longitude }` for a name or alias, or null. */
export function findTown(name, country) {
  return getTownIndex().townsByKey.get(`${country}/${normalizeSearchText(name)}`) ?? null;
}

/** Returns the most populous towns whose name or alias starts with `text`. */
export function suggestTowns(text, maxCount) {
  const prefix = normalizeSearchText(text);
  if (prefix === '') {
    return [];
  }
  return getTownIndex()
    .entries.filter(({ keys }) => keys.some((key) => key.startsWith(prefix)))
    .slice(0, maxCount)
    .map(({ town }) => town);
}

/** Returns every normalized name of a town, its main name first. An unknown town has one. */
export function listTownNames(name, country) {
  const key = normalizeSearchText(findTown(name, country)?.name ?? name);
  return [key, ...(ALIASES.get(key) ?? [])];
}
