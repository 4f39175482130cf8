const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// jest-expo replaces these with stubs. setUpPhone.js restores them, to reach the emulators.
const NETWORK_GLOBALS = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
  'TextDecoder',
  'AbortController',
];

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBALS.map((name) => [name, globalThis[name]]),
    );
  }
};
