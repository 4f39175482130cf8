import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'tournament-reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPermission({ status, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  // Android 13 and later report "denied" even before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(name = 'Baulkline') {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Local notifications. `channelName` is what Android's settings call them. */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Resolves to "granted", "denied" or "undetermined", as does `requestPermission`. */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission({ channelName }) {
      // Android shows its prompt only once a channel exists.
      await createAndroidChannel(channelName);
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    /** Resolves to the APNs or FCM device token, or null where the platform gives none. */
    register() {
      return Notifications.getDevicePushTokenAsync().then(
        (token) => token.data,
        () => null,
      );
    },

    /** Resolves to the notification's id. `at` is in epoch milliseconds. An `id` in use is replaced. */
    async schedule(at, title, { id, body, tournamentId, channelName } = {}) {
      await createAndroidChannel(channelName);
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS turns a date trigger into an interval, so `at` is kept in the data.
        content: { title, body, sound: true, data: { at, tournamentId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    /** Resolves to the `{ id, at, title, body }` of each pending notification. */
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body, data } }) => ({
        id: identifier,
        at: data?.at,
        title,
        body,
      }));
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Removes pending and delivered reminders, and a tap that has not been handled. */
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    /**
     * Calls `listener(tournamentId)` once for each tapped reminder, including the one that
     * launched the app. Returns a function that unsubscribes.
     */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        const tournamentId = response?.notification.request.content.data?.tournamentId;
        if (tournamentId) {
          Notifications.clearLastNotificationResponse();
          listener(tournamentId);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
