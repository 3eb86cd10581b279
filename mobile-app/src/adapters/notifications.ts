import { ALERT_TONES, ALERT_TYPES, alertSchema, type Alert } from '@liftline/domain';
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

/** A blocked channel has the importance NONE, and a silent one MIN or LOW. */
function isChannelSilenced({ importance, sound }: Notifications.NotificationChannel): boolean {
  return importance < Notifications.AndroidImportance.DEFAULT || sound === null;
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    // On Android, `granted` covers the permission, and `status` also the app's notification switch.
    return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
  }
  // Android reports the status "denied" before the first request, so `canAskAgain` decides.
  return canAskAgain ? 'undetermined' : 'denied';
}

function parseAlert(notification: Notifications.Notification | undefined): Alert | undefined {
  return alertSchema.safeParse(notification?.request.content.data).data;
}

/** Without a handler, a notification that arrives in the foreground is not shown. */
function setForegroundHandler(): void {
  // With a push relay, an alert arrives twice: over the socket and as a remote notification.
  const presentedAlertIds = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const alert = parseAlert(notification);
      const isNew = !alert || !presentedAlertIds.has(alert.id);
      if (alert) {
        presentedAlertIds.add(alert.id);
      }
      return Promise.resolve({
        shouldShowBanner: isNew,
        shouldShowList: isNew,
        shouldPlaySound: isNew,
        shouldSetBadge: false,
      });
    },
  });
}

export function createNotificationAdapter(): NotificationAdapter {
  setForegroundHandler();
  const channelCreation = createAndroidChannels();

  return {
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await channelCreation;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async listSilencedAlertTypes() {
      if (Platform.OS !== 'android') {
        return [];
      }
      const channels = await Notifications.getNotificationChannelsAsync();
      const silencedChannelIds = channels.filter(isChannelSilenced).map(({ id }) => id);
      return ALERT_TYPES.filter((type) => silencedChannelIds.includes(ALERT_TONES[type].channelId));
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
      const { incidentId, ...alertWithoutIncidentId } = alert;
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        // A repeated alert replaces the earlier notification instead of stacking on it.
        identifier: [alert.type, incidentId, alert.thread].join(':'),
        content: {
          title: alert.title,
          body: alert.body,
          // iOS stores `data` as a property list, which has no null.
          data: incidentId ? alert : alertWithoutIncidentId,
          sound: soundFile,
          interruptionLevel: alert.type === 'message' ? 'active' : 'timeSensitive',
        },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      });
    },

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const alert = parseAlert(response?.notification);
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
