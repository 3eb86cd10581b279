import { ALERT_TONES, ALERT_TYPES, alertSchema } from '@liftline/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationAdapter, NotificationPermission } from './types';

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const type of ALERT_TYPES) {
    const { channelId, label, soundFile } = ALERT_TONES[type];
    await Notifications.setNotificationChannelAsync(channelId, {
      name: label,
      sound: soundFile,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotificationAdapter(): NotificationAdapter {
  // Without a handler, a notification raised in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const channelCreation = createAndroidChannels();

  return {
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await channelCreation;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    async getPushToken() {
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return {
        token: String(deviceToken.data),
        platform: deviceToken.type === 'ios' ? 'ios' : 'android',
      };
    },

    async presentAlert(alert) {
      const { channelId, soundFile } = ALERT_TONES[alert.type];
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        // A repeated alert replaces the earlier notification instead of stacking on it.
        identifier: [alert.type, alert.incidentId, alert.thread].join(':'),
        content: {
          title: alert.title,
          body: alert.body,
          data: alert,
          sound: soundFile,
          interruptionLevel: alert.type === 'message' ? 'active' : 'timeSensitive',
        },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      });
    },

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const alert = alertSchema.safeParse(response?.notification.request.content.data).data;
        // The last response is replayed to every later reader until it is cleared.
        Notifications.clearLastNotificationResponse();
        if (alert) {
          listener(alert);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async clearDevice() {
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
