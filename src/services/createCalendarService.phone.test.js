import { Platform } from 'react-native';

import { fakeNativeCalendar } from '../../test/fakes/fakeNativeCalendar.js';

import { createCalendarService } from './createCalendarService.js';

// jest-expo presents itself as Expo Go, where the library behaves differently.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const EVENT = {
  key: 'winter-open',
  title: 'Winter Open',
  location: 'Łódź',
  notes: 'Best of 5',
  startDate: '2026-11-14',
  endDate: '2026-11-15',
};
const calendar = createCalendarService();

beforeEach(() => fakeNativeCalendar.reset());

async function storeEvent() {
  return { ...EVENT, id: await calendar.createEvent(EVENT) };
}

test('covers exactly 14 and 15 November, in any time zone', async () => {
  const { id } = await storeEvent();

  const expectedRange = Platform.select({
    android: {
      startDate: '2026-11-14T00:00:00.000Z',
      endDate: '2026-11-16T00:00:00.000Z',
      timeZone: 'UTC',
    },
    ios: {
      startDate: new Date(2026, 10, 14).toISOString(),
      endDate: new Date(2026, 10, 15, 23, 59, 59, 999).toISOString(),
    },
  });
  expect(fakeNativeCalendar.events.get(id)).toMatchObject({ allDay: true, ...expectedRange });
});

test('writes to the default or primary calendar', async () => {
  const { id } = await storeEvent();

  expect(fakeNativeCalendar.events.get(id).calendarId).toBe('personal');
});

test('rejects with "no-calendar" when no calendar is writable', async () => {
  fakeNativeCalendar.calendars = [{ id: 'holidays', allowsModifications: false }];

  await expect(storeEvent()).rejects.toMatchObject({ details: { reason: 'no-calendar' } });
});

test.each([null, 'id-from-another-phone'])('finds its event by date when id is %s', async (id) => {
  const storedEvent = await storeEvent();

  expect(await calendar.findEventId({ ...EVENT, id })).toBe(storedEvent.id);
});

test('moves its event', async () => {
  const storedEvent = await storeEvent();
  const movedEvent = { ...EVENT, startDate: '2026-12-05', endDate: '2026-12-05' };

  await calendar.updateEvent(storedEvent, movedEvent);

  expect(await calendar.findEventId(movedEvent)).toBe(storedEvent.id);
  expect(await calendar.findEventId(EVENT)).toBeNull();
});

test('deletes its event', async () => {
  await calendar.deleteEvent(await storeEvent());

  expect(fakeNativeCalendar.events.size).toBe(0);
});

test.each([null, 'Bring the X-ray', '[Baulkline winter-open-2]'])(
  'leaves alone an event with the same id and dates whose notes are %j',
  async (notes) => {
    const storedEvent = await storeEvent();
    const unrelatedEvent = { ...fakeNativeCalendar.events.get(storedEvent.id), notes };
    fakeNativeCalendar.events.set(storedEvent.id, { ...unrelatedEvent });

    await calendar.updateEvent(storedEvent, { ...EVENT, title: 'Changed' });
    await calendar.deleteEvent(storedEvent);

    expect([...fakeNativeCalendar.events.values()]).toEqual([unrelatedEvent]);
  },
);

test('reads and requests the permission', async () => {
  expect(await calendar.getPermission()).toBe('undetermined');
  expect(await calendar.requestPermission()).toBe('granted');
});
