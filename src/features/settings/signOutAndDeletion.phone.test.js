import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut as endFirebaseSignIn } from 'firebase/auth';

import { readDocument } from '../../../dev/emulatorAdmin.js';
import { createFakePushService } from '../../../test/fakes/createFakePushService.js';
import { createTestAccount } from '../../../test/support/createTestAccount.js';
import { createTestClient } from '../../../test/support/createTestClient.js';
import { readSignInCode } from '../../../test/support/readSignInCode.js';
import { renderApp, renderHome } from '../../../test/support/renderApp.js';
import { testFetch } from '../../../test/support/testFetch.js';
import { press, typeInto } from '../../../test/support/userActions.js';
import { createAccountStorage } from '../../sync/accountStorage.js';

async function openSettings() {
  const app = await renderHome();
  await press('Profile and settings');
  return app;
}

async function renameOffline(app) {
  await app.setOnline(false);
  await press('Edit profile');
  await typeInto('Your name', 'Renamed');
  await press('Save');
  await screen.findByText('Profile saved');
}

function waitForSignInScreen() {
  return screen.findByRole('button', { name: 'Sign in' });
}

async function expireSignInWithPendingWrite() {
  const app = await openSettings();
  await renameOffline(app);
  // The SDK makes this call itself when the server rejects its token.
  await act(() => endFirebaseSignIn(app.firebase.auth));
  await waitForSignInScreen();
  await app.setOnline(true);
  return app;
}

function listStoredItems(storage, { userId }) {
  return [...storage.items].filter((item) => item.join().includes(userId));
}

function readProfile({ userId }) {
  return readDocument(`profiles/${userId}`);
}

async function startDeletion() {
  await press('Delete account');
  await press('Delete my account');
}

async function deleteWithPassword(password) {
  await startDeletion();
  await typeInto('Password', password);
  await press('Delete for good');
}

describe('sign-out', () => {
  test('leaves no data, exported file or reminder on the phone', async () => {
    const { account, storage, push, fileSharing } = await openSettings();
    await press(/Export my data/);
    await waitFor(() => expect(fileSharing.files).toHaveLength(1));
    await push.schedule(Date.now() + 60_000, 'Winter Open');

    await press('Sign out');

    await waitForSignInScreen();
    expect(listStoredItems(storage, account)).toEqual([]);
    expect(fileSharing.files).toEqual([]);
    expect(await push.listScheduled()).toEqual([]);
  });

  test('takes this phone’s push token out of the profile', async () => {
    const push = createFakePushService({ token: 'device-token', permission: 'granted' });
    const { account, storage } = await renderHome({}, { push });
    await waitFor(() =>
      expect(storage.items.has(`baulkline/${account.userId}/values/storedPushToken`)).toBe(true),
    );
    await press('Profile and settings');

    await press('Sign out');

    await waitForSignInScreen();
    expect(await readProfile(account)).toMatchObject({ pushToken: null });
  });

  test('pushes the outbox first', async () => {
    const app = await openSettings();
    await renameOffline(app);
    testFetch.reset();

    await press('Sign out');

    await waitForSignInScreen();
    expect(await readProfile(app.account)).toMatchObject({ displayName: 'Renamed' });
  });

  test('asks before losing an unsynced change, and keeps it on refusal', async () => {
    await renameOffline(await openSettings());

    await press('Sign out');
    await screen.findByText(/1 change hasn’t synced yet/);
    await press('Stay signed in');

    expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('asks before losing a draft', async () => {
    const app = await renderHome();
    await createAccountStorage(app.storage, app.account.userId).write([
      ['values/draft/note', 'Stay down'],
    ]);
    await app.restart();

    await press('Profile and settings');
    await press('Sign out');

    expect(await screen.findByText(/an unsaved draft/)).toBeOnTheScreen();
  });

  test('an expired sign-in keeps the outbox for the next sign-in', async () => {
    const app = await expireSignInWithPendingWrite();

    await act(() => app.auth.signIn(app.account));

    await waitFor(async () =>
      expect(await readProfile(app.account)).toMatchObject({ displayName: 'Renamed' }),
    );
  });

  test('another account sees nothing that an expired sign-in kept', async () => {
    const app = await expireSignInWithPendingWrite();
    const nextAccount = await createTestAccount({ profile: { displayName: 'Next Player' } });

    await act(() => app.auth.signIn(nextAccount));
    await press('Profile and settings');

    expect(await screen.findByText('Next Player')).toBeOnTheScreen();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('erases the server and the phone after the password', async () => {
    const { account, storage } = await openSettings();

    await deleteWithPassword(account.password);

    await waitForSignInScreen();
    expect(await readProfile(account)).toBeNull();
    expect(listStoredItems(storage, account)).toEqual([]);
  });

  test('on another phone erases what an expired sign-in kept on this one', async () => {
    const app = await expireSignInWithPendingWrite();
    const otherPhone = await createTestClient(app.account);
    await otherPhone.callables.call('deleteAccount', {});
    await otherPhone.close();

    await app.restart();

    await waitFor(() => expect(listStoredItems(app.storage, app.account)).toEqual([]));
  });

  test('takes an e-mailed code from a player without a password', async () => {
    const account = await createTestAccount({ password: undefined });
    const { auth } = await renderApp();
    // Signing in by code would start the one-minute wait. The emulator takes plain JSON as a token.
    await act(() => auth.signInWithToken(JSON.stringify({ uid: account.userId })));
    await press('Profile and settings');

    await startDeletion();
    await press('Send me a code');
    await screen.findByLabelText('Sign-in code');
    await typeInto('Sign-in code', readSignInCode(account.email));
    await press('Delete for good');

    await waitForSignInScreen();
    expect(await readProfile(account)).toBeNull();
  });

  test('completes on retry when the response was lost', async () => {
    const { account } = await openSettings();
    testFetch.intercept(async ({ url, sendRequest }) => {
      const response = await sendRequest();
      if (url.endsWith('/deleteAccount')) {
        throw new TypeError('Network request failed');
      }
      return response;
    });
    await deleteWithPassword(account.password);
    await screen.findByText(/The deletion didn’t finish/);
    testFetch.reset();

    await press('Try again');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
