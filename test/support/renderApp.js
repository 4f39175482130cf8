import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { connectToEmulators } from '../../dev/connectToEmulators.js';
import { App } from '../../src/App.js';
import { LANGUAGE_KEY } from '../../src/i18n/LanguageProvider.js';
import { createServices } from '../../src/services/createServices.js';
import { createFakeCalendarService } from '../fakes/createFakeCalendarService.js';
import { createFakeFileSharing } from '../fakes/createFakeFileSharing.js';
import { createFakeNetworkService } from '../fakes/createFakeNetworkService.js';
import { createFakePushService } from '../fakes/createFakePushService.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';

import { createTestAccount } from './createTestAccount.js';
import { testFetch } from './testFetch.js';

let runningFirebaseApp = null;

async function stopApp() {
  if (runningFirebaseApp) {
    await cleanupAsync();
    await deleteApp(runningFirebaseApp);
    runningFirebaseApp = null;
  }
}

afterEach(stopApp);

/**
 * Renders the real app against the emulators, signed in when `account` is given. `device`
 * replaces the fakes of device adapters. Returns the services, and:
 * - `setOnline(isOnline)`, which switches both NetInfo and the requests;
 * - `restart()`, which kills the app and launches it again on the same phone.
 */
export async function renderApp({ account, language, ...deviceOverrides } = {}) {
  const device = {
    storage: createMemoryStorage(),
    network: createFakeNetworkService(),
    calendar: createFakeCalendarService(),
    push: createFakePushService(),
    fileSharing: createFakeFileSharing(),
    ...deviceOverrides,
  };
  if (language) {
    await device.storage.setItem(LANGUAGE_KEY, language);
  }
  const firebase = connectToEmulators({ persistence: getReactNativePersistence(device.storage) });
  runningFirebaseApp = firebase.app;
  const services = createServices({ firebase, ...device });
  if (account) {
    await services.auth.signIn(account);
  }
  render(<App services={services} />);

  return {
    ...services,
    firebase,
    async setOnline(isOnline) {
      testFetch.intercept(
        isOnline ? null : () => Promise.reject(new TypeError('Network request failed')),
      );
      await act(async () => device.network.state.setState({ isOnline }));
    },
    async restart() {
      await stopApp();
      return renderApp(device);
    },
  };
}

/** Creates an account from `accountOptions`, signs in and waits for Home. */
export async function renderHome(accountOptions, appOptions) {
  const account = await createTestAccount(accountOptions);
  const app = await renderApp({ account, ...appOptions });
  await screen.findAllByRole('tab');
  return { ...app, account };
}
