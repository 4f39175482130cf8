import { createListingMatcher, moveListingDates, selectListingsByStatus } from './listings.js';

const LISTING = { name: 'Łódź Open', city: 'Łódź', startDate: '2026-11-14' };

test.each([
  [{ name: 'lodz  OPEN', city: 'Lodz' }, true],
  [{ startDate: '2026-11-21' }, false],
  [{ city: 'Kalisz' }, false],
])('a tournament that differs by %j is already listed: %s', (fields, isListed) => {
  expect(createListingMatcher([LISTING])({ ...LISTING, ...fields })).toBe(isListed);
});

test('lists upcoming listings soonest first and finished ones latest first', () => {
  const [oldest, past, current, future] = ['01', '02', '03', '04'].map((day) => {
    const date = `2026-11-${day}`;
    return { ...LISTING, status: 'draft', startDate: date, endDate: date };
  });
  const listings = [future, oldest, { ...future, status: 'published' }, current, past];

  expect(selectListingsByStatus(listings, 'draft', '2026-11-03')).toEqual({
    upcoming: [current, future],
    finished: [past, oldest],
  });
});

test.each([
  [{ startDate: '2026-11-14', endDate: '2026-11-15' }, '2026-12-01'],
  [{ startDate: '2026-11-14', endDate: null }, null],
  [{ startDate: null, endDate: '2026-12-02' }, '2026-12-02'],
])('moving %j to 30 November ends it on %s', (dates, endDate) => {
  expect(moveListingDates(dates, '2026-11-30')).toEqual({ startDate: '2026-11-30', endDate });
});
