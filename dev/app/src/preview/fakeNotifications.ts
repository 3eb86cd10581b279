import { ALERT_TYPES, type Alert } from '@liftline/domain';
import { create } from 'zustand';
import type { NotificationAdapter, NotificationPermission } from '@/adapters/types';
import { playBrowserTone } from './playBrowserTone';

const PERMISSION_KEY = 'preview:notificationPermission';
/** Holds a comma-separated list of alert types. */
const SILENCED_TYPES_KEY = 'preview:silencedAlertTypes';

interface NotificationTray {
  alert?: Alert;
  tapListener?: (alert: Alert) => void;
}

export const useNotificationTray = create<NotificationTray>(() => ({}));

function grantPermission(): Promise<NotificationPermission> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
  return Promise.resolve('granted');
}

export const fakeNotifications: NotificationAdapter = {
  getPermission: () =>
    Promise.resolve(
      (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission,
    ),
  requestPermission: grantPermission,
  getPushToken: () => Promise.resolve({ token: 'browser-preview', platform: 'android' }),

  listSilencedAlertTypes() {
    const storedTypes = localStorage.getItem(SILENCED_TYPES_KEY)?.split(',') ?? [];
    return Promise.resolve(ALERT_TYPES.filter((type) => storedTypes.includes(type)));
  },

  async openSettings() {
    localStorage.removeItem(SILENCED_TYPES_KEY);
    await grantPermission();
    location.reload();
  },

  async presentAlert(alert) {
    useNotificationTray.setState({ alert });
    await playBrowserTone(alert.type);
  },

  addTapListener(tapListener) {
    useNotificationTray.setState({ tapListener });
    return () => useNotificationTray.setState({ tapListener: undefined });
  },

  clearDevice: () => Promise.resolve(useNotificationTray.setState({ alert: undefined })),
};
