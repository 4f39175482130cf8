import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { initializeFirebase } from '../src/services/initializeFirebase.js';

import { FIREBASE_CONFIG, LOOPBACK_HOST, PORTS } from './stackConfig.js';

/** Returns a Firebase client, as `initializeFirebase` does, that talks to the local stack. */
export function connectToEmulators({ host = LOOPBACK_HOST, persistence, appName }) {
  const firebase = initializeFirebase({ config: FIREBASE_CONFIG, persistence, appName });
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, PORTS.functions);
  return firebase;
}
