import { addCalendarDays, parseCalendarDate } from '@baulkline/domain';
import { endOfDay } from 'date-fns/endOfDay';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { createFailure } from './failures.js';

// An event id from another phone can name an unrelated event here, so the notes carry a marker.
function getMarker({ key }) {
  return `[Baulkline ${key}]`;
}

function hasMarker(nativeEvent, event) {
  return Boolean(nativeEvent?.notes?.includes(getMarker(event)));
}

/** Android takes UTC midnights and an exclusive end. iOS takes local times within the days. */
function getAllDayRange({ startDate, endDate }) {
  if (Platform.OS === 'android') {
    return {
      startDate: new Date(`${startDate}T00:00:00Z`),
      endDate: new Date(`${addCalendarDays(endDate, 1)}T00:00:00Z`),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  return { startDate: parseCalendarDate(startDate), endDate: endOfDay(parseCalendarDate(endDate)) };
}

function toNativeFields(event) {
  return {
    title: event.title,
    location: event.location,
    notes: `${event.notes}\n\n${getMarker(event)}`.trim(),
    allDay: true,
    ...getAllDayRange(event),
  };
}

async function listWritableCalendars() {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

async function getTargetCalendar() {
  const calendars = await listWritableCalendars();
  if (calendars.length === 0) {
    throw createFailure('no-calendar', 'getCalendars returned no writable event calendar');
  }
  if (Platform.OS === 'ios') {
    return Calendar.getDefaultCalendarSync();
  }
  // Android has no default calendar.
  const visibleCalendars = calendars.filter(({ isVisible }) => isVisible);
  return visibleCalendars.find(({ isPrimary }) => isPrimary) ?? visibleCalendars[0] ?? calendars[0];
}

async function findOwnEventById(event) {
  // Both platforms reject an unknown id, with errors that have no code in common.
  const nativeEvent = await Calendar.ExpoCalendarEvent.get(event.id).catch(() => null);
  return hasMarker(nativeEvent, event) ? nativeEvent : null;
}

async function findOwnEventByDate(event) {
  const { startDate, endDate } = getAllDayRange(event);
  const calendars = await listWritableCalendars();
  // The module's own listEvents returns events whose `update` does not serialize dates.
  const eventLists = await Promise.all(
    calendars.map((calendar) => calendar.listEvents(startDate, endDate)),
  );
  return eventLists.flat().find((nativeEvent) => hasMarker(nativeEvent, event));
}

// The id alone is not enough. An event synced from another phone has a new one, and on iOS the
// library returns calendarItemIdentifier as the id but looks an event up by eventIdentifier.
async function findOwnEvent(event) {
  return (event.id && (await findOwnEventById(event))) || findOwnEventByDate(event);
}

/**
 * All-day events in the phone's calendar. An `event` is `{ key, title, location, notes, startDate,
 * endDate }`, with inclusive calendar dates. A `storedEvent` is one as it was last written, with
 * its `id` when known. Only an event that was created with the same `key` is ever changed.
 */
export function createCalendarService() {
  return {
    /** Resolves to "granted", "denied" or "undetermined", as does `requestPermission`. */
    getPermission: async () => (await Calendar.getCalendarPermissions()).status,
    requestPermission: async () => (await Calendar.requestCalendarPermissions()).status,

    /** Resolves to the event's id on this phone, or null. */
    async findEventId(storedEvent) {
      return (await findOwnEvent(storedEvent))?.id ?? null;
    },

    /** Resolves to the new event's id. Rejects with reason "no-calendar" when none is writable. */
    async createEvent(event) {
      const calendar = await getTargetCalendar();
      return (await calendar.createEvent(toNativeFields(event))).id;
    },

    async updateEvent(storedEvent, event) {
      await (await findOwnEvent(storedEvent))?.update(toNativeFields(event));
    },

    async deleteEvent(storedEvent) {
      await (await findOwnEvent(storedEvent))?.delete();
    },
  };
}
