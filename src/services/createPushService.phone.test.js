// The installed expo-notifications runs here, over stand-ins for its native modules.
import { DeviceEventEmitter, Platform } from 'react-native';

// jest-expo presents itself as Expo Go, where the library behaves differently.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const AT = Date.UTC(2099, 10, 13, 8);
const DETAILS = { id: 'player_open', body: 'Łódź', tournamentId: 'open', channelName: 'Reminders' };

const requests = new Map();
const nativeCalls = [];
const phone = {};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      requests.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
  },
  ExpoNotificationPresenter: {
    dismissAllNotificationsAsync: async () => nativeCalls.push('dismiss all'),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, { name }) => nativeCalls.push(`channel ${name}`),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => phone.permission,
    async requestPermissionsAsync() {
      nativeCalls.push('prompt');
      return { status: 'granted' };
    },
  },
  ExpoPushTokenManager: { getDevicePushTokenAsync: () => phone.getToken() },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
    addListener() {},
    removeListeners() {},
  },
});

const push = require('./createPushService.js').createPushService();

beforeEach(() => {
  requests.clear();
  nativeCalls.length = 0;
  phone.lastResponse = null;
});

async function createTapResponse() {
  const id = await push.schedule(AT, 'Open is tomorrow', DETAILS);
  return { notification: { request: requests.get(id) } };
}

test('schedules a date trigger on the reminder channel', async () => {
  const id = await push.schedule(AT, 'Open is tomorrow', DETAILS);

  expect(requests.get(id).trigger).toEqual({
    type: 'date',
    timestamp: AT,
    channelId: 'tournament-reminders',
  });
});

test('lists what it scheduled', async () => {
  await push.schedule(AT, 'Open is tomorrow', DETAILS);

  expect(await push.listScheduled()).toEqual([
    { id: 'player_open', at: AT, title: 'Open is tomorrow', body: 'Łódź' },
  ]);
});

test.each(['cancel', 'cancelAll'])('%s removes a scheduled notification', async (method) => {
  const id = await push.schedule(AT, 'Open is tomorrow', DETAILS);

  await push[method](id);

  expect(await push.listScheduled()).toEqual([]);
});

test('cancelAll dismisses delivered notifications', async () => {
  await push.cancelAll();

  expect(nativeCalls).toEqual(['dismiss all']);
});

test('cancelAll discards a tap that has not been handled', async () => {
  phone.lastResponse = await createTapResponse();
  const listener = jest.fn();

  await push.cancelAll();
  push.subscribeToTaps(listener)();

  expect(listener).not.toHaveBeenCalled();
});

test('creates the Android channel before the prompt', async () => {
  expect(await push.requestPermission({ channelName: 'Reminders' })).toBe('granted');

  expect(nativeCalls).toEqual(
    Platform.select({ android: ['channel Reminders', 'prompt'], ios: ['prompt'] }),
  );
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  phone.permission = permission;

  expect(await push.getPermission()).toBe(expected);
});

test('register returns the device token', async () => {
  phone.getToken = async () => 'device-token';

  expect(await push.register()).toBe('device-token');
});

test('register returns null where the platform gives no token', async () => {
  phone.getToken = () => Promise.reject(new Error('Default FirebaseApp is not initialized'));

  expect(await push.register()).toBeNull();
});

test('reports the tap that launched the app only once', async () => {
  phone.lastResponse = await createTapResponse();
  const listener = jest.fn();

  push.subscribeToTaps(listener)();
  push.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([['open']]);
});

test('reports a tap while the app is running', async () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', await createTapResponse());

  expect(listener.mock.calls).toEqual([['open']]);
});
