import { getSine } from './vectors.js';

const CONTACTS_BY_QUARTER = ['thin', 'quarter', 'half', 'threeQuarter', 'full'];
// A contact of an eighth or so is played as "thin", not as a quarter.
const MAX_THIN_OVERLAP = 0.2;

/**
 * Returns how the player sees a cut: the white's sideways `offset` from the object ball, in ball
 * diameters and positive to the right, and the `name` of the nearest standard contact.
 */
export function getShotContact(cutAngle) {
  const offset = -getSine(cutAngle);
  const overlap = 1 - Math.abs(offset);
  const quarterCount = overlap < MAX_THIN_OVERLAP ? 0 : Math.round(overlap * 4);
  return { offset, name: CONTACTS_BY_QUARTER[quarterCount] };
}
