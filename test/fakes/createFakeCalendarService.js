import { createFakePermission } from './createFakePermission.js';

/** A calendar in memory. `events` maps ids to events, and `calls` records every write. */
export function createFakeCalendarService(permissionOptions = {}) {
  const calls = [];
  const events = new Map();

  function findOwnEventId({ id: knownId, key, startDate }) {
    const entry = [...events].find(
      ([id, event]) => event.key === key && (id === knownId || event.startDate === startDate),
    );
    return entry?.[0] ?? null;
  }

  return {
    ...createFakePermission(permissionOptions, calls),
    calls,
    events,
    findEventId: async (storedEvent) => findOwnEventId(storedEvent),
    async createEvent(event) {
      const id = `event-${calls.length}`;
      calls.push({ method: 'createEvent', event });
      events.set(id, event);
      return id;
    },
    async updateEvent(storedEvent, event) {
      const id = findOwnEventId(storedEvent);
      calls.push({ method: 'updateEvent', id, event });
      if (id) {
        events.set(id, event);
      }
    },
    async deleteEvent(storedEvent) {
      const id = findOwnEventId(storedEvent);
      calls.push({ method: 'deleteEvent', id });
      events.delete(id);
    },
  };
}
