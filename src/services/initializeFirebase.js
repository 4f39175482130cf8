import { FUNCTIONS_REGION } from '@baulkline/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/** Called once by an entry point. `appName` separates several clients in one process. */
export function initializeFirebase({ config, persistence, appName }) {
  // Firestore logs the body of a failed request, which holds the player's text.
  setLogLevel('silent');
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
