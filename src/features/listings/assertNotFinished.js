import { getToday } from '@baulkline/domain';

import { createFailure } from '../../services/failures.js';

/** Search hides a finished tournament, so publishing one is a mistake in its dates. */
export function assertNotFinished({ endDate }) {
  if (endDate < getToday()) {
    throw createFailure('finished', `endDate ${endDate} is in the past`);
  }
}
