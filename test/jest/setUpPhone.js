import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { cancelIdleCallback, requestIdleCallback } from '../fakes/idleCallbacks.js';
import { testFetch } from '../support/testFetch.js';

for (const [name, value] of Object.entries({
  ...globalThis.nodeNetworkGlobals,
  fetch: testFetch.fetch,
})) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The preset lacks these. A test's idle periods come only when it calls runIdleCallbacks.
Object.assign(globalThis, { requestIdleCallback, cancelIdleCallback });

configure({ asyncUtilTimeout: 30_000 });

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Like FlashList's own jestSetup, with a viewport tall enough to render a test's rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(2000),
    measureFirstChildLayout: measure(2000),
    measureItemLayout: measure(80),
  };
});

// The app syncs in the background, so its state also changes between a test's act() scopes.
const logError = console.error;
console.error = (message, ...parameters) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    logError(message, ...parameters);
  }
};

afterEach(() => testFetch.reset());
