import { execFileSync } from 'node:child_process';

import { getMaxPlanLength, getPlanEndDate } from './planDates.js';

test.each([
  ['2026-06-12', 1, '2026-06-12'],
  ['2026-12-20', 30, '2027-01-18'],
  ['2028-02-01', 30, '2028-03-01'],
])('a plan from %s of %i days ends on %s', (startDate, lengthDays, expectedDate) => {
  expect(getPlanEndDate(startDate, lengthDays)).toBe(expectedDate);
});

test.each([
  [null, 30],
  ['2026-06-12', 1],
  ['2026-06-25', 14],
  ['2026-09-01', 30],
])('targetDate %s allows a plan of %i days from 12 June', (targetDate, expectedLength) => {
  expect(getMaxPlanLength('2026-06-12', targetDate)).toBe(expectedLength);
});

// Jest cannot change the time zone of its own process.
test.each(['Europe/Warsaw', 'Europe/London', 'America/New_York'])(
  'in %s, 30 days from 10 October 2026 end on 8 November and hold each date once',
  (timeZone) => {
    const script = `
      import { getPlanDayDate, getPlanEndDate } from './functions/domain/plans/planDates.js';
      const dates = Array.from({ length: 30 }, (_, index) => getPlanDayDate('2026-10-10', index + 1));
      console.log(JSON.stringify({ dates, endDate: getPlanEndDate('2026-10-10', 30) }));`;
    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { TZ: timeZone },
    });
    const { dates, endDate } = JSON.parse(output);

    expect(endDate).toBe('2026-11-08');
    expect(dates.filter((date) => date === '2026-10-25')).toHaveLength(1);
    expect(new Set(dates).size).toBe(30);
  },
);
