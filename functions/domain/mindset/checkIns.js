import * as v from 'valibot';

import { MAX_DESCRIPTION_LENGTH } from '../constants.js';
import { listDailyPoints } from '../progress/listDailyPoints.js';
import {
  calculateChange,
  filterByPeriod,
  getPeriod,
  getPreviousPeriod,
} from '../progress/periods.js';
import { averageField } from '../progress/summarizeSessions.js';
import { createIntegerSchema, createTextSchema } from '../schemaParts.js';

export const CHECK_IN_MOODS = ['calm', 'nervous', 'focused', 'tired', 'flat'];

export const checkInFormSchema = v.object({
  score: createIntegerSchema(1, 10),
  mood: v.picklist(CHECK_IN_MOODS),
  note: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
});

function calculateAverageScore(checkIns) {
  return averageField(checkIns, 'score');
}

/**
 * Returns the trend of the `dayCount` days that end `today`: the average score as `value`, its
 * `change` on the days before, and each day's average in `points`.
 */
export function buildCheckInTrend(checkIns, { today, dayCount }) {
  const period = getPeriod(today, dayCount);
  const periodCheckIns = filterByPeriod(checkIns, period);
  const value = calculateAverageScore(periodCheckIns);
  const previousValue = calculateAverageScore(filterByPeriod(checkIns, getPreviousPeriod(period)));
  return {
    period,
    value,
    change: calculateChange(value, previousValue),
    points: listDailyPoints(periodCheckIns, calculateAverageScore),
    checkInCount: periodCheckIns.length,
  };
}
