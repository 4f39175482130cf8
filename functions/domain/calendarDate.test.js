import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { addCalendarDays, countDaysBetween, getWeekStart, isCalendarDate } from './calendarDate.js';

// A process reads TZ once, so each time zone needs its own. This also loads the domain in plain Node.
function evaluateInTimeZone(timeZone, expression) {
  const script = `import * as domain from './functions/domain/index.js'; console.log(JSON.stringify(${expression}));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '--eval', script], options),
  );
}

test('dates 00:30 on 15 July in Warsaw as 15 July', () => {
  const expression = "domain.toCalendarDate(Date.parse('2026-07-14T22:30:00Z'))";

  expect(evaluateInTimeZone('Europe/Warsaw', expression)).toBe('2026-07-15');
});

test('reads 12 June as 12 June in New York', () => {
  expect(
    evaluateInTimeZone('America/New_York', "domain.parseCalendarDate('2026-06-12').getDate()"),
  ).toBe(12);
});

test('lists the day of the clock change once', () => {
  const dates = evaluateInTimeZone('Europe/London', "domain.listCalendarDates('2026-10-24', 3)");

  expect(dates).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
});

test('countDaysBetween inverts addCalendarDays', () => {
  const property = fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
    expect(countDaysBetween('2026-03-29', addCalendarDays('2026-03-29', dayCount))).toBe(dayCount);
  });

  fc.assert(property, { seed: 147 });
});

test('a week starts on Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-9', false],
  ['2027-01-09T10:00', false],
])('isCalendarDate(%s) is %s', (value, expected) => {
  expect(isCalendarDate(value)).toBe(expected);
});
