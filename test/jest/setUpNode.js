import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/stackConfig.js';
import { testFetch } from '../support/testFetch.js';

globalThis.fetch = testFetch.fetch;

// The Admin SDK reads these to find the emulators.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
