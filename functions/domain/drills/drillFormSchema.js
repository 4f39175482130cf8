import * as v from 'valibot';

import { CATEGORIES, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../constants.js';
import { createIntegerTextSchema, createTextSchema } from '../schemaParts.js';
import { MAX_DRILL_ATTEMPTS } from '../sessions/index.js';

export const drillFormSchema = v.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  description: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
  category: v.picklist(CATEGORIES),
  targetAttempts: createIntegerTextSchema(1, MAX_DRILL_ATTEMPTS),
  balls: v.nullable(v.string()),
});
