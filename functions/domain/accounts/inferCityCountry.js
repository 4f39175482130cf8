import { COUNTRIES } from '../constants.js';
import { findTown } from '../towns/index.js';

/** Returns the country of `city`, or `preferredCountry` for an unknown or ambiguous name. */
export function inferCityCountry(city, preferredCountry) {
  const candidates = [preferredCountry, ...COUNTRIES];
  return candidates.find((country) => findTown(city, country)) ?? preferredCountry;
}
