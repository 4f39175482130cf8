import { randomUUID } from 'node:crypto';

import { addCalendarDays, getToday } from '@baulkline/domain';
import { doc, writeBatch } from 'firebase/firestore/lite';

import { adminFirestore, writeDocuments } from '../../dev/emulatorAdmin.js';

const MAX_BATCH_SIZE = 500;

/** Returns the `startDate` and `endDate` of a tournament that starts `dayOffset` days from today. */
export function getDatesFromToday(dayOffset, dayCount = 1) {
  const startDate = addCalendarDays(getToday(), dayOffset);
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

/**
 * Listings in the collection that all tests share. Every venue holds `searchText`, so a search for
 * it finds only these. Call `deleteAll()` when done.
 */
export function createTestTournaments() {
  const searchText = randomUUID().slice(0, 8);
  const writtenIds = new Set();

  function createListing(fields) {
    return {
      id: randomUUID(),
      name: 'Test Open',
      country: 'PL',
      city: 'Łódź',
      venue: `Hall ${searchText}`,
      ...getDatesFromToday(20, 2),
      format: 'Best of 5',
      level: 'open',
      entryFeeText: '80 zł',
      infoUrl: 'https://example.org/test-open',
      status: 'published',
      ...fields,
    };
  }

  return {
    searchText,

    /** Writes one listing for each object of overrides, and returns them. A known `id` is replaced. */
    async write(...fieldSets) {
      const listings = fieldSets.map(createListing);
      listings.forEach(({ id }) => writtenIds.add(id));
      await writeDocuments(
        listings.map(({ id, ...fields }) => ({
          path: `tournaments/${id}`,
          data: { ...fields, editorId: null, updatedAt: Date.now() },
        })),
      );
      return listings;
    },

    async deleteAll() {
      const ids = [...writtenIds];
      writtenIds.clear();
      while (ids.length > 0) {
        const batch = writeBatch(adminFirestore);
        ids
          .splice(0, MAX_BATCH_SIZE)
          .forEach((id) => batch.delete(doc(adminFirestore, 'tournaments', id)));
        await batch.commit();
      }
    },
  };
}
