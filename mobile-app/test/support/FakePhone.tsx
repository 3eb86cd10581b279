import { randomUUID } from 'node:crypto';
import type { Alert, AlertType, PushToken } from '@liftline/domain';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking, View, type AppStateStatus } from 'react-native';
import { createServerPushGateway } from '@/adapters/pushGateway';
import type { Adapters, DevicePosition, MapProps, NotificationPermission } from '@/adapters/types';
import type { InMemoryServer } from '../server/InMemoryServer';

export const DEVICE_POSITION: DevicePosition = { lat: 39.41, lng: -105.76, accuracyMeters: 9 };

type Listeners<Value> = Set<(value: Value) => void>;

function addListener<Value>(listeners: Listeners<Value>, listener: (value: Value) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Exposes the map's props, which tests read and call. */
function FakeMapView(props: MapProps) {
  return <View testID="map" {...props} />;
}

/** The state of the phone, which outlives a restart of the app. */
export class FakePhone {
  isLocationPermitted = true;
  position = Promise.resolve(DEVICE_POSITION);
  notificationPermission: NotificationPermission = 'granted';
  silencedAlertTypes: AlertType[] = [];
  pushToken = Promise.resolve<PushToken>({ token: 'phone-push-token', platform: 'ios' });
  settingsOpenCount = 0;
  presentedAlerts: Alert[] = [];
  readonly secureItems = new Map<string, string>();
  readonly playedTones: AlertType[] = [];
  readonly recordedErrors: Error[] = [];
  readonly openedUrls: string[] = [];
  readonly positionListeners: Listeners<DevicePosition> = new Set();

  private isConnected = true;
  private launchAlert?: Alert;
  private readonly tapListeners: Listeners<Alert> = new Set();
  private readonly networkListeners: Listeners<NetInfoState> = new Set();
  private readonly appStateListeners: Listeners<AppStateStatus> = new Set();

  constructor() {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => ({
      remove: addListener(this.appStateListeners, listener),
    }));
    jest.spyOn(NetInfo, 'addEventListener').mockImplementation((listener) => {
      listener(this.getNetworkState());
      return addListener(this.networkListeners, listener);
    });
    jest
      .spyOn(Linking, 'openURL')
      .mockImplementation((url) => Promise.resolve(void this.openedUrls.push(url)));
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.networkListeners.forEach((listener) => listener(this.getNetworkState()));
  }

  setAppState(appState: AppStateStatus): void {
    AppState.currentState = appState;
    this.appStateListeners.forEach((listener) => listener(appState));
  }

  /** A tap while the app is closed is reported to the first listener. */
  tapAlert(alert: Alert): void {
    this.launchAlert = this.tapListeners.size === 0 ? alert : undefined;
    this.tapListeners.forEach((listener) => listener(alert));
  }

  createAdapters(server: InMemoryServer): Adapters {
    return {
      MapView: FakeMapView,
      secureStorage: {
        getItem: (key) => Promise.resolve(this.secureItems.get(key) ?? null),
        setItem: (key, value) => Promise.resolve(void this.secureItems.set(key, value)),
        removeItem: (key) => Promise.resolve(void this.secureItems.delete(key)),
      },
      location: {
        requestPermission: () => Promise.resolve(this.isLocationPermitted),
        getCurrentPosition: () => this.position,
        watchPosition: (listener) => Promise.resolve(addListener(this.positionListeners, listener)),
      },
      notifications: {
        getPermission: () => Promise.resolve(this.notificationPermission),
        requestPermission: () => {
          this.notificationPermission = 'granted';
          return Promise.resolve(this.notificationPermission);
        },
        listSilencedAlertTypes: () => Promise.resolve(this.silencedAlertTypes),
        openSettings: () => {
          this.settingsOpenCount += 1;
          return Promise.resolve();
        },
        getPushToken: () => this.pushToken,
        presentAlert: (alert) => Promise.resolve(void this.presentedAlerts.push(alert)),
        addTapListener: (listener) => {
          const removeListener = addListener(this.tapListeners, listener);
          if (this.launchAlert) {
            this.tapAlert(this.launchAlert);
          }
          return removeListener;
        },
        clearDevice: () => {
          this.presentedAlerts = [];
          return Promise.resolve();
        },
      },
      crashReporter: { recordError: (error) => void this.recordedErrors.push(error) },
      createPushGateway: createServerPushGateway,
      createSocket: (_apiUrl, getToken) => server.createSocket(getToken),
      playTone: (type) => Promise.resolve(void this.playedTones.push(type)),
      pickFile: () => Promise.resolve(null),
      generateId: randomUUID,
    };
  }

  private getNetworkState(): NetInfoState {
    const { isConnected } = this;
    const type = isConnected ? 'cellular' : 'none';
    return { type, isConnected, isInternetReachable: isConnected } as NetInfoState;
  }
}
