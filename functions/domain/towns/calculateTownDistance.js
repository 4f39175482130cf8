import { findTown } from './towns.js';

const EARTH_RADIUS = { km: 6371, mi: 3959 };
const UNITS_BY_COUNTRY = { PL: 'km', UK: 'mi' };

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the angle between two towns at the Earth's center, by the haversine formula. */
function calculateCentralAngle(first, second) {
  const getHaversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(second.latitude - first.latitude) +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      getHaversine(second.longitude - first.longitude);
  return 2 * Math.asin(Math.sqrt(haversine));
}

/**
 * Returns the straight-line `{ value, unit }` between two `{ city, country }`, in the unit of
 * `origin`'s country. Returns null when either town is unknown or both are the same.
 */
export function calculateTownDistance(origin, destination) {
  const [first, second] = [origin, destination].map(({ city, country }) => findTown(city, country));
  if (!first || !second || first === second) {
    return null;
  }
  const unit = UNITS_BY_COUNTRY[origin.country];
  const value = Math.round(EARTH_RADIUS[unit] * calculateCentralAngle(first, second));
  return { value: Math.max(value, 1), unit };
}
