import { groupByKey } from './groupByKey.js';

/**
 * Returns one chart point `{ date, value }` for each date of `records`, oldest first.
 * `getValue` combines the records of one date; a date whose value is null has no point.
 */
export function listDailyPoints(records, getValue) {
  return [...groupByKey(records, (record) => record.date)]
    .map(([date, dayRecords]) => ({ date, value: getValue(dayRecords) }))
    .filter((point) => point.value !== null)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}
