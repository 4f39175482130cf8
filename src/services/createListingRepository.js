import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { fromSnapshot } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

/** An editor's own tournaments. Every write needs a connection. */
export function createListingRepository(firestore) {
  const getReference = (id) => doc(firestore, 'tournaments', id);
  const addTimestamp = (fields) => ({ ...fields, updatedAt: serverTimestamp() });
  return {
    async fetchListings(editorId) {
      const listingsQuery = query(
        collection(firestore, 'tournaments'),
        where('editorId', '==', editorId),
      );
      return (await withTimeout(getDocs(listingsQuery))).docs.map(fromSnapshot);
    },

    /** Writes all of `listings` or none. The caller chooses each `id`, so a retry adds no copy. */
    createListings(editorId, listings) {
      const batch = writeBatch(firestore);
      for (const { id, ...fields } of listings) {
        batch.set(getReference(id), addTimestamp({ ...fields, editorId }));
      }
      return withTimeout(batch.commit());
    },

    /** Sets `fields` on every listing of `ids` or on none, and leaves their other fields. */
    updateListings(ids, fields) {
      const batch = writeBatch(firestore);
      for (const id of ids) {
        batch.update(getReference(id), addTimestamp(fields));
      }
      return withTimeout(batch.commit());
    },

    deleteDraft(id) {
      return withTimeout(deleteDoc(getReference(id)));
    },
  };
}
