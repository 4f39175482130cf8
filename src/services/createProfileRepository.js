import { doc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';

import { toDocumentFields } from './firestoreDocuments.js';
import { withTimeout } from './withTimeout.js';

export function createProfileRepository(firestore) {
  return {
    /** Writes `aiConsentAt` or `pushToken`, which bypass the outbox and need a connection. */
    updateOnlineFields(userId, fields) {
      const data = { ...toDocumentFields(fields), syncedAt: serverTimestamp() };
      return withTimeout(updateDoc(doc(firestore, 'profiles', userId), data));
    },
  };
}
