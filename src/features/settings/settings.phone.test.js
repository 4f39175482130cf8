import { screen, waitFor } from '@testing-library/react-native';

import { listEmailLinks, readDocument } from '../../../dev/emulatorAdmin.js';
import { createSampleTraining } from '../../../dev/seed/createSampleTraining.js';
import { createTestCredentials } from '../../../test/support/createTestAccount.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { press, setSwitch, typeInto } from '../../../test/support/userActions.js';

async function openSettings(accountOptions) {
  const app = await renderHome(accountOptions);
  await press('Profile and settings');
  return app;
}

function waitForProfile({ userId }, expectedFields) {
  return waitFor(async () =>
    expect(await readDocument(`profiles/${userId}`)).toMatchObject(expectedFields),
  );
}

async function requestEmailChange(newEmail, password) {
  await press(/Contact e-mail/);
  await typeInto('New e-mail', newEmail);
  await press('Continue');
  await typeInto('Password', password);
  await press('Send the link');
}

test('saves an edited profile', async () => {
  const { account } = await openSettings();

  await press('Edit profile');
  await typeInto('Town or city', ' Sheffield ');
  await press('Advanced', 'radio');
  await press('Save');

  await waitForProfile(account, { city: 'Sheffield', country: 'UK', level: 'advanced' });
});

test('counts a change made offline in the sync status', async () => {
  const app = await openSettings();
  await app.setOnline(false);

  await press('Edit profile');
  await press('Beginner', 'radio');
  await press('Save');

  expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('switches the language', async () => {
  await openSettings();

  await press(/Language/);
  await press('Polski', 'radio');

  expect(await screen.findByText('Ustawienia')).toBeOnTheScreen();
});

test('withdraws AI consent on the server', async () => {
  const { account } = await openSettings();

  await setSwitch('AI coach', false);

  await waitForProfile(account, { aiConsentAt: null });
});

test('shares the account’s data as a JSON file', async () => {
  const createRecords = (seed) => createSampleTraining({ ...seed, sessionCount: 3 });
  const { account, fileSharing } = await openSettings({ createRecords });

  await press(/Export my data/);

  await waitFor(() => expect(fileSharing.files).toHaveLength(1));
  expect(JSON.parse(fileSharing.files[0].text)).toMatchObject({
    account: { email: account.email },
    collections: {
      profiles: [{ city: 'Łódź', createdAt: expect.stringMatching(/^\d{4}-.*Z$/) }],
      loggedSessions: { length: 3 },
    },
  });
});

test('changes the e-mail once the link to the new address is opened', async () => {
  const { account, auth } = await openSettings();
  const { email } = createTestCredentials();
  await requestEmailChange(email, account.password);
  await screen.findByText('Check your inbox');

  await fetch((await listEmailLinks(email))[0]);

  const { user } = await auth.signIn({ ...account, email });
  expect(user.uid).toBe(account.userId);
});

test('sends no e-mail change link after a wrong password', async () => {
  await openSettings();
  const { email } = createTestCredentials();

  await requestEmailChange(email, 'wrong-horse');

  await screen.findByText('That’s not your password.');
  expect(await listEmailLinks(email)).toEqual([]);
});
