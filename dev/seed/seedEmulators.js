import { callAuthAdmin } from '../emulatorAdmin.js';
import { createAccount } from './createAccount.js';
import { createSampleTraining } from './createSampleTraining.js';

export const TEST_PASSWORD = 'baulkline-dev';
export const TEST_LOGINS = {
  player: {
    email: 'player@example.test',
    description: 'club player in Łódź, with history and a plan',
  },
  editor: { email: 'editor@example.test', description: 'tournament editor in Sheffield' },
  newcomer: { email: 'new@example.test', description: 'no profile yet' },
};

function createLogin(name, options) {
  return createAccount({ email: TEST_LOGINS[name].email, password: TEST_PASSWORD, ...options });
}

/** Creates the test logins and their data, unless the emulators already hold users. */
export async function seedEmulators() {
  const { recordsCount } = await callAuthAdmin('accounts:query', { returnUserInfo: false });
  if (Number(recordsCount) > 0) {
    return;
  }
  await createLogin('editor', {
    profile: { displayName: 'Listings Editor', city: 'Sheffield', country: 'UK', isEditor: true },
  });
  await createLogin('player', { createRecords: createSampleTraining });
  await createLogin('newcomer', { profile: null });
}
