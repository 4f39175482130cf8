import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/stackConfig.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createFakeCoachModel } from '../fakes/createFakeCoachModel.js';

export const adminApp = initializeApp({ projectId: PROJECT_ID });

afterAll(async () => {
  await getFirestore(adminApp).terminate();
  await deleteApp(adminApp);
});

/**
 * Runs the real functions in this process, against the emulators' data. `model` overrides methods
 * of the fake model, and `mailer` and `getNowMs` go to `createFunctions`.
 * Returns `callFunction(name, { account, data, token, rawRequest, onChunk })`.
 */
export function createTestFunctions({ model, ...dependencies } = {}) {
  const functions = createFunctions({
    app: adminApp,
    model: { ...createFakeCoachModel(), ...model },
    ...dependencies,
  });
  return function callFunction(name, { account, data, token, rawRequest, onChunk = () => {} }) {
    const auth = account && {
      uid: account.userId,
      token: { email: account.email, email_verified: true, ...token },
    };
    const response = {
      sendChunk: async (chunk) => onChunk(chunk),
      signal: new AbortController().signal,
    };
    return functions[name].run({ auth, data, rawRequest, acceptsStreaming: true }, response);
  };
}
