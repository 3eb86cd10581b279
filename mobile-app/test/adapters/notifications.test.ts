import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ALERT_TONES, ALERT_TYPES } from '@liftline/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationAdapter } from '@/adapters/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notificationsMock = jest.mocked(Notifications);
const BUNDLED_SOUND_FILES = readdirSync(join(__dirname, '../../assets/sounds')).sort();
const ALERT = {
  id: 'alert-1',
  type: 'new_request',
  incidentId: 'incident-1',
  title: 'New request · 270107-0001',
  body: 'Scene · Rotor-wing',
};

let adapter;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

async function presentEachType() {
  for (const type of ALERT_TYPES) {
    await adapter.presentAlert({ ...ALERT, type });
  }
  return notificationsMock.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  Object.values(notificationsMock)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  notificationsMock.getLastNotificationResponse.mockReturnValue(null);
  notificationsMock.clearLastNotificationResponse.mockImplementation(() => {
    notificationsMock.getLastNotificationResponse.mockReturnValue(null);
  });
  adapter = createNotificationAdapter();
});

describe('presenting', () => {
  function handleInForeground(data) {
    const [[handler]] = notificationsMock.setNotificationHandler.mock.calls;
    return handler.handleNotification(buildResponse(data).notification);
  }

  it('gives each alert type its own bundled sound file', async () => {
    const requests = await presentEachType();

    expect(requests.map(({ content }) => content.sound).sort()).toEqual(BUNDLED_SOUND_FILES);
  });

  if (Platform.OS === 'android') {
    it('posts each alert type to its own channel, which has that sound', async () => {
      const requests = await presentEachType();

      const channels = new Map(notificationsMock.setNotificationChannelAsync.mock.calls);
      expect(channels.size).toBe(3);
      expect(requests.map(({ trigger }) => channels.get(trigger.channelId).sound)).toEqual(
        requests.map(({ content }) => content.sound),
      );
    });
  }

  it('shows and sounds an alert in the foreground', async () => {
    expect(await handleInForeground(ALERT)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('silences the second copy of an alert', async () => {
    await handleInForeground(ALERT);

    expect(await handleInForeground(ALERT)).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });
});

describe('a tap', () => {
  function tapNotification(data) {
    const [[handleResponse]] = notificationsMock.addNotificationResponseReceivedListener.mock.calls;
    handleResponse(buildResponse(data));
  }

  it('that launched the app is reported once', () => {
    notificationsMock.getLastNotificationResponse.mockReturnValue(buildResponse(ALERT));
    const listener = jest.fn();

    adapter.addTapListener(listener);
    createNotificationAdapter().addTapListener(listener);

    expect(listener.mock.calls).toEqual([[ALERT]]);
  });

  it('reports the alert that was presented', async () => {
    const messageAlert = { ...ALERT, type: 'message', thread: 'team' };
    const listener = jest.fn();
    adapter.addTapListener(listener);
    await adapter.presentAlert(messageAlert);

    tapNotification(notificationsMock.scheduleNotificationAsync.mock.lastCall[0].content.data);

    expect(listener.mock.calls).toEqual([[messageAlert]]);
  });

  it('on a notification that is no alert is ignored', () => {
    const listener = jest.fn();
    adapter.addTapListener(listener);

    tapNotification({ campaign: 'newsletter' });

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permissionStatus, expectedPermission) => {
  notificationsMock.getPermissionsAsync.mockResolvedValue(permissionStatus);

  expect(await adapter.getPermission()).toBe(expectedPermission);
});

describe('silenced alert types', () => {
  if (Platform.OS === 'android') {
    const { NONE, MIN, LOW, DEFAULT, HIGH } = Notifications.AndroidImportance;

    function setMessageChannel(settings) {
      notificationsMock.getNotificationChannelsAsync.mockResolvedValue([
        { id: ALERT_TONES.new_request.channelId, importance: HIGH, sound: 'custom' },
        { id: ALERT_TONES.message.channelId, importance: HIGH, sound: 'custom', ...settings },
      ]);
    }

    it.each([
      ['is blocked', { importance: NONE }],
      ['is minimized', { importance: MIN }],
      ['is silent', { importance: LOW }],
      ['has no sound', { sound: null }],
    ])('include the type whose channel %s', async (_name, settings) => {
      setMessageChannel(settings);

      expect(await adapter.listSilencedAlertTypes()).toEqual(['message']);
    });

    it.each([
      ['sounds without a banner', { importance: DEFAULT }],
      ['has another sound', { sound: 'default' }],
    ])('exclude the type whose channel %s', async (_name, settings) => {
      setMessageChannel(settings);

      expect(await adapter.listSilencedAlertTypes()).toEqual([]);
    });
  } else {
    it('are empty on iOS', async () => {
      expect(await adapter.listSilencedAlertTypes()).toEqual([]);
    });
  }
});

it('returns the device’s own push token', async () => {
  notificationsMock.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1b2' });

  expect(await adapter.getPushToken()).toEqual({ token: 'a1b2', platform: Platform.OS });
});

it('dismisses the notifications on a phone without a push service', async () => {
  notificationsMock.unregisterForNotificationsAsync.mockRejectedValue(new Error('No push service'));

  await adapter.clearDevice();

  expect(notificationsMock.dismissAllNotificationsAsync).toHaveBeenCalled();
});
