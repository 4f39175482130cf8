import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import * as fc from 'fast-check';

import { addCalendarDays, parseCalendarDate } from '../calendarDate.js';

import { parseDateCell } from './parseDateCell.js';

test.each([
  '2026-11-14',
  '2026/11/14',
  '20261114',
  '2026-11-14 00:00:00',
  '2026-11-14T10:00:00.000Z',
  '2026-11-14T00:00:00+01:00',
  '14/11/2026',
  '14-11-2026',
  '14.11.26',
  '14. 11. 2026',
  '14.11.2026r.',
  '14/11/2026 10:30',
  '14/11/26 10.30am',
  '14/11/2026 10:00-18:00',
  '14-Nov-26',
  '14 NOV 2026',
  'Sat 14th Nov ’26',
  'Saturday, the 14th of November 2026, 10am start',
  'November 14, 2026 at 2:00 PM',
  '14 listopada 2026 r. (sobota), godz. 18:00',
  'sob., 14 lis 2026 o godz. 9.30',
  '14 listopad 2026',
  '14.XI.2026',
])('reads "%s" as 14 November 2026', (cell) => {
  const { date, endDate } = parseDateCell(cell);

  expect({ date, endDate }).toEqual({ date: '2026-11-14' });
});

test('does not take the ordinal in "2nd" for the Polish Sunday "nd"', () => {
  expect(parseDateCell('2nd November 2026').date).toBe('2026-11-02');
});

test.each([
  ['8-10 grudnia 2023 r. (piątek-niedziela)', '2023-12-08', '2023-12-10'],
  ['14–15 November 2026', '2026-11-14', '2026-11-15'],
  ['14-15.11.2026', '2026-11-14', '2026-11-15'],
  ['od 30.01 do 1.02.2027', '2027-01-30', '2027-02-01'],
  ['Sat 30 Jan - Mon 1 Feb 2027', '2027-01-30', '2027-02-01'],
  ['2026-12-31 to 2027-01-02', '2026-12-31', '2027-01-02'],
])('reads the range "%s"', (cell, date, endDate) => {
  expect(parseDateCell(cell)).toMatchObject({ date, endDate });
});

test.each([
  ['31/02/2027', 'invalid-date'],
  ['29/02/2027', 'invalid-date'],
  ['14 November', 'invalid-date'],
  ['November 2026', 'invalid-date'],
  ['8-10.12', 'invalid-date'],
  ['14-15 Nov', 'invalid-date'],
  ['Nov 14-15', 'invalid-date'],
  ['14/11/0026', 'invalid-date'],
  ['14/11/26 10.30', 'invalid-date'],
  ['15-14 November 2026', 'invalid-date'],
  ['14 or 21 November 2026', 'invalid-date'],
  ['2026-11-13T23:00:00Z', 'invalid-date'],
  ['27-03-14', 'invalid-date'],
  ['TBC', 'invalid-date'],
  ['46340', 'serial-date'],
  ['11/14/2026', 'month-first-date'],
  ['Sunday 14 November 2026', 'wrong-weekday'],
])('refuses "%s" as %s', (cell, reason) => {
  expect(parseDateCell(cell)).toEqual({ reason });
});

test('reads any date that date-fns writes day first, in both languages', () => {
  const patterns = ['P', 'PP', 'PPP', 'PPPP', 'Pp', 'EEE do MMM yy', 'd LLLL yyyy', 'd.M.yy'];
  fc.assert(
    fc.property(
      fc.nat(3650).map((dayCount) => addCalendarDays('2024-01-01', dayCount)),
      fc.constantFrom(...patterns),
      fc.constantFrom(enGB, pl),
      (date, pattern, locale) => {
        const cell = format(parseCalendarDate(date), pattern, { locale });

        expect({ cell, date: parseDateCell(cell).date }).toEqual({ cell, date });
      },
    ),
    { seed: 147, numRuns: 2000 },
  );
});
