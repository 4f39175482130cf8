import { formatTournamentLocation, getToday } from '@baulkline/domain';
import pLimit from 'p-limit';

import { getSavedRecords, updateSavedRecord } from '../saved/savedRecords.js';

/** The local value that maps a saved record's id to its event as last written on this phone. */
export const STORED_EVENTS = 'calendarEvents';

// One task at a time, so that a reconciliation never sees an addition half done.
const enqueueTask = pLimit(1);

function createEvent({ tournamentId, tournament }) {
  const { name, format, entryFeeText, infoUrl, startDate, endDate } = tournament;
  return {
    key: tournamentId,
    title: name,
    location: formatTournamentLocation(tournament),
    notes: [format, entryFeeText, infoUrl].filter(Boolean).join('\n'),
    startDate,
    endDate,
  };
}

/** Returns where an event that another phone added may be: on the current or the previous dates. */
function listEventCandidates(record) {
  return [record?.tournament, record?.previousDates]
    .filter(Boolean)
    .map(({ startDate, endDate }) => ({
      id: record.calendarEventId,
      key: record.tournamentId,
      startDate,
      endDate,
    }));
}

/** Keeps the phone's calendar in step with the saved tournaments. It needs the permission. */
export function createCalendarSync({ calendar, store, engine }) {
  const getRecords = () => getSavedRecords(store);
  const getStoredEvents = () => store.getValue(STORED_EVENTS) ?? {};

  function setStoredEvent(recordId, storedEvent) {
    const { [recordId]: previousEvent, ...otherEvents } = getStoredEvents();
    const events = storedEvent ? { ...otherEvents, [recordId]: storedEvent } : otherEvents;
    return previousEvent || storedEvent ? store.setValue(STORED_EVENTS, events) : undefined;
  }

  function saveEventId(recordId, calendarEventId) {
    return updateSavedRecord({ store, engine }, recordId, { calendarEventId });
  }

  /** Returns the record's event in this phone's calendar, or null. */
  async function findStoredEvent(recordId) {
    const knownEvent = getStoredEvents()[recordId];
    const candidates = knownEvent ? [knownEvent] : listEventCandidates(getRecords()[recordId]);
    for (const candidate of candidates) {
      const id = await calendar.findEventId(candidate);
      if (id) {
        return { ...candidate, id };
      }
    }
    return null;
  }

  async function reconcileEvent(recordId) {
    const storedEvent = await findStoredEvent(recordId);
    const record = getRecords()[recordId];
    // An event that the player deleted in the calendar app is not brought back.
    if (!storedEvent) {
      return setStoredEvent(recordId, null);
    }
    // `calendarEventId` does not decide: a write from a stale phone can reset it to null.
    if (record?.tournament.status !== 'published') {
      await calendar.deleteEvent(storedEvent);
      return setStoredEvent(recordId, null);
    }
    const event = createEvent(record);
    if (Object.keys(event).some((field) => event[field] !== storedEvent[field])) {
      await calendar.updateEvent(storedEvent, event);
      await setStoredEvent(recordId, { ...event, id: storedEvent.id });
    }
  }

  // A tournament that has been played stays in the calendar as the player's history.
  function listCurrentRecordIds() {
    const today = getToday();
    const storedEvents = getStoredEvents();
    const addedRecords = Object.values(getRecords()).filter(
      ({ id, calendarEventId }) => storedEvents[id] || calendarEventId,
    );
    const datesById = {
      ...storedEvents,
      ...Object.fromEntries(addedRecords.map(({ id, tournament }) => [id, tournament])),
    };
    return Object.keys(datesById).filter((id) => datesById[id].endDate >= today);
  }

  return {
    /** Updates the events of changed tournaments, and deletes those of withdrawn or unsaved ones. */
    reconcile: () =>
      enqueueTask(async () => {
        for (const recordId of listCurrentRecordIds()) {
          await reconcileEvent(recordId);
        }
      }),

    /** Adds a saved tournament's event, unless the calendar already holds it. */
    addEvent: (recordId) =>
      enqueueTask(async () => {
        const event = createEvent(getRecords()[recordId]);
        const storedEvent = (await findStoredEvent(recordId)) ?? {
          ...event,
          id: await calendar.createEvent(event),
        };
        await setStoredEvent(recordId, storedEvent);
        await saveEventId(recordId, storedEvent.id);
      }),

    removeEvent: (recordId) =>
      enqueueTask(async () => {
        const storedEvent = await findStoredEvent(recordId);
        if (storedEvent) {
          await calendar.deleteEvent(storedEvent);
        }
        await setStoredEvent(recordId, null);
        await saveEventId(recordId, null);
      }),
  };
}
