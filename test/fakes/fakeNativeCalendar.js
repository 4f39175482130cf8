// Stands in for expo-calendar's native module, so that the library's own JavaScript runs in tests.
// Import it before expo-calendar. Its behavior follows the library's Swift and Kotlin source.
import { Platform } from 'react-native';

/** What the phone holds. `events` maps an id to the fields that the native side received. */
export const fakeNativeCalendar = {
  reset() {
    this.status = 'undetermined';
    this.events = new Map();
    this.calendars = [
      { id: 'holidays', allowsModifications: false, isVisible: true },
      { id: 'work', allowsModifications: true, isVisible: true },
      { id: 'personal', allowsModifications: true, isVisible: true, isPrimary: true },
    ];
  },
};

function loadEvent(id) {
  return { id, ...fakeNativeCalendar.events.get(id) };
}

class ExpoCalendar {
  async createEvent(fields) {
    const id = String(fakeNativeCalendar.events.size + 1);
    fakeNativeCalendar.events.set(id, { ...fields, calendarId: this.id });
    return loadEvent(id);
  }

  async listEvents(startDate, endDate) {
    return [...fakeNativeCalendar.events.keys()]
      .map(loadEvent)
      .filter((event) => event.calendarId === this.id)
      .filter((event) => event.startDate <= endDate && event.endDate >= startDate);
  }
}

class ExpoCalendarEvent {
  async update(fields) {
    Object.assign(fakeNativeCalendar.events.get(this.id), fields);
  }

  async delete() {
    fakeNativeCalendar.events.delete(this.id);
  }
}

globalThis.expo.modules.CalendarNext = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => ({ status: fakeNativeCalendar.status }),
  requestCalendarPermissions: async () => ({ status: 'granted' }),
  getDefaultCalendarSync: () => ({ id: 'personal' }),

  async getCalendars(entityType) {
    if (Platform.OS === 'ios' && entityType !== 'event') {
      throw new Error(`entityType ${entityType} needs the Reminders permission`);
    }
    return fakeNativeCalendar.calendars.map((calendar) => ({ ...calendar }));
  },

  async getEventById(id) {
    // iOS looks up eventIdentifier, while an event's `id` is its calendarItemIdentifier.
    if (Platform.OS === 'ios') {
      throw new Error(`Event with id ${id} could not be found`);
    }
    return fakeNativeCalendar.events.has(id) ? loadEvent(id) : null;
  },
};
