import * as v from 'valibot';

import { documentIdSchema, languageSchema, timeZoneSchema } from '../schemaParts.js';

export const pepTalkRequestSchema = v.object({
  tournamentId: documentIdSchema,
  language: languageSchema,
  timeZone: timeZoneSchema,
});
