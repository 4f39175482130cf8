import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createFakeCalendarService } from '../test/fakes/createFakeCalendarService.js';
import { createFakePushService } from '../test/fakes/createFakePushService.js';

/** The preview's fakes start as "granted". `?permission=denied` or `undetermined` changes that. */
function createBrowserAdapters() {
  const permission = new URLSearchParams(window.location.search).get('permission') ?? 'granted';
  return {
    calendar: createFakeCalendarService({ permission }),
    push: createFakePushService({ permission }),
  };
}

// The real adapters are required late, because their libraries look up native modules on import.
function createPhoneAdapters() {
  return {
    // In Expo Go, expo-calendar is a stub whose methods throw.
    calendar: isRunningInExpoGo()
      ? createFakeCalendarService({ permission: 'undetermined' })
      : require('../src/services/createCalendarService.js').createCalendarService(),
    // Local notifications work in Expo Go. On Android it only lacks the device token.
    push: require('../src/services/createPushService.js').createPushService(),
  };
}

export function createTournamentAdapters() {
  return Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters();
}
