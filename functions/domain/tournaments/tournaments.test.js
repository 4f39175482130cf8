import { getSavedTournamentUpdate, listPendingReminders } from './savedTournaments.js';
import {
  getReminderTime,
  getTournamentDatePresets,
  getTournamentPhase,
  isReminderPossible,
} from './tournamentDates.js';
import { getOrganiserLink } from './tournamentText.js';

const DATES = { startDate: '2026-11-14', endDate: '2026-11-15' };
const TOURNAMENT = { name: 'Open', status: 'published', ...DATES };

// A date-time string without an offset is local time.
const getLocalTime = (text) => new Date(text).getTime();

test.each([
  ['published', '2026-11-13', 'upcoming'],
  ['published', '2026-11-14', 'inProgress'],
  ['published', '2026-11-15', 'inProgress'],
  ['published', '2026-11-16', 'finished'],
  ['withdrawn', '2026-11-13', 'withdrawn'],
])('a %s tournament of 14–15 November on %s is %s', (status, today, expected) => {
  expect(getTournamentPhase({ ...TOURNAMENT, status }, today)).toBe(expected);
});

// The last two remind on the days that European clocks change.
test.each([
  ['2027-01-01', '2026-12-31T09:00'],
  ['2026-10-26', '2026-10-25T09:00'],
  ['2026-03-30', '2026-03-29T09:00'],
])('a tournament on %s is reminded at %s', (startDate, expected) => {
  expect(getReminderTime({ startDate })).toBe(getLocalTime(expected));
});

test.each([
  ['2026-11-13T08:59', true],
  ['2026-11-13T09:00', false],
  ['2026-11-14T07:00', false],
])('at %s a reminder for 14 November is possible: %s', (now, expected) => {
  expect(isReminderPossible(TOURNAMENT, getLocalTime(now))).toBe(expected);
});

test.each([
  ['2026-11-09', '2026-11-14'],
  ['2026-11-14', '2026-11-14'],
  ['2026-11-15', '2026-11-15'],
])('on %s "this weekend" runs from %s to Sunday', (today, fromDate) => {
  expect(getTournamentDatePresets(today).weekend).toEqual({ fromDate, toDate: '2026-11-15' });
});

test.each([
  ['https://www.example.org/open/', 'example.org/open'],
  ['http://example.org', 'example.org'],
  ['', undefined],
  ['example.org', undefined],
  ['javascript:alert(1)', undefined],
  ['tel:123', undefined],
  ['https://', undefined],
])('the link %j has the label %j', (infoUrl, expected) => {
  expect(getOrganiserLink({ infoUrl })?.label).toBe(expected);
});

describe('getSavedTournamentUpdate', () => {
  const record = { tournament: TOURNAMENT };

  test('is null when only fields outside the copy differ', () => {
    expect(getSavedTournamentUpdate(record, { ...TOURNAMENT, updatedAt: 5 })).toBeNull();
  });

  test('has no previousDates for a new name', () => {
    const listing = { ...TOURNAMENT, name: 'Masters' };
    expect(getSavedTournamentUpdate(record, listing)).toEqual({ tournament: listing });
  });

  test.each(['startDate', 'endDate'])('keeps previousDates when %s changes', (field) => {
    const listing = { ...TOURNAMENT, [field]: '2026-11-20' };
    expect(getSavedTournamentUpdate(record, listing).previousDates).toEqual(DATES);
  });
});

describe('listPendingReminders', () => {
  const nowMs = getLocalTime('2026-11-01T12:00');
  const createRecord = (fields) => ({ reminder: true, tournament: { ...TOURNAMENT, ...fields } });

  test.each([
    ['turned off', { ...createRecord(), reminder: false }],
    ['withdrawn', createRecord({ status: 'withdrawn' })],
    ['for today', createRecord({ startDate: '2026-11-01' })],
  ])('leaves out one that is %s', (_, record) => {
    expect(listPendingReminders([record], nowMs)).toEqual([]);
  });

  test('keeps the 64 soonest', () => {
    const soonest = Array.from({ length: 64 }, () => createRecord());
    const latest = createRecord({ startDate: '2027-01-01' });
    expect(listPendingReminders([latest, ...soonest], nowMs)).toEqual(soonest);
  });
});
