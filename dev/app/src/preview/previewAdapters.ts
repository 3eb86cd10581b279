import { getDocumentAsync } from 'expo-document-picker';
import { generateId } from '@/adapters/ids';
import { createSocket } from '@/adapters/socket';
import type { Adapters, DevicePosition, LocationAdapter, SecureStorage } from '@/adapters/types';
import { FakePushGateway } from '../FakePushGateway';
import { fakeNotifications } from './fakeNotifications';
import { playBrowserTone } from './playBrowserTone';
import { SchematicMap } from './SchematicMap';

const browserStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure:${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure:${key}`, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure:${key}`)),
};

function convertPosition({ coords }: GeolocationPosition): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

const browserLocation: LocationAdapter = {
  requestPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',
  getCurrentPosition: () =>
    new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    ).then(convertPosition),
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) =>
      listener(convertPosition(position)),
    );
    return Promise.resolve(() => navigator.geolocation.clearWatch(watchId));
  },
};

export const previewAdapters: Adapters = {
  MapView: SchematicMap,
  secureStorage: browserStorage,
  location: browserLocation,
  notifications: fakeNotifications,
  crashReporter: { recordError: (error) => console.error(error) },
  createPushGateway: () => new FakePushGateway(),
  createSocket,
  playTone: playBrowserTone,
  generateId,
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file
      ? { name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() }
      : null;
  },
};
