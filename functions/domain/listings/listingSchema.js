import * as v from 'valibot';

import { citySchema } from '../accounts/accountSchemas.js';
import { COUNTRIES, MAX_NAME_LENGTH, TOURNAMENT_LEVELS } from '../constants.js';
import { calendarDateSchema, createTextSchema } from '../schemaParts.js';

const MAX_LINK_LENGTH = 500;
const HTTP_URL = /^https?:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/;
const BARE_ADDRESS = /^[^\s/?#@:]+\.[a-z]{2,}([/?#]|$)/i;
// A spreadsheet pastes a link's label, which is often a file name that resembles a domain.
const FILE_NAME = /^[^/]+\.(pdf|docx?|xlsx?|html?|jpe?g|png)$/i;

function completeLink(text) {
  return BARE_ADDRESS.test(text) && !FILE_NAME.test(text)
    ? `https://${text}`
    : text.replace(/^https?:/i, (scheme) => scheme.toLowerCase());
}

const linkSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform(completeLink),
  v.maxLength(MAX_LINK_LENGTH),
  v.check((link) => link === '' || HTTP_URL.test(link), 'must be an http or https URL'),
);

/** The fields that an editor enters, in the form or in a pasted row. A null endDate is one day. */
export const listingSchema = v.pipe(
  v.object({
    name: createTextSchema(1, MAX_NAME_LENGTH),
    country: v.picklist(COUNTRIES),
    city: citySchema,
    venue: createTextSchema(0, MAX_NAME_LENGTH),
    startDate: calendarDateSchema,
    endDate: v.nullable(calendarDateSchema),
    format: createTextSchema(0, MAX_NAME_LENGTH),
    level: v.picklist(TOURNAMENT_LEVELS),
    entryFeeText: createTextSchema(0, MAX_NAME_LENGTH),
    infoUrl: linkSchema,
  }),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => endDate === null || endDate >= startDate,
      'endDate must not be before startDate',
    ),
    ['endDate'],
  ),
  v.transform((listing) => ({ ...listing, endDate: listing.endDate ?? listing.startDate })),
);
