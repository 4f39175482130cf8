import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';

import { FIREBASE_CONFIG, LOOPBACK_HOST, PORTS } from '../../dev/stackConfig.js';

setLogLevel('silent');

export function createUserId() {
  return randomUUID().replaceAll('-', '');
}

/** Returns a Firestore client with an ID token for `userId`; null is an anonymous visitor. */
export function connectAs(userId, claims = { email_verified: true }) {
  const firestore = getFirestore(initializeApp(FIREBASE_CONFIG, randomUUID()));
  const options = userId ? { mockUserToken: { sub: userId, ...claims } } : {};
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, options);
  return firestore;
}

/** Commits `[{ path, data }]` in one batch. A null `data` deletes the document. */
export function commitDocuments(firestore, documents) {
  const batch = writeBatch(firestore);
  for (const { path, data } of documents) {
    if (data) {
      batch.set(doc(firestore, path), data);
    } else {
      batch.delete(doc(firestore, path));
    }
  }
  return batch.commit();
}

/** Resolves to "accepted" or "refused". Any other failure rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'accepted';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'refused';
    }
    throw error;
  }
}
