import * as v from 'valibot';

import { documentIdSchema, languageSchema, timeZoneSchema } from '../schemaParts.js';

// Above the model client's 90 s, so that a failed call is refunded before the function ends.
export const PEP_TALK_TIMEOUT_SECONDS = 100;

export const pepTalkRequestSchema = v.object({
  tournamentId: documentIdSchema,
  language: languageSchema,
  timeZone: timeZoneSchema,
});
