// Operator access to the emulators, for the seed and the tests. It uses the client SDK with the
// emulators' "owner" token, which also loads under Jest's phone presets.
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { fromSnapshot, toDocumentFields, toDocuments } from '../src/services/firestoreDocuments.js';

import { FIREBASE_CONFIG, LOOPBACK_HOST, PORTS, PROJECT_ID } from './stackConfig.js';

const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
const MAX_BATCH_SIZE = 500;

export const adminFirestore = getFirestore(initializeApp(FIREBASE_CONFIG, 'emulator-admin'));
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, PORTS.firestore, {
  mockUserToken: 'owner',
});

/** Calls an Identity Toolkit method, such as "accounts:update", as the project's owner. */
export async function callAuthAdmin(method, body) {
  const response = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/${method}`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${method} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Returns the new user's id. */
export async function createAuthUser({ email, password, isEmailVerified = true }) {
  return (await callAuthAdmin('accounts', { email, password, emailVerified: isEmailVerified }))
    .localId;
}

/** Returns the links that Firebase Auth has e-mailed to `email`, oldest first. */
export async function listEmailLinks(email) {
  const response = await fetch(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes
    .filter((code) => (code.newEmail ?? code.email) === email)
    .map((code) => code.oobLink);
}

/** Writes `[{ path, data }]`. A numeric `...At` field becomes a Timestamp. */
export async function writeDocuments(documents) {
  for (let start = 0; start < documents.length; start += MAX_BATCH_SIZE) {
    const batch = writeBatch(adminFirestore);
    for (const { path, data } of documents.slice(start, start + MAX_BATCH_SIZE)) {
      batch.set(doc(adminFirestore, path), toDocumentFields(data));
    }
    await batch.commit();
  }
}

/** Writes synced records, given by collection, as if one of the user's phones had pushed them. */
export function writeRecords(userId, recordsByCollection) {
  const nowMs = Date.now();
  const version = { createdAt: nowMs, updatedAt: nowMs, isDeleted: false };
  return writeDocuments(
    Object.entries(recordsByCollection).flatMap(([name, records]) =>
      records.flatMap((record) => toDocuments(userId, name, { ...version, ...record })),
    ),
  );
}

export async function readDocument(path) {
  const snapshot = await getDoc(doc(adminFirestore, path));
  return snapshot.exists() ? fromSnapshot(snapshot) : null;
}

/** Returns a user's documents in a collection, tombstones included. */
export async function readRows(collectionName, userId) {
  const rowsQuery = query(
    collection(adminFirestore, collectionName),
    where('userId', '==', userId),
  );
  return (await getDocs(rowsQuery)).docs.map(fromSnapshot);
}
