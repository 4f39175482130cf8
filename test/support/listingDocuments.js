import { randomUUID } from 'node:crypto';

import { addCalendarDays, getToday } from '@baulkline/domain';
import { collection, getDocs, query, where, writeBatch } from 'firebase/firestore/lite';

import { adminFirestore, writeDocuments } from '../../dev/emulatorAdmin.js';
import { fromSnapshot } from '../../src/services/firestoreDocuments.js';

export const EDITOR_PROFILE = { city: 'Sheffield', country: 'UK', isEditor: true };

/** Returns the fields of a one-day draft in Leeds, `daysAhead` days from today. */
export function createListingFields({ daysAhead = 20, ...fields } = {}) {
  const date = addCalendarDays(getToday(), daysAhead);
  return {
    name: 'Winter Open',
    country: 'UK',
    city: 'Leeds',
    venue: 'The Long Rest',
    startDate: date,
    endDate: date,
    format: 'Best of 5',
    level: 'open',
    entryFeeText: '£20',
    infoUrl: '',
    status: 'draft',
    ...fields,
  };
}

/** Stores an editor's listings, each given by its overrides of `createListingFields`. */
export function writeEditorListings(editorId, listings) {
  return writeDocuments(
    listings.map((fields) => ({
      path: `tournaments/${randomUUID()}`,
      data: { ...createListingFields(fields), editorId, updatedAt: Date.now() },
    })),
  );
}

async function readSnapshots(editorId) {
  const tournaments = collection(adminFirestore, 'tournaments');
  return (await getDocs(query(tournaments, where('editorId', '==', editorId)))).docs;
}

export async function readEditorListings(editorId) {
  return (await readSnapshots(editorId)).map(fromSnapshot);
}

/** Published listings are public, so a test removes its own from the shared emulator. */
export async function deleteEditorListings(editorId) {
  const batch = writeBatch(adminFirestore);
  (await readSnapshots(editorId)).forEach((snapshot) => batch.delete(snapshot.ref));
  await batch.commit();
}
